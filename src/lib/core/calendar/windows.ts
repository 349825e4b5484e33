/**
 * When each slot of the effective time holds. Windows lie on whole clock minutes, as Daily does:
 * a minute belongs to the slot in which it starts.
 */
import type { Moment, TimeBasis, TimeWindow } from "../../../types/calendar";
import { mod } from "../arithmetic";
import { dialMs } from "./civil";
import { momentAt } from "./moment";
import { DOUBLE_HOURS_PER_DAY } from "./sexagenary";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "./units";
import { zonePeriodAt } from "./zones";

/** Numbered slots laid over the effective time, whose readings are given as `dialMs` gives them. */
export interface SlotGrid {
  readonly perDay: number;
  readonly slotAt: (dial: number) => number;
  readonly startOf: (slot: number) => number;
}

export interface SlotWindow extends TimeWindow {
  readonly slot: number;
}

/** Equal slots, of which the first starts at the reading `originMs`: 23:00 unless it is given. */
export function evenGrid(perDay: number, originMs: number = -MS_PER_HOUR): SlotGrid {
  const lengthMs = MS_PER_DAY / perDay;
  return {
    perDay,
    slotAt: (dial) => Math.floor((dial - originMs) / lengthMs),
    startOf: (slot) => originMs + slot * lengthMs,
  };
}

/** Its slots are the numbers that `doubleHourOf` gives. */
export const DOUBLE_HOURS: SlotGrid = evenGrid(DOUBLE_HOURS_PER_DAY);

const SPLIT_SLOTS_PER_DAY = DOUBLE_HOURS_PER_DAY + 1;

/** The double hours, with the Zi hour as two slots: before midnight and after. */
export const SPLIT_AT_MIDNIGHT: SlotGrid = {
  perDay: SPLIT_SLOTS_PER_DAY,
  slotAt: (dial) => DOUBLE_HOURS.slotAt(dial) + Math.floor(dial / MS_PER_DAY),
  startOf(slot) {
    const epochDay = Math.floor(slot / SPLIT_SLOTS_PER_DAY);
    return Math.max(epochDay * MS_PER_DAY, DOUBLE_HOURS.startOf(slot - epochDay));
  },
};

export function slotOf(moment: Moment, grid: SlotGrid): number {
  return grid.slotAt(dialMs(moment.effective));
}

/** The first whole clock minute at or after an instant. Old offsets have seconds in them. */
export function ceilToClockMinute(instantMs: number, timeZone: string): number {
  return instantMs + mod(-instantMs - zonePeriodAt(timeZone, instantMs).offsetMs, MS_PER_MINUTE);
}

/** More than the equation of time changes in a double hour. */
const DRIFT_MS = 5000;

/** The first minute after `start` in another slot, stopping at each change of offset on the way. */
function leaveSlot(start: Moment, grid: SlotGrid): Moment {
  const { basis } = start;
  const slot = slotOf(start, grid);
  let moment = start;
  do {
    const minutesLeft = Math.ceil(
      (grid.startOf(slot + 1) - dialMs(moment.effective) - DRIFT_MS) / MS_PER_MINUTE,
    );
    const aimMs = moment.instantMs + Math.max(1, minutesLeft) * MS_PER_MINUTE;
    const { untilMs } = zonePeriodAt(basis.timeZone, moment.instantMs);
    moment = momentAt(aimMs < untilMs ? aimMs : ceilToClockMinute(untilMs, basis.timeZone), basis);
  } while (slotOf(moment, grid) === slot);
  return moment;
}

/** Successive windows without end, the first being the whole one that holds `instantMs`. */
export function* windowsFrom(
  instantMs: number,
  basis: TimeBasis,
  grid: SlotGrid,
): Generator<SlotWindow, never> {
  const minuteAt = (atMs: number): Moment =>
    momentAt(ceilToClockMinute(atMs - MS_PER_MINUTE + 1, basis.timeZone), basis);
  let start = minuteAt(instantMs);
  const firstSlot = slotOf(start, grid);
  while (slotOf(start, grid) === firstSlot) {
    start = minuteAt(start.instantMs - (dialMs(start.effective) - grid.startOf(firstSlot)) - 1);
  }
  for (;;) {
    const end = leaveSlot(start, grid);
    if (end.instantMs > instantMs) {
      yield { slot: slotOf(start, grid), startMs: start.instantMs, endMs: end.instantMs };
    }
    start = end;
  }
}

export function windowAt({ instantMs, basis }: Moment, grid: SlotGrid): SlotWindow {
  return windowsFrom(instantMs, basis, grid).next().value;
}

/**
 * The windows of slots `first` to `last`, which lie near the moment. A slot that the clocks skipped
 * is missing, and one that they came back to appears twice.
 */
export function windowsOfSlots(moment: Moment, grid: SlotGrid, first: number, last: number): SlotWindow[] {
  const marginMs = 2 * MS_PER_HOUR;
  const estimateMs = (slot: number): number =>
    moment.instantMs + grid.startOf(slot) - dialMs(moment.effective);
  const stopMs = estimateMs(last + 1) + marginMs;
  const found: SlotWindow[] = [];
  for (const window of windowsFrom(estimateMs(first) - marginMs, moment.basis, grid)) {
    if (window.slot >= first && window.slot <= last) found.push(window);
    if (window.endMs >= stopMs) break;
  }
  return found;
}

/** The windows of a grid that make up one double hour's window. */
export function windowsWithin(hour: SlotWindow, basis: TimeBasis, grid: SlotGrid): SlotWindow[] {
  const slot = grid.slotAt(DOUBLE_HOURS.startOf(hour.slot));
  if (grid.startOf(slot + 1) === DOUBLE_HOURS.startOf(hour.slot + 1)) return [{ ...hour, slot }];
  const windows: SlotWindow[] = [];
  for (const window of windowsFrom(hour.startMs, basis, grid)) {
    windows.push(window);
    if (window.endMs >= hour.endMs) break;
  }
  return windows;
}
