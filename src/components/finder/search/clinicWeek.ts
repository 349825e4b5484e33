/** The clinic's hours as the settings keep them, and in words. */
import type { TFunction } from "i18next";
import { useShallow } from "zustand/react/shallow";
import type { ClinicWeek } from "@/lib/core/methods/clinicHours";
import type { Format } from "@/lib/i18n/format";
import { useSettings } from "@/lib/stores/settings.store";
import type { ClinicDay, ClinicHours } from "@/types/settings";

export type DayHours = Omit<ClinicDay, "weekday">;

/** A working week starts on Monday. */
export const WORK_WEEK = [1, 2, 3, 4, 5, 6, 0];

export const USUAL_HOURS: ClinicHours = { from: "09:00", to: "17:00" };

export function useClinicWeek(): Required<ClinicWeek> {
  return useSettings(
    useShallow(({ value }) => ({
      weekdays: value.clinicWeekdays,
      hours: value.clinicHours,
      break: value.clinicBreak,
      days: value.clinicDays,
    })),
  );
}

/** Closing at midnight is kept as 00:00, and written 24:00. */
export const endText = (hours: ClinicHours, end: keyof ClinicHours): string =>
  end === "to" && hours.to === "00:00" ? "24:00" : hours[end];

const rangeText = (hours: ClinicHours): string => `${hours.from}–${endText(hours, "to")}`;

/** The hours, then any break. */
export function dayTexts({ hours, break: pause }: DayHours, t: TFunction): string[] {
  return pause ? [rangeText(hours), `${t("finder.break")}\u00a0${rangeText(pause)}`] : [rangeText(hours)];
}

function weekdaysText(weekdays: readonly number[], t: TFunction, format: Format): string {
  const open = WORK_WEEK.filter((day) => weekdays.includes(day));
  const names = open.map((day) => format.shortWeekdays[day]);
  if (open.length === WORK_WEEK.length) return t("finder.everyDay");
  const isRun = open.length > 2 && WORK_WEEK.join("").includes(open.join(""));
  return isRun ? `${names[0]}–${names.at(-1)}` : names.join(" ") || t("finder.noDay");
}

export function weekText(
  { weekdays, hours, break: pause, days }: Required<ClinicWeek>,
  t: TFunction,
  format: Format,
): string {
  const open = weekdaysText(weekdays, t, format);
  if (!hours) return `${open} · ${t("finder.allDay")}`;
  const differ = days.some(({ weekday }) => weekdays.includes(weekday));
  return `${open} · ${differ ? t("finder.byWeekday") : dayTexts({ hours, break: pause }, t).join(" · ")}`;
}
