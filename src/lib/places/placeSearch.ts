/** The way to the bundled town list, which is loaded on first use. */
import { Platform } from "react-native";
import { cached } from "@/lib/core/cached";
import type { Coordinates, DeviceClock, PlaceSearch } from "@/types/place";
import type { Language } from "@/types/settings";
import type { CityTable } from "./cityFormat";
import { findCities } from "./cityQueries";
import { openCityTable } from "./cityTable";
import { loadCities } from "./loadCities";
import { locateFix, type Located } from "./locateFix";
import { findZones } from "./zoneQueries";

let table: CityTable | undefined;
let loading: Promise<CityTable> | undefined;

async function openTable(): Promise<CityTable> {
  if (table) return table;
  loading ??= loadCities()
    .then((bytes) => (table = openCityTable(bytes)))
    .finally(() => (loading = undefined));
  return loading;
}

function searchWith<Place>(
  find: (list: CityTable, query: string, language: Language) => Place[],
  language: Language,
): PlaceSearch<Place> {
  return {
    search: async (query) => find(await openTable(), query, language),
    searchAtOnce: (query) => table && find(table, query, language),
  };
}

export const bundledPlaceSearch = cached((language: Language) => searchWith(findCities, language));

export const bundledZoneSearch = cached((language: Language) => searchWith(findZones, language));

export async function townAt(fix: Coordinates, clock: DeviceClock, language: Language): Promise<Located> {
  return locateFix(await openTable(), fix, clock, language);
}

/** Loads the list before the first key. A search tries again, and reports its own failure. */
export function prepareCities(): void {
  openTable().catch(() => undefined);
}

/** So that a browser can search after it has gone offline. A phone has the file already. */
export function fetchCitiesAhead(): void {
  if (Platform.OS === "web") prepareCities();
}
