/** The way to the bundled town list, which the web build keeps in a chunk of its own. */
import type { PlaceSearch, Position, ZoneMatch } from "@/types/place";
import type { Language } from "@/types/settings";
import type { NearestCity } from "./cityQueries";

export function bundledPlaceSearch(language: Language): PlaceSearch {
  return { search: async (query) => (await import("./cityQueries")).findCities(query, language) };
}

export function bundledZoneSearch(language: Language): PlaceSearch<ZoneMatch> {
  return { search: async (query) => (await import("./cityQueries")).findZones(query, language) };
}

export async function nearestCity(position: Position, language: Language): Promise<NearestCity> {
  return (await import("./cityQueries")).findNearestCity(position, language);
}

/** Fetches the chunk without reading the list, so that a browser can search after it has gone offline. */
export function fetchCitiesAhead(): void {
  // A search tries again, and reports its own failure.
  import("./cityQueries").catch(() => undefined);
}
