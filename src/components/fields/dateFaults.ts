/** Which of a date's fields is at fault, and how that is said. */
import type { TFunction } from "i18next";
import { daysInMonth, epochDayOf, joinDate } from "@/lib/core/calendar/civil";
import { leapMonthOf, lunarMonthOf } from "@/lib/core/calendar/lunar";
import {
  readDatePart,
  readDateParts,
  type DateCause,
  type DatePart,
  type DateRange,
  type DateText,
} from "@/lib/core/input/date";
import type { Format } from "@/lib/i18n/format";

const BLAMED: Partial<Record<DateCause, DatePart>> = {
  noSuchDay: "day",
  noSuchLeapMonth: "month",
  noSuchLunarYear: "year",
};

export function isBlamed(part: DatePart, cause: DateCause, text: DateText): boolean {
  if (cause === "empty" || cause === "lunarWord") return Number.isNaN(readDatePart(text, part));
  return cause === "tooEarly" || cause === "tooLate" || (BLAMED[cause] ?? cause) === part;
}

export function explainFault(
  t: TFunction,
  format: Format,
  cause: DateCause,
  text: DateText,
  range: DateRange,
): string {
  const parts = readDateParts(text);
  const { year, month } = parts;
  if (cause === "noSuchLeapMonth") {
    const leapMonth = leapMonthOf(year);
    return leapMonth === null
      ? t("fields.date.error.noLeapMonth", { year })
      : t("fields.date.error.otherLeapMonth", { year, month: leapMonth });
  }
  if (text.lunar && cause === "day") return t("fields.date.error.lunarDay");
  if (text.lunar && cause === "noSuchDay") {
    return t("fields.date.error.noSuchLunarDay", { year, days: lunarMonthOf(parts)?.days });
  }
  if (cause === "noSuchDay") {
    return t("fields.date.error.noSuchDay", {
      month: format.date(epochDayOf(joinDate({ year, month, day: 1 })), "monthYear"),
      days: daysInMonth(year, month),
    });
  }
  const limit = cause === "tooEarly" ? range.first : range.last;
  return t(`fields.date.error.${cause}`, { date: format.date(epochDayOf(limit), "long") });
}
