/** The methods that open points slot by slot. Daily, the day table and the finder all read them from here. */
import type { OpenPoint, Verdict } from "../../../types/method";
import { DOUBLE_HOURS, type SlotGrid } from "../calendar/windows";
import { feiTeng, lingGui } from "./eightMethods";
import { FIFTHS, interGeneration } from "./interGeneration";
import { naZi } from "./naZi";
import { ebbFlow, husbandWife, sameClan } from "./ziWuLiuZhu";

export interface SlotMethod<Rule = unknown> {
  readonly grid: SlotGrid;
  readonly verdict: (slot: number) => Verdict<Rule>;
}

export const SLOT_METHODS = {
  naZi: { grid: DOUBLE_HOURS, verdict: naZi },
  ebbFlow: { grid: DOUBLE_HOURS, verdict: ebbFlow },
  sameClan: { grid: DOUBLE_HOURS, verdict: sameClan },
  husbandWife: { grid: DOUBLE_HOURS, verdict: husbandWife },
  interGeneration: { grid: FIFTHS, verdict: interGeneration },
  lingGui: { grid: DOUBLE_HOURS, verdict: lingGui },
  feiTeng: { grid: DOUBLE_HOURS, verdict: feiTeng },
} as const satisfies Record<string, SlotMethod>;

export type SlotMethodId = keyof typeof SLOT_METHODS;

export const SLOT_METHOD_IDS = Object.keys(SLOT_METHODS) as readonly SlotMethodId[];

/** Every point that a method's card shows for a slot: the open ones, or the fill of a closed hour. */
export function offeredPoints(method: SlotMethodId, slot: number): readonly OpenPoint[] {
  const { points, rule } = SLOT_METHODS[method].verdict(slot);
  return "fill" in rule && rule.fill ? [{ code: rule.fill, use: "fill" }] : points;
}
