/** Finds the seats of China's prefectures, counties and districts, by their official names (GB/T 2260). */
import { fold } from "../../../src/lib/core/input/fold";
import { oneOff, type City } from "./geoNames";
import { hasHan, stemOf } from "./han";
import { ISO_REGIONS } from "./regions";

const { city_list: prefectures, county_list: counties } = oneOff("@vant/area-data").areaList as Record<
  string,
  Record<string, string>
>;
const { polyphonic } = oneOff("pinyin-pro");

export const isChineseSeat = ({ country, kind }: City): boolean =>
  country === "CN" && /^PPL(?:C|A[23]?)$/.test(kind);

export const prefectureName = ({ prefecture }: City): string | undefined => prefectures[`${prefecture}00`];

const unspaced = (name: string): string => fold(name).replaceAll(" ", "");

/** Every way to say a name, since places often keep a character's rarer reading. */
function soundsOf(name: string): string[] {
  return (polyphonic(name, { toneType: "none", type: "array" }) as string[][]).reduce(
    (starts, syllables) => starts.flatMap((start) => syllables.map((syllable) => start + fold(syllable))),
    [""],
  );
}

/** Fills in `seatOf` and `districts`. */
export function markSeats(cities: readonly City[]): void {
  const places = cities
    .filter(({ country }) => country === "CN")
    .map((city) => ({ city, names: new Set([city.name, ...city.otherNames].map(unspaced)) }));
  const seatByCode = new Map<string, City>();

  for (const [code, name] of [...Object.entries(prefectures), ...Object.entries(counties)]) {
    const province = ISO_REGIONS.CN.regions.find(({ iso }) => code.startsWith(iso))?.admin;
    if (!/.[市区县旗州盟]$/.test(name) || name.includes("直辖")) continue;
    const stem = stemOf(name);
    const sounds = soundsOf(stem);
    const within = places.filter(({ city }) => city.region === province && code.startsWith(city.prefecture));
    const seats = within.filter(({ city }) => isChineseSeat(city));
    // A township with other characters and the same sound is another place.
    const soundsRight = ({ city, names }: (typeof places)[number]): boolean =>
      sounds.some((sound) => names.has(sound)) &&
      (isChineseSeat(city) || !city.otherNames.some(hasHan)) &&
      city.seatOf.every((taken) => stemOf(taken) === stem);
    const seat = (
      within.find(({ names }) => names.has(name)) ??
      seats.find(({ names }) => names.has(stem)) ??
      seats.find(soundsRight) ??
      within.find(({ names }) => names.has(stem)) ??
      within.find(soundsRight)
    )?.city;
    if (seat) {
      seat.seatOf.push(name);
      seatByCode.set(code, seat);
    } else if (name.endsWith("区")) seatByCode.get(`${code.slice(0, 4)}00`)?.districts.push(name);
  }

  // A rural prefecture is governed from its first county-level city.
  for (const [code, name] of Object.entries(prefectures)) {
    if (!seatByCode.has(code)) seatByCode.get(`${code.slice(0, 4)}01`)?.districts.push(name);
  }
}
