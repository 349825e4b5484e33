import { momentAtWallClock } from "@/lib/core/calendar/moment";
import { MS_PER_DAY } from "@/lib/core/calendar/units";
import { epochDayAt } from "@/lib/core/calendar/zones";
import { dateWindow } from "@/lib/edition";
import { useClock } from "./clock.store";
import type { TimeBasis, TimeWindow } from "@/types/calendar";
import { selectMoment } from "./selectMoment";

/**
 * Shows a window on Daily, and tells whether it did: the present if the window holds it, otherwise
 * its first minute that the edition allows.
 */
export function showWindow({ startMs, endMs }: TimeWindow, basis: TimeBasis): boolean {
  const { nowMs } = useClock.getState();
  if (nowMs >= startMs && nowMs < endMs) return selectMoment(nowMs);
  const { firstDay } = dateWindow(epochDayAt(basis.timeZone, nowMs));
  const earliestMs = momentAtWallClock(firstDay * MS_PER_DAY, basis).instantMs;
  return selectMoment(earliestMs < endMs ? Math.max(startMs, earliestMs) : startMs);
}
