import { ALWAYS_OPEN } from "../methods/clinicHours";
import type { VisitSearch } from "../methods/finder";
import type { SlotMethodId } from "../methods/slotMethods";
import { firstFit } from "./fits";

/** `closed` is no filter's doing: nothing that was asked for opens. */
export type Obstacle = "closed" | "together" | "sex" | "method" | "weekdays" | "hours" | "break" | "length";

/**
 * Why nothing fits on some days. The filters are put on one after another, from a search by `allMethods`
 * at any hour, and the first that leaves nothing is named.
 */
export function obstacleOn(
  search: VisitSearch,
  allMethods: readonly SlotMethodId[],
  firstDay: number,
  lastDay: number,
): Obstacle {
  const { together, sex, methods, clinic } = search;
  const unbroken = { ...clinic, break: null, days: clinic.days?.map((day) => ({ ...day, break: null })) };
  const filters: [Obstacle, Partial<VisitSearch>][] = [
    [
      "closed",
      { together: false, sex: undefined, methods: allMethods, clinic: ALWAYS_OPEN, visitMinutes: null },
    ],
    ["together", { together }],
    ["sex", { sex }],
    ["method", { methods }],
    ["weekdays", { clinic: { weekdays: clinic.weekdays, hours: null } }],
    ["hours", { clinic: unbroken }],
    ["break", { clinic }],
  ];
  let narrowed = search;
  for (const [obstacle, filter] of filters) {
    narrowed = { ...narrowed, ...filter };
    if (!firstFit(narrowed, firstDay, lastDay)) return obstacle;
  }
  return "length";
}
