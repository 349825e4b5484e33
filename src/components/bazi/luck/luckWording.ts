import type { TFunction } from "i18next";
import type { ChartLuck, LuckDecade } from "@/lib/core/bazi/luck";
import { readingOf } from "@/lib/core/calendar/civil";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@/lib/core/calendar/units";
import { dotted } from "@/lib/i18n/dotted";
import type { Format } from "@/lib/i18n/format";

/** One value, or the two ends of what an unknown time allows. */
export function spanOf(ends: readonly string[]): string {
  return [...new Set(ends)].join(" – ");
}

/** "Age 7–16 · 1996–2005". */
export function decadeTitle(t: TFunction, { ages: [from, to], years }: LuckDecade): string {
  return dotted(t("bazi.luck.ages", { from, to }), `${years[0]}–${years.at(-1)}`);
}

export function startingAge(t: TFunction, { counts }: ChartLuck): string {
  return t("bazi.luck.starts", {
    age: spanOf(counts.map(({ startAge }) => t("bazi.luck.age", { ...startAge }))),
  });
}

/** The time between the birth and its term, from which the starting age follows. */
export function startingAgeWorking(t: TFunction, format: Format, { counts }: ChartLuck): string {
  const [{ forward, term }] = counts;
  const distances = counts.map(({ distanceMs }) => {
    const { epochDay: days, msOfDay } = readingOf(distanceMs);
    const hours = Math.floor(msOfDay / MS_PER_HOUR);
    return t("bazi.luck.distance", {
      days,
      hours,
      minutes: Math.floor((msOfDay % MS_PER_HOUR) / MS_PER_MINUTE),
    });
  });
  return t(forward ? "bazi.luck.toTerm" : "bazi.luck.fromTerm", {
    term: format.solarTerm(term),
    distance: spanOf(distances),
  });
}
