/** When patients can be seen. */
import type { TimeWindow } from "../../../types/calendar";
import type { ClinicDay, ClinicHours } from "../../../types/settings";
import { mod } from "../arithmetic";
import { cached } from "../cached";
import { msOfDayOf, readingOf, weekdayOf } from "../calendar/civil";
import { overlapOf } from "../calendar/spans";
import { MS_PER_DAY } from "../calendar/units";
import { zonePeriodAt } from "../calendar/zones";

export interface ClinicWeek {
  /** 0 is Sunday. Hours that run past midnight count for the day on which they start. */
  readonly weekdays: readonly number[];
  /** Null is the whole day, whatever the break and the weekdays' own hours say. */
  readonly hours: ClinicHours | null;
  readonly break?: ClinicHours | null;
  readonly days?: readonly ClinicDay[];
}

export const ALWAYS_OPEN: ClinicWeek = { weekdays: [0, 1, 2, 3, 4, 5, 6], hours: null };

const shifted = ({ startMs, endMs }: TimeWindow, byMs: number): TimeWindow => ({
  startMs: startMs + byMs,
  endMs: endMs + byMs,
});

function sinceMidnight({ from, to }: ClinicHours): TimeWindow {
  const [startMs, endMs] = [msOfDayOf(from), msOfDayOf(to)];
  return { startMs, endMs: endMs > startMs ? endMs : endMs + MS_PER_DAY };
}

/** The hours that start on a weekday, less its break, counted from its midnight. */
function hoursOn(clinic: ClinicWeek, weekday: number): TimeWindow[] {
  if (!clinic.weekdays.includes(weekday)) return [];
  if (!clinic.hours) return [{ startMs: 0, endMs: MS_PER_DAY }];
  const own = clinic.days?.find((day) => day.weekday === weekday);
  const hours = sinceMidnight(own?.hours ?? clinic.hours);
  const pause = (own ?? clinic).break;
  if (!pause) return [hours];
  const { startMs, endMs } = sinceMidnight(pause);
  const betweenBreaks = { startMs: endMs - MS_PER_DAY, endMs: startMs };
  return [0, 1, 2].flatMap((days) => overlapOf(hours, shifted(betweenBreaks, days * MS_PER_DAY)) ?? []);
}

/** The unbroken stretches of a period in which the zone's clocks show clinic hours. */
export function* shiftsWithin(
  period: TimeWindow,
  clinic: ClinicWeek,
  timeZone: string,
): Generator<TimeWindow, void> {
  const hoursTouching = cached((weekday: number) =>
    [
      ...hoursOn(clinic, mod(weekday - 1, 7)).map((hours) => shifted(hours, -MS_PER_DAY)),
      ...hoursOn(clinic, weekday),
    ].sort((a, b) => a.startMs - b.startMs),
  );
  let shift: { startMs: number; endMs: number } | undefined;
  for (let startMs = period.startMs; startMs < period.endMs;) {
    const { offsetMs, untilMs } = zonePeriodAt(timeZone, startMs);
    const { epochDay } = readingOf(startMs + offsetMs);
    const midnightMs = epochDay * MS_PER_DAY - offsetMs;
    const day = { startMs, endMs: Math.min(period.endMs, untilMs, midnightMs + MS_PER_DAY) };
    for (const hours of hoursTouching(weekdayOf(epochDay))) {
      const part = overlapOf(day, shifted(hours, midnightMs));
      if (!part) continue;
      if (shift && part.startMs <= shift.endMs) shift.endMs = Math.max(shift.endMs, part.endMs);
      else {
        if (shift) yield shift;
        shift = { ...part };
      }
    }
    startMs = day.endMs;
  }
  if (shift) yield shift;
}
