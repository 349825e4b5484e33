/** The evidence on a day master's strength. Schools weigh it differently, so there is no verdict. */
import { SEASON_STATES } from "../../../constants/bazi";
import { ELEMENTS } from "../../../constants/tradition";
import type { ChartPillars, PlacedPillar } from "../../../types/bazi";
import type { Element } from "../../../types/channel";
import { mod } from "../arithmetic";
import { branchElement, stemElement } from "../calendar/sexagenary";
import { settledPillars } from "./chart";

export interface DayMasterEvidence {
  /** One for each month that the chart may have. */
  readonly seasons: readonly { readonly branch: number; readonly state: (typeof SEASON_STATES)[number] }[];
  /** The pillars whose branch hides the day master's element. */
  readonly roots: readonly PlacedPillar[];
  /** The other pillars whose stem shares or generates it. */
  readonly support: readonly PlacedPillar[];
}

export function dayMasterEvidence(pillars: ChartPillars): DayMasterEvidence {
  const own = stemElement(pillars.day[0].stem);
  const stepsFrom = (element: Element): number =>
    mod(ELEMENTS.indexOf(own) - ELEMENTS.indexOf(element), ELEMENTS.length);
  const settled = settledPillars(pillars);
  return {
    seasons: pillars.month.map(({ branch }) => ({
      branch,
      state: SEASON_STATES[stepsFrom(branchElement(branch))],
    })),
    roots: settled.filter(({ pillar }) => pillar.hidden.some(({ stem }) => stemElement(stem) === own)),
    support: settled.filter(({ unit, pillar }) => unit !== "day" && stepsFrom(stemElement(pillar.stem)) <= 1),
  };
}
