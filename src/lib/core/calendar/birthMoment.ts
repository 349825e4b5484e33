/** The moment of a birth. Before a zone had standard time, each town in it kept its own mean time. */
import type { BirthData } from "../../../types/birth";
import type { ClockTime, ResolvedMoment, TimeBasis } from "../../../types/calendar";
import { dialMs, epochDayOf, msOfDayOf } from "./civil";
import { momentAtWallClock } from "./moment";
import { MS_PER_DAY, MS_PER_DEGREE, MS_PER_HOUR, MS_PER_SECOND } from "./units";
import { instantOfWallClock, offsetName } from "./zones";

/** How a birth's clock time is read. The zone and the longitude are always its own. */
export type TimeRule = Pick<TimeBasis, "mode" | "standardTime">;

export interface BirthMoment extends ResolvedMoment {
  /** Whose local mean time the clock is taken to show. Null once the zone has standard time. */
  readonly meanTime: "own" | "mainCity" | null;
}

/** No zone reaches this far from its main city, so a longitude beyond it is a slip. */
const WIDEST_ZONE_MS = 4 * MS_PER_HOUR;
/** Fixed offsets end below this. */
const OFFSET_LIMIT_MS = 15 * MS_PER_HOUR;

/** On the main city's side of the date line. Null if the longitude cannot lie in its zone. */
function meanOffsetMs(longitudeDeg: number, cityOffsetMs: number): number | null {
  const bySunMs = Math.round((longitudeDeg * MS_PER_DEGREE) / MS_PER_SECOND) * MS_PER_SECOND;
  const offsetMs = bySunMs + Math.round((cityOffsetMs - bySunMs) / MS_PER_DAY) * MS_PER_DAY;
  const isInZone =
    Math.abs(offsetMs - cityOffsetMs) <= WIDEST_ZONE_MS && Math.abs(offsetMs) < OFFSET_LIMIT_MS;
  return isInZone ? offsetMs : null;
}

export function birthMoment(
  { date, timeZone, longitude, secondOccurrence }: Omit<BirthData, "time">,
  time: ClockTime,
  { mode, standardTime }: TimeRule,
): BirthMoment {
  const wallMs = dialMs({ epochDay: epochDayOf(date), msOfDay: msOfDayOf(time) });
  const { localMeanTime, offsetMs } = instantOfWallClock(timeZone, wallMs, secondOccurrence).period;
  const ownMs = localMeanTime && longitude !== null ? meanOffsetMs(longitude, offsetMs) : null;
  const basis = { timeZone: ownMs === null ? timeZone : offsetName(ownMs), mode, longitude, standardTime };
  const whose = ownMs === null ? "mainCity" : "own";
  return { ...momentAtWallClock(wallMs, basis, secondOccurrence), meanTime: localMeanTime ? whose : null };
}
