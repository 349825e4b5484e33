/** Hidden stems, and what each stem is to the day master. */
import { TEN_GODS } from "../../../constants/bazi";
import type { TenGod } from "../../../types/bazi";
import { mod } from "../arithmetic";
import { readStems } from "./notation";

/** Zi to Hai. Some books put Wu before Geng in Si. */
const HIDDEN_STEMS = "癸 己癸辛 甲丙戊 乙 戊乙癸 丙庚戊 丁己 己丁乙 庚壬戊 辛 戊辛丁 壬甲"
  .split(" ")
  .map(readStems);

/** The main stem first. */
export function hiddenStemsOf(branch: number): readonly number[] {
  return HIDDEN_STEMS[branch];
}

export function tenGodOf(dayMaster: number, stem: number): TenGod {
  const elementSteps = mod((stem >> 1) - (dayMaster >> 1), 5);
  return TEN_GODS[2 * elementSteps + mod(stem - dayMaster, 2)];
}
