import { epochDayAt } from "@/lib/core/calendar/zones";
import { dateWindow, isLocked, isWithin } from "@/lib/edition";
import { useClock } from "./clock.store";
import { useSelection, type Arrival } from "./selection.store";
import { openUpgrade } from "@/lib/navigation/openUpgrade";
import { readMoment } from "./useMoment";

/**
 * Shows an instant on Daily and Yi Jing, and tells whether it did. The present minute goes on
 * following the clock. Outside the free window it opens the Upgrade sheet instead.
 */
export function selectMoment(
  instantMs: number,
  zone: string = readMoment().basis.timeZone,
  arrival?: Arrival,
): boolean {
  const { nowMs } = useClock.getState();
  if (!isWithin(dateWindow(epochDayAt(zone, nowMs)), epochDayAt(zone, instantMs))) {
    if (isLocked("anyDate")) openUpgrade("anyDate");
    return false;
  }
  useSelection.setState({ selectedMs: instantMs === nowMs ? null : instantMs, ...arrival }, true);
  return true;
}
