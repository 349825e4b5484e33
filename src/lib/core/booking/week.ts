/** A week of openings, laid against the hours of the clock. */
import type { TimeWindow } from "../../../types/calendar";
import { mod, range } from "../arithmetic";
import { covers, lengthOf, overlapOf, spanOfDays } from "../calendar/spans";
import { MS_PER_DAY } from "../calendar/units";
import { zonePeriodAt } from "../calendar/zones";
import { ALWAYS_OPEN, shiftsWithin } from "../methods/clinicHours";
import type { VisitSearch } from "../methods/finder";
import { findFits, fitsOnDays, isBrief, type Fit } from "./fits";

/** Readings of one day's clock, since its midnight. */
export interface Stretch {
  readonly fromMs: number;
  readonly toMs: number;
}

export interface Bar extends Stretch {
  readonly fit: Fit;
  /** The part of the fit's window that the bar stands for. */
  readonly part: TimeWindow;
  /** A visit fits here. */
  readonly usable: boolean;
  /** A brief opening and a longer one share this time. */
  readonly crowded: boolean;
}

export interface ChartDay {
  readonly day: number;
  readonly shifts: readonly Stretch[];
  /** The openings that cannot be used whole, then the parts that can be used. */
  readonly bars: readonly Bar[];
}

function stretchOf(part: TimeWindow, timeZone: string): Stretch {
  const faceMs = (instantMs: number): number =>
    mod(instantMs + zonePeriodAt(timeZone, instantMs).offsetMs, MS_PER_DAY);
  const [fromMs, toMs] = [faceMs(part.startMs), faceMs(part.endMs - 1) + 1];
  // Where the clocks go back, a window can end at an earlier reading than its start.
  return { fromMs, toMs: toMs > fromMs ? toMs : fromMs + lengthOf(part) };
}

/** Openings outside the search's period are left out. */
export function chartDays(search: VisitSearch, firstDay: number, lastDay: number): ChartDay[] {
  const { timeZone } = search.basis;
  const period = overlapOf(search.period, spanOfDays(firstDay, lastDay, timeZone));
  const open = period ? [...findFits({ ...search, period, clinic: ALWAYS_OPEN, visitMinutes: null })] : [];
  const fitting = [...fitsOnDays(search, firstDay - 1, lastDay)];
  const isCrowded = (fit: Fit): boolean =>
    open.some((other) => overlapOf(fit.window, other.window) && isBrief(fit) !== isBrief(other));
  return range(lastDay - firstDay + 1).map((step) => {
    const day = firstDay + step;
    const span = spanOfDays(day, day, timeZone);
    const barsOf = (fits: readonly Fit[], usable: boolean): Bar[] =>
      fits.flatMap((fit) => {
        const inDay = overlapOf(fit.room, span);
        const part = inDay && overlapOf(inDay, fit.window);
        return part ? { ...stretchOf(part, timeZone), fit, part, usable, crowded: isCrowded(fit) } : [];
      });
    const usable = barsOf(fitting, true);
    const isHidden = ({ fit, part }: Bar): boolean =>
      usable.some((bar) => covers(bar.part, part) && isBrief(bar.fit) === isBrief(fit));
    return {
      day,
      shifts: Array.from(shiftsWithin(span, search.clinic, timeZone), (shift) => stretchOf(shift, timeZone)),
      bars: [...barsOf(open, false).filter((bar) => !isHidden(bar)), ...usable],
    };
  });
}
