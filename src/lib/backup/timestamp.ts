import { ISO_8601, utc } from "moment-timezone/moment-timezone";
import { isTimestamp } from "@/lib/persistence/schemas";

/** Any ISO 8601 date and time in the stored form, or null. One without an offset is taken as UTC. */
export function toTimestamp(value: unknown): string | null {
  if (isTimestamp(value)) return value;
  if (typeof value !== "string") return null;
  const timestamp = utc(value, ISO_8601, true).toISOString();
  return isTimestamp(timestamp) ? timestamp : null;
}
