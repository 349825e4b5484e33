import type { Moment } from "../../../types/calendar";
import type { MethodResult, Offer, OpenPoint } from "../../../types/method";
import type { School } from "../../../types/school";
import { momentAt } from "../calendar/moment";
import { DOUBLE_HOURS_PER_DAY, epochDayOfHour } from "../calendar/sexagenary";
import {
  DOUBLE_HOURS,
  slotOf,
  windowsFrom,
  windowsOfSlots,
  windowsWithin,
  type SlotGrid,
  type SlotWindow,
} from "../calendar/windows";
import { basisIn, schoolOf } from "../school";
import { chainAt, CLOSING_STEP, hourOfStep } from "./chain";
import { FIFTHS, interGeneration, type InterGenerationRule } from "./interGeneration";
import type { FeiTengRule, LingGuiRule } from "./eightMethods";
import type { NaZiRule } from "./naZi";
import { phases, type PhasesRule } from "./phases";
import { seasonal, type SeasonalRule } from "./seasonal";
import { offeredBy, SLOT_METHODS, type SlotMethod } from "./slotMethods";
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
  /** `points`, or the fill of a closed hour. */
  readonly offered: readonly OpenPoint[];
  /** `next`, or a fill that comes sooner. */
  readonly upcoming: Offer;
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

/** A grid's windows, counted from the one that holds the moment. */
type Run = (index: number) => SlotWindow;

/** Starts with those of the `known` windows that follow without a gap, and walks on when asked for more. */
function runFrom({ instantMs, basis }: Moment, grid: SlotGrid, known: readonly SlotWindow[] = []): Run {
  const run: SlotWindow[] = [];
  const reachedMs = (): number => run.at(-1)?.endMs ?? instantMs;
  for (const window of known)
    if (window.startMs <= reachedMs() && reachedMs() < window.endMs) run.push(window);
  let more: Generator<SlotWindow, never> | undefined;
  return (index) => {
    while (run.length <= index) run.push((more ??= windowsFrom(reachedMs(), basis, grid)).next().value);
    return run[index];
  };
}

function resultOf<Rule>(
  verdict: SlotMethod<Rule>["verdict"],
  run: Run,
  school: School,
  namesPoints = true,
): SlotResult<Rule> {
  function at(index: number): MethodResult<Rule> {
    const window = run(index);
    const { points, rule } = verdict(window.slot, school);
    return { points, rule, window };
  }
  const current = at(0);
  let upcoming: Offer | undefined;
  for (let index = 1; ; index++) {
    const next = at(index);
    if (next.points.length > 0 || !namesPoints) {
      return { ...current, next, offered: offeredBy(current), upcoming: upcoming ?? next };
    }
    const fill = offeredBy(next);
    if (fill.length > 0) upcoming ??= { points: fill, window: next.window };
  }
}

/** The double hours of the moment's day and of its chain, walked once for all methods. */
function hoursAround(moment: Moment, doubleHour: number): SlotWindow[] {
  const chain = chainAt(doubleHour);
  const ziHour = epochDayOfHour(doubleHour) * DOUBLE_HOURS_PER_DAY;
  const last = Math.max(ziHour + DOUBLE_HOURS_PER_DAY - 1, hourOfStep(chain, CLOSING_STEP));
  return windowsOfSlots(moment, DOUBLE_HOURS, Math.min(ziHour, chain.firstHour), last);
}

/** Every method's points at a moment, with the rule behind them and the window in which they hold. */
export function openPoints(given: Moment, choices: Partial<School> = {}): OpenPoints {
  const school = schoolOf(choices);
  const basis = basisIn(school, given.basis);
  const moment = basis === given.basis ? given : momentAt(given.instantMs, basis);
  const doubleHour = slotOf(moment, DOUBLE_HOURS);
  const hours = hoursAround(moment, doubleHour);
  const hourly = runFrom(moment, DOUBLE_HOURS, hours);
  const fifths = windowsWithin(hourly(0), basis, FIFTHS);

  function result<Rule>(method: SlotMethod<Rule>): SlotResult<Rule> {
    const grid = method.grid(school);
    const run = grid === DOUBLE_HOURS ? hourly : runFrom(moment, grid, grid === FIFTHS ? fifths : []);
    return resultOf(method.verdict, run, school);
  }

  return {
    naZi: result(SLOT_METHODS.naZi),
    ebbFlow: result(SLOT_METHODS.ebbFlow),
    adoptingStems: { ...adoptingStems(doubleHour, hours, school), window: hourly(0) },
    sameClan: result(SLOT_METHODS.sameClan),
    husbandWife: result(SLOT_METHODS.husbandWife),
    interGeneration: {
      ...result(SLOT_METHODS.interGeneration),
      hour: fifths.map((window) => ({ ...interGeneration(window.slot), window })),
    },
    weiQi: resultOf(weiQi, runFrom(moment, WATER_MARKS), school, false),
    lingGui: result(SLOT_METHODS.lingGui),
    feiTeng: result(SLOT_METHODS.feiTeng),
    seasonal: seasonal(moment, school),
    phases: { ...phases(doubleHour, hours), window: hourly(0) },
  };
}
