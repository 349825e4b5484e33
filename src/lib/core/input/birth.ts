import { FIRST_CHART_DATE } from "../../../constants/limits";
import type { BirthData } from "../../../types/birth";
import { civilDateOf, isCivilDate, isClockTime } from "../calendar/civil";
import { resolveMoment } from "../calendar/moment";
import { epochDayAt, isTimeZone } from "../calendar/zones";
import { dateText, EMPTY_DATE_TEXT, parseDate, type DateRange, type DateText } from "./date";
import { longitudeText, parseLongitude } from "./longitude";
import { parseOptionalTime } from "./time";

/** A birth as it stands in a form. */
export interface BirthText {
  readonly date: DateText;
  readonly time: string;
  readonly longitude: string;
  readonly timeZone: string;
  readonly secondOccurrence: boolean;
}

export function birthText(
  birth: Partial<BirthData> & Pick<BirthData, "timeZone">,
  decimalMark?: string,
): BirthText {
  return {
    date: birth.date ? dateText(birth.date) : EMPTY_DATE_TEXT,
    time: birth.time ?? "",
    longitude: longitudeText(birth.longitude ?? null, decimalMark),
    timeZone: birth.timeZone,
    secondOccurrence: birth.secondOccurrence ?? false,
  };
}

/** From 1900 to the date that it is now where the birth took place. */
export function birthDateRange(timeZone: string, nowMs: number): DateRange {
  return { first: FIRST_CHART_DATE, last: civilDateOf(epochDayAt(timeZone, nowMs)) };
}

/** Null while any field is wrong; each field names its own fault. */
export function parseBirth(text: BirthText, range: DateRange): BirthData | null {
  const { timeZone } = text;
  const date = parseDate(text.date, range).value;
  const time = parseOptionalTime(text.time).value;
  const longitude = parseLongitude(text.longitude).value;
  if (date === undefined || time === undefined || longitude === undefined) return null;
  const secondOccurrence =
    text.secondOccurrence &&
    time !== null &&
    resolveMoment({ date, time, timeZone, mode: "clock", longitude: null }).ambiguity === "repeated";
  return { date, time, longitude, timeZone, secondOccurrence };
}

/** The sound parts of a birth in a link's parameters. */
export function birthFromParams(params: Readonly<Record<string, unknown>>): Partial<BirthData> {
  const { date, time, longitude, timeZone, secondOccurrence } = params;
  return {
    date: isCivilDate(date) ? date : undefined,
    time: isClockTime(time) ? time : undefined,
    longitude: typeof longitude === "string" ? parseLongitude(longitude).value : undefined,
    timeZone: isTimeZone(timeZone) ? timeZone : undefined,
    secondOccurrence: secondOccurrence === "true" || secondOccurrence === "1",
  };
}
