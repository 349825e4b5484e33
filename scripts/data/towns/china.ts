/** Finds the seats of China's prefectures, counties and districts, by their official names (GB/T 2260). */
import { cached } from "../../../src/lib/core/cached";
import { candidatesFor, type Division } from "./chineseCandidates";
import { readCountyPoints } from "./countyPoints";
import { oneOff, type City } from "./geoNames";
import { stemOf } from "./han";
import { inRegion } from "./regions";
import { assignSeats } from "./seats";

const { city_list: prefectureNames, county_list: countyNames } = oneOff("@vant/area-data").areaList;
const { pinyin } = oneOff("pinyin-pro");

/** Listed for parcels, but not a division of the state. */
const DEVELOPMENT_ZONE = /(?:开发|高新|园|管理|示范)区$/;

const divisionsOf = (names: Record<string, string>): Division[] =>
  Object.entries(names)
    .filter(([, name]) => /.[市区县旗州盟]$/.test(name) && !name.includes("直辖"))
    .map(([code, name]) => ({ code, name }));

const inPinyin = (name: string): string =>
  pinyin(name, { toneType: "none", separator: "" }).replace(/^./, (first: string) => first.toUpperCase());

const PREFECTURES = divisionsOf(prefectureNames);
const COUNTIES = divisionsOf(countyNames);

export const prefectureName = ({ prefecture }: City): string | undefined =>
  PREFECTURES.find(({ code }) => code === `${prefecture}00`)?.name;

/** Fills in `seatOf` and `unshownNames`. Returns a point for each county whose seat is not among the cities. */
export function markSeats(cities: readonly City[]): City[] {
  const points = readCountyPoints();
  const provinceOf = cached((iso: string): City[] => inRegion(cities, "CN", iso));
  const seatsOf = (divisions: Division[], otherwise: City[]): Map<Division, City> =>
    assignSeats(divisions, (division) => {
      const iso = division.code.slice(0, 2);
      return candidatesFor(division, provinceOf(iso), inRegion(otherwise, "CN", iso));
    });
  const prefectureSeats = seatsOf(PREFECTURES, []);
  const countySeats = seatsOf(
    COUNTIES.filter(({ name }) => !DEVELOPMENT_ZONE.test(name)),
    points,
  );

  for (const [{ name }, seat] of countySeats) seat.otherNames.push(inPinyin(stemOf(name)));
  for (const prefecture of PREFECTURES) {
    const digits = prefecture.code.slice(0, 4);
    const counties = COUNTIES.filter(({ code }) => code.startsWith(digits));
    const seats = counties.flatMap((county) => countySeats.get(county) ?? []);
    // Its largest city, or else its largest town.
    const rank = ({ seatOf }: City): number => Number(/[市区]$/.test(seatOf[0]));
    seats.sort((one, other) => rank(other) - rank(one) || other.population - one.population);
    const city = prefectureSeats.get(prefecture) ?? seats.at(0);
    if (!city) continue;
    for (const seat of [city, ...seats]) seat.prefecture = digits;
    const districts = counties.filter((county) => county.name.endsWith("区") && !countySeats.has(county));
    city.unshownNames.push(...[prefecture, ...districts].map(({ name }) => name));
  }
  return points.filter(({ seatOf }) => seatOf.length > 0);
}
