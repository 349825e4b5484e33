/** The one module that knows time zones. The data is bundled, because phones disagree about history. */
import type { Ambiguity } from "../../../types/calendar";
import { clockTimeOf } from "./civil";
import { periodUnder, type NewerLaw } from "./newerLaw";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from "./units";
import { bundledPeriodAt, isSameZone, type ZonePeriod } from "./zoneData";

export { isSouthernZone, isTimeZone, ZONE_DATA_VERSION, type ZonePeriod } from "./zoneData";

/** No offset reaches this, so a wall time's instant lies within it. */
const WIDEST_OFFSET_MS = 16 * MS_PER_HOUR;
/** Today's table and chain begin up to this long ago, and must be on one clock with the present. */
const PRESENT_MS = 28 * MS_PER_HOUR;

/** "UTC+05:30". For whole minutes this is also the name of the fixed-offset zone. */
export function offsetName(offsetMs: number): string {
  const size = Math.abs(offsetMs);
  const seconds = (size % MS_PER_MINUTE) / MS_PER_SECOND;
  const rest = seconds === 0 ? "" : `:${String(seconds).padStart(2, "0")}`;
  return `UTC${offsetMs < 0 ? "-" : "+"}${clockTimeOf(size)}${rest}`;
}

let newerLaw: NewerLaw | null = null;

/**
 * Takes the device's word for its zone. Where that differs from our data at `nowMs`, the law has changed,
 * and the device's offsets hold from then on, for every user of the zone. History stays with our data.
 */
export function heedDevice(timeZone: string, nowMs: number, offsetAt: NewerLaw["offsetAt"]): void {
  if (newerLaw?.timeZone === timeZone && newerLaw.fromMs <= nowMs) return;
  const agrees = bundledPeriodAt(timeZone, nowMs).offsetMs === offsetAt(nowMs);
  newerLaw = agrees ? null : { timeZone, fromMs: nowMs - PRESENT_MS, offsetAt };
}

/** Returns every zone to our own data. */
export function ignoreDevice(): void {
  newerLaw = null;
}

export function zonePeriodAt(timeZone: string, instantMs: number): ZonePeriod {
  if (!newerLaw || !isSameZone(timeZone, newerLaw.timeZone)) return bundledPeriodAt(timeZone, instantMs);
  if (instantMs >= newerLaw.fromMs) return periodUnder(newerLaw, instantMs);
  const period = bundledPeriodAt(timeZone, instantMs);
  return { ...period, untilMs: Math.min(period.untilMs, newerLaw.fromMs) };
}

export interface WallClockInstant {
  readonly instantMs: number;
  readonly period: ZonePeriod;
  readonly ambiguity: Ambiguity | null;
}

/** When the zone's clocks showed `wallMs`. A skipped time moves forward by the gap. */
export function instantOfWallClock(timeZone: string, wallMs: number, second: boolean): WallClockInstant {
  let period = zonePeriodAt(timeZone, wallMs - WIDEST_OFFSET_MS);
  while (period.untilMs <= wallMs + WIDEST_OFFSET_MS) {
    const next = zonePeriodAt(timeZone, period.untilMs);
    const fitsThis = wallMs - period.offsetMs < period.untilMs;
    const fitsNext = wallMs - next.offsetMs >= period.untilMs;
    if (fitsThis && fitsNext) {
      const chosen = second ? next : period;
      return { instantMs: wallMs - chosen.offsetMs, period: chosen, ambiguity: "repeated" };
    }
    if (fitsThis) break;
    if (!fitsNext) return { instantMs: wallMs - period.offsetMs, period: next, ambiguity: "skipped" };
    period = next;
  }
  return { instantMs: wallMs - period.offsetMs, period, ambiguity: null };
}

/** The zone's civil date at an instant, as days since 1970-01-01. */
export function epochDayAt(timeZone: string, instantMs: number): number {
  return Math.floor((instantMs + zonePeriodAt(timeZone, instantMs).offsetMs) / MS_PER_DAY);
}
