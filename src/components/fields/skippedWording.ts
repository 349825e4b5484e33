import type { TFunction } from "i18next";
import { clockTimeOf, epochDayOf } from "@/lib/core/calendar/civil";
import type { Format } from "@/lib/i18n/format";
import type { CivilDate, ClockTime, Reading } from "@/types/calendar";

/** Says that the clocks skipped a time, or a whole day, and which reading is used in its place. */
export function skippedWording(
  t: TFunction,
  format: Format,
  { date, time }: { date: CivilDate; time: ClockTime },
  used: Reading,
): string {
  const usedTime = clockTimeOf(used.msOfDay);
  if (usedTime === time) {
    return t("fields.ambiguity.skippedDay", {
      date: format.date(epochDayOf(date), "long"),
      used: format.date(used.epochDay, "long"),
    });
  }
  const otherDay = used.epochDay === epochDayOf(date) ? "" : `${format.date(used.epochDay, "dayMonth")} `;
  return t("fields.ambiguity.skipped", { time, used: otherDay + usedTime });
}
