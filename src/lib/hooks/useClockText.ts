import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createClockText, type ClockText } from "@/lib/i18n/clockText";
import type { Moment } from "@/types/calendar";
import { useFormat } from "./useFormat";

/** Clock times as seen from a moment's day. The value lasts as long as that day does. */
export function useClockText({ basis: { timeZone }, clock: { epochDay } }: Moment): ClockText {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => createClockText(t, format, timeZone, epochDay), [t, format, timeZone, epochDay]);
}
