/** Reads single places out of the bundled list, by their row. */
import packed from "@/constants/data/cities.json";
import { countAtMost } from "@/lib/core/arithmetic";
import type { PlaceResult } from "@/types/place";
import type { Language } from "@/types/settings";
import { BAR, COLUMNS, foldInPlace, ROW_WIDTH, withCapitals, type CityData } from "./cityFormat";
import { countryName } from "./countries";

/** A string with one line for each place. */
export interface Lines {
  readonly text: string;
  /** Where each line starts, and then where the text ends. */
  readonly starts: readonly number[];
}

export interface CityTable {
  readonly data: CityData;
  readonly names: Lines;
  readonly latin: Lines;
  /** Folded; `data.others` has the spelling at the same offset. */
  readonly others: Lines;
}

function linesOf(text: string): Lines {
  const starts = [0];
  for (let end = text.indexOf("\n"); end >= 0; end = text.indexOf("\n", end + 1)) starts.push(end + 1);
  return { text, starts };
}

let table: CityTable | undefined;

/** The first call finds the lines; until then the list is untouched. */
export function cityTable(): CityTable {
  table ??= {
    data: packed,
    names: linesOf(packed.names),
    latin: linesOf(packed.latin),
    others: linesOf(foldInPlace(packed.others)),
  };
  return table;
}

export function rowAt({ starts }: Lines, offset: number): number {
  return countAtMost(starts, offset) - 1;
}

export function figureOf(data: CityData, row: number, column: keyof typeof COLUMNS): number {
  const start = row * ROW_WIDTH + COLUMNS[column][0];
  return parseInt(data.figures.slice(start, start + COLUMNS[column][1]), 36);
}

export const latOf = (data: CityData, row: number): number => (figureOf(data, row, "lat") - 9000) / 100;
export const lngOf = (data: CityData, row: number): number => (figureOf(data, row, "lng") - 18000) / 100;

export function placeAt(row: number, language: Language): PlaceResult {
  const { data, names, latin } = cityTable();
  const [timezone, country, , region] = data.areas[figureOf(data, row, "area")];
  const key = latin.text.slice(latin.starts[row] + 1, latin.text.indexOf(BAR, latin.starts[row]));
  return {
    name: names.text.slice(names.starts[row], names.starts[row + 1] - 1) || withCapitals(key),
    country: countryName(country, language),
    region: region || undefined,
    lat: latOf(data, row),
    lng: lngOf(data, row),
    timezone,
  };
}
