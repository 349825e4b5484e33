/** A search's words as parts of a date, in any order: "15 July 1988", "7/15/88", "1988年7月". */
import type { CivilDate } from "../../../types/calendar";
import { fold } from "./fold";

/** January first. */
export type MonthNames = readonly string[];

/** A word, and what it would mean as each part. */
export interface DateWord {
  readonly text: string;
  readonly day?: number;
  readonly month?: number;
  /** The year's first digits, or its last two. */
  readonly year?: string;
}

/** A set of parts is a sum of these bits. */
const [DAY, MONTH, YEAR] = [1, 2, 4];

const ENGLISH_MONTHS =
  "january february march april may june july august september october november december";
const NUMBER = /^(\d{1,4})(?:([年г])|(月)|([日号]|st|nd|rd|th|er))?$/;
const FILLERS = ["de", "del", "of", "г", "года"];

function readWord(text: string, months: readonly MonthNames[], besideNumber: boolean): DateWord {
  const [, digits, year, month, day] = NUMBER.exec(text) ?? [];
  if (year) return { text, year: digits };
  if (month) return { text, month: Number(digits) };
  if (day) return { text, day: Number(digits) };
  if (digits) return { text, day: Number(digits), month: Number(digits), year: digits };
  // Alone, "mar" is more likely the start of Maria than of March.
  const isMeant = (name: string): boolean =>
    besideNumber && text.length >= 3 ? name.startsWith(text) : name === text;
  return { text, month: months.map((names) => names.findIndex(isMeant) + 1).find(Boolean) };
}

/** Splits a folded query. Months are known in English and by the names given. */
export function dateWordsOf(folded: string, months: readonly MonthNames[]): DateWord[] {
  const hasNumber = /\d/.test(folded);
  const names = [...months.map((list) => list.map(fold)), ENGLISH_MONTHS.split(" ")];
  return folded
    .replace(/\d+[年月日号]/g, " $& ")
    .split(" ")
    .filter((text) => text !== "" && !(hasNumber && FILLERS.includes(text)))
    .map((text) => readWord(text, names, hasNumber));
}

function partsFitting({ day, month, year }: DateWord, date: CivilDate): number {
  const isYear = year && year.length >= 2 && (date.startsWith(year) || date.slice(2, 4) === year);
  return (
    (day && day === +date.slice(8) ? DAY : 0) +
    (month && month === +date.slice(5, 7) ? MONTH : 0) +
    (isYear ? YEAR : 0)
  );
}

/** Each word stands for another part of the date. */
export function describesDate(
  words: readonly DateWord[],
  date: CivilDate,
  free = DAY + MONTH + YEAR,
): boolean {
  if (words.length === 0) return true;
  const fitting = partsFitting(words[0], date) & free;
  return (
    fitting > 0 &&
    [DAY, MONTH, YEAR].some(
      (part) => (fitting & part) > 0 && describesDate(words.slice(1), date, free - part),
    )
  );
}
