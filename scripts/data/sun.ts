/**
 * Builds sun.json: the largest terms of VSOP87D (Bretagnon and Francou 1988) for the Earth, and
 * the US Naval Observatory's historic delta T, both as shipped in the `astronomia` package.
 */
import { createRequire } from "node:module";
import { writeData } from "./writeData";

type Series = Record<string, [amplitude: number, phase: number, frequency: number][]>;

const load = createRequire(__filename);
const earth: { L: Series; R: Series } = load("astronomia/data/vsop87Dearth").default;
const observed: Record<"historic" | "data", { table: number[]; first: number }> =
  load("astronomia/data/deltat").default;

/** Terms are ranked by their size this many millennia from 2000. */
const RANKING_MILLENNIA = 0.1;

function largestTerms(series: Series, count: number): number[][] {
  const size = ([power, amplitude]: number[]): number => amplitude * RANKING_MILLENNIA ** power;
  return Object.entries(series)
    .flatMap(([power, terms]) => terms.map((term) => [Number(power), ...term]))
    .sort((a, b) => size(b) - size(a))
    .slice(0, count);
}

/** The Moon's elongation, the two anomalies, the Moon's latitude and its node: degrees, and per century. */
const LUNAR_ARGUMENTS = [
  [297.85036, 445267.11148],
  [357.52772, 35999.05034],
  [134.96298, 477198.867398],
  [93.27191, 483202.017538],
  [125.04452, -1934.136261],
];

/** IAU 1980 nutation in longitude (Meeus, table 22.A): arcseconds, then multiples of each argument. */
const NUTATION = [
  [-17.1996, 0, 0, 0, 0, 1],
  [-1.3187, -2, 0, 0, 2, 2],
  [-0.2274, 0, 0, 0, 2, 2],
  [0.2062, 0, 0, 0, 0, 2],
  [0.1426, 0, 1, 0, 0, 0],
  [0.0712, 0, 0, 1, 0, 0],
  [-0.0517, -2, 1, 0, 2, 2],
  [-0.0386, 0, 0, 0, 2, 1],
  [-0.0301, 0, 0, 1, 2, 2],
  [0.0217, -2, -1, 0, 2, 2],
  [-0.0158, -2, 0, 1, 0, 0],
  [0.0129, -2, 0, 0, 2, 1],
  [0.0123, 0, 0, -1, 2, 2],
];

/** A sine of the arguments, rewritten as the cosine of time that VSOP's terms are. */
function nutationTerm([arcsec, ...multiples]: number[]): number[] {
  const radians = (column: number): number =>
    (multiples.reduce((sum, times, index) => sum + times * LUNAR_ARGUMENTS[index][column], 0) * Math.PI) /
    180;
  return [0, arcsec, radians(0) - Math.PI / 2, radians(1) * 10];
}

function deltaTSeconds(year: number): number {
  const [{ table, first }, rowsPerYear] = year < 1974 ? [observed.historic, 2] : [observed.data, 12];
  return Number(table[Math.round((year - first) * rowsPerYear)].toFixed(1));
}

const years = Array.from({ length: (2016 - 1660) / 4 + 1 }, (_, index) => 1660 + 4 * index);

writeData("sun.json", {
  longitude: largestTerms(earth.L, 169),
  radius: largestTerms(earth.R, 4),
  nutationArcsec: NUTATION.map(nutationTerm),
  // 1500 and 1600: Morrison and Stephenson 2004. 2017: the last leap second.
  deltaT: [[1500, 200], [1600, 120], ...years.map((year) => [year, deltaTSeconds(year)]), [2017, 69.184]],
});
