/** Degrees; north and east are positive. */
export interface Position {
  readonly lat: number;
  readonly lng: number;
}

export interface PlaceResult extends Position {
  readonly name: string;
  /** In the language of the search. */
  readonly country: string;
  /** The state or province, where it has a known name. */
  readonly region?: string;
  readonly timezone: string;
}

export interface PlaceSearch {
  /** The best match first. */
  readonly search: (query: string) => Promise<PlaceResult[]>;
}
