import { mod } from "../arithmetic";
import { datePartsOf, daysInMonth, epochDayOf, joinDate } from "../calendar/civil";
import { MONTHS_PER_YEAR } from "../calendar/units";

/** The same day of a later or earlier Gregorian month, or that month's last. */
export function addMonths(epochDay: number, months: number): number {
  const from = datePartsOf(epochDay);
  const year = from.year + Math.floor((from.month - 1 + months) / MONTHS_PER_YEAR);
  const month = mod(from.month - 1 + months, MONTHS_PER_YEAR) + 1;
  return epochDayOf(joinDate({ year, month, day: Math.min(from.day, daysInMonth(year, month)) }));
}
