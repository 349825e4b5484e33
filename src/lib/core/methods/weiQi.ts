/** The water clock of Ling Shu 76. It names channels, never points. */
import type { ChannelId } from "../../../types/channel";
import type { Verdict } from "../../../types/method";
import { cyclic, mod } from "../arithmetic";
import { MS_PER_HOUR } from "../calendar/units";
import { evenGrid, type SlotGrid } from "../calendar/windows";

const MARKS_PER_DAY = 100;

/** The text counts from dawn. Taking that as the start of the Yin hour is our reading. */
export const WATER_MARKS: SlotGrid = evenGrid(MARKS_PER_DAY, 3 * MS_PER_HOUR);

const STATIONS = [
  { station: "taiyang", channels: ["BL", "SI"] },
  { station: "shaoyang", channels: ["GB", "SJ"] },
  { station: "yangming", channels: ["ST", "LI"] },
  { station: "yin", channels: ["KI"] },
] as const;

export interface WeiQiRule {
  readonly id: "waterClock";
  /** 1–100. */
  readonly mark: number;
  readonly station: (typeof STATIONS)[number]["station"];
  readonly channels: readonly ChannelId[];
}

export function weiQi(slot: number): Verdict<WeiQiRule> {
  return {
    points: [],
    rule: { id: "waterClock", mark: mod(slot, MARKS_PER_DAY) + 1, ...cyclic(STATIONS, slot) },
  };
}
