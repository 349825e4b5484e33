import type { BirthRecord } from "../../../types/birth";
import { dateWordsOf, describesDate, type DateWord, type MonthNames } from "./dateWords";
import { fold } from "./fold";

interface Spellings {
  readonly spaced: string;
  /** The label run together from each word on, as "liwei" is typed for Li Wei. A space leads each run. */
  readonly joined: string;
}

const TWO_LETTERS: Readonly<Record<string, string>> = { ä: "ae", ö: "oe", ü: "ue", ø: "oe", å: "aa" };

/** Folded, and if it has umlauts also as a passport spells them: "muller" and "mueller". */
function foldings(text: string): string[] {
  const spelledOut = text.replace(/[äöüøå]/gi, (letter) => TWO_LETTERS[letter.toLowerCase()]);
  return spelledOut === text ? [fold(text)] : [fold(text), fold(spelledOut)];
}

/** Records never change in place, so each is folded once. */
const spellings = new WeakMap<BirthRecord, Spellings>();

function spellingsOf(record: BirthRecord): Spellings {
  let known = spellings.get(record);
  if (!known) {
    const labels = foldings(record.label);
    const runs = labels.flatMap((label) =>
      label.split(" ").map((_, from, words) => words.slice(from).join("")),
    );
    known = { spaced: labels.join(" "), joined: ` ${runs.join(" ")}` };
    spellings.set(record, known);
  }
  return known;
}

/** Folds the labels ahead, so that the first key costs no more than the next. */
export function prepareSearch(records: readonly BirthRecord[]): void {
  records.forEach(spellingsOf);
}

function notInLabel({ spaced, joined }: Spellings, words: readonly DateWord[]): DateWord[] {
  return words.filter(({ text }) => !spaced.includes(text) && !joined.includes(` ${text}`));
}

function foundBy(record: BirthRecord, readings: readonly DateWord[][]): "label" | "date" | null {
  let byDate = false;
  for (let index = 0; index < readings.length; index++) {
    const rest = notInLabel(spellingsOf(record), readings[index]);
    if (rest.length === 0) return "label";
    byDate ||= describesDate(rest, record.date);
  }
  return byDate ? "date" : null;
}

/**
 * The records in which every typed word is part of the label or of the date of birth. Those found by
 * their label alone come first, and within that the last added.
 */
export function searchBirths(
  records: readonly BirthRecord[],
  query: string,
  months: readonly MonthNames[] = [],
): BirthRecord[] {
  const readings = foldings(query).map((folded) => dateWordsOf(folded, months));
  if (readings[0].length === 0) return [...records].reverse();
  const found: Record<"label" | "date", BirthRecord[]> = { label: [], date: [] };
  records.forEach((record) => {
    const way = foundBy(record, readings);
    if (way) found[way].push(record);
  });
  return found.date.concat(found.label).reverse();
}
