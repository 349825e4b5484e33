import type { BirthRecord } from "../../../types/birth";
import { fold } from "./fold";

/** Records never change in place, so each is folded once. */
const searchTexts = new WeakMap<BirthRecord, string>();

function searchTextOf(record: BirthRecord): string {
  let text = searchTexts.get(record);
  if (text === undefined) {
    text = fold(record.label);
    searchTexts.set(record, text);
  }
  return text;
}

/** The records in which every typed word is part of the label or starts the birth year, last added first. */
export function searchBirths(records: readonly BirthRecord[], query: string): BirthRecord[] {
  const words = fold(query).split(" ").filter(Boolean);
  const matches = (record: BirthRecord): boolean =>
    words.every(
      (word) => searchTextOf(record).includes(word) || (word.length > 2 && record.date.startsWith(word)),
    );
  return records.filter(matches).reverse();
}
