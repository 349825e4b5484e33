import type { CivilDate } from "../../../types/calendar";
import { datePartsOf, daysInMonth, epochDayOf, joinDate } from "../calendar/civil";
import { tidy, type Parsed } from "./typed";

export type DatePart = "day" | "month" | "year";
export type DateText = Readonly<Record<DatePart, string>>;
export type DateCause = "empty" | DatePart | "noSuchDay" | "tooEarly" | "tooLate";

/** Both ends are included. */
export interface DateRange {
  readonly first: CivilDate;
  readonly last: CivilDate;
}

export const EMPTY_DATE_TEXT: DateText = { day: "", month: "", year: "" };

const SHAPES: Readonly<Record<DatePart, RegExp>> = {
  day: /^(0?[1-9]|[12]\d|3[01]) ?[.日号]?$/,
  month: /^(0?[1-9]|1[0-2]) ?[.月]?$/,
  // Two digits are refused: "27" may be 1927 or 2027.
  year: /^([1-9]\d{3}) ?(?:[.年]|г\.?)?$/,
};

const PARTS: readonly DatePart[] = ["day", "month", "year"];

/** NaN unless the text is a possible day, month or year. */
export function readDatePart(text: DateText, part: DatePart): number {
  return Number(SHAPES[part].exec(tidy(text[part]))?.[1]);
}

/** A part that is wrong is named before one that is only missing. */
export function parseDate(text: DateText, { first, last }: DateRange): Parsed<CivilDate, DateCause> {
  const unread = PARTS.filter((part) => Number.isNaN(readDatePart(text, part)));
  if (unread.length > 0) return { cause: unread.find((part) => tidy(text[part]) !== "") ?? "empty" };
  const [day, month, year] = PARTS.map((part) => readDatePart(text, part));
  if (day > daysInMonth(year, month)) return { cause: "noSuchDay" };
  const date = joinDate({ year, month, day });
  if (date < first) return { cause: "tooEarly" };
  return date > last ? { cause: "tooLate" } : { value: date };
}

/** The texts that the fields start with. */
export function dateText(date: CivilDate): DateText {
  const { day, month, year } = datePartsOf(epochDayOf(date));
  return { day: String(day), month: String(month), year: String(year) };
}
