/**
 * The layout of cities.json, shared with the script that writes it. The list is a few long strings with
 * one line or row per place, largest first, so that it is searched as it is, without being parsed.
 */
export interface CityData {
  /** [time zone, country code, region code, region name]; the last two may be empty. */
  readonly areas: readonly (readonly string[])[];
  /** Rows of `COLUMNS`, in base 36. */
  readonly figures: string;
  /** Empty where the name is just its first key with capitals. */
  readonly names: string;
  /** Folded names in ASCII, which Hermes stores in one byte a letter: "^munich|munchen|". */
  readonly latin: string;
  /** Names in Cyrillic, kana and Han, as they are written: "|Мюнхен|ミュンヘン|". */
  readonly others: string;
}

/** Stands before a place's own name. */
export const LEAD = "^";
/** Stands before every other name, and after the last. */
export const BAR = "|";

/** Each column's offset and width. Angles are in hundredths of a degree from 90° S and 180° W. */
export const COLUMNS = { lat: [0, 3], lng: [3, 3], area: [6, 2], size: [8, 2] } as const;
export const ROW_WIDTH = 10;
/** `size` is the population's natural logarithm times this. */
export const SIZE_SCALE = 50;

export function withCapitals(key: string): string {
  return key.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

/** What `fold` does to the names in `others`, but quick, and with every letter staying in its place. */
export function foldInPlace(text: string): string {
  return text
    .toLowerCase()
    .replaceAll("й", "и")
    .replaceAll("ё", "е")
    .replace(/[-・·]/g, " ");
}
