/** The system's form for a new event. The app has no calendar permission, and asks for none. */
import { requireOptionalNativeModule } from "expo";
import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";
import type { CalendarEntry } from "@/types/booking";

/** Before this, iOS shows the form only to an app that may read the whole calendar. */
const FIRST_IOS = 17;

export function hasEventForm(): boolean {
  if (Platform.OS === "ios" && parseInt(Platform.Version, 10) < FIRST_IOS) return false;
  return requireOptionalNativeModule("ExpoCalendar") !== null;
}

/** Android's form takes no reminder, and does not tell whether the event was saved. */
export async function openEventForm({
  startMs,
  endMs,
  title,
  notes,
  reminderMinutes,
}: CalendarEntry): Promise<void> {
  await createEventInCalendarAsync({
    title,
    notes,
    startDate: new Date(startMs),
    endDate: new Date(endMs),
    alarms: reminderMinutes === null ? [] : [{ relativeOffset: -reminderMinutes }],
  });
}
