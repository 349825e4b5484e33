/** The ways to read typed text as a town's name, with the rest as the areas around it. */
import { cached } from "@/lib/core/cached";
import { keysWith, soundsLikeStreet, type Piece } from "./address";
import { NAME_KIND, type CityTable, type Index } from "./cityFormat";
import { rangeOf, type NameRange } from "./nameIndex";

/** A run of pieces with which some names start. `until` is the first piece after it. */
interface Span extends NameRange {
  readonly from: number;
  readonly until: number;
  readonly key: string;
}

export interface Reading extends Span {
  readonly isWholeText: boolean;
  /** How many pieces a town in this area leaves unexplained. Infinity if the text rules the area out. */
  readonly leftOver: (area: number) => number;
}

/** What a piece counts as unexplained if it fits only loosely: NS as the start of NSW. */
const LOOSE_FIT = 0.25;
/** More words than this are no address, and trying each one's short forms would be slow. */
const MAX_WORDS = 24;
const KANA = /^[\u30a1-\u30fc]+$/;
const KANA_RANK = /^[シクトフ]$/;

function spansIn(table: CityTable, index: Index, pieces: readonly Piece[]): Span[] {
  const takesShortForms = pieces.length > 1 && pieces.length <= MAX_WORDS;

  function grow(from: number, next: number, shorter?: Span): Span[] {
    if (next === pieces.length) return [];
    return keysWith(shorter?.key ?? "", pieces[next], takesShortForms).flatMap((key) => {
      const span = { ...rangeOf(table, index, key, shorter), from, until: next + 1, key };
      return span.start === span.end ? [] : [span, ...grow(from, next + 1, span)];
    });
  }
  // Only the last name can be unfinished.
  return pieces
    .flatMap((_, from) => grow(from, from))
    .map((span) => (span.until === pieces.length ? span : { ...span, end: span.wholeEnd }))
    .filter(({ start, end }) => start < end);
}

const covers = ({ from, until }: Span, place: number): boolean => place >= from && place < until;

/** How much of each of its pieces an area's name leaves unexplained for a town in some area. */
function misfitOf(table: CityTable, { start, wholeEnd, end }: NameRange): (area: number) => number {
  const { areaTargets, areaKinds, regionOfArea } = table;
  const named = new Set(areaTargets.subarray(start, wholeEnd));
  const begun = new Set(areaTargets.subarray(wholeEnd, end));
  const region =
    start < wholeEnd && areaKinds[start] === NAME_KIND.other ? regionOfArea[areaTargets[start]] : -1;
  return (area) => {
    if (named.has(area)) return 0;
    return begun.has(area) || regionOfArea[area] === region ? LOOSE_FIT : Infinity;
  };
}

export function readingsOf(table: CityTable, pieces: readonly Piece[]): Reading[] {
  const areaSpans = (pieces.length > 1 ? spansIn(table, "area", pieces) : [])
    .filter(({ from }) => !pieces[from].isInStreet)
    .map((span) => ({
      ...span,
      misfit: misfitOf(table, span),
    }));
  const knownAreas = areaSpans.filter(({ start, wholeEnd }) => start < wholeEnd);

  /** A street, a quarter or a county that the list lacks. In Chinese and Japanese these follow the town. */
  function canBeLeftOut(place: number, town: Span): boolean {
    const { text, isCharacter, isAfterComma, isBesideNumber, isInStreet } = pieces[place];
    if (isInStreet) return true;
    // Sagamihara is no quarter of Saga.
    if (place === town.until && KANA.test(town.key + pieces[place].joined) && !KANA_RANK.test(text))
      return false;
    const named = knownAreas.filter((span) => covers(span, place));
    if (isCharacter)
      return place >= town.until && town.key.length > 1 && !named.some((span) => covers(span, town.from));
    // As in Frankfurt a. M.
    if (text.length === 1 && place >= town.until) return true;
    return (isAfterComma || isBesideNumber) && (place < town.from || named.length === 0);
  }

  function costOf(place: number, town: Span): number {
    if (covers(town, place)) return 0;
    // After the town, "in" may be Indiana, and 县 may be part of a better name.
    if (pieces[place].isFiller) return place < town.from || /\d/.test(pieces[place].text) ? 0 : LOOSE_FIT;
    return canBeLeftOut(place, town) ? 1 : Infinity;
  }

  function readingOf(town: Span): Reading[] {
    const isWholeText = town.until - town.from === pieces.length;
    // Of is a town in Türkiye.
    const standsAlone = town.from === 0 && (isWholeText || pieces[town.until].isAfterComma);
    if (!standsAlone && pieces.slice(town.from, town.until).every(({ isFiller }) => isFiller)) return [];
    if (pieces[town.from].isInStreet && !isWholeText && !soundsLikeStreet(town.key)) return [];
    const around = areaSpans.filter(({ from, until }) => until <= town.from || from >= town.until);
    const rest = pieces
      .map((_, place) => ({ spans: around.filter((span) => covers(span, place)), cost: costOf(place, town) }))
      .filter(({ cost }) => cost > 0);
    if (rest.some(({ spans, cost }) => spans.length === 0 && cost === Infinity)) return [];
    const count = (area: number): number =>
      rest.reduce(
        (sum, { spans, cost }) => sum + Math.min(cost, ...spans.map(({ misfit }) => misfit(area))),
        0,
      );
    return [{ ...town, isWholeText, leftOver: rest.length === 0 ? () => 0 : cached(count) }];
  }

  return spansIn(table, "town", pieces).flatMap(readingOf);
}
