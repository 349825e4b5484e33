/** The four pillars with their hidden stems and ten gods. */
import { PILLAR_UNITS } from "../../../constants/bazi";
import type { ChartPillars, ChartPillar, PlacedPillar } from "../../../types/bazi";
import type { DaySchool, Moment, Pillar } from "../../../types/calendar";
import { range } from "../arithmetic";
import { fourPillars, pillarAt } from "../calendar/sexagenary";
import { hiddenStemsOf, tenGodOf } from "./tenGods";

function readPillar(dayMaster: number, pillar: Pillar): ChartPillar {
  const hidden = hiddenStemsOf(pillar.branch).map((stem) => ({ stem, god: tenGodOf(dayMaster, stem) }));
  return { ...pillar, god: tenGodOf(dayMaster, pillar.stem), hidden };
}

const cycles: (readonly ChartPillar[])[] = [];

/** All sixty pillars as a day master sees them, built on first use. */
export function cycleSeenBy(dayMaster: number): readonly ChartPillar[] {
  return (cycles[dayMaster] ??= range(60).map((index) => readPillar(dayMaster, pillarAt(index))));
}

export const DAY_PILLARS: readonly ChartPillar[] = range(60)
  .map(pillarAt)
  .map((pillar) => ({ ...readPillar(pillar.stem, pillar), god: "dayMaster" }));

export function baziChart(moment: Moment, school: DaySchool = "ziHour"): ChartPillars {
  const { year, month, day, hour } = fourPillars(moment, school);
  const cycle = cycleSeenBy(day.stem);
  return {
    year: [cycle[year.index]],
    month: [cycle[month.index]],
    day: [DAY_PILLARS[day.index]],
    hour: [cycle[hour.index]],
  };
}

/** A chart as another chart's day master sees it. Its own day stem is then one of the ten gods. */
export function pillarsSeenBy(dayMaster: number, { year, month, day, hour }: ChartPillars): ChartPillars {
  const read = ({ index }: Pillar): ChartPillar => cycleSeenBy(dayMaster)[index];
  return { year: year.map(read), month: month.map(read), day: [read(day[0])], hour: hour.map(read) };
}

/** The pillars that are certain. Nothing is concluded from an unknown hour or an undecided month. */
export function settledPillars(pillars: ChartPillars): PlacedPillar[] {
  return PILLAR_UNITS.filter((unit) => pillars[unit].length === 1).map((unit) => ({
    unit,
    pillar: pillars[unit][0],
  }));
}
