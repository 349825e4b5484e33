/**
 * The sun's apparent longitude and the equation of time.
 * VSOP87D cut to 169 terms, reduced as in Meeus, Astronomical Algorithms, chapters 22, 25 and 28.
 * Checked for 1900–2100; other years are an extrapolation.
 */
import series from "../../../constants/data/sun.json";
import { countAtMost, mod } from "../arithmetic";
import { MS_PER_DAY, MS_PER_DEGREE, MS_PER_SECOND, MS_PER_TROPICAL_YEAR } from "./units";

const RADIANS_PER_DEGREE = Math.PI / 180;
const J2000_MS = Date.UTC(2000, 0, 1, 12);
const MS_PER_MILLENNIUM = 365_250 * MS_PER_DAY;
const ABERRATION_ARCSEC = -20.4898;
/** The step from VSOP's frame to FK5, and the IAU 2000 correction to its rate of precession. */
const FRAME_ARCSEC = -0.09033;
const PRECESSION_ARCSEC_PER_MILLENNIUM = -3;

/** Rows of [power of time, amplitude, phase, frequency], largest first. */
type Terms = readonly (readonly number[])[];

function sumTerms(terms: Terms, millennia: number, count: number = terms.length): number {
  let sum = 0;
  for (let index = 0; index < count; index++) {
    const term = terms[index];
    const wave = term[1] * Math.cos(term[2] + term[3] * millennia);
    sum += term[0] === 0 ? wave : wave * millennia ** term[0];
  }
  return sum;
}

const DELTA_T_YEARS = series.deltaT.map(([year]) => year);

/** TT − UTC, interpolated from observation. It stays at 2017's value, as it will without leap seconds. */
function deltaTMs(instantMs: number): number {
  const year = 1970 + instantMs / MS_PER_TROPICAL_YEAR;
  const row = Math.max(1, countAtMost(DELTA_T_YEARS, year));
  const before = series.deltaT[row - 1];
  const after = series.deltaT[row];
  const slope = after ? (after[1] - before[1]) / (after[0] - before[0]) : 0;
  return (before[1] + slope * (year - before[0])) * MS_PER_SECOND;
}

const millenniaAt = (instantMs: number): number =>
  (instantMs + deltaTMs(instantMs) - J2000_MS) / MS_PER_MILLENNIUM;

const geometricLongitudeDeg = (millennia: number, termCount?: number): number =>
  sumTerms(series.longitude, millennia, termCount) / RADIANS_PER_DEGREE + 180;

/** 0–360°, within about 0.15″, which the sun covers in 4 s. */
export function sunLongitudeDeg(instantMs: number): number {
  const millennia = millenniaAt(instantMs);
  const correctionArcsec =
    sumTerms(series.nutationArcsec, millennia) +
    ABERRATION_ARCSEC / sumTerms(series.radius, millennia) +
    FRAME_ARCSEC +
    PRECESSION_ARCSEC_PER_MILLENNIUM * millennia;
  return mod(geometricLongitudeDeg(millennia) + correctionArcsec / 3600, 360);
}

const ROUGH_TERMS = 4;

/** The longitude from the first few terms. Enough to tell the month except close to its boundary. */
export function roughSunLongitudeDeg(instantMs: number): number {
  return mod(geometricLongitudeDeg((instantMs - J2000_MS) / MS_PER_MILLENNIUM, ROUGH_TERMS), 360);
}

/** An upper bound on the error of `roughSunLongitudeDeg`, which grows with the distance from 2000. */
export function roughErrorDeg(instantMs: number): number {
  const millennia = Math.abs(instantMs - J2000_MS) / MS_PER_MILLENNIUM;
  return 0.04 + 0.15 * millennia * (1 + millennia);
}

/** Enough terms for a second of the equation of time. */
const EQUATION_TERMS = 22;

/** Apparent minus mean solar time: the mean sun's longitude less the true sun's right ascension. */
export function equationOfTimeMs(instantMs: number): number {
  // Nutation and aberration move both suns alike, and delta T changes the result by under 0.1 s.
  const millennia = (instantMs - J2000_MS) / MS_PER_MILLENNIUM;
  const meanDeg = 280.4664567 + (360_007.6982779 + 0.03032028 * millennia) * millennia;
  const longitude = geometricLongitudeDeg(millennia, EQUATION_TERMS) * RADIANS_PER_DEGREE;
  const obliquity = (23.4392911 - 0.130042 * millennia) * RADIANS_PER_DEGREE;
  const rightAscension = Math.atan2(Math.cos(obliquity) * Math.sin(longitude), Math.cos(longitude));
  return signedAngleDeg(meanDeg - rightAscension / RADIANS_PER_DEGREE) * MS_PER_DEGREE;
}

/** The same angle within ±180°. */
export function signedAngleDeg(angleDeg: number): number {
  return mod(angleDeg + 180, 360) - 180;
}
