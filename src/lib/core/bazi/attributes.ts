/** What is read from a single pillar: Na Yin, life stage and void branches. */
import { LIFE_STAGES, NA_YIN_IMAGES } from "../../../constants/bazi";
import type { Pillar } from "../../../types/calendar";
import type { Element } from "../../../types/channel";
import { cyclic, mod } from "../arithmetic";
import { polarityOf } from "../calendar/sexagenary";
import { readBranches } from "./notation";

const NA_YIN_ORDER: readonly Element[] = ["wood", "metal", "water", "fire", "earth"];

/** Where Jia to Gui are born. */
const BIRTH_BRANCHES = readBranches("亥午寅酉寅酉巳子申卯");

export interface NaYin {
  /** 0–29. */
  readonly image: number;
  readonly hanzi: string;
  readonly element: Element;
}

export function naYinOf({ index, stem, branch }: Pillar): NaYin {
  const image = index >> 1;
  const element = cyclic(NA_YIN_ORDER, (stem >> 1) + ((branch >> 1) % 3) + 1);
  return { image, hanzi: NA_YIN_IMAGES[image], element };
}

/** Yang stems age forwards through the branches, yin stems backwards. */
export function lifeStageOf(stem: number, branch: number): (typeof LIFE_STAGES)[number] {
  const steps = branch - BIRTH_BRANCHES[stem];
  return cyclic(LIFE_STAGES, polarityOf(stem) === "yang" ? steps : -steps);
}

/** The two branches that the pillar's decade leaves without a stem. */
export function voidBranchesOf({ stem, branch }: Pillar): readonly number[] {
  const first = mod(branch - stem + 10, 12);
  return [first, first + 1];
}
