/** Gives Japan's cities, wards, towns and villages their official names and readings (JIS X 0402). */
import { fold } from "../../../src/lib/core/input/fold";
import { oneOff, type City } from "./geoNames";
import { hasHan, stemOf } from "./han";
import { inRegion, JAPANESE_PREFECTURES } from "./regions";
import { assignSeats } from "./seats";

const { toRomaji } = oneOff("wanakana");

const withoutRank = (kana: string): string => kana.replace(/(?:し|く|まち|ちょう|むら|そん)$/, "");

/** Ōsaka-shi, Osaka and oosaka all give "osaka". */
const soundOf = (romaji: string): string =>
  fold(romaji)
    .replace(/ (?:shi|ku|machi|cho|mura|city)$| /g, "")
    .replace(/o[ou]+/g, "o")
    .replace(/uu+/g, "u")
    .replace(/m(?=[bmp])/g, "n");

/** Fills in `seatOf` and `unshownNames`. */
export function markMunicipalities(cities: readonly City[]): void {
  for (const { code, municipalities } of JAPANESE_PREFECTURES) {
    const places = inRegion(cities, "JP", code.slice(0, 2));
    const seats = assignSeats(municipalities, ({ name, ruby }) => {
      const sound = soundOf(toRomaji(withoutRank(ruby)));
      const sounding = places.filter((city) => soundOf(city.name) === sound);
      const written = places.filter(({ otherNames }) =>
        otherNames.some((one) => [name, stemOf(name)].includes(one)),
      );
      return [
        written.filter((city) => sounding.includes(city)),
        written,
        sounding.filter(({ otherNames }) => !otherNames.some(hasHan)),
      ];
    });
    for (const [{ ruby }, city] of seats) city.unshownNames.push(ruby, withoutRank(ruby));
  }
}
