/** The five elements in a chart, by a convention: there is no standard. */
import type { Pillar } from "../../../types/calendar";
import type { Element } from "../../../types/channel";
import { stemElement } from "../calendar/sexagenary";
import { hiddenStemsOf } from "./tenGods";

/** How a branch's weight is shared among one, two or three hidden stems. In tenths, so that sums are exact. */
const SHARES = [[10], [7, 3], [6, 3, 1]];

export type ElementBalance = Readonly<Record<Element, number>>;

/** Each visible stem weighs 1, and so does each branch. */
export function elementBalance(pillars: readonly Pillar[]): ElementBalance {
  const tenths = { wood: 0, fire: 0, earth: 0, metal: 0, water: 0 };
  for (const { stem, branch } of pillars) {
    tenths[stemElement(stem)] += 10;
    hiddenStemsOf(branch).forEach((hidden, rank, all) => {
      tenths[stemElement(hidden)] += SHARES[all.length - 1][rank];
    });
  }
  const { wood, fire, earth, metal, water } = tenths;
  return { wood: wood / 10, fire: fire / 10, earth: earth / 10, metal: metal / 10, water: water / 10 };
}
