/** Time zones by their own names and abbreviations, or by country, region or town. */
import { range } from "@/lib/core/arithmetic";
import { fold } from "@/lib/core/input/fold";
import type { PlaceResult, ZoneMatch } from "@/types/place";
import type { Language } from "@/types/settings";
import { MAX_QUERY_LENGTH } from "./address";
import { NAME_KIND, type CityTable } from "./cityFormat";
import { findCities } from "./cityQueries";
import { areaAt, lineAt, placeAt } from "./cityTable";
import { rangeOf } from "./nameIndex";
import { townWording } from "./townWording";

const MAX_TOWNS = 6;
const MAX_BEGUN = 6;
/** As in "Beijing time" or "北京时间". */
const WORD_FOR_TIME = /(?: time(?: ?zone)?| zeit|标准时间|时间|時間|標準時)$/;
/** So few letters start too many names, whereas two Han characters are a whole one. */
const TOO_SHORT = /^(?:.|[a-zа-я]{1,3})$/;

function townMatch(place: PlaceResult): ZoneMatch {
  return { timeZone: place.timezone, name: townWording(place), country: place.country };
}

/** Under the name that matched; a country or region with several zones is listed by their largest towns. */
function entryMatch(table: CityTable, entry: number, language: Language): ZoneMatch {
  const { zoneNames, zoneTargets } = table;
  const hasSeveral = [zoneNames[entry - 1], zoneNames[entry + 1]].includes(zoneNames[entry]);
  const row = hasSeveral ? table.area.indexOf(zoneTargets[entry]) : -1;
  if (row >= 0) return townMatch(placeAt(table, row, language));
  const { timezone, country } = areaAt(table, zoneTargets[entry], language);
  const name = lineAt(table, zoneNames[entry]);
  return name === country ? { timeZone: timezone, name } : { timeZone: timezone, name, country };
}

/**
 * A zone or country named in full, a region named in full, towns, then any of the first three named in part.
 * Washington is sooner the town than the state, so a region gives way where a large town has its name.
 */
export function findZones(table: CityTable, query: string, language: Language): ZoneMatch[] {
  const typed = query.length > MAX_QUERY_LENGTH ? "" : fold(query);
  const asTyped = rangeOf(table, "zone", typed);
  const key = asTyped.start < asTyped.end ? typed : typed.replace(WORD_FOR_TIME, "");
  if (key === "") return [];
  const { start, wholeEnd, end } = key === typed ? asTyped : rangeOf(table, "zone", key);
  const entries = range((TOO_SHORT.test(key) ? wholeEnd : end) - start).map((place) => start + place);
  const leads = (entry: number): boolean => entry < wholeEnd && table.zoneKinds[entry] <= NAME_KIND.other;
  const begun = entries
    .filter((entry) => !leads(entry))
    .sort((one, other) => table.zoneTargets[one] - table.zoneTargets[other] || one - other)
    .filter((entry, place, sorted) => table.zoneTargets[entry] !== table.zoneTargets[sorted[place - 1]]);
  const matches = [
    ...entries.filter(leads).map((entry) => entryMatch(table, entry, language)),
    ...findCities(table, key === typed ? query : key, language)
      .slice(0, MAX_TOWNS)
      .map(townMatch),
    ...begun.slice(0, MAX_BEGUN).map((entry) => entryMatch(table, entry, language)),
  ];
  return [...new Map(matches.map((match) => [fold(match.name) + match.timeZone, match])).values()];
}
