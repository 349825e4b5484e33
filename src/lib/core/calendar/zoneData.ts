/**
 * The bundled zone tables. The years around the present have a small one of their own, so that start-up
 * evaluates neither the history nor its reader: Metro defers a named import until it is used.
 */
import { tz } from "moment-timezone/moment-timezone";
import { lastYear, links, packed } from "../../../constants/data/zoneHistory.json";
import recent from "../../../constants/data/zones.json";
import { countAtMost } from "../arithmetic";
import { cached } from "../cached";
import { daysInMonth, weekdayOf } from "./civil";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from "./units";

/** A stretch of time during which a zone keeps one offset. */
export interface ZonePeriod {
  readonly offsetMs: number;
  /** The part of the offset that is summer time. */
  readonly savingMs: number;
  /** Before standard time each town kept its own mean time, and the offset is that of the zone's main city. */
  readonly localMeanTime?: boolean;
  /** The first instant at which the offset may differ. */
  readonly untilMs: number;
}

export const ZONE_DATA_VERSION: string = recent.version;

const RULE_OF: Readonly<Record<string, number>> = recent.ruleOf;
const FIXED_OFFSET = /^UTC([+-])(0\d|1[0-4]):([0-5]\d)(?::([0-5]\d))?$/;

/** An IANA name, or a fixed offset in whole minutes. */
export function isTimeZone(value: unknown): value is string {
  if (typeof value !== "string") return false;
  const fixed = FIXED_OFFSET.exec(value);
  return fixed ? fixed[4] === undefined : Object.hasOwn(RULE_OF, value);
}

const mainName = (timeZone: string): string => (links as Record<string, string>)[timeZone] ?? timeZone;

/** Devices still use old names, such as Asia/Calcutta. */
export function isSameZone(one: string, other: string): boolean {
  return one === other || mainName(one) === mainName(other);
}

/** By the latitude in tzdata's `zone.tab`. A fixed offset counts as northern. */
export function isSouthernZone(timeZone: string): boolean {
  return recent.southern.includes(timeZone);
}

function fixedPeriod(timeZone: string): ZonePeriod {
  const [, sign, hours, minutes, seconds = 0] = FIXED_OFFSET.exec(timeZone) ?? [];
  if (!sign) throw new RangeError(`Unknown time zone: ${timeZone}`);
  const sizeMs = +hours * MS_PER_HOUR + +minutes * MS_PER_MINUTE + +seconds * MS_PER_SECOND;
  return { offsetMs: sign === "-" ? 0 - sizeMs : sizeMs, savingMs: 0, untilMs: Infinity };
}

type Lookup = (instantMs: number) => ZonePeriod;

function tableOf(read: (timeZone: string) => ZonePeriod[]): (timeZone: string) => Lookup {
  return cached((timeZone: string): Lookup => {
    const periods = Object.hasOwn(RULE_OF, timeZone) ? read(timeZone) : [fixedPeriod(timeZone)];
    const untils = periods.map(({ untilMs }) => untilMs);
    return (instantMs) => periods[countAtMost(untils, instantMs)];
  });
}

const recentOf = tableOf((timeZone) =>
  recent.rules[RULE_OF[timeZone]].map((row) => {
    const [untilMs, offsetMs, savingMs] = row.map((minutes) => minutes * MS_PER_MINUTE);
    return { offsetMs, savingMs, untilMs };
  }),
);

const historyOf = tableOf((timeZone) => {
  const { untils, offsets, abbrs } = tz.unpack((packed as Record<string, string>)[mainName(timeZone)]);
  return offsets.map((minutesWest, index) => ({
    offsetMs: 0 - Math.round(minutesWest * 60) * MS_PER_SECOND,
    savingMs: (Number(abbrs[index]) || 0) * MS_PER_MINUTE,
    localMeanTime: abbrs[index] === "LMT",
    untilMs: untils[index] ?? Infinity,
  }));
});

const yearStartMs = (year: number): number => Date.UTC(year, 0, 1);
const yearShape = (year: number): number =>
  daysInMonth(year, 2) * 7 + weekdayOf(yearStartMs(year) / MS_PER_DAY);

/** Past the data, today's rules go on: a year borrows from the last one with the same calendar. */
function projectedPeriod(timeZone: string, instantMs: number): ZonePeriod {
  const year = new Date(instantMs).getUTCFullYear();
  const shape = yearShape(year);
  let twin = lastYear - 1;
  while (yearShape(twin) !== shape) twin -= 1;
  const shiftMs = yearStartMs(year) - yearStartMs(twin);
  const period = historyOf(timeZone)(instantMs - shiftMs);
  return { ...period, untilMs: Math.min(period.untilMs + shiftMs, yearStartMs(year + 1)) };
}

/** Also takes a fixed offset with seconds, as `offsetName` writes it. */
export function bundledPeriodAt(timeZone: string, instantMs: number): ZonePeriod {
  if (instantMs < recent.fromMs) return historyOf(timeZone)(instantMs);
  if (instantMs < recent.untilMs) return recentOf(timeZone)(instantMs);
  return instantMs < yearStartMs(lastYear)
    ? historyOf(timeZone)(instantMs)
    : projectedPeriod(timeZone, instantMs);
}
