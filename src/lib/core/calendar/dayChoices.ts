/** What a date picker shows about a month and a day. */
import type { Moment, TimeBasis, TimeWindow } from "../../../types/calendar";
import { mod, range } from "../arithmetic";
import { dialMs } from "./civil";
import { momentAt, momentAtWallClock } from "./moment";
import { epochDayOfHour, DOUBLE_HOURS_PER_DAY } from "./sexagenary";
import { termAt, termStartMs } from "./solarTerms";
import { spanOfDays } from "./spans";
import { MS_PER_MINUTE } from "./units";
import { DOUBLE_HOURS, windowsFrom, type SlotWindow } from "./windows";

export interface TermStart {
  readonly term: number;
  readonly moment: Moment;
}

/** The solar terms that begin from `firstDay` to `lastDay` by the zone's clocks. */
export function termsBetween(firstDay: number, lastDay: number, timeZone: string): TermStart[] {
  const { startMs, endMs } = spanOfDays(firstDay, lastDay, timeZone);
  const [before, last] = [termAt(startMs - 1), termAt(endMs - 1)];
  return range(last - before).map((index) => {
    const term = before + 1 + index;
    return { term, moment: momentAt(termStartMs(term), { timeZone, mode: "clock", longitude: null }) };
  });
}

export interface HourChoice extends TimeWindow {
  readonly branch: number;
  /** The middle of the part that lies in the day, so that choosing an hour never changes the date. */
  readonly middleMs: number;
}

/**
 * The double hours of a civil day, from Zi to Hai. Of one that both opens and closes the day, this is
 * the one with the day's own pillar. One that the clocks skipped is missing.
 */
export function hourChoices(epochDay: number, basis: TimeBasis): HourChoice[] {
  const { startMs: fromMs, endMs: untilMs } = spanOfDays(epochDay, epochDay, basis.timeZone);
  if (fromMs >= untilMs) return [];
  const byBranch = new Map<number, SlotWindow>();
  for (const window of windowsFrom(fromMs, basis, DOUBLE_HOURS)) {
    if (window.startMs >= untilMs) break;
    const branch = mod(window.slot, DOUBLE_HOURS_PER_DAY);
    if (!byBranch.has(branch) || epochDayOfHour(window.slot) === epochDay) byBranch.set(branch, window);
  }
  return [...byBranch]
    .sort(([branch], [other]) => branch - other)
    .map(([branch, { startMs, endMs }]) => {
      const firstMs = Math.max(startMs, fromMs);
      const minutes = Math.floor((Math.min(endMs, untilMs) - firstMs) / MS_PER_MINUTE / 2);
      return { branch, startMs, endMs, middleMs: firstMs + minutes * MS_PER_MINUTE };
    });
}

/** Whether the clocks had shown the moment's time once already. */
export function isSecondOccurrence({ instantMs, clock, basis }: Moment): boolean {
  return momentAtWallClock(dialMs(clock), basis).instantMs < instantMs;
}
