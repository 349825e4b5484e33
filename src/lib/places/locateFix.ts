/** The town and zone of a position fix. */
import { cached } from "@/lib/core/cached";
import { MS_PER_DAY } from "@/lib/core/calendar/units";
import { zonePeriodAt } from "@/lib/core/calendar/zones";
import type { Coordinates, DeviceClock, Town } from "@/types/place";
import type { Language } from "@/types/settings";
import type { CityTable } from "./cityFormat";
import { lineAt, placeAt } from "./cityTable";

const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_KM = 6371;
const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
const NEAR_KM = 50;
const HALF_YEAR_MS = 182 * MS_PER_DAY;

/** The haversine formula. */
export function distanceKm(from: Coordinates, to: Coordinates): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const half = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, half)));
}

/** The row of the nearest town within a distance, or −1. */
function nearestRow(
  table: CityTable,
  position: Coordinates,
  withinKm: number,
  accepts?: (area: number) => boolean,
): number {
  let best = { row: -1, km: withinKm };
  for (let row = 0; row < table.lat.length; row++) {
    const lat = table.lat[row] / 100;
    if (Math.abs(lat - position.lat) * KM_PER_DEGREE >= best.km) continue;
    const km = distanceKm(position, { lat, lng: table.lng[row] / 100 });
    if (km < best.km && (!accepts || accepts(table.area[row]))) best = { row, km };
  }
  return best.row;
}

export interface Located {
  /** With the fix's own coordinates. */
  readonly town: Town;
  /** Otherwise the device and the nearest town disagree about the time, and the user must be asked. */
  readonly isOnDeviceClock: boolean;
}

/** The nearest town on the device's clock, since across a border a nearer one may be hours out. */
export function locateFix(
  table: CityTable,
  fix: Coordinates,
  { deviceZone, nowMs }: DeviceClock,
  language: Language,
): Located {
  // Half a year on too: Arizona keeps California's time in summer only.
  const clockOf = (zone: string): string =>
    [nowMs, nowMs + HALF_YEAR_MS].map((instantMs) => zonePeriodAt(zone, instantMs).offsetMs).join();
  const agrees = cached(
    (area: number) => clockOf(lineAt(table, table.zoneOfArea[area])) === clockOf(deviceZone),
  );
  const onClock = nearestRow(table, fix, NEAR_KM, agrees);
  const row = onClock >= 0 ? onClock : nearestRow(table, fix, Infinity);
  const place = placeAt(table, row, language);
  const [lat, lng] = [fix.lat, fix.lng].map((degrees) => Number(degrees.toFixed(2)));
  return {
    town: { name: distanceKm(fix, place) <= NEAR_KM ? place.name : null, lat, lng, timezone: place.timezone },
    isOnDeviceClock: agrees(table.area[row]),
  };
}
