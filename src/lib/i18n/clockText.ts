import type { TFunction } from "i18next";
import { clockTimeOf, readingOf } from "@/lib/core/calendar/civil";
import { instantOfWallClock, zonePeriodAt } from "@/lib/core/calendar/zones";
import type { Moment, Reading, TimeWindow } from "@/types/calendar";
import type { Format } from "./format";

/** Instants as the zone's clocks show them. */
export interface ClockText {
  /** "13:00". */
  readonly time: (instantMs: number) => string;
  /**
   * "13:00" on the day shown; on other days "Thu 13:00", or "6 May 13:00" when a weekday would not be enough.
   * A time that the clocks show twice is "02:30 (2nd)".
   */
  readonly at: (instantMs: number) => string;
  /** "13:00–15:00", with a remark if the clocks change in it or show its start twice. */
  readonly span: (window: TimeWindow) => string;
  /** "after the clocks go back", for a time that they show twice. Otherwise null. */
  readonly pass: (instantMs: number) => string | null;
}

/** The sentence that says by which time a moment's hours are counted. */
export function reckonedBy(t: TFunction, { solar, basis }: Moment): string {
  return t(solar ? "daily.bySolarTime" : basis.standardTime ? "daily.byStandardTime" : "daily.byClockTime");
}

export function createClockText(t: TFunction, format: Format, timeZone: string, shownDay: number): ClockText {
  const offsetAt = (instantMs: number): number => zonePeriodAt(timeZone, instantMs).offsetMs;
  const clockAt = (instantMs: number): Reading => readingOf(instantMs + offsetAt(instantMs));
  const time: ClockText["time"] = (instantMs) => clockTimeOf(clockAt(instantMs).msOfDay);

  function passOf(instantMs: number): "first" | "second" | null {
    const first = instantOfWallClock(timeZone, instantMs + offsetAt(instantMs), false);
    if (first.ambiguity !== "repeated") return null;
    return first.instantMs === instantMs ? "first" : "second";
  }

  function pass(instantMs: number): string | null {
    const which = passOf(instantMs);
    return which && t(`daily.pass.${which}`);
  }

  return {
    time,
    pass,
    at(instantMs) {
      const { epochDay } = clockAt(instantMs);
      const which = passOf(instantMs);
      const text = which ? t(`daily.passTime.${which}`, { time: time(instantMs) }) : time(instantMs);
      if (epochDay === shownDay) return text;
      return `${format.date(epochDay, Math.abs(epochDay - shownDay) < 4 ? "weekday" : "dayMonth")} ${text}`;
    },
    span({ startMs, endMs }) {
      const span = `${time(startMs)}–${time(endMs)}`;
      if (offsetAt(startMs) !== offsetAt(endMs)) return t("daily.clocksChange", { span });
      const remark = pass(startMs);
      return remark ? t("daily.remark", { text: span, remark }) : span;
    },
  };
}
