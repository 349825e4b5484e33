import type { PointCode } from "../../../types/channel";
import { findOpenings, type Opening, type Search } from "./finder";

export interface PointSearch extends Pick<Search, "methods" | "withPaired" | "basis" | "school" | "period"> {
  readonly point: PointCode;
  readonly count: number;
}

/** A point's first openings in a period, at any hour. Two methods that open it together give two. */
export function nextOpenings({ point, count, ...search }: PointSearch): Opening[] {
  const found: Opening[] = [];
  const clinic = { weekdays: [0, 1, 2, 3, 4, 5, 6], hours: null };
  for (const opening of findOpenings({ ...search, clinic, target: { kind: "point", id: point } })) {
    if (found.push(opening) >= count) break;
  }
  return found;
}
