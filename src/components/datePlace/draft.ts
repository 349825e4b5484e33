/** What the sheet holds before Save, and how it is read. */
import { FIRST_DATE, LAST_DATE } from "@/constants/limits";
import { civilDateOf, clockTimeOf, dialMs, epochDayOf, msOfDayOf } from "@/lib/core/calendar/civil";
import { isSecondOccurrence } from "@/lib/core/calendar/dayChoices";
import { momentAt, momentAtWallClock } from "@/lib/core/calendar/moment";
import { epochDayAt } from "@/lib/core/calendar/zones";
import { dateText, parseDate, type DateRange, type DateText } from "@/lib/core/input/date";
import { parseLongitude } from "@/lib/core/input/longitude";
import { zoneDoubtOf, type OwnPlace, type ZoneDoubt } from "@/lib/core/input/ownPlace";
import { parseTime } from "@/lib/core/input/time";
import { basisIn } from "@/lib/core/school";
import { dateWindow, isWithin } from "@/lib/edition";
import type { CivilDate, ClockTime, Moment, TimeBasis, TimeMode } from "@/types/calendar";
import type { DeviceClock } from "@/types/place";
import type { School } from "@/types/school";

export const ANY_DATE: DateRange = { first: FIRST_DATE, last: LAST_DATE };

export interface WhenText {
  readonly date: DateText;
  readonly time: string;
  readonly secondOccurrence: boolean;
}

export interface Draft {
  /** Null follows the clock. */
  readonly when: WhenText | null;
  /** The clock's date is written as a lunar one. */
  readonly lunar?: boolean;
  readonly mode: TimeMode;
  readonly place: OwnPlace;
}

export function whenTextAt(instantMs: number, timeZone: string, lunar?: boolean): WhenText {
  const moment = momentAt(instantMs, { timeZone, mode: "clock", longitude: null });
  return {
    date: dateText(civilDateOf(moment.clock.epochDay), lunar),
    time: clockTimeOf(moment.clock.msOfDay),
    secondOccurrence: isSecondOccurrence(moment),
  };
}

const whenOf = ({ when, lunar, place }: Draft, { nowMs, deviceZone }: DeviceClock): WhenText =>
  when ?? whenTextAt(nowMs, place.timeZone ?? deviceZone, lunar);

const meaningOf = ({ date, time }: WhenText): string =>
  `${parseDate(date, ANY_DATE).value} ${parseTime(time).value}`;

/** Only another date or time goes back to the first of a repeated hour. A change of calendar stops no clock. */
export function withWhen(draft: Draft, changes: Partial<WhenText>, clock: DeviceClock): Draft {
  const before = whenOf(draft, clock);
  const isSame = meaningOf({ ...before, ...changes }) === meaningOf(before);
  const when = { ...before, secondOccurrence: isSame && before.secondOccurrence, ...changes };
  const { lunar } = when.date;
  return {
    ...draft,
    lunar,
    when: draft.when === null && isSame && lunar !== before.date.lunar ? null : when,
  };
}

export type DraftFault = "date" | "lockedDate" | "time" | "longitude" | "zone";

export interface DraftReading {
  readonly when: WhenText;
  readonly place: OwnPlace;
  readonly zoneDoubt?: ZoneDoubt;
  readonly basis: TimeBasis;
  /** In the draft's zone. */
  readonly today: number;
  /** Undefined while the text cannot be read. */
  readonly date?: CivilDate;
  readonly time?: ClockTime;
  /** The date is readable, but outside the free window. */
  readonly isDateLocked: boolean;
  /** The first, from the top of the sheet. */
  readonly fault?: DraftFault;
  /** What Daily will show. Null while there is a fault. */
  readonly moment: Moment | null;
}

export function readDraft(draft: Draft, clock: DeviceClock, school: School): DraftReading {
  const { mode, place } = draft;
  const timeZone = place.timeZone ?? clock.deviceZone;
  const when = whenOf(draft, clock);
  const date = parseDate(when.date, ANY_DATE).value;
  const time = parseTime(when.time).value;
  const longitude = parseLongitude(place.longitude).value;
  const basis = basisIn(school, { timeZone, mode, longitude: longitude ?? null });
  const today = epochDayAt(timeZone, clock.nowMs);
  const isDateLocked = date !== undefined && !isWithin(dateWindow(today), epochDayOf(date));
  const zoneDoubt = zoneDoubtOf(place, clock.deviceZone);
  const read = { when, place, zoneDoubt, basis, today, date, time, isDateLocked, moment: null };
  if (date === undefined) return { ...read, fault: "date" };
  if (isDateLocked) return { ...read, fault: "lockedDate" };
  if (time === undefined) return { ...read, fault: "time" };
  if (longitude === undefined) return { ...read, fault: "longitude" };
  if (zoneDoubt) return { ...read, fault: "zone" };
  const wallMs = dialMs({ epochDay: epochDayOf(date), msOfDay: msOfDayOf(time) });
  return { ...read, moment: momentAtWallClock(wallMs, basis, when.secondOccurrence) };
}
