/** Time zones by town, country or IANA name. Part of `cityQueries`, which gives it the town search. */
import { LANGUAGES } from "@/constants/choices";
import { fold } from "@/lib/core/input/fold";
import type { PlaceResult, ZoneMatch } from "@/types/place";
import type { Language } from "@/types/settings";
import { ROW_WIDTH } from "./cityFormat";
import { cityTable, figureOf, placeAt } from "./cityTable";
import { COUNTRY_ALIASES, countryName, ZONE_COUNTRIES } from "./countries";

const MAX_TOWNS = 6;
/** Enough for every zone of Russia, Canada or the United States. */
const MAX_MATCHES = 32;
/** As in "Beijing time" or "北京时间". */
const WORD_FOR_TIME = /(?: time| zeit|标准时间|时间|時間|標準時)$/;
/** So few letters start too many names, whereas two Han characters are a whole one. */
const TOO_SHORT = /^[a-zа-я]{1,3}$/;

interface Country {
  readonly code: string;
  /** Folded, in every language: a patient may name it in their own. */
  readonly names: readonly string[];
  /** The row of the largest town in each of its zones, largest first. */
  readonly rowByZone: Map<string, number>;
}

let countries: readonly Country[] | undefined;

function listCountries(): Country[] {
  const { data } = cityTable();
  const byCode = new Map<string, Country>();
  for (let row = 0; row < data.figures.length / ROW_WIDTH; row++) {
    const [timeZone, code] = data.areas[figureOf(data, row, "area")];
    let country = byCode.get(code);
    if (!country) {
      const names = [
        ...LANGUAGES.map((language) => countryName(code, language)),
        ...(COUNTRY_ALIASES[code] ?? []),
      ];
      country = { code, names: names.map(fold), rowByZone: new Map() };
      byCode.set(code, country);
    }
    if (!country.rowByZone.has(timeZone)) country.rowByZone.set(timeZone, row);
  }
  return [...byCode.values()];
}

function townMatch({ name, region, country, timezone }: PlaceResult): ZoneMatch {
  return { timeZone: timezone, name: region && region !== name ? `${name}, ${region}` : name, country };
}

/** A country with several zones is listed by their largest towns. */
function zonesOf({ code, rowByZone }: Country, language: Language): ZoneMatch[] {
  return [...rowByZone].map(([timeZone, row]) =>
    rowByZone.size === 1
      ? { timeZone, name: countryName(code, language) }
      : townMatch(placeAt(row, language)),
  );
}

const hasWordStarting = (text: string, key: string): boolean => ` ${text}`.includes(` ${key}`);

/** A country named in full, then towns, then countries and zones named in part. */
export function matchZones(
  query: string,
  language: Language,
  findTowns: (query: string, language: Language) => PlaceResult[],
): ZoneMatch[] {
  // Also for an empty query, which thus prepares the next one.
  countries ??= listCountries();
  const key = fold(query).replace(WORD_FOR_TIME, "");
  if (key === "") return [];
  const named = countries.filter(({ names }) => names.includes(key));
  const takesPart = named.length === 0 && !TOO_SHORT.test(key);
  const begun = countries.filter(
    ({ code }) => takesPart && hasWordStarting(fold(countryName(code, language)), key),
  );
  const matches = [
    ...named.flatMap((country) => zonesOf(country, language)),
    ...findTowns(key, language).slice(0, MAX_TOWNS).map(townMatch),
    ...begun.flatMap((country) => zonesOf(country, language)),
  ];
  const byName = ZONE_COUNTRIES.filter(
    ([timeZone]) =>
      takesPart &&
      hasWordStarting(fold(timeZone), key) &&
      !matches.some((match) => match.timeZone === timeZone),
  ).map(([timeZone, code]) => ({
    timeZone,
    name: timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " "),
    country: countryName(code, language),
  }));
  const distinct = new Map([...matches, ...byName].map((match) => [match.name + match.timeZone, match]));
  return [...distinct.values()].slice(0, MAX_MATCHES);
}
