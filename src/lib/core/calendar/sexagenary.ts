/** The sixty-cycle of stems and branches, and the pillars of a moment. */
import { BRANCHES, ELEMENTS, STEMS } from "../../../constants/tradition";
import type { DaySchool, FourPillars, Moment, Pillar, Reading } from "../../../types/calendar";
import type { Element, Polarity } from "../../../types/channel";
import { cyclic, range } from "../arithmetic";
import { dialMs, julianDayNumber } from "./civil";
import { termAt, TERMS_PER_YEAR } from "./solarTerms";
import { MS_PER_HOUR } from "./units";

export const DOUBLE_HOURS_PER_DAY = 12;

const CYCLE: readonly Pillar[] = range(60).map((index) => ({ index, stem: index % 10, branch: index % 12 }));

export function pillarAt(index: number): Pillar {
  return cyclic(CYCLE, index);
}

export function stemElement(stem: number): Element {
  return ELEMENTS[stem >> 1];
}

export function branchElement(branch: number): Element {
  return BRANCHES[branch].element;
}

/** Of a stem or a branch. */
export function polarityOf(index: number): Polarity {
  return index % 2 === 0 ? "yang" : "yin";
}

/** "甲子". */
export function pillarHanzi({ stem, branch }: Pillar): string {
  return STEMS[stem].hanzi + BRANCHES[branch].hanzi;
}

export function dayPillar(epochDay: number): Pillar {
  return pillarAt(julianDayNumber(epochDay) - 11);
}

/** Double hours in one unbroken run; 0 is the Zi hour that opens 1970-01-01 at 23:00 the night before. */
export function doubleHourOf(reading: Reading): number {
  return Math.floor((dialMs(reading) + MS_PER_HOUR) / (2 * MS_PER_HOUR));
}

/** The day that a double hour belongs to when the day turns at 23:00. */
export function epochDayOfHour(doubleHour: number): number {
  return Math.floor(doubleHour / DOUBLE_HOURS_PER_DAY);
}

/** The day whose pillar an effective reading has. */
export function pillarDayOf(reading: Reading, school: DaySchool): number {
  return school === "midnight" ? reading.epochDay : epochDayOfHour(doubleHourOf(reading));
}

/** Hour pillars run on without a break, and a Jia-Zi day starts with a Jia-Zi hour. */
const FIRST_HOUR_INDEX = dayPillar(0).index * DOUBLE_HOURS_PER_DAY;

export function hourPillar(doubleHour: number): Pillar {
  return pillarAt(FIRST_HOUR_INDEX + doubleHour);
}

/** Of the solar year that starts in a Gregorian year. AD 4 was Jia-Zi. */
export function yearPillar(year: number): Pillar {
  return pillarAt(year - 4);
}

/** Of the month that holds a term (see `termAt`). AD 4 opened with Bing-Yin. */
export function monthPillar(term: number): Pillar {
  return pillarAt(Math.floor(term / 2) - 4 * 12 + 2);
}

/** Year and month follow the instant; day and hour follow the effective time. */
export function fourPillars(moment: Moment, school: DaySchool = "ziHour"): FourPillars {
  const term = termAt(moment.instantMs);
  return {
    year: yearPillar(Math.floor(term / TERMS_PER_YEAR)),
    month: monthPillar(term),
    day: dayPillar(pillarDayOf(moment.effective, school)),
    hour: hourPillar(doubleHourOf(moment.effective)),
  };
}
