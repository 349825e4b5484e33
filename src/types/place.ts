/** Degrees; north and east are positive. */
export interface Coordinates {
  readonly lat: number;
  readonly lng: number;
}

export interface PlaceResult extends Coordinates {
  readonly name: string;
  /** In the language of the search. */
  readonly country: string;
  /** The state or province, where it has a known name. */
  readonly region?: string;
  readonly timezone: string;
}

export interface PlaceSearch<Place = PlaceResult> {
  /** The best match first. */
  readonly search: (query: string) => Promise<Place[]>;
  /** The same answer without waiting, or undefined while the source is not ready. */
  readonly searchAtOnce?: (query: string) => Place[] | undefined;
}

/** A time zone, with the name by which it was found. */
export interface ZoneMatch {
  readonly timeZone: string;
  readonly name: string;
  /** Where `name` lies, unless it is a country. */
  readonly country?: string;
}

/** What a form keeps of a chosen town or a position fix. A fix far from any town has no name. */
export interface Town extends Pick<PlaceResult, "lng" | "timezone"> {
  readonly name: string | null;
  /** Null for a town that was stored without it. */
  readonly lat: number | null;
}

export interface DeviceClock {
  readonly deviceZone: string;
  readonly nowMs: number;
}
