import type { TFunction } from "i18next";
import { clockTimeOf, readingOf } from "@/lib/core/calendar/civil";
import { zonePeriodAt } from "@/lib/core/calendar/zones";
import type { Reading, TimeWindow } from "@/types/calendar";
import type { Format } from "./format";

/** Instants as the zone's clocks show them. */
export interface ClockText {
  /** "13:00". */
  readonly time: (instantMs: number) => string;
  /** "13:00" on the day shown; on other days "Thu 13:00", or "6 May 13:00" when a weekday would not be enough. */
  readonly at: (instantMs: number) => string;
  /** "13:00–15:00", with a remark if the clocks change in it. */
  readonly span: (window: TimeWindow) => string;
}

export function createClockText(t: TFunction, format: Format, timeZone: string, shownDay: number): ClockText {
  const offsetAt = (instantMs: number): number => zonePeriodAt(timeZone, instantMs).offsetMs;
  const clockAt = (instantMs: number): Reading => readingOf(instantMs + offsetAt(instantMs));
  const time: ClockText["time"] = (instantMs) => clockTimeOf(clockAt(instantMs).msOfDay);
  return {
    time,
    at(instantMs) {
      const { epochDay } = clockAt(instantMs);
      if (epochDay === shownDay) return time(instantMs);
      return `${format.date(epochDay, Math.abs(epochDay - shownDay) < 4 ? "weekday" : "dayMonth")} ${time(instantMs)}`;
    },
    span({ startMs, endMs }) {
      const span = `${time(startMs)}–${time(endMs)}`;
      return offsetAt(startMs) === offsetAt(endMs) ? span : t("daily.clocksChange", { span });
    },
  };
}
