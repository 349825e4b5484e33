/** A chart together with what it was calculated from and what is in doubt about it. */
import { POSITIONS } from "../../../constants/bazi";
import type { Chart, Position } from "../../../types/bazi";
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
  readonly beyond: readonly { readonly position: Position; readonly pillar: Pillar }[];
}

export interface TimedCasting {
  readonly timed: true;
  readonly chart: Chart;
  readonly moment: Moment;
  readonly ambiguity: Ambiguity | null;
  readonly boundaries: readonly NearBoundary[];
}

export interface UntimedCasting {
  readonly timed: false;
  readonly chart: Chart;
  readonly epochDay: number;
  /** The first and the last moment of the civil day. */
  readonly first: Moment;
  readonly last: Moment;
  /** The term that leaves the month undecided. */
  readonly monthTerm: MonthTerm | null;
  /** The day pillar of a birth from 23:00 on, in the school where that differs. */
  readonly lateDay: Pillar | null;
}

export type Casting = TimedCasting | UntimedCasting;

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
    const changed = (positions: readonly Position[]): NearBoundary["beyond"] =>
      positions
        .filter((position) => there[position].index !== here[position].index)
        .map((position) => ({ position, pillar: there[position] }));
    const [bySun, byDial] = [changed(POSITIONS.slice(0, 2)), changed(POSITIONS.slice(2))];
    const monthTerm = bySun.length > 0 ? monthTermBefore(instantMs + NEAR_MS, basis) : null;
    return [
      { monthTerm, side, beyond: bySun },
      { monthTerm: null, side, beyond: byDial },
    ].filter(({ beyond }) => beyond.length > 0);
  });
}

export function castMoment(
  moment: Moment,
  school: DaySchool,
  ambiguity: Ambiguity | null = null,
): TimedCasting {
  const boundaries = nearBoundaries(moment, school);
  return { timed: true, chart: baziChart(moment, school), moment, ambiguity, boundaries };
}

/** No hour is assumed: the year and month are those that any moment of the civil day can have. */
function castDay({ date, timeZone }: BirthData, school: DaySchool): UntimedCasting {
  const basis: TimeBasis = { timeZone, mode: "clock", longitude: null };
  const epochDay = epochDayOf(date);
  const first = momentAtWallClock(epochDay * MS_PER_DAY, basis);
  const last = momentAt(momentAtWallClock((epochDay + 1) * MS_PER_DAY, basis).instantMs - 1, basis);
  const day = DAY_PILLARS[dayPillar(epochDay).index];
  const ends = [fourPillars(first), fourPillars(last)];
  const possible = (position: Position): Chart["year"] =>
    [...new Set(ends.map((end) => end[position].index))].map((index) => cycleSeenBy(day.stem)[index]);
  const chart: Chart = { year: possible("year"), month: possible("month"), day: [day], hour: [] };
  return {
    timed: false,
    chart,
    epochDay,
    first,
    last,
    monthTerm: chart.month.length > 1 ? monthTermBefore(last.instantMs, basis) : null,
    lateDay: school === "ziHour" ? dayPillar(epochDay + 1) : null,
  };
}

/** Depends on nothing but its arguments: a birth has its own zone and longitude. */
export function castBirth(birth: BirthData, mode: TimeMode, school: DaySchool): Casting {
  if (birth.time === null) return castDay(birth, school);
  const moment = resolveMoment({ ...birth, time: birth.time, mode });
  return castMoment(moment, school, moment.ambiguity);
}

/** Whether a small error in the time, or the lack of one, could change the pillar at a position. */
export function isInDoubt(casting: Casting, position: Position): boolean {
  return casting.timed
    ? casting.boundaries.some(({ beyond }) => beyond.some((other) => other.position === position))
    : casting.chart[position].length > 1;
}
