import type { CivilDate, LunarDate } from "../../../types/calendar";
import { datePartsOf, daysInMonth, epochDayOf, joinDate } from "../calendar/civil";
import { civilDateOfLunar, leapMonthOf, lunarDateOf, lunarMonthOf } from "../calendar/lunar";
import { withArabicDigits } from "./numerals";
import { MAX_TYPED_LENGTH, tidy, type Parsed } from "./typed";

export type DatePart = "day" | "month" | "year";

export interface DateText extends Readonly<Record<DatePart, string>> {
  /** The parts are those of the Chinese calendar. */
  readonly lunar?: boolean;
  /** The leap month is meant. It counts only where the year repeats the month. */
  readonly leap?: boolean;
}

export type DateCause =
  | "empty"
  | DatePart
  | "noSuchDay"
  | "tooEarly"
  | "tooLate"
  /** A civil date has a word such as 正月 or 初一. */
  | "lunarWord"
  | "noSuchLunarYear"
  | "noSuchLeapMonth";

/** Both ends are included. */
export interface DateRange {
  readonly first: CivilDate;
  readonly last: CivilDate;
}

export const EMPTY_DATE_TEXT: DateText = { day: "", month: "", year: "" };

const SHAPES: Readonly<Record<DatePart, RegExp>> = {
  day: /^(?:初 ?(?=(?:\d|10)(?!\d)))?(0?[1-9]|[12]\d|3[01]) ?[.日号號]?$/,
  month: /^(?:[闰閏] ?)?(0?[1-9]|1[0-2]) ?[.月]?$/,
  // Two digits are refused: "27" may be 1927 or 2027.
  year: /^([1-9]\d{3}) ?(?:[.年]|г\.?)?$/,
};

const PARTS: readonly DatePart[] = ["day", "month", "year"];
const MONTH_NAMES: Readonly<Record<string, string>> = { 正: "1", 元: "1", 冬: "11", 腊: "12", 臘: "12" };
const NAMED_MONTH = /^([闰閏]?)([正元冬腊臘])月?$/;
const LEAP_WORD = /[闰閏]/;
const LUNAR_WORD = /[闰閏正冬腊臘初廿卄念卅]/;

/** NaN unless the text is a possible day, month or year. */
export function readDatePart(text: DateText, part: DatePart): number {
  const typed = text[part];
  if (typed.length > MAX_TYPED_LENGTH || (!text.lunar && LUNAR_WORD.test(typed))) return NaN;
  const figures = withArabicDigits(tidy(typed)).replace(
    NAMED_MONTH,
    (_, leap, name) => `${leap}${MONTH_NAMES[name]}月`,
  );
  return Number(SHAPES[part].exec(figures)?.[1]);
}

/** The numbers in the fields, NaN where there is none. The day need not exist. */
export function readDateParts(text: DateText): LunarDate {
  const [day, month, year] = PARTS.map((part) => readDatePart(text, part));
  const leap = LEAP_WORD.test(text.month) || (text.leap === true && leapMonthOf(year) === month);
  return { year, month, leap, day };
}

function readLunar(lunar: LunarDate): Parsed<CivilDate, DateCause> {
  const date = civilDateOfLunar(lunar);
  if (date !== null) return { value: date };
  if (lunarMonthOf(lunar)) return { cause: "noSuchDay" };
  return { cause: lunarMonthOf({ ...lunar, leap: false }) ? "noSuchLeapMonth" : "noSuchLunarYear" };
}

function readDate(text: DateText): Parsed<CivilDate, DateCause> {
  const parts = readDateParts(text);
  const unread = PARTS.filter((part) => Number.isNaN(parts[part]));
  const wrong = unread.find((part) => tidy(text[part]) !== "");
  if (wrong)
    return { cause: Number.isNaN(readDatePart({ ...text, lunar: true }, wrong)) ? wrong : "lunarWord" };
  if (unread.length > 0) return { cause: "empty" };
  if (text.lunar) return readLunar(parts);
  return parts.day > daysInMonth(parts.year, parts.month)
    ? { cause: "noSuchDay" }
    : { value: joinDate(parts) };
}

/** The civil date, from either calendar. A part that is wrong is named before one that is only missing. */
export function parseDate(text: DateText, { first, last }: DateRange): Parsed<CivilDate, DateCause> {
  const read = readDate(text);
  if (read.cause) return read;
  if (read.value < first) return { cause: "tooEarly" };
  return read.value > last ? { cause: "tooLate" } : read;
}

/** The texts that the fields start with. A day outside the lunar table is written as a civil date. */
export function dateText(date: CivilDate, asLunar = false): DateText {
  const lunar = asLunar ? lunarDateOf(date) : null;
  const { day, month, year } = lunar ?? datePartsOf(epochDayOf(date));
  const text = { day: String(day), month: String(month), year: String(year) };
  return lunar ? { ...text, lunar: true, leap: lunar.leap } : text;
}

/** The same day in the chosen calendar. Text that names no day of that calendar stays as it was typed. */
export function inCalendar(text: DateText, lunar: boolean): DateText {
  const date = readDate(text).value;
  if (date !== undefined && (!lunar || lunarDateOf(date))) return dateText(date, lunar);
  const { day, month, year } = text;
  return lunar ? { day, month, year, lunar } : { day, month, year };
}
