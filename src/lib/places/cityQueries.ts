/** Town search in the bundled list. */
import { fold } from "@/lib/core/input/fold";
import type { PlaceResult } from "@/types/place";
import type { Language } from "@/types/settings";
import { piecesOf } from "./address";
import { NAME_KIND, type CityTable } from "./cityFormat";
import { lineAt, placeAt } from "./cityTable";
import { matchWeight, rangeOf, weightOf } from "./nameIndex";
import { readingsOf, type Reading } from "./readings";

const MAX_RESULTS = 8;
/** "San Ma" is sooner the start of San Marino than San in Mali. */
const PART_OF_TEXT = weightOf(0.005);
const LATIN = /^[ -~]+$/;
const LATIN_OR_KANA = /^[ -~\u30a1-\u30fc]+$/;

interface Hit {
  readonly row: number;
  readonly score: number;
  readonly reading: Reading;
}

/** Of the towns that explain most of the text, the best by match and size. */
function bestHits({ townTargets, townKinds, area, size }: CityTable, readings: readonly Reading[]): Hit[] {
  let hits: Hit[] = [];
  let fewestLeft = Number.MAX_VALUE;

  function admit(hit: Hit): void {
    if (hits.some(({ row, score }) => row === hit.row && score >= hit.score)) return;
    hits = [...hits.filter(({ row }) => row !== hit.row), hit]
      .sort((one, other) => other.score - one.score || one.row - other.row)
      .slice(0, MAX_RESULTS);
  }

  for (const reading of readings) {
    const { start, wholeEnd, end, leftOver, isWholeText } = reading;
    for (let entry = start; entry < end; entry++) {
      const row = townTargets[entry];
      const left = leftOver(area[row]);
      const isName = entry < wholeEnd && townKinds[entry] !== NAME_KIND.laterWord;
      if (left > fewestLeft || (left > 0 && !isName)) continue;
      if (left < fewestLeft) [hits, fewestLeft] = [[], left];
      const score =
        size[row] + matchWeight(townKinds[entry], entry < wholeEnd) + (isWholeText ? 0 : PART_OF_TEXT);
      if (hits.length < MAX_RESULTS || score > hits[MAX_RESULTS - 1].score) admit({ row, score, reading });
    }
  }
  return hits;
}

/** The name that matched, spelt as it was typed if the list has it so: München stays München. */
function matchedName(table: CityTable, { row, reading }: Hit, query: string): string | undefined {
  const { key, start, wholeEnd, end } = reading;
  const first = table.townTargets.indexOf(row, start);
  const rows = table.townTargets.subarray(0, first < wholeEnd ? wholeEnd : end);
  const names: string[] = [];
  for (let entry = first; entry >= 0; entry = rows.indexOf(row, entry + 1)) {
    if (table.townKinds[entry] <= NAME_KIND.other) names.push(lineAt(table, table.townNames[entry]));
  }
  const typed = query.normalize("NFKC").toLowerCase();
  return names.find((name) => typed.includes(name.slice(0, key.length).toLowerCase())) ?? names[0];
}

/** The largest towns of a region or country that is named by itself. */
function largestIn(table: CityTable, name: string): number[] {
  const { start, wholeEnd } = rangeOf(table, "area", fold(name));
  const areas = new Set(table.areaTargets.subarray(start, wholeEnd));
  const rows: number[] = [];
  for (let row = 0; areas.size > 0 && row < table.area.length && rows.length < MAX_RESULTS; row++) {
    if (areas.has(table.area[row])) rows.push(row);
  }
  return rows;
}

/** Takes a name, its start, or an address with region, country and postcode. */
export function findCities(table: CityTable, query: string, language: Language): PlaceResult[] {
  const pieces = piecesOf(query);
  if (pieces.length === 0) return [];
  const hits = bestHits(table, readingsOf(table, pieces));
  // 海南 and 河北 are provinces before they are districts elsewhere.
  const rows = largestIn(table, hits.length === 0 ? query : query.trim().replace(/省?$/, "省"));
  if (rows.length > 0 && !rows.includes(hits[0]?.row))
    return rows.map((row) => placeAt(table, row, language));
  let isNameTaken = false;
  return hits.map((hit) => {
    const { row, reading } = hit;
    const place = placeAt(table, row, language);
    const isUsualName = fold(place.name).startsWith(reading.key);
    // Newton was once called Cambridge, but must not be listed as a second one.
    isNameTaken ||= isUsualName;
    if (isUsualName || (isNameTaken && LATIN.test(reading.key))) return place;
    // For those who read a town's characters, its sound is only a way to type them.
    const isInCharacters = place.name !== lineAt(table, table.name[row]);
    if (isInCharacters && LATIN_OR_KANA.test(reading.key)) return place;
    const name = matchedName(table, hit, query) ?? place.name;
    // "Est" is too little to call Berlin "Estat de Berlin".
    return LATIN.test(reading.key) && 2 * reading.key.length < name.length ? place : { ...place, name };
  });
}
