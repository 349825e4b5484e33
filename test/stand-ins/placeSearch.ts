import type { PlaceResult, PlaceSearch } from "@/types/place";

export const FIXED_PLACES: readonly PlaceResult[] = [
  { name: "Berlin", country: "Germany", lat: 52.52, lng: 13.41, timezone: "Europe/Berlin" },
  { name: "Bern", country: "Switzerland", lat: 46.95, lng: 7.45, timezone: "Europe/Zurich" },
  { name: "Tokyo", country: "Japan", lat: 35.69, lng: 139.69, timezone: "Asia/Tokyo" },
];

export interface PlaceSearchStandIn extends PlaceSearch {
  /** Both apply to the searches that start after they are set. */
  delayMs: number;
  fails: boolean;
}

/** Searches a fixed list by the start of the name. */
export function placeSearchStandIn({ delayMs = 0, fails = false } = {}): PlaceSearchStandIn {
  const standIn: PlaceSearchStandIn = {
    delayMs,
    fails,
    async search(query) {
      const willFail = standIn.fails;
      await new Promise((resolve) => setTimeout(resolve, standIn.delayMs));
      if (willFail) throw new Error("The search failed");
      return FIXED_PLACES.filter(({ name }) => name.toLowerCase().startsWith(query.toLowerCase()));
    },
  };
  return standIn;
}
