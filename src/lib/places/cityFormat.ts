/**
 * The layout of towns.bin, shared with the script that writes it: each column's length, then the columns.
 * They are read where they lie, so opening the list parses nothing.
 */

/** Widest first, which keeps each column aligned. The 32-bit columns point to lines of `text`. */
export const COLUMNS = {
  name: Uint32Array,
  japaneseName: Uint32Array,
  chineseName: Uint32Array,
  zoneOfArea: Uint32Array,
  /** These two lines hold a name for each of `LANGUAGES`, between bars. */
  countryOfArea: Uint32Array,
  regionOfArea: Uint32Array,
  townNames: Uint32Array,
  areaNames: Uint32Array,
  zoneNames: Uint32Array,
  /** In hundredths of a degree. Towns run from the largest to the smallest. */
  lat: Int16Array,
  lng: Int16Array,
  /** The population's natural logarithm, times `SIZE_SCALE`. */
  size: Uint16Array,
  /** The towns of an area share their zone, country, region and, where addresses name it, prefecture or county. */
  area: Uint16Array,
  townTargets: Uint16Array,
  areaTargets: Uint16Array,
  zoneTargets: Uint16Array,
  townKinds: Uint8Array,
  areaKinds: Uint8Array,
  zoneKinds: Uint8Array,
  /** Lines of UTF-8. */
  text: Uint8Array,
} as const;

export type Column = keyof typeof COLUMNS;
export type CityTable = { readonly [Name in Column]: InstanceType<(typeof COLUMNS)[Name]> };

/**
 * An index is three columns, sorted by the folded name. A town's name leads to its row, an area's to each
 * area that lies in it, and a zone's to the area of the largest town in each zone that it can mean.
 */
export type Index = "town" | "area" | "zone";

/**
 * A code or a reading finds a place but is never shown. A later word is the tail of a name. Among areas,
 * `other` marks a British county, which addresses also give to towns outside it: Plymouth, Devon.
 */
export const NAME_KIND = { own: 0, other: 1, unshown: 2, laterWord: 3 } as const;

export const SIZE_SCALE = 50;
export const BAR = "|";
