/** Seasons run half a year apart in the two hemispheres. Pillars and terms never do. */
import type { Moment } from "../../../types/calendar";
import type { School } from "../../../types/school";
import { termAt, TERMS_PER_YEAR } from "./solarTerms";
import { isSouthernZone } from "./zones";

export function isSouthern({ hemisphere }: School, timeZone: string): boolean {
  return hemisphere === "south" || (hemisphere !== "north" && isSouthernZone(timeZone));
}

/** The northern term whose season the place has: south of the equator, the one 180° on. */
export function seasonTermAt({ instantMs, basis }: Moment, school: School): number {
  return termAt(instantMs) + (isSouthern(school, basis.timeZone) ? TERMS_PER_YEAR / 2 : 0);
}
