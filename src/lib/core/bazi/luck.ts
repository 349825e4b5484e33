/** Luck pillars (da yun): ten years each, stepped from the month pillar. The time to the term is counted exactly. */
import type { Sex } from "../../../types/birth";
import type { Moment, Pillar } from "../../../types/calendar";
import { range } from "../arithmetic";
import { datePartsOf } from "../calendar/civil";
import { monthPillar, pillarAt, polarityOf, yearPillar } from "../calendar/sexagenary";
import { termAt, TERMS_PER_YEAR, termStartMs } from "../calendar/solarTerms";
import { MONTHS_PER_YEAR, MS_PER_MINUTE } from "../calendar/units";
import { monthTermAt, type DatedChart } from "./datedChart";
import { addMonths } from "./months";

const PILLAR_COUNT = 8;
const YEARS_PER_PILLAR = 10;
/** Three days stand for a year of twelve months of thirty days. */
const MS_PER_DAY_OF_AGE = 12 * MS_PER_MINUTE;
const DAYS_PER_MONTH = 30;

export interface Age {
  readonly years: number;
  readonly months: number;
  readonly days: number;
}

export interface LuckPillars {
  readonly forward: boolean;
  /** The month term that is counted to, and how far it lies from the birth. */
  readonly term: number;
  readonly distanceMs: number;
  readonly startAge: Age;
  readonly pillars: readonly Pillar[];
}

/** The Gregorian year in which the last start of spring fell. */
export function solarYearAt(instantMs: number): number {
  return Math.floor(termAt(instantMs) / TERMS_PER_YEAR);
}

export function luckPillars({ instantMs }: Moment, sex: Sex): LuckPillars {
  if (sex !== "male" && sex !== "female") throw new RangeError(`Neither "male" nor "female": ${sex}`);
  const forward = (polarityOf(yearPillar(solarYearAt(instantMs)).stem) === "yang") === (sex === "male");
  const lastTerm = monthTermAt(instantMs);
  const term = forward ? lastTerm + 2 : lastTerm;
  const distanceMs = Math.abs(termStartMs(term) - instantMs);
  const days = Math.floor(distanceMs / MS_PER_DAY_OF_AGE);
  const months = Math.floor(days / DAYS_PER_MONTH);
  const { index } = monthPillar(lastTerm);
  return {
    forward,
    term,
    distanceMs,
    startAge: {
      years: Math.floor(months / MONTHS_PER_YEAR),
      months: months % MONTHS_PER_YEAR,
      days: days % DAYS_PER_MONTH,
    },
    pillars: range(PILLAR_COUNT).map((step) => pillarAt(forward ? index + step + 1 : index - step - 1)),
  };
}

/** The least and the greatest that a value can be. They are equal when the time of birth is known. */
export type Bounds<Value> = readonly [Value, Value];

export interface LuckDecade {
  readonly pillar: Pillar;
  /** Its first day, and the first day of the next one, as days since 1970-01-01. */
  readonly startDay: Bounds<number>;
  readonly endDay: Bounds<number>;
  /** In completed years, when its first year and its last begin. */
  readonly ages: Bounds<number>;
  /** Ten Gregorian years, or eleven if an unknown time leaves the first open. */
  readonly years: readonly number[];
}

export interface ChartLuck {
  readonly counts: Bounds<LuckPillars>;
  readonly decades: readonly LuckDecade[];
}

/** Null if the time is unknown on the day of a term: the month pillar to step from is then undecided. */
export function luckOfChart(chart: DatedChart, sex: Sex): ChartLuck | null {
  if (!chart.timed && chart.monthTerm) return null;
  const moments = chart.timed ? [chart.moment, chart.moment] : [chart.first, chart.last];
  const [soonest, latest] = moments
    .map((moment) => luckPillars(moment, sex))
    .sort((a, b) => a.distanceMs - b.distanceMs);
  const dayOf = ({ startAge: { years, months, days } }: LuckPillars, yearsOn: number): number =>
    addMonths(moments[0].clock.epochDay, (years + yearsOn) * MONTHS_PER_YEAR + months) + days;
  const boundsOf = (yearsOn: number): Bounds<number> => [dayOf(soonest, yearsOn), dayOf(latest, yearsOn)];

  const decades = soonest.pillars.map((pillar, step): LuckDecade => {
    const yearsOn = step * YEARS_PER_PILLAR;
    const startDay = boundsOf(yearsOn);
    const [firstYear, lateYear] = startDay.map((day) => datePartsOf(day).year);
    return {
      pillar,
      startDay,
      endDay: boundsOf(yearsOn + YEARS_PER_PILLAR),
      ages: [soonest.startAge.years + yearsOn, latest.startAge.years + yearsOn + YEARS_PER_PILLAR - 1],
      years: range(lateYear - firstYear + YEARS_PER_PILLAR).map((year) => firstYear + year),
    };
  });
  return { counts: [soonest, latest], decades };
}

/** Whether a decade holds a day. Where an unknown time leaves its ends open, it only may. */
export function presenceOn(
  { startDay, endDay }: LuckDecade,
  epochDay: number,
): "certain" | "possible" | null {
  if (epochDay >= startDay[1] && epochDay < endDay[0]) return "certain";
  return epochDay >= startDay[0] && epochDay < endDay[1] ? "possible" : null;
}
