import type { PointCode } from "../../../types/channel";
import { firstOf } from "../firstOf";
import { ALWAYS_OPEN } from "./clinicHours";
import { findOpenings, type Filters, type Opening } from "./finder";

export interface PointSearch extends Omit<Filters, "clinic"> {
  readonly point: PointCode;
  readonly count: number;
}

/** A point's first openings in a period, at any hour. Two methods that open it together give two. */
export function nextOpenings({ point, count, ...filters }: PointSearch): Opening[] {
  return firstOf(
    findOpenings({ ...filters, clinic: ALWAYS_OPEN, target: { kind: "point", id: point } }),
    count,
  );
}
