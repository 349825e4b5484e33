import type { TFunction } from "i18next";
import { DEFAULT_SCHOOL } from "@/lib/core/school";
import type { Moment } from "@/types/calendar";
import type { School, SchoolChoice, SchoolOption } from "@/types/school";

/** "The day turns: At midnight". */
export function choiceText(t: TFunction, choice: SchoolChoice, school: School): string {
  const option = `${choice}.${school[choice]}` as SchoolOption;
  return t("daily.pair", {
    name: t(`school.${choice}.title`),
    value: t(`school.${option}`),
  });
}

/** Those of a card's choices that are not the default, less any that cannot matter at this moment. */
export function departures(choices: readonly SchoolChoice[], school: School, moment: Moment): SchoolChoice[] {
  const isIdle: Partial<Record<SchoolChoice, boolean>> = {
    summerTime: moment.solar !== null || !moment.summerTime,
    modernFill: school.naJia === "yan",
  };
  return choices.filter((choice) => school[choice] !== DEFAULT_SCHOOL[choice] && !isIdle[choice]);
}
