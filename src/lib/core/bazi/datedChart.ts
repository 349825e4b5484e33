/** A chart together with what it was calculated from and what is in doubt about it. */
import { PILLAR_UNITS } from "../../../constants/bazi";
import type { ChartPillars, PillarUnit } from "../../../types/bazi";
import type { BirthData } from "../../../types/birth";
import type { Ambiguity, DaySchool, Moment, Pillar, TimeBasis, TimeMode } from "../../../types/calendar";
import { epochDayOf } from "../calendar/civil";
import { momentAt, momentAtWallClock, resolveMoment } from "../calendar/moment";
import { dayPillar, fourPillars } from "../calendar/sexagenary";
import { termAt, termStartMs } from "../calendar/solarTerms";
import { MS_PER_DAY, MS_PER_MINUTE } from "../calendar/units";
import { baziChart, cycleSeenBy, DAY_PILLARS } from "./chart";

/** How far a stated time of birth is commonly out. */
const NEAR_MS = 10 * MS_PER_MINUTE;

/** A term that changes the month, and the moment at which it begins. */
export interface MonthTerm {
  readonly term: number;
  readonly start: Moment;
}

/** A boundary within ten minutes, and the pillars that differ beyond it. */
export interface NearBoundary {
  /** Null for a double hour or midnight. */
  readonly monthTerm: MonthTerm | null;
  readonly side: "earlier" | "later";
  readonly beyond: readonly { readonly unit: PillarUnit; readonly pillar: Pillar }[];
}

export interface TimedChart {
  readonly timed: true;
  readonly pillars: ChartPillars;
  readonly moment: Moment;
  readonly ambiguity: Ambiguity | null;
  readonly boundaries: readonly NearBoundary[];
}

export interface UntimedChart {
  readonly timed: false;
  readonly pillars: ChartPillars;
  readonly epochDay: number;
  /** The first and the last moment of the civil day. */
  readonly first: Moment;
  readonly last: Moment;
  /** The term that leaves the month undecided. */
  readonly monthTerm: MonthTerm | null;
  /** The day pillar of a birth from 23:00 on, in the school where that differs. */
  readonly lateDay: Pillar | null;
}

export type DatedChart = TimedChart | UntimedChart;

function monthTermBefore(instantMs: number, basis: TimeBasis): MonthTerm {
  const term = 2 * Math.floor(termAt(instantMs) / 2);
  return { term, start: momentAt(termStartMs(term), basis) };
}

function nearBoundaries(moment: Moment, school: DaySchool): NearBoundary[] {
  const { instantMs, basis } = moment;
  const here = fourPillars(moment, school);
  // A boundary belongs to what follows it, so the far side of an earlier one is a millisecond further.
  const probes = [
    { side: "earlier", probeMs: instantMs - NEAR_MS - 1 },
    { side: "later", probeMs: instantMs + NEAR_MS },
  ] as const;
  return probes.flatMap(({ side, probeMs }) => {
    const there = fourPillars(momentAt(probeMs, basis), school);
    const changed = (units: readonly PillarUnit[]): NearBoundary["beyond"] =>
      units
        .filter((unit) => there[unit].index !== here[unit].index)
        .map((unit) => ({ unit, pillar: there[unit] }));
    const [bySun, byDial] = [changed(PILLAR_UNITS.slice(0, 2)), changed(PILLAR_UNITS.slice(2))];
    const monthTerm = bySun.length > 0 ? monthTermBefore(instantMs + NEAR_MS, basis) : null;
    return [
      { monthTerm, side, beyond: bySun },
      { monthTerm: null, side, beyond: byDial },
    ].filter(({ beyond }) => beyond.length > 0);
  });
}

export function chartOfMoment(
  moment: Moment,
  school: DaySchool,
  ambiguity: Ambiguity | null = null,
): TimedChart {
  const boundaries = nearBoundaries(moment, school);
  return { timed: true, pillars: baziChart(moment, school), moment, ambiguity, boundaries };
}

/** No hour is assumed: the year and month are those that any moment of the civil day can have. */
function chartOfDay({ date, timeZone }: BirthData, school: DaySchool): UntimedChart {
  const basis: TimeBasis = { timeZone, mode: "clock", longitude: null };
  const epochDay = epochDayOf(date);
  const first = momentAtWallClock(epochDay * MS_PER_DAY, basis);
  const last = momentAt(momentAtWallClock((epochDay + 1) * MS_PER_DAY, basis).instantMs - 1, basis);
  const day = DAY_PILLARS[dayPillar(epochDay).index];
  const ends = [fourPillars(first), fourPillars(last)];
  const possible = (unit: PillarUnit): ChartPillars["year"] =>
    [...new Set(ends.map((end) => end[unit].index))].map((index) => cycleSeenBy(day.stem)[index]);
  const pillars: ChartPillars = { year: possible("year"), month: possible("month"), day: [day], hour: [] };
  return {
    timed: false,
    pillars,
    epochDay,
    first,
    last,
    monthTerm: pillars.month.length > 1 ? monthTermBefore(last.instantMs, basis) : null,
    lateDay: school === "ziHour" ? dayPillar(epochDay + 1) : null,
  };
}

/** Depends on nothing but its arguments: a birth has its own zone and longitude. */
export function chartOfBirth(birth: BirthData, mode: TimeMode, school: DaySchool): DatedChart {
  if (birth.time === null) return chartOfDay(birth, school);
  const moment = resolveMoment({ ...birth, time: birth.time, mode });
  return chartOfMoment(moment, school, moment.ambiguity);
}

/** Whether a small error in the time, or the lack of one, could change the pillar at a unit. */
export function isInDoubt(chart: DatedChart, unit: PillarUnit): boolean {
  return chart.timed
    ? chart.boundaries.some(({ beyond }) => beyond.some((other) => other.unit === unit))
    : chart.pillars[unit].length > 1;
}
