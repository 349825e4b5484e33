/** Periods worked out from a source that tells only the offset at an instant, as a phone does. */
import { MS_PER_DAY, MS_PER_MINUTE } from "./units";
import type { ZonePeriod } from "./zoneData";

/** A zone's rules where they are newer than the bundled ones. */
export interface NewerLaw {
  readonly timeZone: string;
  readonly fromMs: number;
  readonly offsetAt: (instantMs: number) => number;
}

/** Every winter is longer than this, so one of three such steps falls in standard time. */
const THIRD_OF_YEAR_MS = 122 * MS_PER_DAY;

/** The period ends with the UTC day at the latest: no zone changes its clocks twice in one. */
export function periodUnder({ offsetAt }: NewerLaw, instantMs: number): ZonePeriod {
  const offsetMs = offsetAt(instantMs);
  let untilMs = (Math.floor(instantMs / MS_PER_DAY) + 1) * MS_PER_DAY;
  if (offsetAt(untilMs) !== offsetMs) {
    for (let stepMs = 1024 * MS_PER_MINUTE; stepMs >= MS_PER_MINUTE; stepMs /= 2) {
      if (untilMs - stepMs > instantMs && offsetAt(untilMs - stepMs) !== offsetMs) untilMs -= stepMs;
    }
  }
  const later = [1, 2].map((steps) => offsetAt(instantMs + steps * THIRD_OF_YEAR_MS));
  return { offsetMs, savingMs: offsetMs - Math.min(offsetMs, ...later), untilMs };
}
