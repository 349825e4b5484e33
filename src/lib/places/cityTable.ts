/** Opens the bundled list, and reads single places out of it. */
import { LANGUAGES } from "@/constants/choices";
import type { PlaceResult } from "@/types/place";
import type { Language } from "@/types/settings";
import { BAR, COLUMNS, type CityTable } from "./cityFormat";

const LINE_END = 10;

export function openCityTable(bytes: Uint8Array): CityTable {
  const buffer = (bytes.byteOffset === 0 ? bytes : new Uint8Array(bytes)).buffer as ArrayBuffer;
  const lengths = new Uint32Array(buffer, 0, Object.keys(COLUMNS).length);
  let offset = lengths.byteLength;
  const columns = Object.entries(COLUMNS).map(([name, Type], place) => {
    const column = new Type(buffer, offset, lengths[place]);
    offset += column.byteLength;
    return [name, column];
  });
  if (offset !== bytes.length) throw new RangeError("This is not the town list");
  return Object.fromEntries(columns);
}

export function lineAt({ text }: CityTable, start: number): string {
  let bytes = "";
  for (let at = start; text[at] !== LINE_END; at++) bytes += String.fromCharCode(text[at]);
  // Hermes has no TextDecoder of its own.
  return decodeURIComponent(escape(bytes));
}

export function areaAt(
  table: CityTable,
  area: number,
  language: Language,
): Pick<PlaceResult, "country" | "region" | "timezone"> {
  const inLanguage = (start: number): string => lineAt(table, start).split(BAR)[LANGUAGES.indexOf(language)];
  return {
    country: inLanguage(table.countryOfArea[area]),
    region: inLanguage(table.regionOfArea[area]) || undefined,
    timezone: lineAt(table, table.zoneOfArea[area]),
  };
}

export function placeAt(table: CityTable, row: number, language: Language): PlaceResult {
  const names =
    language === "ja" ? table.japaneseName : language === "zh-Hans" ? table.chineseName : table.name;
  return {
    name: lineAt(table, names[row]),
    lat: table.lat[row] / 100,
    lng: table.lng[row] / 100,
    ...areaAt(table, table.area[row], language),
  };
}
