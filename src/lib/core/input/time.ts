import type { ClockTime } from "../../../types/calendar";
import { clockTimeOf } from "../calendar/civil";
import { MS_PER_HOUR, MS_PER_MINUTE } from "../calendar/units";
import { tidy, type Parsed } from "./typed";

export type TimeCause = "empty" | "unreadable" | "hour" | "minute" | "minuteDigits" | "halfOfDay";

const HALVES = /^(午前|午後|上午|下午)? ?(.*?) ?(?:([ap])(?:\.? ?m)?\.?|uhr)?$/;
const MORNING = ["a", "午前", "上午"];

/** Each gives the hour, then the minute if there is one. */
const SHAPES = [
  /^(\d{1,2})(?: ?[:h時时点ч])?$/,
  /^(\d{1,2})(\d\d)(?: ?h)?$/,
  /^(\d{1,2})(?: ?[:.,h時时点ч] ?| )(\d\d?)(?: ?(?:h|min|мин|分))?$/,
  /^(\d{1,2}):(\d\d):[0-5]\d$/,
];

/** Null where the hour and its half of the day contradict each other, or can be read both ways. */
function hourOfDay(hour: number, half: string | undefined): number | null {
  if (half === undefined) return hour;
  // 午前12時 is noon to some and midnight to others, while 午後0時 is always noon.
  if (MORNING.includes(half)) return hour < 12 ? hour : hour === 12 && half === "a" ? 0 : null;
  if (hour === 0 && half !== "午後") return null;
  return hour < 12 ? hour + 12 : hour;
}

/** "HH:mm" from "9:30", "0930", "9.30", "9h30", "9:30 pm" or "午後9時半". */
export function parseTime(typed: string): Parsed<ClockTime, TimeCause> {
  const text = tidy(typed).replace(/[時时点]半$/, ":30");
  if (text === "") return { cause: "empty" };
  const [, before, figures = "", after] = HALVES.exec(text) ?? [];
  const match = SHAPES.map((shape) => shape.exec(figures)).find(Boolean);
  if (!match || (before && after)) return { cause: "unreadable" };
  const [, hourText, minuteText = "00"] = match;
  if (+hourText > 23) return { cause: "hour" };
  if (+minuteText > 59) return { cause: "minute" };
  // "9.5" may be 9:05, 9:30 or 9:50.
  if (minuteText.length === 1 && !/(?:min|мин|分)$/.test(figures)) return { cause: "minuteDigits" };
  const hour = hourOfDay(+hourText, before ?? after);
  if (hour === null) return { cause: "halfOfDay" };
  return { value: clockTimeOf(hour * MS_PER_HOUR + +minuteText * MS_PER_MINUTE) };
}

/** For a time that may be unknown: empty text is null. */
export function parseOptionalTime(typed: string): Parsed<ClockTime | null, TimeCause> {
  const parsed = parseTime(typed);
  return parsed.cause === "empty" ? { value: null } : parsed;
}
