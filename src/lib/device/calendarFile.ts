/** Visits as an iCalendar file. The named imports keep the library out of start-up. */
import { randomUUID } from "expo-crypto";
import { ICalAlarmType, ICalCalendar } from "ical-generator";
import { MS_PER_MINUTE, MS_PER_SECOND } from "@/lib/core/calendar/units";
import type { CalendarEntry } from "@/types/booking";

export const CALENDAR_MIME_TYPE = "text/calendar";

const PRODUCT = { company: "Acupuncture Point Calculator", product: "Finder" };

/** ical-generator calls `crypto.randomUUID` for every event, and Hermes has no `crypto`. */
function provideRandomUUID(): void {
  const host = globalThis as { crypto?: { randomUUID?: () => string } };
  host.crypto ??= {};
  host.crypto.randomUUID ??= randomUUID;
}

/** All times are UTC instants. */
export function calendarFileOf(entries: readonly CalendarEntry[]): string {
  const nowMs = Date.now();
  provideRandomUUID();
  const events = entries.map(({ id, startMs, endMs, title, notes, reminderMinutes }) => ({
    id,
    stamp: new Date(nowMs),
    // A calendar that has the event already takes the copy with the higher number.
    sequence: Math.floor(nowMs / MS_PER_MINUTE),
    start: new Date(startMs),
    end: new Date(endMs),
    summary: title,
    description: notes,
    alarms:
      reminderMinutes === null
        ? []
        : [{ type: ICalAlarmType.display, triggerBefore: (reminderMinutes * MS_PER_MINUTE) / MS_PER_SECOND }],
  }));
  return `${new ICalCalendar({ prodId: PRODUCT, events }).toString()}\r\n`;
}
