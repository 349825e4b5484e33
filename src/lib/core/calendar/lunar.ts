/** The Chinese calendar as published, for the lunar years 1899–2100. Its days are civil dates, in no zone. */
import table from "../../../constants/data/lunar.json";
import type { CivilDate, LunarDate } from "../../../types/calendar";
import { civilDateOf, epochDayOf } from "./civil";

/** A month's place counts from 0, and a leap month has a place of its own. */
const daysAt = (longMonths: number, place: number): number => 29 + ((longMonths >> place) & 1);

const rowOf = (year: number): readonly number[] | undefined => table.years[year - table.firstYear];

/** The month that a year repeats, or null. */
export function leapMonthOf(year: number): number | null {
  return rowOf(year)?.[1] || null;
}

/** A month's first day, as days since 1970-01-01, and its length. Null if there is no such month. */
export function lunarMonthOf({
  year,
  month,
  leap,
}: Omit<LunarDate, "day">): { firstDay: number; days: number } | null {
  const row = rowOf(year);
  if (!row || !Number.isInteger(month) || month < 1 || month > 12) return null;
  const [newYear, leapMonth, longMonths] = row;
  if (leap && month !== leapMonth) return null;
  const place = leap || (leapMonth > 0 && month > leapMonth) ? month : month - 1;
  let firstDay = newYear;
  for (let earlier = 0; earlier < place; earlier++) firstDay += daysAt(longMonths, earlier);
  return { firstDay, days: daysAt(longMonths, place) };
}

/** Null if there is no such day. */
export function civilDateOfLunar(lunar: LunarDate): CivilDate | null {
  const month = lunarMonthOf(lunar);
  const exists = month && Number.isInteger(lunar.day) && lunar.day >= 1 && lunar.day <= month.days;
  return exists ? civilDateOf(month.firstDay + lunar.day - 1) : null;
}

/** Null outside the table. */
export function lunarDateOf(date: CivilDate): LunarDate | null {
  const epochDay = epochDayOf(date);
  const civilYear = parseInt(date);
  const year = epochDay >= (rowOf(civilYear)?.[0] ?? Infinity) ? civilYear : civilYear - 1;
  const row = rowOf(year);
  if (!row) return null;
  const leapMonth = row[1];
  let day = epochDay - row[0] + 1;
  for (let place = 0; place < (leapMonth > 0 ? 13 : 12); place++) {
    const days = daysAt(row[2], place);
    if (day <= days) {
      const isLate = leapMonth > 0 && place >= leapMonth;
      return { year, month: isLate ? place : place + 1, leap: isLate && place === leapMonth, day };
    }
    day -= days;
  }
  return null;
}
