/** The ways to read typed text as a town's name, with the rest as the areas around it. */
import { cached } from "@/lib/core/cached";
import { keysWith, type Piece } from "./address";
import type { CityTable, Index } from "./cityFormat";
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

function spansIn(table: CityTable, index: Index, pieces: readonly Piece[]): Span[] {
  function grow(from: number, next: number, shorter?: Span): Span[] {
    if (next === pieces.length) return [];
    return keysWith(shorter?.key ?? "", pieces[next], pieces.length > 1).flatMap((key) => {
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

export function readingsOf(table: CityTable, pieces: readonly Piece[]): Reading[] {
  const areaSpans = (pieces.length > 1 ? spansIn(table, "area", pieces) : []).map((span) => ({
    ...span,
    areas: new Set(table.areaTargets.subarray(span.start, span.end)),
  }));
  const knownAreas = areaSpans.filter(({ start, wholeEnd }) => start < wholeEnd);

  /** A street, a quarter or a county that the list lacks. In Chinese and Japanese these follow the town. */
  function canBeLeftOut(place: number, town: Span): boolean {
    const { text, isCharacter, isAfterComma, isBesideNumber } = pieces[place];
    const named = knownAreas.filter((span) => covers(span, place));
    if (isCharacter)
      return place >= town.until && town.key.length > 1 && !named.some((span) => covers(span, town.from));
    // As in Frankfurt a. M.
    if (text.length === 1 && place >= town.until) return true;
    return (isAfterComma || isBesideNumber) && (place < town.from || named.length === 0);
  }

  function readingOf(town: Span): Reading[] {
    const isWholeText = town.until - town.from === pieces.length;
    // Of is a town in Türkiye.
    const standsAlone = town.from === 0 && (isWholeText || pieces[town.until].isAfterComma);
    if (!standsAlone && pieces.slice(town.from, town.until).every(({ isFiller }) => isFiller)) return [];
    const around = areaSpans.filter(({ from, until }) => until <= town.from || from >= town.until);
    const rest = pieces.flatMap(({ isFiller }, place) =>
      isFiller || covers(town, place)
        ? []
        : [
            {
              spans: around.filter((span) => covers(span, place)),
              cost: canBeLeftOut(place, town) ? 1 : Infinity,
            },
          ],
    );
    if (rest.some(({ spans, cost }) => spans.length === 0 && cost === Infinity)) return [];
    const count = (area: number): number =>
      rest.reduce(
        (sum, { spans, cost }) => (spans.some(({ areas }) => areas.has(area)) ? sum : sum + cost),
        0,
      );
    return [{ ...town, isWholeText, leftOver: rest.length === 0 ? () => 0 : cached(count) }];
  }

  return spansIn(table, "town", pieces).flatMap(readingOf);
}
