/** What the sheet holds before Save, and how it is read. */
import { FIRST_DATE, LAST_DATE } from "@/constants/limits";
import { civilDateOf, clockTimeOf } from "@/lib/core/calendar/civil";
import { isSecondOccurrence } from "@/lib/core/calendar/dayChoices";
import { momentAt } from "@/lib/core/calendar/moment";
import { dateText, type DateRange, type DateText } from "@/lib/core/input/date";
import type { TimeMode } from "@/types/calendar";
import type { Settings } from "@/types/settings";

export const ANY_DATE: DateRange = { first: FIRST_DATE, last: LAST_DATE };

export interface WhenText {
  readonly date: DateText;
  readonly time: string;
  readonly secondOccurrence: boolean;
}

export interface PlaceDraft extends Pick<Settings, "timeZone" | "placeName" | "useDeviceLocation"> {
  readonly longitude: string;
}

export interface Draft {
  /** Null follows the clock. */
  readonly when: WhenText | null;
  readonly mode: TimeMode;
  readonly place: PlaceDraft;
}

export function whenTextAt(instantMs: number, timeZone: string): WhenText {
  const moment = momentAt(instantMs, { timeZone, mode: "clock", longitude: null });
  return {
    date: dateText(civilDateOf(moment.clock.epochDay)),
    time: clockTimeOf(moment.clock.msOfDay),
    secondOccurrence: isSecondOccurrence(moment),
  };
}
