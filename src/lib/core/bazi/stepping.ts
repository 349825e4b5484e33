/** Moves a chart by a double hour, a day, a month or a year. A step out of BaZi's years gives null. */
import type { PillarUnit } from "../../../types/bazi";
import type { BirthData } from "../../../types/birth";
import type { Moment } from "../../../types/calendar";
import { clamp } from "../arithmetic";
import { civilDateOf, clockTimeOf, dialMs, isChartDay } from "../calendar/civil";
import { isSecondOccurrence } from "../calendar/dayChoices";
import { momentAt, momentAtWallClock } from "../calendar/moment";
import { dayBeside, hourBeside, type Direction } from "../calendar/steps";
import { MONTHS_PER_YEAR, MS_PER_HOUR, MS_PER_MINUTE } from "../calendar/units";
import type { DatedChart } from "./datedChart";
import { addMonths } from "./months";

function stepDate(epochDay: number, unit: Exclude<PillarUnit, "hour">, direction: Direction): number {
  if (unit === "day") return epochDay + direction;
  return addMonths(epochDay, unit === "year" ? direction * MONTHS_PER_YEAR : direction);
}

function momentBeside(from: Moment, unit: PillarUnit, direction: Direction): Moment {
  const { instantMs, clock, basis } = from;
  if (unit === "day") return dayBeside(from, direction).moment;
  if (unit !== "hour") {
    return momentAtWallClock(
      dialMs({ ...clock, epochDay: stepDate(clock.epochDay, unit, direction) }),
      basis,
    );
  }
  // Two hours on, not the double hour's first minute, where its pillar would always be in doubt.
  const { startMs, endMs } = hourBeside(from, direction);
  const aimMs = instantMs + direction * 2 * MS_PER_HOUR;
  return momentAt(clamp(aimMs, startMs, endMs - MS_PER_MINUTE), basis);
}

export function stepMoment(from: Moment, unit: PillarUnit, direction: Direction): Moment | null {
  const moment = momentBeside(from, unit, direction);
  return isChartDay(moment.clock.epochDay) ? moment : null;
}

/** Keeps the birth's place and sex. An unknown time stays unknown, and so has no hour to step. */
export function stepBirth(
  { timeZone, longitude, sex }: BirthData,
  chart: DatedChart,
  unit: PillarUnit,
  direction: Direction,
): BirthData | null {
  const kept = { timeZone, longitude, ...(sex && { sex }) };
  if (!chart.timed) {
    if (unit === "hour") return null;
    const epochDay = stepDate(chart.epochDay, unit, direction);
    if (!isChartDay(epochDay)) return null;
    return { ...kept, date: civilDateOf(epochDay), time: null, secondOccurrence: false };
  }
  const moment = stepMoment(chart.moment, unit, direction);
  if (!moment) return null;
  const { clock } = moment;
  const secondOccurrence = isSecondOccurrence(moment);
  return { ...kept, date: civilDateOf(clock.epochDay), time: clockTimeOf(clock.msOfDay), secondOccurrence };
}
