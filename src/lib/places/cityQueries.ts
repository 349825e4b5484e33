/** Searches of the bundled list. Reach them through `placeSearch`, which loads this module on demand. */
import { fold } from "@/lib/core/input/fold";
import type { PlaceResult, Coordinates, ZoneMatch } from "@/types/place";
import type { Language } from "@/types/settings";
import { BAR, LEAD, ROW_WIDTH, SIZE_SCALE } from "./cityFormat";
import { cityTable, figureOf, latOf, lngOf, placeAt, rowAt } from "./cityTable";
import { COUNTRY_ALIASES, countryName } from "./countries";
import { matchZones } from "./zoneQueries";

const MAX_RESULTS = 10;
/** "District of Columbia". */
const MAX_AREA_WORDS = 3;

/** What stands before and after the query in each kind of match, and what its population counts for. */
const MATCHES = [
  [LEAD, BAR, 1],
  [BAR, BAR, 0.2],
  [LEAD, "", 0.01],
  [BAR, "", 0.001],
  [" ", "", 0.001],
] as const;

interface Hit {
  readonly score: number;
  /** As the list spells the matching name, if that is not in Latin letters. */
  readonly spelling?: string;
}

function hitsFor(key: string, accepts: (row: number) => boolean): Map<number, Hit> {
  const { data, latin, others } = cityTable();
  const lines = /^[ -~]+$/.test(key) ? latin : others;
  const { text, starts } = lines;
  const hits = new Map<number, Hit>();
  for (const [before, after, weight] of MATCHES) {
    const needle = before + key + after;
    // Rows run from large to small, so the first few of each kind hold its best.
    let found = 0;
    let offset = text.indexOf(needle);
    while (offset >= 0 && found < MAX_RESULTS) {
      const row = rowAt(lines, offset);
      // A word inside a foreign name is noise: New York is "York Berri" in Basque.
      const isNoise = before === " " && lines === latin && text.indexOf(BAR, starts[row]) < offset;
      if (!hits.has(row) && !isNoise && accepts(row)) {
        const spelling =
          lines === others
            ? data.others.slice(text.lastIndexOf(BAR, offset) + 1, text.indexOf(BAR, offset + 1))
            : undefined;
        hits.set(row, { score: figureOf(data, row, "size") / SIZE_SCALE + Math.log(weight), spelling });
        found += 1;
      }
      offset = text.indexOf(needle, starts[row + 1]);
    }
  }
  return hits;
}

/** Whether a row's region or country, by name or by code, starts with a folded text. */
function areaFilter(start: string, language: Language): (row: number) => boolean {
  const { data } = cityTable();
  const verdicts: boolean[] = [];
  function fits([, country, ...region]: readonly string[]): boolean {
    const names = [country, countryName(country, language), countryName(country, "en"), ...region];
    return [...names, ...(COUNTRY_ALIASES[country] ?? [])].some((name) => fold(name).startsWith(start));
  }
  return (row) => {
    const area = figureOf(data, row, "area");
    return (verdicts[area] ??= fits(data.areas[area]));
  };
}

/** By match and size. Where nothing has the whole name, the last words name a region or country. */
export function findCities(query: string, language: Language): PlaceResult[] {
  // Also for an empty query, which thus prepares the next one.
  cityTable();
  const key = fold(query.replace(/[|^]/g, " "));
  if (key === "") return [];
  const words = key.split(" ");
  let hits = hitsFor(key, () => true);
  for (let count = 1; hits.size === 0 && count < words.length && count <= MAX_AREA_WORDS; count++) {
    hits = hitsFor(words.slice(0, -count).join(" "), areaFilter(words.slice(-count).join(" "), language));
  }
  return [...hits]
    .sort(([row, hit], [otherRow, other]) => other.score - hit.score || row - otherRow)
    .slice(0, MAX_RESULTS)
    .map(([row, { spelling }]) => ({ ...placeAt(row, language), ...(spelling && { name: spelling }) }));
}

export function findZones(query: string, language: Language): ZoneMatch[] {
  return matchZones(query, language, findCities);
}

const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_KM = 6371;
const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** The haversine formula. */
function distanceKm(from: Coordinates, to: Coordinates): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const half = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, half)));
}

export interface NearestCity {
  readonly place: PlaceResult;
  readonly km: number;
}

export function findNearestCity(position: Coordinates, language: Language): NearestCity {
  const { data } = cityTable();
  let best = { row: 0, km: Infinity };
  for (let row = 0; row < data.figures.length / ROW_WIDTH; row++) {
    const lat = latOf(data, row);
    if (Math.abs(lat - position.lat) * KM_PER_DEGREE >= best.km) continue;
    const km = distanceKm(position, { lat, lng: lngOf(data, row) });
    if (km < best.km) best = { row, km };
  }
  return { place: placeAt(best.row, language), km: best.km };
}
