/** The user's own place, as Date & Place edits it. Unlike a birth's, its zone may follow the device. */
import type { Town } from "../../../types/place";
import type { Settings } from "../../../types/settings";
import { isSameZone } from "../calendar/zoneData";
import { longitudeText, parseLongitude } from "./longitude";
import { isZoneInDoubt, placeOfTown, townOf, withZone, type PlaceText } from "./place";

type PlaceSettings = Pick<
  Settings,
  "timeZone" | "placeName" | "longitude" | "latitude" | "useDeviceLocation"
>;

export interface OwnPlace extends Omit<PlaceText, "timeZone"> {
  /** Null follows the device. */
  readonly timeZone: string | null;
  /** Set for a position fix, which is disputed while its zone and the device disagree. */
  readonly fix?: "settled" | "disputed";
}

export function ownPlaceOf(settings: PlaceSettings, deviceZone: string, decimalMark: string): OwnPlace {
  const { timeZone, placeName: name, longitude: lng, latitude: lat } = settings;
  return {
    timeZone,
    longitude: longitudeText(lng, decimalMark),
    town: lng === null ? null : { name, lat, lng, timezone: timeZone ?? deviceZone },
    fix: settings.useDeviceLocation ? "settled" : undefined,
  };
}

export function settingsOf(place: OwnPlace): PlaceSettings {
  const town = townOf(place);
  const longitude = parseLongitude(place.longitude).value ?? null;
  return {
    timeZone: place.timeZone,
    placeName: town?.name ?? null,
    longitude,
    latitude: town?.lat ?? null,
    useDeviceLocation: place.fix !== undefined && longitude === town?.lng,
  };
}

export function placeOfFix(town: Town, isOnDeviceClock: boolean, decimalMark: string): OwnPlace {
  return { ...placeOfTown(town, decimalMark), fix: isOnDeviceClock ? "settled" : "disputed" };
}

/** Why the user must choose between the place's zone and the device's. */
export type ZoneDoubt = "moved" | "located";

export function zoneDoubtOf(place: OwnPlace, deviceZone: string): ZoneDoubt | undefined {
  if (place.timeZone === null) return undefined;
  if (isZoneInDoubt(place)) return isSameZone(place.timeZone, deviceZone) ? undefined : "moved";
  return place.fix === "disputed" ? "located" : undefined;
}

/** The user confirms the zone for the longitude as it now stands. */
export function withZoneKept(place: OwnPlace): OwnPlace {
  const { timeZone, longitude } = place;
  const lng = parseLongitude(longitude).value ?? null;
  if (townOf(place) || timeZone === null || lng === null) return { ...place, fix: place.fix && "settled" };
  return { timeZone, longitude, town: { name: null, lat: null, lng, timezone: timeZone } };
}

/** A chosen town goes with its zone. A typed or located longitude stays. */
export function withDeviceZone(place: OwnPlace, deviceZone: string): OwnPlace {
  const wasChosen = Boolean(place.town?.name) && place.fix === undefined;
  const { longitude, town } = wasChosen ? withZone(place, deviceZone) : place;
  return { timeZone: null, longitude, town: town && { ...town, name: null }, fix: place.fix && "settled" };
}
