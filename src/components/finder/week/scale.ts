import type { ChartDay } from "@/lib/core/booking/week";
import { MS_PER_DAY, MS_PER_HOUR } from "@/lib/core/calendar/units";

const POINTS_PER_HOUR = { day: 22, night: 10 };

/** From a clock reading to points below the chart's top. */
export type Scale = (msOfDay: number) => number;

/** Before the clinic's earliest hour and after its latest, time is drawn closer, so that the day fits a phone. */
export function scaleFor(days: readonly ChartDay[]): Scale {
  const shifts = days.flatMap((day) => day.shifts);
  const opensMs = Math.min(MS_PER_DAY, ...shifts.map(({ fromMs }) => fromMs));
  const closesMs = Math.max(0, ...shifts.map(({ toMs }) => toMs));
  return (msOfDay) => {
    const byDayMs = Math.max(0, Math.min(msOfDay, closesMs) - opensMs);
    return (byDayMs * POINTS_PER_HOUR.day + (msOfDay - byDayMs) * POINTS_PER_HOUR.night) / MS_PER_HOUR;
  };
}
