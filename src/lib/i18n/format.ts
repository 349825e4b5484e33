/** Dates and numbers from the translation files. `Intl` is left out: phones differ on old dates. */
import { HAN_LANGUAGES } from "@/constants/choices";
import { BRANCHES, STEMS, TRIGRAMS } from "@/constants/tradition";
import { cyclic } from "@/lib/core/arithmetic";
import { datePartsOf, weekdayOf } from "@/lib/core/calendar/civil";
import { pillarHanzi, pillarPinyin } from "@/lib/core/calendar/sexagenary";
import type { Pillar } from "@/types/calendar";
import type { TrigramId } from "@/types/channel";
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
  /** For running text: "戊 Wu". The character tells the stem Wu from the branch Wu. */
  readonly stem: (stem: number) => string;
  readonly branch: (branch: number) => string;
  readonly trigram: (trigram: TrigramId) => string;
  /** For running text: "Wu-Zi", or "戊子". */
  readonly pillar: (pillar: Pillar) => string;
}

function createFormat(language: Language): Format {
  const t = textsIn(language);
  const readsHan = HAN_LANGUAGES.includes(language);
  const sign = ({ hanzi, pinyin }: { hanzi: string; pinyin: string }): string =>
    readsHan ? hanzi : `${hanzi}\u00a0${pinyin}`;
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
    stem: (stem) => sign(STEMS[stem]),
    branch: (branch) => sign(BRANCHES[branch]),
    trigram: (trigram) => sign(TRIGRAMS[trigram]),
    pillar: readsHan ? pillarHanzi : pillarPinyin,
  };
}

const formats: Partial<Record<Language, Format>> = {};

export function formatIn(language: Language): Format {
  return (formats[language] ??= createFormat(language));
}
