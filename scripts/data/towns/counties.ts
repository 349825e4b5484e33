/** The names of the level below the region, where addresses use it: Devon, Drôme, Badajoz, 苏州市. */
import { prefectureName } from "./china";
import { readAdminNames, type City } from "./geoNames";
import { hanForms } from "./han";

const COUNTIES = readAdminNames("admin2");

const RANK =
  /^.*(?:City|Borough|County|District|Prov[ií]nc|Département|Città).*? (?:of|d[aeiu]) |^County | (?:County|City|Shi|Diqu|Prefecture)\b.*/i;
const QUARTER = /^(?:(?:North|South|East|West|Central|Greater) )+(?:Riding of )?| (?:East|West and Chester)$/;

/** What addresses also call a region or its parts, and no source has. By GeoNames' codes. */
const ALIASES: Readonly<Record<string, string | undefined>> = {
  "AT.03": "NÖ",
  "AT.04": "OÖ",
  "AT.06": "Stmk",
  "AU.02": "N.S.W.",
  "DE.01": "BaWü, Württemberg",
  "DE.07": "NRW, Westfalen",
  "DE.08": "RLP, Pfalz",
  "GB.ENG":
    "Merseyside, South Yorkshire, Tyne and Wear, West Midlands, West Yorkshire, Co. Durham, Beds, Berks, Bucks, Cambs, Glos, Hants, Herts, Lancs, Leics, Lincs, Notts, Oxon, Staffs, Worcs, Yorks",
  "GB.ENG.GLA": "Essex, Kent, Middlesex, Surrey",
  "GB.NIR": "Co. Antrim, Co. Armagh, Co. Derry, Co. Down, Co. Fermanagh, Co. Londonderry, Co. Tyrone",
  "IE.L": "Co. Dublin",
  "RU.47": "МО, Подмосковье",
  "TW.03": "新北, 新北市",
  "US.FL": "Fla",
  "US.WV": "W. Va.",
};

export function areaAliases({ country, region, prefecture }: City): string[] {
  return [`${country}.${region}`, `${country}.${region}.${prefecture}`].flatMap(
    (code) => ALIASES[code]?.split(", ") ?? [],
  );
}

export function countyNames(city: City): string[] {
  const { country, region, prefecture } = city;
  const name = COUNTIES.get(`${country}.${region}.${prefecture}`)?.replace(RANK, "") ?? "";
  if (country === "CN") return [name, ...hanForms(prefectureName(city) ?? "", country)];
  if (country === "IT") return [name, prefecture];
  if (name === "") return [];
  return [name, name.replace(QUARTER, ""), ...(country === "IE" ? [`Co. ${name}`] : [])];
}
