import { SEXES } from "../../../constants/choices";
import { FIRST_CHART_DATE } from "../../../constants/limits";
import type { BirthData, Sex } from "../../../types/birth";
import { civilDateOf, isCivilDate, isClockTime } from "../calendar/civil";
import { resolveMoment } from "../calendar/moment";
import { signedAngleDeg } from "../calendar/sun";
import { MS_PER_DEGREE } from "../calendar/units";
import { epochDayAt, isTimeZone, zonePeriodAt } from "../calendar/zones";
import { dateText, EMPTY_DATE_TEXT, parseDate, type DateRange, type DateText } from "./date";
import { longitudeText, parseLongitude } from "./longitude";
import type { PlaceText } from "./place";
import { parseOptionalTime } from "./time";

/** A birth as it stands in a form. */
export interface BirthText extends PlaceText {
  readonly date: DateText;
  readonly time: string;
  readonly secondOccurrence: boolean;
  readonly sex: Sex | null;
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
    town: null,
    sex: birth.sex ?? null,
  };
}

/** From 1900 to the date that it is now where the birth took place. */
export function birthDateRange(timeZone: string, nowMs: number): DateRange {
  return { first: FIRST_CHART_DATE, last: civilDateOf(epochDayAt(timeZone, nowMs)) };
}

/** Null while any field is wrong; each field names its own fault. */
export function parseBirth(text: BirthText, range: DateRange): BirthData | null {
  const { timeZone, sex } = text;
  const date = parseDate(text.date, range).value;
  const time = parseOptionalTime(text.time).value;
  const longitude = parseLongitude(text.longitude).value;
  if (date === undefined || time === undefined || longitude === undefined) return null;
  const secondOccurrence =
    text.secondOccurrence &&
    time !== null &&
    resolveMoment({ date, time, timeZone, mode: "clock", longitude: null }).ambiguity === "repeated";
  return { date, time, longitude, timeZone, secondOccurrence, ...(sex && { sex }) };
}

/** Whether the place's longitude lies further from another zone's clock than from its own. */
export function leavesLongitudeBehind(place: PlaceText, timeZone: string, instantMs: number): boolean {
  const longitude = parseLongitude(place.longitude).value;
  if (typeof longitude !== "number") return false;
  const degreesFrom = (zone: string): number => {
    const { offsetMs, savingMs } = zonePeriodAt(zone, instantMs);
    return Math.abs(signedAngleDeg(longitude - (offsetMs - savingMs) / MS_PER_DEGREE));
  };
  return degreesFrom(timeZone) > degreesFrom(place.timeZone);
}

const LINKED_FIELDS = ["date", "time", "longitude", "timeZone", "secondOccurrence", "sex"] as const;

export function paramsOfBirth(birth: BirthData): Record<string, string> {
  return Object.fromEntries(LINKED_FIELDS.map((field) => [field, String(birth[field] ?? "")]));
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
    sex: SEXES.find((known) => known === params.sex),
  };
}
