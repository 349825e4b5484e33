/** Turns an instant, or a wall-clock time in a zone, into the moment that every method receives. */
import type { Moment, MomentInput, ResolvedMoment, TimeBasis } from "../../../types/calendar";
import { epochDayOf, msOfDayOf, readingOf } from "./civil";
import { equationOfTimeMs, signedAngleDeg } from "./sun";
import { MS_PER_DAY, MS_PER_DEGREE, MS_PER_HOUR } from "./units";
import { instantOfWallClock, zonePeriodAt, type ZonePeriod } from "./zones";

export function isLongitude(value: unknown): value is number {
  return typeof value === "number" && Math.abs(value) <= 180;
}

function buildMoment(
  instantMs: number,
  basis: TimeBasis,
  { offsetMs, savingMs }: ZonePeriod,
  ambiguity: ResolvedMoment["ambiguity"],
): ResolvedMoment {
  const clock = readingOf(instantMs + offsetMs);
  const summerTime = savingMs > 0;
  if (basis.mode !== "solar" || basis.longitude === null) {
    const effective = basis.standardTime ? readingOf(instantMs + offsetMs - savingMs) : clock;
    return { instantMs, basis, offsetMs, summerTime, clock, effective, solar: null, ambiguity };
  }
  if (!isLongitude(basis.longitude)) throw new RangeError(`Longitude beyond ±180°: ${basis.longitude}`);
  const longitudeMs = Math.round(basis.longitude * MS_PER_DEGREE);
  const equationMs = Math.round(equationOfTimeMs(instantMs));
  // Nothing that changes with the season counts here, or a day would repeat when it tipped the shift.
  const dateLineDays = Math.floor((offsetMs - savingMs - longitudeMs) / MS_PER_DAY + 0.5);
  const effective = readingOf(instantMs + longitudeMs + equationMs + dateLineDays * MS_PER_DAY);
  const solar = { longitudeMs, equationOfTimeMs: equationMs, dateLineDays };
  return { instantMs, basis, offsetMs, summerTime, clock, effective, solar, ambiguity };
}

export function momentAt(instantMs: number, basis: TimeBasis): Moment {
  return buildMoment(instantMs, basis, zonePeriodAt(basis.timeZone, instantMs), null);
}

/** The moment at which the basis's clocks showed `wallMs` (see `dialMs`). */
export function momentAtWallClock(wallMs: number, basis: TimeBasis, second = false): ResolvedMoment {
  const { instantMs, period, ambiguity } = instantOfWallClock(basis.timeZone, wallMs, second);
  return buildMoment(instantMs, basis, period, ambiguity);
}

export function resolveMoment(input: MomentInput): ResolvedMoment {
  const wallMs = epochDayOf(input.date) * MS_PER_DAY + msOfDayOf(input.time);
  const basis = { timeZone: input.timeZone, mode: input.mode, longitude: input.longitude ?? null };
  return momentAtWallClock(wallMs, basis, input.secondOccurrence);
}

/** Hardly a place keeps its clocks over four hours from the sun. Kashgar did, and a swap would not help it. */
export function isLongitudeSuspect({ solar, offsetMs }: Moment): boolean {
  if (!solar) return false;
  const isFar = (longitudeMs: number): boolean =>
    Math.abs(signedAngleDeg((longitudeMs + solar.equationOfTimeMs - offsetMs) / MS_PER_DEGREE)) *
      MS_PER_DEGREE >
    4 * MS_PER_HOUR;
  return isFar(solar.longitudeMs) && !isFar(-solar.longitudeMs);
}
