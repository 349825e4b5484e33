import { dayStartMs, holds } from "@/lib/core/calendar/spans";
import { epochDayAt } from "@/lib/core/calendar/zones";
import { dateWindow } from "@/lib/edition";
import type { TimeBasis, TimeWindow } from "@/types/calendar";
import { useClock } from "./clock.store";
import type { BookedPoint } from "./selection.store";
import { selectMoment } from "./selectMoment";

/** The present if the window holds it, otherwise its first minute that the edition allows. */
export function entryInto(window: TimeWindow, basis: TimeBasis): number {
  const { nowMs } = useClock.getState();
  if (holds(window, nowMs)) return nowMs;
  const { firstDay } = dateWindow(epochDayAt(basis.timeZone, nowMs));
  // Asking when 1900 began would load the history of the zones on the first step.
  if (epochDayAt(basis.timeZone, window.startMs) >= firstDay) return window.startMs;
  const earliestMs = dayStartMs(firstDay, basis.timeZone);
  return earliestMs < window.endMs ? Math.max(window.startMs, earliestMs) : window.startMs;
}

/** Selects a window, and tells whether it did. Daily then shows "Open now", with the booked points marked. */
export function showWindow(
  window: TimeWindow,
  basis: TimeBasis,
  booked: readonly BookedPoint[] = [],
): boolean {
  return selectMoment(entryInto(window, basis), basis.timeZone, { picked: { window, points: booked } });
}
