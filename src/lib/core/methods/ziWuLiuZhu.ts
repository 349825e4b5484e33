/** The four readings of the chains. Same clan and husband/wife keep to Xu Feng's in every school. */
import type { TimeWindow } from "../../../types/calendar";
import type { PointCode } from "../../../types/channel";
import type { OpenPoint, Verdict } from "../../../types/method";
import type { School } from "../../../types/school";
import { mod, range } from "../arithmetic";
import { dayPillar, epochDayOfHour, hourPillar, DOUBLE_HOURS_PER_DAY } from "../calendar/sexagenary";
import type { SlotWindow } from "../calendar/windows";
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
import { guiGap, yanStepPoints, type GuiGapRule } from "./yan";

/** `wholeChannel` is Yan Mingguang's closing step. */
export type EbbFlowRule =
  | ({ readonly id: "chainStep" | "wholeChannel" } & ChainStep)
  | GuiGapRule
  | { readonly id: "closed"; readonly fill: PointCode | null };

const pointsOfStep = (step: ChainStep, { naJia }: School): OpenPoint[] =>
  naJia === "yan" ? yanStepPoints(step) : stepPoints(step);

const combinedDayStep = (doubleHour: number): ChainStep | null =>
  stepAt(doubleHour + COMBINING_DISTANCE * DOUBLE_HOURS_PER_DAY);

/** The modern 1-4-2-5-3-0 order as ranks: well, river, spring, sea, stream. The "0" is never a closed hour. */
const FILL_RANKS = [0, 3, 1, 4, 2];

function fillPoint(doubleHour: number): PointCode {
  const { stem, branch } = hourPillar(doubleHour);
  return shuPoint(channelOfStem(stem), FILL_RANKS[mod(branch - firstBranchOf(stem), 12) / 2]);
}

/** The fill is offered only where the combined day is closed too; elsewhere it would contradict Xu Feng. */
export function ebbFlow(doubleHour: number, school: School): Verdict<EbbFlowRule> {
  const isYan = school.naJia === "yan";
  const step = stepAt(doubleHour);
  if (step) {
    const id = isYan && step.step === CLOSING_STEP ? "wholeChannel" : "chainStep";
    return { points: pointsOfStep(step, school), rule: { id, ...step } };
  }
  const gap = isYan ? guiGap(doubleHour) : null;
  const fills = !isYan && school.modernFill === "on" && !combinedDayStep(doubleHour);
  return gap ?? { points: [], rule: { id: "closed", fill: fills ? fillPoint(doubleHour) : null } };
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

/** `windows` are those of the double hours, and cover the chain's. */
export function adoptingStems(
  doubleHour: number,
  windows: readonly SlotWindow[],
  school: School,
): Verdict<AdoptingStemsRule> {
  const chain = chainAt(doubleHour);
  const hours = range(CLOSING_STEP + 1).map((step) => hourOfStep(chain, step));
  return {
    points: ebbFlow(doubleHour, school).points,
    rule: {
      id: doubleHour < chain.firstHour ? "coming" : "onDuty",
      stem: chain.stem,
      openings: hours.map((hour, step) => ({
        points: pointsOfStep({ stem: chain.stem, step }, school),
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
