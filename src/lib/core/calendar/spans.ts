/** Stretches of time. Each includes its start and not its end. */
import type { TimeWindow } from "../../../types/calendar";
import { MS_PER_DAY } from "./units";
import { instantOfWallClock } from "./zones";

export const lengthOf = ({ startMs, endMs }: TimeWindow): number => endMs - startMs;

export function holds({ startMs, endMs }: TimeWindow, instantMs: number): boolean {
  return instantMs >= startMs && instantMs < endMs;
}

export function covers(outer: TimeWindow, inner: TimeWindow): boolean {
  return outer.startMs <= inner.startMs && inner.endMs <= outer.endMs;
}

/** The time that two windows share, if any. */
export function overlapOf(one: TimeWindow, other: TimeWindow): TimeWindow | null {
  const startMs = Math.max(one.startMs, other.startMs);
  const endMs = Math.min(one.endMs, other.endMs);
  return startMs < endMs ? { startMs, endMs } : null;
}

/** A civil day's first instant. */
export function dayStartMs(epochDay: number, timeZone: string): number {
  return instantOfWallClock(timeZone, epochDay * MS_PER_DAY, false).instantMs;
}

/** Civil days, both ends included. */
export function spanOfDays(firstDay: number, lastDay: number, timeZone: string): TimeWindow {
  return { startMs: dayStartMs(firstDay, timeZone), endMs: dayStartMs(lastDay + 1, timeZone) };
}
