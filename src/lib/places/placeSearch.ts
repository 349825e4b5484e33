/** The way to the bundled town list, which is loaded on first use. */
import type { PlaceSearch, Coordinates, ZoneMatch } from "@/types/place";
import type { Language } from "@/types/settings";
import type { NearestCity } from "./cityQueries";
import { loadCities } from "./loadCities";

export function bundledPlaceSearch(language: Language): PlaceSearch {
  return { search: async (query) => (await loadCities()).findCities(query, language) };
}

export function bundledZoneSearch(language: Language): PlaceSearch<ZoneMatch> {
  return { search: async (query) => (await loadCities()).findZones(query, language) };
}

export async function nearestCity(position: Coordinates, language: Language): Promise<NearestCity> {
  return (await loadCities()).findNearestCity(position, language);
}

/** Fetches the chunk without reading the list, so that a browser can search after it has gone offline. */
export function fetchCitiesAhead(): void {
  // A search tries again, and reports its own failure.
  loadCities().catch(() => undefined);
}
