/** A place is one value: its name, zone and coordinates come together, and go together. */
import type { Town } from "../../../types/place";
import { mod } from "../arithmetic";
import { isSameZone } from "../calendar/zoneData";
import { longitudeText, parseLongitude } from "./longitude";

/** A place as it stands in a form. */
export interface PlaceText {
  readonly timeZone: string;
  readonly longitude: string;
  /** Where the two came from. It outlasts typing in the longitude, so read it through `townOf`. */
  readonly town: Town | null;
}

type Spot = Omit<PlaceText, "timeZone">;

/** Four minutes of solar time. A longitude within this refines the town's. */
const SAME_TOWN_DEG = 1;
/** Beyond this the town says little about the clock. */
const SAME_CLOCK_DEG = 2;

export function placeOfTown({ name, lat, lng, timezone }: Town, decimalMark?: string): PlaceText {
  return {
    timeZone: timezone,
    longitude: longitudeText(lng, decimalMark),
    town: { name, lat, lng, timezone },
  };
}

/** NaN without a town or a readable longitude. */
function degreesFromTown({ town, longitude }: Spot): number {
  const apartDeg = (parseLongitude(longitude).value ?? NaN) - (town?.lng ?? NaN);
  return Math.abs(mod(apartDeg + 180, 360) - 180);
}

/** The town, for as long as the longitude lies in it. */
export function townOf(place: Spot): Town | null {
  return degreesFromTown(place) <= SAME_TOWN_DEG ? place.town : null;
}

/** The zone came with a town, and the longitude has since been moved far from it. */
export function isZoneInDoubt(place: Spot): boolean {
  return degreesFromTown(place) > SAME_CLOCK_DEG;
}

/** A town and its longitude go when its zone does. A longitude that is not the town's stays. */
export function withZone(place: Spot, timeZone: string): PlaceText {
  const { longitude, town } = place;
  if (town === null || isZoneInDoubt(place)) return { timeZone, longitude, town: null };
  if (isSameZone(town.timezone, timeZone)) return { timeZone, longitude, town };
  return { timeZone, longitude: "", town: null };
}
