import type { TimeWindow } from "../../../types/calendar";
import type { ClinicHours } from "../../../types/settings";
import { msOfDayOf, readingOf, weekdayOf } from "../calendar/civil";
import { MS_PER_DAY } from "../calendar/units";
import { zonePeriodAt } from "../calendar/zones";

export interface ClinicWeek {
  /** 0 is Sunday. Hours that run past midnight count for the day on which they start. */
  readonly weekdays: readonly number[];
  /** Null is the whole day. */
  readonly hours: ClinicHours | null;
}

/** The parts of a short window in which the zone's clocks show clinic hours. */
export function withinClinicHours(
  window: TimeWindow,
  { weekdays, hours }: ClinicWeek,
  timeZone: string,
): TimeWindow[] {
  const opensMs = hours ? msOfDayOf(hours.from) : 0;
  const endsMs = hours ? msOfDayOf(hours.to) : 0;
  const closesMs = endsMs > opensMs ? endsMs : endsMs + MS_PER_DAY;
  const parts: TimeWindow[] = [];
  for (let fromMs = window.startMs; fromMs < window.endMs;) {
    const { offsetMs, untilMs } = zonePeriodAt(timeZone, fromMs);
    const { epochDay } = readingOf(fromMs + offsetMs);
    for (const day of [epochDay - 1, epochDay, epochDay + 1]) {
      const midnightMs = day * MS_PER_DAY - offsetMs;
      const startMs = Math.max(fromMs, midnightMs + opensMs);
      const endMs = Math.min(window.endMs, untilMs, midnightMs + closesMs);
      if (startMs >= endMs || !weekdays.includes(weekdayOf(day))) continue;
      const adjoining = parts.at(-1)?.endMs === startMs ? parts.pop() : undefined;
      parts.push({ startMs: adjoining?.startMs ?? startMs, endMs });
    }
    fromMs = untilMs;
  }
  return parts;
}
