/** Months in one unbroken run: 12 × year, plus 0 for January to 11 for December. */
import { clamp } from "@/lib/core/arithmetic";
import { datePartsOf, daysInMonth, epochDayOf, joinDate } from "@/lib/core/calendar/civil";
import { MONTHS_PER_YEAR } from "@/lib/core/calendar/units";
import { ALL_DAYS, type DayRange } from "@/lib/edition";

export function monthOf(epochDay: number): number {
  const { year, month } = datePartsOf(epochDay);
  return year * MONTHS_PER_YEAR + month - 1;
}

export const yearOf = (month: number): number => Math.floor(month / MONTHS_PER_YEAR);

export function daysOfMonth(run: number): DayRange {
  const [year, month] = [yearOf(run), (run % MONTHS_PER_YEAR) + 1];
  const firstDay = epochDayOf(joinDate({ year, month, day: 1 }));
  return { firstDay, lastDay: firstDay + daysInMonth(year, month) - 1 };
}

/** Stops at the calendar's first and last month. */
export function stepMonths(month: number, count: number): number {
  return clamp(month + count, monthOf(ALL_DAYS.firstDay), monthOf(ALL_DAYS.lastDay));
}
