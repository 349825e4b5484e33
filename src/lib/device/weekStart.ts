import { getCalendars, Weekday } from "expo-localization";

/** The first day of the week as the user has set it; 0 is Sunday. */
export function deviceWeekStart(): number {
  return (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - 1;
}
