import type { ClockTime } from "../../../types/calendar";
import { mod } from "../arithmetic";
import { clockTimeOf } from "../calendar/civil";
import { MS_PER_HOUR, MS_PER_MINUTE } from "../calendar/units";
import { withArabicDigits } from "./numerals";
import { MAX_TYPED_LENGTH, tidy, type Parsed } from "./typed";

export type TimeCause =
  "empty" | "unreadable" | "hour" | "minute" | "minuteDigits" | "halfOfDay" | "midnight";

interface PartOfDay {
  readonly words: string;
  /** The first and last hour for which people use these words. It may run past midnight. */
  readonly hours: readonly [number, number];
  /** 0 and 12 stand for each other. 午後0時 is always noon, while 午前12時 is noon only to some. */
  readonly wraps?: boolean;
}

const PARTS_OF_DAY: readonly PartOfDay[] = [
  { words: "a", hours: [0, 11], wraps: true },
  { words: "凌晨 未明", hours: [0, 7], wraps: true },
  { words: "午前 上午 早上 早晨 清晨 清早 早 朝 早朝 明け方 утра", hours: [0, 11] },
  { words: "中午 正午 昼 お昼 дня", hours: [10, 17], wraps: true },
  { words: "p 下午 午后", hours: [12, 23] },
  { words: "午後", hours: [12, 23], wraps: true },
  { words: "傍晚 黄昏 夕方 вечера", hours: [15, 23] },
  { words: "晚上 晚间 晚間 晚 晩 夜晚 夜", hours: [17, 4] },
  { words: "半夜 深夜 午夜 夜里 夜裡 夜间 夜間 夜中 真夜中 ночи", hours: [19, 5] },
];

const WITH_WORDS =
  /^(?:([\u3041-\u9fff]+?)の?)? ?(\d.*?) ?(?:([ap])(?:\.? ?m)?\.?|(утра|дня|вечера|ночи)|uhr)?$/;

/** Each gives the hour, then the minute if there is one. */
const SHAPES = [
  /^(\d{1,2})(?: ?[:hч])?$/,
  /^(\d{1,2})(\d\d)(?: ?h)?$/,
  /^(\d{1,2})(?: ?[:.,hч] ?| )(\d\d?)(?: ?(?:h|min|мин|分))?$/,
  /^(\d{1,2}):(\d\d):[0-5]\d$/,
];

/** 十一点半 becomes "11:30", and 3点一刻 "3:15". */
function withPlainFigures(text: string): string {
  return withArabicDigits(text)
    .replace(/^正午$/, "12")
    .replace(/ ?[時时点點][钟鐘]?整? ?/, ":")
    .replace(/:半$/, ":30")
    .replace(/:([13])刻$/, (_, quarters) => `:${quarters * 15}`);
}

function hourOfDay(hour: number, word: string | undefined): Parsed<number, TimeCause> {
  if (word === undefined) return { value: hour };
  const part = PARTS_OF_DAY.find(({ words }) => words.split(" ").includes(word));
  if (!part) return { cause: "unreadable" };
  const [first, last] = part.hours;
  const hasTwin = hour % 12 === 0 ? part.wraps : hour < 12;
  const value = (hasTwin ? [hour, (hour + 12) % 24] : [hour]).find(
    (meant) => mod(meant - first, 24) <= mod(last - first, 24),
  );
  if (value !== undefined) return { value };
  // Twelve at night may open the date or close it, and the two have different pillars.
  return { cause: hour === 12 && first > 12 ? "midnight" : "halfOfDay" };
}

function readTime(typed: string, takesEndOfDay: boolean): Parsed<ClockTime, TimeCause> {
  const text = tidy(typed);
  if (text === "") return { cause: "empty" };
  if (text.length > MAX_TYPED_LENGTH) return { cause: "unreadable" };
  const [, before, figures = "", letter, after = letter] = WITH_WORDS.exec(withPlainFigures(text)) ?? [];
  const match = SHAPES.map((shape) => shape.exec(figures)).find(Boolean);
  if (!match || (before && after)) return { cause: "unreadable" };
  const [, hourText, minuteText = "00"] = match;
  if (takesEndOfDay && hourText === "24" && minuteText === "00") return { value: "00:00" };
  if (+hourText > 23) return { cause: "hour" };
  if (+minuteText > 59) return { cause: "minute" };
  // "9.5" may be 9:05, 9:30 or 9:50.
  if (minuteText.length === 1 && !/(?:min|мин|分)$/.test(figures)) return { cause: "minuteDigits" };
  const { value: hour = 0, cause } = hourOfDay(+hourText, before ?? after);
  if (cause && !(takesEndOfDay && cause === "midnight")) return { cause };
  return { value: clockTimeOf(hour * MS_PER_HOUR + +minuteText * MS_PER_MINUTE) };
}

/** "HH:mm" from "9:30", "0930", "9.30", "9h30", "9:30 pm", "午後9時半" or "晚上十一点半". */
export function parseTime(typed: string): Parsed<ClockTime, TimeCause> {
  return readTime(typed, false);
}

/** For the end of a range, which may be "24:00". That is given as "00:00". */
export function parseClosingTime(typed: string): Parsed<ClockTime, TimeCause> {
  return readTime(typed, true);
}

/** For a time that may be unknown: empty text is null. */
export function parseOptionalTime(typed: string): Parsed<ClockTime | null, TimeCause> {
  const parsed = parseTime(typed);
  return parsed.cause === "empty" ? { value: null } : parsed;
}
