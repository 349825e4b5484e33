import { dialMs } from "@/lib/core/calendar/civil";
import { momentAt, momentAtWallClock } from "@/lib/core/calendar/moment";
import { MS_PER_DAY } from "@/lib/core/calendar/units";
import { DOUBLE_HOURS, windowAt } from "@/lib/core/calendar/windows";
import { selectMoment } from "./selectMoment";
import { showWindow } from "./showWindow";
import type { Moment } from "@/types/calendar";

export type Direction = 1 | -1;

/** To the start of the neighbouring double hour. */
export function stepHour(moment: Moment, direction: Direction): void {
  const { startMs, endMs } = windowAt(moment, DOUBLE_HOURS);
  const neighbour = momentAt(direction > 0 ? endMs : startMs - 1, moment.basis);
  showWindow(windowAt(neighbour, DOUBLE_HOURS), moment.basis);
}

/** To the same clock time on the neighbouring day. */
export function stepDay({ clock, basis, instantMs }: Moment, direction: Direction): void {
  const daysAway = (days: number): number =>
    momentAtWallClock(dialMs(clock) + days * MS_PER_DAY, basis).instantMs;
  const targetMs = daysAway(direction);
  // A day that the zone left out, as Samoa did in 2011, resolves to the day that we are on.
  selectMoment(targetMs === instantMs ? daysAway(2 * direction) : targetMs);
}
