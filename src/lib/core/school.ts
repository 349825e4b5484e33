import { SCHOOL_CHOICES } from "../../constants/choices";
import type { TimeBasis } from "../../types/calendar";
import type { School, SchoolChoice } from "../../types/school";

export const SCHOOL_CHOICE_IDS = Object.keys(SCHOOL_CHOICES) as readonly SchoolChoice[];

/** A whole school from any of its choices. Other fields of the argument are left out. */
export function schoolOf(choices: Partial<School>): School {
  return Object.fromEntries(
    SCHOOL_CHOICE_IDS.map((choice) => [choice, choices[choice] ?? SCHOOL_CHOICES[choice][0]]),
  ) as School;
}

export const DEFAULT_SCHOOL: School = schoolOf({});

/** The basis as a school reads the clock. It is the same object if it already does so. */
export function basisIn({ summerTime }: Pick<School, "summerTime">, basis: TimeBasis): TimeBasis {
  const standardTime = summerTime === "removed";
  return standardTime === Boolean(basis.standardTime) ? basis : { ...basis, standardTime };
}
