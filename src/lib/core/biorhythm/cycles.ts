/** The three biorhythm cycles. Every argument counts civil days since the date of birth. */
import { mod } from "../arithmetic";

export const CYCLES = ["physical", "emotional", "intellectual"] as const;

export type Cycle = (typeof CYCLES)[number];
export type Trend = "rising" | "falling" | "peak" | "trough";

export const PERIOD_DAYS: Readonly<Record<Cycle, number>> = { physical: 23, emotional: 28, intellectual: 33 };

export interface Crossing {
  readonly cycle: Cycle;
  readonly trend: "rising" | "falling";
}

export interface CriticalDay {
  /** 0 is the day asked about. */
  readonly daysAhead: number;
  readonly crossings: readonly Crossing[];
}

/** From −1 to 1. */
export function cycleValue(cycle: Cycle, daysLived: number): number {
  const period = PERIOD_DAYS[cycle];
  return Math.sin((2 * Math.PI * mod(daysLived, period)) / period);
}

/** The peak and the trough are the days nearest to the curve's turns. */
export function cycleTrend(cycle: Cycle, daysLived: number): Trend {
  const period = PERIOD_DAYS[cycle];
  const day = mod(daysLived, period);
  const [peak, trough] = [Math.round(period / 4), Math.round((3 * period) / 4)];
  if (day === peak) return "peak";
  if (day === trough) return "trough";
  return day > peak && day < trough ? "falling" : "rising";
}

/** The cycles that cross zero on a day. An odd period falls through it half-way between this day and the next. */
export function crossingsOn(daysLived: number): Crossing[] {
  return CYCLES.flatMap((cycle): Crossing[] => {
    const day = mod(daysLived, PERIOD_DAYS[cycle]);
    if (day === 0) return [{ cycle, trend: "rising" }];
    return day === Math.floor(PERIOD_DAYS[cycle] / 2) ? [{ cycle, trend: "falling" }] : [];
  });
}

/** The curve is still above zero on this day, and below it on the next. */
export function crossesBeforeNextDay(cycle: Cycle, daysLived: number): boolean {
  return mod(daysLived, PERIOD_DAYS[cycle]) + 0.5 === PERIOD_DAYS[cycle] / 2;
}

/** The next days on which a cycle crosses zero, the given day included. */
export function nextCriticalDays(daysLived: number, count: number): CriticalDay[] {
  const days: CriticalDay[] = [];
  for (let daysAhead = 0; days.length < count; daysAhead++) {
    const crossings = crossingsOn(daysLived + daysAhead);
    if (crossings.length > 0) days.push({ daysAhead, crossings });
  }
  return days;
}
