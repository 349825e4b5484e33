import { isPointCode } from "../channels/points";
import { tidy } from "../input/typed";
import type { Target } from "../methods/targets";

export const MAX_TARGETS = 6;
const MAX_LINK_LENGTH = 60;

/** The points of a link's "LU7" or "lu7,ki6". Null unless it lists one to `MAX_TARGETS` known points. */
export function parseLinkedPoints(parameter: unknown): Target[] | null {
  if (typeof parameter !== "string" || parameter.length > MAX_LINK_LENGTH) return null;
  const codes = [...new Set(tidy(parameter).replace(/[ -]/g, "").toUpperCase().split(","))];
  return codes.length <= MAX_TARGETS && codes.every(isPointCode)
    ? codes.map((id) => ({ kind: "point", id }))
    : null;
}
