import type { SEXES } from "../constants/choices";
import type { CivilDate, ClockTime } from "./calendar";

export type Sex = (typeof SEXES)[number];

/** When and where something happened, as a person would state it. */
export interface BirthData {
  readonly date: CivilDate;
  readonly time: ClockTime | null;
  readonly longitude: number | null;
  /** An IANA name, or a fixed offset such as "UTC+05:30". */
  readonly timeZone: string;
  /** Of a time that the clocks showed twice, the second is meant. */
  readonly secondOccurrence: boolean;
  /** Used only for luck pillars, and absent unless the user gave it. */
  readonly sex?: Sex;
}

export interface BirthRecord extends BirthData {
  readonly id: string;
  readonly label: string;
  readonly createdAt: string;
  readonly updatedAt: string;
}
