import type { Moment } from "../../../types/calendar";
import type { MethodResult } from "../../../types/method";
import { DOUBLE_HOURS, windowAt, windowsFrom, windowsOfSlots } from "../calendar/windows";
import { FIFTHS, interGeneration, SLOTS_PER_HOUR, type InterGenerationRule } from "./interGeneration";
import type { FeiTengRule, LingGuiRule } from "./eightMethods";
import type { NaZiRule } from "./naZi";
import { phases, type PhasesRule } from "./phases";
import { seasonal, type SeasonalRule } from "./seasonal";
import { SLOT_METHODS, type SlotMethod } from "./slotMethods";
import { WATER_MARKS, weiQi, type WeiQiRule } from "./weiQi";
import {
  adoptingStems,
  type AdoptingStemsRule,
  type EbbFlowRule,
  type HusbandWifeRule,
  type SameClanRule,
} from "./ziWuLiuZhu";

export interface SlotResult<Rule = unknown> extends MethodResult<Rule> {
  /** The first later slot that is not closed. */
  readonly next: MethodResult<Rule>;
}

export interface OpenPoints {
  readonly naZi: SlotResult<NaZiRule>;
  readonly ebbFlow: SlotResult<EbbFlowRule>;
  readonly adoptingStems: MethodResult<AdoptingStemsRule>;
  readonly sameClan: SlotResult<SameClanRule>;
  readonly husbandWife: SlotResult<HusbandWifeRule>;
  readonly interGeneration: SlotResult<InterGenerationRule> & {
    /** The five slots of this double hour. */
    readonly hour: readonly MethodResult<InterGenerationRule>[];
  };
  readonly weiQi: SlotResult<WeiQiRule>;
  readonly lingGui: SlotResult<LingGuiRule>;
  readonly feiTeng: SlotResult<FeiTengRule>;
  readonly seasonal: MethodResult<SeasonalRule>;
  readonly phases: MethodResult<PhasesRule>;
}

export type MethodId = keyof OpenPoints;

function resultAt<Rule>(
  moment: Moment,
  { grid, verdict }: SlotMethod<Rule>,
  namesPoints = true,
): SlotResult<Rule> {
  const windows = windowsFrom(moment.instantMs, moment.basis, grid);
  function take(): MethodResult<Rule> {
    const window = windows.next().value;
    return { ...verdict(window.slot), window };
  }
  const current = take();
  let next = take();
  while (namesPoints && next.points.length === 0) next = take();
  return { ...current, next };
}

/** Every method's points at a moment, with the rule behind them and the window in which they hold. */
export function openPoints(moment: Moment): OpenPoints {
  const hour = windowAt(moment, DOUBLE_HOURS);
  const firstFifth = hour.slot * SLOTS_PER_HOUR;
  const fifths = windowsOfSlots(moment, FIFTHS, firstFifth, firstFifth + SLOTS_PER_HOUR - 1);
  return {
    naZi: resultAt(moment, SLOT_METHODS.naZi),
    ebbFlow: resultAt(moment, SLOT_METHODS.ebbFlow),
    adoptingStems: { ...adoptingStems(moment), window: hour },
    sameClan: resultAt(moment, SLOT_METHODS.sameClan),
    husbandWife: resultAt(moment, SLOT_METHODS.husbandWife),
    interGeneration: {
      ...resultAt(moment, SLOT_METHODS.interGeneration),
      hour: fifths.map((window) => ({ ...interGeneration(window.slot), window })),
    },
    weiQi: resultAt(moment, { grid: WATER_MARKS, verdict: weiQi }, false),
    lingGui: resultAt(moment, SLOT_METHODS.lingGui),
    feiTeng: resultAt(moment, SLOT_METHODS.feiTeng),
    seasonal: seasonal(moment),
    phases: { ...phases(moment), window: hour },
  };
}
