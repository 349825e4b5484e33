import type { CivilDate, ClockTime } from "./calendar";

/** When and where something happened, as a person would state it. */
export interface BirthData {
  readonly date: CivilDate;
  readonly time: ClockTime | null;
  readonly longitude: number | null;
  /** An IANA name, or a fixed offset such as "UTC+05:30". */
  readonly timeZone: string;
  /** Of a time that the clocks showed twice, the second is meant. */
  readonly secondOccurrence: boolean;
}

export interface BirthRecord extends BirthData {
  readonly id: string;
  readonly label: string;
  readonly createdAt: string;
  readonly updatedAt: string;
}
