/** Steps through time by double hour and by day. */
import type { Moment, Reading } from "../../../types/calendar";
import { clamp } from "../arithmetic";
import { dialMs } from "./civil";
import { momentAt, momentAtWallClock } from "./moment";
import { MS_PER_DAY, MS_PER_MINUTE } from "./units";
import {
  DOUBLE_HOURS,
  slotOf,
  SPLIT_AT_MIDNIGHT,
  windowAt,
  windowsOfSlots,
  type SlotWindow,
} from "./windows";

export type Direction = 1 | -1;

/** The double hour before or after the moment's. */
export function hourBeside(moment: Moment, direction: Direction): SlotWindow {
  const { startMs, endMs } = windowAt(moment, DOUBLE_HOURS);
  return windowAt(momentAt(direction > 0 ? endMs : startMs - 1, moment.basis), DOUBLE_HOURS);
}

export interface DayStep {
  readonly moment: Moment;
  /** The clock time aimed at, if the clocks left it out. */
  readonly skipped: Reading | null;
}

/**
 * The same double hour a day earlier or later, and the same half of a Zi hour. The clock time is kept too,
 * unless the sun's drift or summer time has moved the double hour off it.
 */
export function dayBeside(from: Moment, direction: Direction): DayStep {
  const { basis, clock } = from;
  const aim = { ...clock, epochDay: clock.epochDay + direction };
  const byClock = momentAtWallClock(dialMs(aim), basis);
  const skipped = byClock.ambiguity === "skipped" ? aim : null;
  const slot = slotOf(from, SPLIT_AT_MIDNIGHT) + direction * SPLIT_AT_MIDNIGHT.perDay;
  if (slotOf(byClock, SPLIT_AT_MIDNIGHT) === slot) return { moment: byClock, skipped };

  const window = windowsOfSlots(byClock, SPLIT_AT_MIDNIGHT, slot, slot).at(0);
  if (!window) {
    // A day that the zone left out, as Samoa did in 2011, resolves to the day after it.
    const isStuck = byClock.instantMs === from.instantMs;
    return { moment: isStuck ? momentAtWallClock(dialMs(aim) - MS_PER_DAY, basis) : byClock, skipped };
  }
  const bySun = momentAt(from.instantMs + direction * MS_PER_DAY, basis);
  const { instantMs } = bySun.clock.epochDay === aim.epochDay ? bySun : byClock;
  const nearestMs = clamp(instantMs, window.startMs, window.endMs - MS_PER_MINUTE);
  return { moment: momentAt(nearestMs, basis), skipped };
}
