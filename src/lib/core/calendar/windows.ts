/**
 * When each slot of the effective time holds. Windows lie on whole clock minutes, as Daily does:
 * a minute belongs to the slot in which it starts.
 */
import type { Moment, TimeBasis, TimeWindow } from "../../../types/calendar";
import { mod } from "../arithmetic";
import { dialMs } from "./civil";
import { momentAt } from "./moment";
import { epochDayOfHour, HOURS_PER_DAY } from "./sexagenary";
import { MS_PER_HOUR, MS_PER_MINUTE } from "./units";
import { zonePeriodAt } from "./zones";

/** Equal slots laid over the effective time; slot 0 starts at the reading `originMs`. */
export interface SlotGrid {
  readonly lengthMs: number;
  readonly originMs: number;
}

export interface SlotWindow extends TimeWindow {
  readonly slot: number;
}

/** Its slots are the numbers that `doubleHourOf` gives. */
export const DOUBLE_HOURS: SlotGrid = { lengthMs: 2 * MS_PER_HOUR, originMs: -MS_PER_HOUR };

const sinceOriginMs = (moment: Moment, grid: SlotGrid): number => dialMs(moment.effective) - grid.originMs;

export function slotOf(moment: Moment, grid: SlotGrid): number {
  return Math.floor(sinceOriginMs(moment, grid) / grid.lengthMs);
}

/** The first whole clock minute at or after an instant. Old offsets have seconds in them. */
export function ceilToClockMinute(instantMs: number, timeZone: string): number {
  return instantMs + mod(-instantMs - zonePeriodAt(timeZone, instantMs).offsetMs, MS_PER_MINUTE);
}

/** The first minute after `start` in another slot, stopping at each change of offset on the way. */
function leaveSlot(start: Moment, grid: SlotGrid): Moment {
  const { basis } = start;
  const slot = slotOf(start, grid);
  let moment = start;
  do {
    // Rounded down, because the equation of time drifts by seconds while we wait.
    const minutesLeft = Math.floor(
      (grid.lengthMs - mod(sinceOriginMs(moment, grid), grid.lengthMs)) / MS_PER_MINUTE,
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
    start = minuteAt(start.instantMs - mod(sinceOriginMs(start, grid), grid.lengthMs) - 1);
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
    moment.instantMs + (slot - slotOf(moment, grid)) * grid.lengthMs;
  const stopMs = estimateMs(last + 1) + marginMs;
  const found: SlotWindow[] = [];
  for (const window of windowsFrom(estimateMs(first) - marginMs, moment.basis, grid)) {
    if (window.startMs > stopMs) break;
    if (window.slot >= first && window.slot <= last) found.push(window);
  }
  return found;
}

/** The double hours of the moment's day, from Zi at 23:00 the night before. */
export function windowsOfDay(moment: Moment): SlotWindow[] {
  const ziHour = epochDayOfHour(slotOf(moment, DOUBLE_HOURS)) * HOURS_PER_DAY;
  return windowsOfSlots(moment, DOUBLE_HOURS, ziHour, ziHour + HOURS_PER_DAY - 1);
}
