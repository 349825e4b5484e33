/** The four readings of Xu Feng's chains: ebb–flow, adopting stems, same clan and husband/wife. */
import type { Moment, TimeWindow } from "../../../types/calendar";
import type { PointCode } from "../../../types/channel";
import type { OpenPoint, Verdict } from "../../../types/method";
import { mod, range } from "../arithmetic";
import { dayPillar, epochDayOfHour, hourPillar, HOURS_PER_DAY } from "../calendar/sexagenary";
import { DOUBLE_HOURS, slotOf, windowsOfSlots } from "../calendar/windows";
import { channelOfStem } from "../channels/channels";
import { shuPoint } from "../channels/points";
import {
  chainAt,
  CLOSING_STEP,
  COMBINING_DISTANCE,
  firstBranchOf,
  hourOfStep,
  stepAt,
  stepPoint,
  stepPoints,
  type ChainStep,
} from "./chain";

export type EbbFlowRule =
  ({ readonly id: "chainStep" } & ChainStep) | { readonly id: "closed"; readonly fill: PointCode | null };

const combinedDayStep = (doubleHour: number): ChainStep | null =>
  stepAt(doubleHour + COMBINING_DISTANCE * HOURS_PER_DAY);

/** The modern 1-4-2-5-3-0 order as ranks: well, river, spring, sea, stream. The "0" is never a closed hour. */
const FILL_RANKS = [0, 3, 1, 4, 2];

function fillPoint(doubleHour: number): PointCode {
  const { stem, branch } = hourPillar(doubleHour);
  return shuPoint(channelOfStem(stem), FILL_RANKS[mod(branch - firstBranchOf(stem), 12) / 2]);
}

/** The fill is offered only where the combined day is closed too; elsewhere it would contradict Xu Feng. */
export function ebbFlow(doubleHour: number): Verdict<EbbFlowRule> {
  const step = stepAt(doubleHour);
  if (step) return { points: stepPoints(step), rule: { id: "chainStep", ...step } };
  return {
    points: [],
    rule: { id: "closed", fill: combinedDayStep(doubleHour) ? null : fillPoint(doubleHour) },
  };
}

export interface ChainOpening {
  readonly points: readonly OpenPoint[];
  /** Null if the clocks skip the whole hour. */
  readonly window: TimeWindow | null;
}

export interface AdoptingStemsRule {
  readonly id: "onDuty" | "coming";
  readonly stem: number;
  readonly openings: readonly ChainOpening[];
  /** The opening that holds now, or else the next. */
  readonly marked: number;
}

export function adoptingStems(moment: Moment): Verdict<AdoptingStemsRule> {
  const doubleHour = slotOf(moment, DOUBLE_HOURS);
  const chain = chainAt(doubleHour);
  const hours = range(CLOSING_STEP + 1).map((step) => hourOfStep(chain, step));
  const windows = windowsOfSlots(moment, DOUBLE_HOURS, chain.firstHour, hours[CLOSING_STEP]);
  return {
    points: ebbFlow(doubleHour).points,
    rule: {
      id: doubleHour < chain.firstHour ? "coming" : "onDuty",
      stem: chain.stem,
      openings: hours.map((hour, step) => ({
        points: stepPoints({ stem: chain.stem, step }),
        window: windows.find(({ slot }) => slot === hour) ?? null,
      })),
      marked: hours.findIndex((hour) => hour >= doubleHour),
    },
  };
}

export interface SameClanRule {
  readonly id: "combinedDay";
  readonly dayStem: number;
  readonly combinedStem: number;
}

/** The point that the combining stem's day opens at this hour. Its source points are not borrowed. */
export function sameClan(doubleHour: number): Verdict<SameClanRule> {
  const step = combinedDayStep(doubleHour);
  const dayStem = dayPillar(epochDayOfHour(doubleHour)).stem;
  return {
    points: step ? [{ code: stepPoint(step), use: "open" }] : [],
    rule: { id: "combinedDay", dayStem, combinedStem: mod(dayStem + COMBINING_DISTANCE, 10) },
  };
}

export type HusbandWifeRule =
  { readonly id: "spouse" | "noSpouse"; readonly open: PointCode } | { readonly id: "closed" };

/** Li Chan's pairs (Yixue Rumen): the same rank on the combining channel. He gives none for SJ and PC. */
export function husbandWife(doubleHour: number): Verdict<HusbandWifeRule> {
  const step = stepAt(doubleHour);
  if (!step) return { points: [], rule: { id: "closed" } };
  const open = stepPoint(step);
  if (step.step === CLOSING_STEP) return { points: [], rule: { id: "noSpouse", open } };
  const spouse = stepPoint({ ...step, stem: step.stem + COMBINING_DISTANCE });
  return { points: [{ code: spouse, use: "open" }], rule: { id: "spouse", open } };
}
