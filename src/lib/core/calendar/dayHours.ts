/** One day pillar's double hours, in either school of when the day turns. */
import { FIRST_DATE, LAST_DATE } from "../../../constants/limits";
import type { DaySchool, Moment, TimeBasis, TimeWindow } from "../../../types/calendar";
import { clamp } from "../arithmetic";
import { epochDayOf } from "./civil";
import { momentAtWallClock } from "./moment";
import { pillarDayOf } from "./sexagenary";
import { MS_PER_DAY } from "./units";
import { DOUBLE_HOURS, SPLIT_AT_MIDNIGHT, windowsOfSlots, type SlotGrid } from "./windows";
import { epochDayAt } from "./zones";

/** The slots within which neither the day's pillar nor the hour's changes. */
export function hoursGrid(school: DaySchool): SlotGrid {
  return school === "midnight" ? SPLIT_AT_MIDNIGHT : DOUBLE_HOURS;
}

/** The day whose hours hold a moment. The calendar's first and last day also take the hours that stick out. */
export function dayHolding(moment: Moment, school: DaySchool): number {
  return clamp(pillarDayOf(moment.effective, school), epochDayOf(FIRST_DATE), epochDayOf(LAST_DATE));
}

export interface DayHour extends TimeWindow {
  /** The effective reading at which its slot starts. Any grid's `slotAt` takes it. */
  readonly dial: number;
}

/** Twelve from 23:00 the night before; in the midnight school thirteen, with half a Zi hour at each end. */
export function hoursOfDay(epochDay: number, basis: TimeBasis, school: DaySchool): DayHour[] {
  const grid = hoursGrid(school);
  const [firstDay, lastDay] = [epochDayOf(FIRST_DATE), epochDayOf(LAST_DATE)];
  const fromDay = epochDay === firstDay ? epochDay - 1 : epochDay;
  const toDay = epochDay === lastDay ? epochDay + 1 : epochDay;
  const noon = momentAtWallClock((epochDay + 0.5) * MS_PER_DAY, basis);
  return windowsOfSlots(noon, grid, fromDay * grid.perDay, (toDay + 1) * grid.perDay - 1)
    .filter(
      ({ startMs, endMs }) =>
        epochDayAt(basis.timeZone, endMs - 1) >= firstDay && epochDayAt(basis.timeZone, startMs) <= lastDay,
    )
    .map(({ startMs, endMs, slot }) => ({ startMs, endMs, dial: grid.startOf(slot) }));
}
