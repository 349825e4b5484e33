/** A chart together with what it was calculated from and what is in doubt about it. */
import { PILLAR_UNITS } from "../../../constants/bazi";
import type { ChartPillars, PillarUnit } from "../../../types/bazi";
import type { BirthData } from "../../../types/birth";
import type { Ambiguity, DaySchool, Moment, Pillar, TimeBasis } from "../../../types/calendar";
import { birthMoment, type BirthMoment, type TimeRule } from "../calendar/birthMoment";
import { epochDayOf } from "../calendar/civil";
import { momentAt } from "../calendar/moment";
import { dayPillar, fourPillars } from "../calendar/sexagenary";
import { termAt, termStartMs } from "../calendar/solarTerms";
import { dayStartMs } from "../calendar/spans";
import { MS_PER_MINUTE } from "../calendar/units";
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

interface ChartBase extends Pick<BirthMoment, "meanTime"> {
  readonly pillars: ChartPillars;
}

export interface TimedChart extends ChartBase {
  readonly timed: true;
  readonly moment: Moment;
  readonly ambiguity: Ambiguity | null;
  readonly boundaries: readonly NearBoundary[];
}

export interface UntimedChart extends ChartBase {
  readonly timed: false;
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

/** The term that began the month in force. */
export function monthTermAt(instantMs: number): number {
  return 2 * Math.floor(termAt(instantMs) / 2);
}

function monthTermBefore(instantMs: number, basis: TimeBasis): MonthTerm {
  const term = monthTermAt(instantMs);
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

export function chartOfMoment(moment: Moment, school: DaySchool): TimedChart {
  const boundaries = nearBoundaries(moment, school);
  return {
    timed: true,
    pillars: baziChart(moment, school),
    moment,
    boundaries,
    ambiguity: null,
    meanTime: null,
  };
}

/** No hour is assumed: the year and month are those that any moment of the civil day can have. */
function chartOfDay(birth: BirthData, school: DaySchool): UntimedChart {
  const epochDay = epochDayOf(birth.date);
  const first = birthMoment(birth, "00:00", { mode: "clock" });
  const { basis, meanTime } = first;
  const last = momentAt(dayStartMs(epochDay + 1, basis.timeZone) - 1, basis);
  const day = DAY_PILLARS[dayPillar(epochDay).index];
  const ends = [fourPillars(first), fourPillars(last)];
  const possible = (unit: PillarUnit): ChartPillars["year"] =>
    [...new Set(ends.map((end) => end[unit].index))].map((index) => cycleSeenBy(day.stem)[index]);
  const pillars: ChartPillars = { year: possible("year"), month: possible("month"), day: [day], hour: [] };
  return {
    timed: false,
    pillars,
    meanTime,
    epochDay,
    first,
    last,
    monthTerm: pillars.month.length > 1 ? monthTermBefore(last.instantMs, basis) : null,
    lateDay: school === "ziHour" ? dayPillar(epochDay + 1) : null,
  };
}

/** Depends on nothing but its arguments: a birth has its own zone and longitude. */
export function chartOfBirth(birth: BirthData, rule: TimeRule, school: DaySchool): DatedChart {
  if (birth.time === null) return chartOfDay(birth, school);
  const moment = birthMoment(birth, birth.time, rule);
  return { ...chartOfMoment(moment, school), ambiguity: moment.ambiguity, meanTime: moment.meanTime };
}

/** The pillars that a small error in the time, or the lack of one, leaves possible. The chart's own comes first. */
export function possiblePillars(chart: DatedChart, unit: PillarUnit): readonly Pillar[] {
  const beyond = chart.timed ? chart.boundaries.flatMap((boundary) => boundary.beyond) : [];
  return [
    ...chart.pillars[unit],
    ...beyond.filter((other) => other.unit === unit).map(({ pillar }) => pillar),
  ];
}

export function isInDoubt(chart: DatedChart, unit: PillarUnit): boolean {
  return possiblePillars(chart, unit).length > 1;
}
