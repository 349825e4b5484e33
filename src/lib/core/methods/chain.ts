/** Xu Feng's chains (Zhenjiu Daquan): each day's stem opens six points, one every second double hour. */
import type { ChannelId, PointCode } from "../../../types/channel";
import type { OpenPoint } from "../../../types/method";
import {
  dayPillar,
  epochDayOfHour,
  DOUBLE_HOURS_PER_DAY,
  polarityOf,
  stemElement,
} from "../calendar/sexagenary";
import { channelOfStem } from "../channels/channels";
import { childOf, motherOf } from "../channels/elements";
import { findPoint, shuPoint } from "../channels/points";

export const STREAM_STEP = 2;
export const CLOSING_STEP = 5;
/** Stems this far apart combine: Jia with Ji, and so on. */
export const COMBINING_DISTANCE = 5;
const HOURS_PER_STEP = 2;
const [REN, GUI] = [8, 9];

export interface Chain {
  readonly stem: number;
  readonly firstHour: number;
}

export interface ChainStep {
  readonly stem: number;
  /** 0–4 are the well to sea points; 5 closes the chain. */
  readonly step: number;
}

/** Each chain starts one branch earlier than the last, except that Gui waits until Hai. */
export function firstBranchOf(stem: number): number {
  return stem === GUI ? 11 : 10 - stem;
}

function chainOfDay(epochDay: number): Chain {
  const { stem } = dayPillar(epochDay);
  return { stem, firstHour: epochDay * DOUBLE_HOURS_PER_DAY + firstBranchOf(stem) };
}

export function hourOfStep(chain: Chain, step: number): number {
  return chain.firstHour + step * HOURS_PER_STEP;
}

/** The chain on duty, which is often yesterday's. Between chains, the coming one. */
export function chainAt(doubleHour: number): Chain {
  const today = epochDayOfHour(doubleHour);
  const yesterdays = chainOfDay(today - 1);
  return doubleHour <= hourOfStep(yesterdays, CLOSING_STEP) ? yesterdays : chainOfDay(today);
}

/** Null in a closed hour. */
export function stepAt(doubleHour: number): ChainStep | null {
  const { stem, firstHour } = chainAt(doubleHour);
  const step = (doubleHour - firstHour) / HOURS_PER_STEP;
  return step >= 0 && Number.isInteger(step) ? { stem, step } : null;
}

/** Qi returns to the San Jiao after a yang stem, blood to the Pericardium after a yin one. */
export function collectingChannel(stem: number): ChannelId {
  return polarityOf(stem) === "yang" ? "SJ" : "PC";
}

/** Each step moves one rank on, and to the channel of the element that the last one generates. */
export function stepPoint({ stem, step }: ChainStep): PointCode {
  if (step < CLOSING_STEP) return shuPoint(channelOfStem(stem + 2 * step), step);
  const related = polarityOf(stem) === "yang" ? motherOf : childOf;
  return findPoint(collectingChannel(stem), related(stemElement(stem)));
}

/** At the stream step the chain's own source point opens too, with SJ's under Ren and PC's under Gui. */
export function stepPoints({ stem, step }: ChainStep): OpenPoint[] {
  const open: OpenPoint = { code: stepPoint({ stem, step }), use: "open" };
  if (step !== STREAM_STEP) return [open];
  const channels = stem >= REN ? [channelOfStem(stem), collectingChannel(stem)] : [channelOfStem(stem)];
  return [
    open,
    ...channels.map((channel): OpenPoint => ({ code: findPoint(channel, "source"), use: "source" })),
  ];
}
