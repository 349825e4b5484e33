import type { TimeWindow } from "./calendar";

/** A visit as it goes to a calendar. */
export interface CalendarEntry extends TimeWindow {
  readonly id: string;
  readonly title: string;
  readonly notes: string;
  /** Before the start. */
  readonly reminderMinutes: number | null;
}
