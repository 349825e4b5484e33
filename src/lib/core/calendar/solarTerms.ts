/** The 24 solar terms, numbered in one unbroken run so that year and month follow by division. */
import { mod } from "../arithmetic";
import { cached } from "../cached";
import { roughErrorDeg, roughSunLongitudeDeg, signedAngleDeg, sunLongitudeDeg } from "./sun";
import { MS_PER_TROPICAL_YEAR } from "./units";

export const TERMS_PER_YEAR = 24;
const DEGREES_PER_TERM = 15;
const START_OF_SPRING_DEG = 315;
/** The mean sun's passage of 315° in 2000. The true sun is always within days of the mean one. */
const MEAN_SPRING_2000_MS = Date.UTC(2000, 1, 5, 13);
const MS_PER_DEGREE_OF_ORBIT = MS_PER_TROPICAL_YEAR / 360;

const meanTermMs = (term: number): number =>
  MEAN_SPRING_2000_MS + (term / TERMS_PER_YEAR - 2000) * MS_PER_TROPICAL_YEAR;

/** Term 24 × Y is the start of spring of Gregorian year Y; even terms change the month. */
function termLongitudeDeg(term: number): number {
  return mod(START_OF_SPRING_DEG + term * DEGREES_PER_TERM, 360);
}

function solveTermMs(term: number): number {
  const shortfallDeg = (instantMs: number): number =>
    signedAngleDeg(termLongitudeDeg(term) - sunLongitudeDeg(instantMs));
  // Secant steps; the sun's speed barely changes, so three or four reach the millisecond.
  let instantMs = meanTermMs(term);
  let shortfall = shortfallDeg(instantMs);
  let stepMs = shortfall * MS_PER_DEGREE_OF_ORBIT;
  while (Math.abs(stepMs) > 100) {
    instantMs += stepMs;
    const remaining = shortfallDeg(instantMs);
    stepMs *= remaining / (shortfall - remaining);
    shortfall = remaining;
  }
  return Math.round(instantMs + stepMs);
}

/** The instant at which a term begins. */
export const termStartMs: (term: number) => number = cached(solveTermMs);

/** The term in force at an instant. The full series is summed only close to a boundary. */
export function termAt(instantMs: number): number {
  const meanDeg = (instantMs - MEAN_SPRING_2000_MS) / MS_PER_DEGREE_OF_ORBIT + 2000 * 360;
  const termsPassed = (longitudeDeg: number): number =>
    (meanDeg + signedAngleDeg(longitudeDeg - START_OF_SPRING_DEG - meanDeg)) / DEGREES_PER_TERM;
  const rough = termsPassed(roughSunLongitudeDeg(instantMs));
  const isClear = Math.abs(rough - Math.round(rough)) * DEGREES_PER_TERM > roughErrorDeg(instantMs);
  return Math.floor(isClear ? rough : termsPassed(sunLongitudeDeg(instantMs)));
}

/** The instant in a Gregorian year at which the sun reaches a longitude. */
export function solarTermMs(year: number, longitudeDeg: number): number {
  if (!Number.isInteger(year) || !Number.isFinite(longitudeDeg)) {
    throw new RangeError(`Not a year and a longitude: ${year}, ${longitudeDeg}`);
  }
  const term = year * TERMS_PER_YEAR + mod(longitudeDeg - START_OF_SPRING_DEG, 360) / DEGREES_PER_TERM;
  const startMs = solveTermMs(term);
  return startMs < Date.UTC(year + 1, 0, 1) ? startMs : solveTermMs(term - TERMS_PER_YEAR);
}
