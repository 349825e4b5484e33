import { createClockText, type ClockText } from "@/lib/i18n/clockText";
import type { Moment } from "@/types/calendar";
import { useFormat } from "./useFormat";
import { useT } from "./useT";

/** Clock times as seen from a moment's day. The value lasts as long as that day does. */
export function useClockText({ basis: { timeZone }, clock: { epochDay } }: Moment): ClockText {
  const t = useT();
  const format = useFormat();
  return createClockText(t, format, timeZone, epochDay);
}
