/** The one module that knows time zones. The data is bundled, because phones disagree about history. */
import moment from "moment-timezone/moment-timezone";
import data from "../../../constants/data/zones.json";
import type { Ambiguity } from "../../../types/calendar";
import { countAtMost } from "../arithmetic";
import { clockTimeOf, daysInMonth, weekdayOf } from "./civil";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from "./units";

/** A stretch of time during which a zone keeps one offset. */
export interface ZonePeriod {
  readonly offsetMs: number;
  readonly summerTime: boolean;
  /** The first instant at which the offset may differ. */
  readonly untilMs: number;
}

interface History {
  readonly untils: readonly number[];
  readonly periods: readonly ZonePeriod[];
}

export const ZONE_DATA_VERSION: string = data.version;

const PACKED: Readonly<Record<string, string>> = data.zones;
const LINKS: Readonly<Record<string, string>> = data.links;
const FIXED_OFFSET = /^UTC([+-])(0\d|1[0-4]):([0-5]\d)$/;
const DATA_END_MS = Date.UTC(data.lastYear, 0, 1);
/** No offset reaches this, so a wall time's instant lies within it. */
const WIDEST_OFFSET_MS = 16 * MS_PER_HOUR;

const histories = new Map<string, History>();

export function isTimeZone(value: unknown): value is string {
  return (
    typeof value === "string" &&
    (Object.hasOwn(PACKED, value) || Object.hasOwn(LINKS, value) || FIXED_OFFSET.test(value))
  );
}

/** "UTC+05:30". For whole minutes this is also the name of the fixed-offset zone. */
export function offsetName(offsetMs: number): string {
  const size = Math.abs(offsetMs);
  const seconds = (size % MS_PER_MINUTE) / MS_PER_SECOND;
  const rest = seconds === 0 ? "" : `:${String(seconds).padStart(2, "0")}`;
  return `UTC${offsetMs < 0 ? "-" : "+"}${clockTimeOf(size)}${rest}`;
}

function readPeriods(timeZone: string): ZonePeriod[] {
  if (!isTimeZone(timeZone)) throw new RangeError(`Unknown time zone: ${timeZone}`);
  const fixed = FIXED_OFFSET.exec(timeZone);
  if (fixed) {
    const offsetMs = (fixed[1] === "-" ? -1 : 1) * (+fixed[2] * MS_PER_HOUR + +fixed[3] * MS_PER_MINUTE);
    return [{ offsetMs, summerTime: false, untilMs: Infinity }];
  }
  const { untils, offsets, abbrs } = moment.tz.unpack(PACKED[LINKS[timeZone] ?? timeZone]);
  return offsets.map((minutesWest, index) => ({
    offsetMs: 0 - Math.round(minutesWest * 60) * MS_PER_SECOND,
    summerTime: abbrs[index] === "S",
    untilMs: untils[index] ?? Infinity,
  }));
}

function historyOf(timeZone: string): History {
  let history = histories.get(timeZone);
  if (!history) {
    const periods = readPeriods(timeZone);
    history = { periods, untils: periods.map((period) => period.untilMs) };
    histories.set(timeZone, history);
  }
  return history;
}

const yearStartMs = (year: number): number => Date.UTC(year, 0, 1);
const yearShape = (year: number): number =>
  daysInMonth(year, 2) * 7 + weekdayOf(yearStartMs(year) / MS_PER_DAY);

/** Past the data, today's rules go on: a year borrows from the last one with the same calendar. */
function projectedPeriod(timeZone: string, instantMs: number): ZonePeriod {
  const year = new Date(instantMs).getUTCFullYear();
  const shape = yearShape(year);
  let twin = data.lastYear - 1;
  while (yearShape(twin) !== shape) twin -= 1;
  const shiftMs = yearStartMs(year) - yearStartMs(twin);
  const period = zonePeriodAt(timeZone, instantMs - shiftMs);
  return { ...period, untilMs: Math.min(period.untilMs + shiftMs, yearStartMs(year + 1)) };
}

export function zonePeriodAt(timeZone: string, instantMs: number): ZonePeriod {
  if (instantMs >= DATA_END_MS) return projectedPeriod(timeZone, instantMs);
  const { untils, periods } = historyOf(timeZone);
  return periods[countAtMost(untils, instantMs)];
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
