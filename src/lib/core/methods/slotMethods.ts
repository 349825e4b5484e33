/** The methods that open points slot by slot. Daily, the day table and the finder all read them from here. */
import type { TimeBasis } from "../../../types/calendar";
import type { Offer, OpenPoint, Verdict } from "../../../types/method";
import type { School } from "../../../types/school";
import { DOUBLE_HOURS, windowsWithin, type SlotGrid, type SlotWindow } from "../calendar/windows";
import { feiTeng, lingGui, lingGuiGrid } from "./eightMethods";
import { FIFTHS, interGeneration } from "./interGeneration";
import { naZi } from "./naZi";
import { ebbFlow, husbandWife, sameClan } from "./ziWuLiuZhu";

export interface SlotMethod<Rule = unknown> {
  readonly grid: (school: School) => SlotGrid;
  /** For a slot of that school's grid. */
  readonly verdict: (slot: number, school: School) => Verdict<Rule>;
  /** The verdicts repeat after this many days. */
  readonly cycleDays: number;
}

const hourly = (): SlotGrid => DOUBLE_HOURS;

export const SLOT_METHODS = {
  naZi: { grid: hourly, verdict: naZi, cycleDays: 1 },
  ebbFlow: { grid: hourly, verdict: ebbFlow, cycleDays: 10 },
  sameClan: { grid: hourly, verdict: sameClan, cycleDays: 10 },
  husbandWife: { grid: hourly, verdict: husbandWife, cycleDays: 10 },
  interGeneration: { grid: (): SlotGrid => FIFTHS, verdict: interGeneration, cycleDays: 10 },
  lingGui: { grid: lingGuiGrid, verdict: lingGui, cycleDays: 60 },
  feiTeng: { grid: hourly, verdict: feiTeng, cycleDays: 5 },
} as const satisfies Record<string, SlotMethod>;

export type SlotMethodId = keyof typeof SLOT_METHODS;

export const SLOT_METHOD_IDS = Object.keys(SLOT_METHODS) as readonly SlotMethodId[];

/** Every point that a verdict shows: the open ones, or the fill of a closed hour. */
export function offeredBy({ points, rule }: Verdict): readonly OpenPoint[] {
  const { fill } = rule as { fill?: OpenPoint["code"] | null };
  return fill ? [{ code: fill, use: "fill" }] : points;
}

/** For a slot of the method's own grid. */
export function offeredPoints(method: SlotMethodId, slot: number, school: School): readonly OpenPoint[] {
  return offeredBy(SLOT_METHODS[method].verdict(slot, school));
}

/** What a method offers in each of its slots within a double hour. Most have just one. */
export function offersWithin(
  method: SlotMethodId,
  hour: SlotWindow,
  basis: TimeBasis,
  school: School,
): Offer[] {
  return windowsWithin(hour, basis, SLOT_METHODS[method].grid(school)).map((window) => ({
    points: offeredPoints(method, window.slot, school),
    window,
  }));
}
