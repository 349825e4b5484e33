import { MS_PER_HOUR, MS_PER_MINUTE } from "../calendar/units";
import { offsetName } from "../calendar/zones";
import { tidy, type Parsed } from "./typed";

export type OffsetCause = "unreadable" | "range";

const WIDEST_OFFSET_MS = 14 * MS_PER_HOUR;
const STARTS_AS_OFFSET = /^(?:(?:utc|gmt)(?![a-z])|[+\d-])/;
const PARTS = /^(?:utc|gmt)?(?:([+-])?(\d{1,2})(?:[:h]?([0-5]\d)|[.,](\d\d?)|h)?)?$/;
/** After a decimal mark people write either a fraction of the hour or its minutes. */
const MINUTES_AFTER_MARK: Readonly<Record<string, number>> = {
  0: 0,
  "00": 0,
  5: 30,
  50: 30,
  30: 30,
  75: 45,
  45: 45,
};

/**
 * The fixed-offset zones that "+5:30", "UTC-3" or "GMT+8" can mean: east is positive, and without a sign
 * both sides are offered. Null for text that is no attempt at an offset, such as a city's name.
 */
export function parseOffset(typed: string): Parsed<string[], OffsetCause> | null {
  const text = tidy(typed).replace(/[ ()]/g, "");
  if (!STARTS_AS_OFFSET.test(text)) return null;
  const match = PARTS.exec(text);
  if (!match) return { cause: "unreadable" };
  const [, sign, hours = "0", minutesText = "0", afterMark] = match;
  const minutes = afterMark === undefined ? +minutesText : MINUTES_AFTER_MARK[afterMark];
  if (minutes === undefined) return { cause: "unreadable" };
  const sizeMs = +hours * MS_PER_HOUR + minutes * MS_PER_MINUTE;
  if (sizeMs > WIDEST_OFFSET_MS) return { cause: "range" };
  const sides = sizeMs === 0 || sign === "+" ? [1] : sign === "-" ? [-1] : [1, -1];
  return { value: sides.map((side) => offsetName(side * sizeMs)) };
}
