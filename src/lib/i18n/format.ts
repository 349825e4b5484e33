/** Dates and numbers from the translation files. `Intl` is left out: phones differ on old dates. */
import { HAN_LANGUAGES } from "@/constants/choices";
import { BRANCHES, STEMS, TRIGRAMS } from "@/constants/tradition";
import { cyclic } from "@/lib/core/arithmetic";
import { cached } from "@/lib/core/cached";
import { datePartsOf, weekdayOf } from "@/lib/core/calendar/civil";
import { pillarHanzi } from "@/lib/core/calendar/sexagenary";
import type { LunarDate, Pillar } from "@/types/calendar";
import type { TrigramId } from "@/types/channel";
import type { Hexagram } from "@/types/hexagram";
import type { Language } from "@/types/settings";
import { textsIn } from ".";

export type DateStyle = "full" | "long" | "short" | "dayMonth" | "monthYear" | "weekday";

type NameList =
  | "months"
  | "monthsInDate"
  | "shortMonths"
  | "weekdays"
  | "shortWeekdays"
  | "solarTerms"
  | "shortMonthsInDate"
  | "stems"
  | "branches"
  | "lunarMonths"
  | "lunarDays";

export interface Format {
  /** Chinese and Japanese, whose readers need no sounds beside the characters. */
  readonly readsHan: boolean;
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
  /** How the characters are said, in the reader's alphabet. Empty for those who read the characters. */
  readonly stemSound: (stem: number) => string;
  readonly branchSound: (branch: number) => string;
  readonly pillarSound: (pillar: Pillar) => string;
  /** A hexagram's characters in the reader's forms, and their sound. */
  readonly hexagram: (hexagram: Hexagram) => { readonly characters: string; readonly sound: string };
  /** "2020, leap month 4, day 1", or "2020年闰四月初一". It does not say that it is lunar. */
  readonly lunarDate: (lunar: LunarDate) => string;
  /** "leap month 4", or "闰四月". */
  readonly lunarMonth: (lunar: Pick<LunarDate, "month" | "leap">) => string;
  /** For a calendar's cell: "廿三", or on the first day the month. */
  readonly lunarDay: (lunar: LunarDate) => string;
}

function createFormat(language: Language): Format {
  const t = textsIn(language);
  const readsHan = HAN_LANGUAGES.includes(language);
  const sign = (hanzi: string, name: string): string => (readsHan ? name : `${hanzi}\u00a0${name}`);
  const sound = (name: string): string => (readsHan ? "" : name);
  const names = cached((list: NameList) => t(`calendar.${list}`).split("|"));
  const pillarSound: Format["pillarSound"] = ({ stem, branch }) =>
    sound(`${names("stems")[stem]}-${names("branches")[branch]}`);
  const lunarMonth: Format["lunarMonth"] = ({ month, leap }) =>
    t(leap ? "calendar.lunar.leapMonth" : "calendar.lunar.month", { month: names("lunarMonths")[month - 1] });
  const shortWeekdays = names("shortWeekdays");
  const decimal: Format["decimal"] = (value, digits) =>
    String(Number(value.toFixed(digits)))
      .replace(".", t("calendar.decimalMark"))
      .replace("-", "−");
  return {
    readsHan,
    months: names("months"),
    shortMonths: names("shortMonths"),
    weekdays: names("weekdays"),
    shortWeekdays,
    decimal,
    date(epochDay, style) {
      const { year, month, day } = datePartsOf(epochDay);
      const monthNames = names(
        style === "long" ? "monthsInDate" : style === "monthYear" ? "months" : "shortMonthsInDate",
      );
      const weekday = shortWeekdays[weekdayOf(epochDay)];
      return t(`calendar.date.${style}`, { year, day, month: monthNames[month - 1], weekday });
    },
    longitude: (longitudeDeg) =>
      t(longitudeDeg < 0 ? "calendar.west" : "calendar.east", {
        degrees: decimal(Math.abs(longitudeDeg), 2),
      }),
    solarTerm: (term) => cyclic(names("solarTerms"), term),
    zone: (timeZone) => timeZone.replaceAll("_", " "),
    stem: (stem) => sign(STEMS[stem].hanzi, names("stems")[stem]),
    branch: (branch) => sign(BRANCHES[branch].hanzi, names("branches")[branch]),
    trigram: (trigram) => sign(TRIGRAMS[trigram].hanzi, t(`terms.trigram.${trigram}`)),
    pillar: readsHan ? pillarHanzi : pillarSound,
    stemSound: (stem) => sound(names("stems")[stem]),
    branchSound: (branch) => sound(names("branches")[branch]),
    pillarSound,
    hexagram: ({ hanzi, kanji, pinyin }) => ({
      characters: language === "ja" ? kanji : hanzi,
      sound: sound(pinyin),
    }),
    lunarMonth,
    lunarDate: (lunar) =>
      t("calendar.lunar.date", {
        year: lunar.year,
        month: lunarMonth(lunar),
        day: names("lunarDays")[lunar.day - 1],
      }),
    lunarDay: (lunar) => (lunar.day === 1 ? lunarMonth(lunar) : names("lunarDays")[lunar.day - 1]),
  };
}

export const formatIn: (language: Language) => Format = cached(createFormat);
