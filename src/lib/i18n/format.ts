/** Dates and numbers from the translation files. `Intl` is left out: phones differ on old dates. */
import type { TFunction } from "i18next";
import { cyclic } from "@/lib/core/arithmetic";
import { datePartsOf, weekdayOf } from "@/lib/core/calendar/civil";
import type { Language } from "@/types/settings";
import { textsIn } from ".";

export type DateStyle = "full" | "long" | "short" | "dayMonth" | "monthYear" | "weekday";

type NameList = "months" | "monthsInDate" | "shortMonths" | "weekdays" | "shortWeekdays" | "solarTerms";

export interface Format {
  /** January first. */
  readonly months: readonly string[];
  readonly shortMonths: readonly string[];
  /** Sunday first. */
  readonly weekdays: readonly string[];
  readonly shortWeekdays: readonly string[];
  /** full: "Wed 6 Jan 2027"; long: "6 January 2027"; short: "Wed 6 Jan"; dayMonth: "6 Jan". */
  readonly date: (epochDay: number, style: DateStyle) => string;
  /** At most `digits` decimals, with the language's mark. */
  readonly decimal: (value: number, digits: number) => string;
  /** "73.99° W". */
  readonly longitude: (longitudeDeg: number) => string;
  /** The name of a term as `termAt` numbers it. */
  readonly solarTerm: (term: number) => string;
  /** "Europe/Berlin" or "America/New York". */
  readonly zone: (timeZone: string) => string;
}

function createFormat(t: TFunction): Format {
  const names = (list: NameList): string[] => t(`calendar.${list}`).split("|");
  const [months, monthsInDate, shortMonths] = [names("months"), names("monthsInDate"), names("shortMonths")];
  const shortWeekdays = names("shortWeekdays");
  const decimal: Format["decimal"] = (value, digits) =>
    String(Number(value.toFixed(digits)))
      .replace(".", t("calendar.decimalMark"))
      .replace("-", "−");
  return {
    months,
    shortMonths,
    weekdays: names("weekdays"),
    shortWeekdays,
    decimal,
    date(epochDay, style) {
      const { year, month, day } = datePartsOf(epochDay);
      const monthNames = style === "long" ? monthsInDate : style === "monthYear" ? months : shortMonths;
      const weekday = shortWeekdays[weekdayOf(epochDay)];
      return t(`calendar.date.${style}`, { year, day, month: monthNames[month - 1], weekday });
    },
    longitude: (longitudeDeg) =>
      t(longitudeDeg < 0 ? "calendar.west" : "calendar.east", {
        degrees: decimal(Math.abs(longitudeDeg), 2),
      }),
    solarTerm: (term) => cyclic(names("solarTerms"), term),
    zone: (timeZone) => timeZone.replaceAll("_", " "),
  };
}

const formats: Partial<Record<Language, Format>> = {};

export function formatIn(language: Language): Format {
  return (formats[language] ??= createFormat(textsIn(language)));
}
