/** Writes the town list. Its layout is described in src/lib/places/cityFormat.ts, and its sources in towns/. */
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { cached } from "../../src/lib/core/cached";
import { isTimeZone } from "../../src/lib/core/calendar/zones";
import { fold } from "../../src/lib/core/input/fold";
import { BAR, COLUMNS, NAME_KIND, SIZE_SCALE, type Index } from "../../src/lib/places/cityFormat";
import { markSeats } from "./towns/china";
import { isChineseSeat } from "./towns/chineseCandidates";
import { areaAliases, countyNames } from "./towns/counties";
import { readGeoNames, readLaterPlaces, type City } from "./towns/geoNames";
import { markMunicipalities } from "./towns/japan";
import { countryNamed, regionNamed } from "./towns/regions";
import { namesInCharacters, namesOf } from "./towns/townNames";
import { SPOKEN_ZONES } from "./towns/zoneNames";
import { PROJECT_ROOT } from "./writeData";

const MIN_POPULATION = 5000;
/** Ranks a seat whose population the source lacks. */
const SEAT_POPULATION = 50_000;
/** In zone search, a town of this size comes before a region of the same name. */
const LARGE_POPULATION = 250_000;

const all = [...readGeoNames(), ...readLaterPlaces()];
all.push(...markSeats(all));
markMunicipalities(all);

const isSeat = (city: City): boolean => isChineseSeat(city) || city.seatOf.length > 0;
const isVillage = ({ seatOf }: City): boolean => seatOf.some((name) => /[町村]$/.test(name));
const likelySize = (city: City): number => (isVillage(city) ? MIN_POPULATION : SEAT_POPULATION);
const sizeOf = (city: City): number => city.population || (isSeat(city) ? likelySize(city) : 1);
const largestByZone = new Map([...all].reverse().map((city) => [city.zone, city]));

// Every zone keeps a place, so that a position on a small island finds its own clock.
const cities = all
  .filter(
    (city) =>
      city.population >= MIN_POPULATION ||
      city.kind === "PPLC" ||
      isSeat(city) ||
      largestByZone.get(city.zone) === city,
  )
  .sort((one, other) => sizeOf(other) - sizeOf(one));

/** Each area is given by its largest town. */
const areaTowns: City[] = [];
const areaByKey = new Map<string, number>();
const areaOfRow = cities.map((city) => {
  const key = [city.zone, city.country, city.region, city.prefecture].join();
  if (!areaByKey.has(key)) areaByKey.set(key, areaTowns.push(city) - 1);
  return areaByKey.get(key)!;
});

// No town is given Xinjiang's own time, but it can be chosen as a zone.
const areas = [...areaTowns, { ...largestByZone.get("Asia/Shanghai")!, region: "", zone: "Asia/Urumqi" }].map(
  (city) => {
    if (!isTimeZone(city.zone)) throw new Error(`The zone data lacks ${city.zone}`);
    return {
      zone: city.zone,
      country: countryNamed(city.country),
      region: regionNamed(city.country, city.region),
      counties: countyNames(city),
      aliases: areaAliases(city),
    };
  },
);

interface Entry {
  name: string;
  target: number;
  kind: number;
}

const entries = (names: readonly string[], target: number, kind: number = NAME_KIND.own): Entry[] =>
  names.map((name) => ({ name, target, kind }));

const townEntries = cities.flatMap((city, target) =>
  [...namesOf(city)].map(([name, kind]) => ({ name, target, kind })),
);

const areaEntries = areas.flatMap(({ country, region, counties, aliases }, area) => [
  ...entries([...country.names, ...country.codes, ...region.names, ...region.codes, ...aliases], area),
  ...entries(counties, area, areaTowns[area]?.country === "GB" ? NAME_KIND.other : NAME_KIND.own),
]);

const largeTowns = new Set(
  townEntries
    .filter(({ target, kind }) => cities[target].population >= LARGE_POPULATION && kind === NAME_KIND.own)
    .map(({ name }) => fold(name)),
);

const zoneEntries = [
  ...SPOKEN_ZONES.flatMap(({ zone, names }) =>
    entries(
      names,
      areas.findIndex((area) => area.zone === zone),
    ),
  ),
  ...areas.flatMap(({ zone }, area) => {
    const name = zone.replaceAll("_", " ");
    return [...entries([name], area), ...entries(name.split("/").slice(-1), area, NAME_KIND.laterWord)];
  }),
  ...areaTowns.flatMap((_, area) => [
    ...entries(areas[area].country.names, area),
    ...areas[area].region.names.flatMap((name) =>
      entries([name], area, largeTowns.has(fold(name)) ? NAME_KIND.laterWord : NAME_KIND.other),
    ),
  ]),
];

const lines: string[] = [];
let textBytes = 0;
const pointTo = cached((line: string): number => {
  const start = textBytes;
  lines.push(`${line}\n`);
  textBytes += Buffer.byteLength(line) + 1;
  return start;
});

/** Of the entries with one `identity`, the first of the best kind stays. */
function indexColumns(
  index: Index,
  listed: Entry[],
  identity: (entry: Entry) => string,
): Record<string, number[]> {
  const seen = new Set<string>();
  const sorted = listed
    .map((entry) => ({ ...entry, key: fold(entry.name) }))
    .sort((one, other) => (one.key === other.key ? one.kind - other.kind : one.key < other.key ? -1 : 1))
    .filter((entry) => entry.key !== "" && !seen.has(identity(entry)) && seen.add(identity(entry)));
  return {
    [`${index}Names`]: sorted.map(({ name }) => pointTo(name)),
    [`${index}Targets`]: sorted.map(({ target }) => target),
    [`${index}Kinds`]: sorted.map(({ kind }) => kind),
  };
}

if (cities.length > 2 ** 16) throw new Error("A row's number no longer fits its column");

const values: Record<string, ArrayLike<number>> = {
  name: cities.map(({ name }) => pointTo(name)),
  japaneseName: cities.map((city) => pointTo(namesInCharacters(city)[0])),
  chineseName: cities.map((city) => pointTo(namesInCharacters(city)[1])),
  lat: cities.map(({ lat }) => Math.round(lat * 100)),
  lng: cities.map(({ lng }) => Math.round(lng * 100)),
  size: cities.map((city) => Math.round(Math.log(sizeOf(city)) * SIZE_SCALE)),
  area: areaOfRow,
  zoneOfArea: areas.map(({ zone }) => pointTo(zone)),
  countryOfArea: areas.map(({ country }) => pointTo(country.shown.join(BAR))),
  regionOfArea: areas.map(({ region }) => pointTo(region.shown.join(BAR))),
  ...indexColumns("town", townEntries, ({ name, target }) => `${name}|${target}`),
  ...indexColumns("area", areaEntries, ({ name, target }) => `${fold(name)}|${target}`),
  ...indexColumns("zone", zoneEntries, ({ name, target }) => `${fold(name)}|${areas[target].zone}`),
  text: Buffer.from(lines.join("")),
};

const columns = Object.entries(COLUMNS).map(([name, Type]) => new Type(values[name]));
const file = Buffer.concat(
  [Uint32Array.from(columns, ({ length }) => length), ...columns].map(({ buffer }) => new Uint8Array(buffer)),
);
writeFileSync(join(PROJECT_ROOT, "assets/data/towns.bin"), file);
const seats = cities.flatMap(({ seatOf }) => seatOf).length;
console.log(`${cities.length} places in ${file.length} bytes; ${seats} seats in China and Japan`);
