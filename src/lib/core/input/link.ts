import { FIRST_DATE } from "../../../constants/limits";
import type { Reading } from "../../../types/calendar";
import { civilDateOf, epochDayOf, isCivilDate, msOfDayOf } from "../calendar/civil";
import { parseTime } from "./time";

/** In characters. A longer time is refused unread. */
const MAX_LINK_TIME_LENGTH = 20;

/** The clock reading that a link to Daily asks for, or null. No date means today, and no time noon. */
export function parseLink(link: { date?: unknown; time?: unknown }, today: number): Reading | null {
  const { date = civilDateOf(today), time = "12:00" } = link;
  if (!isCivilDate(date) || date < FIRST_DATE) return null;
  if (typeof time !== "string" || time.length > MAX_LINK_TIME_LENGTH) return null;
  const { value } = parseTime(time);
  return value ? { epochDay: epochDayOf(date), msOfDay: msOfDayOf(value) } : null;
}
