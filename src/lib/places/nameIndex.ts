/** Looks names up in the list's sorted indexes. */
import { fold } from "@/lib/core/input/fold";
import { SIZE_SCALE, type CityTable, type Index } from "./cityFormat";
import { lineAt } from "./cityTable";

/** The entries whose name starts with a key. Those before `wholeEnd` are the key itself. */
export interface NameRange {
  readonly start: number;
  readonly wholeEnd: number;
  readonly end: number;
}

/** A factor on a town's population, as a term to add to its `size`. */
export const weightOf = (factor: number): number => Math.log(factor) * SIZE_SCALE;

/** By `NAME_KIND`. */
const WHOLE_WEIGHTS = [1, 0.2, 0.1, 0.001].map(weightOf);
const START_WEIGHTS = [0.01, 0.001, 0.0005, 0.001].map(weightOf);

export const matchWeight = (kind: number, isWhole: boolean): number =>
  (isWhole ? WHOLE_WEIGHTS : START_WEIGHTS)[kind];

/** `within` is the range of a shorter key, if one is known. */
export function rangeOf(table: CityTable, index: Index, key: string, within?: NameRange): NameRange {
  const names = table[`${index}Names`];

  function firstWhere(isPast: (name: string) => boolean, low: number, high: number): number {
    while (low < high) {
      const middle = (low + high) >> 1;
      if (isPast(fold(lineAt(table, names[middle])))) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  const last = within?.end ?? names.length;
  const start = firstWhere((name) => name >= key, within?.start ?? 0, last);
  const end = firstWhere((name) => !name.startsWith(key), start, last);
  return { start, wholeEnd: firstWhere((name) => name !== key, start, end), end };
}
