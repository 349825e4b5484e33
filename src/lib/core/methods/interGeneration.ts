/** Yang Zi Shi Ke (Ziwu Liuzhu Zhenjing): every double hour runs through a chain of its own stem. */
import type { OpenPoint, Verdict } from "../../../types/method";
import { mod } from "../arithmetic";
import { dayPillar, epochDayOfHour, hourPillar, DOUBLE_HOURS_PER_DAY } from "../calendar/sexagenary";
import { evenGrid, type SlotGrid } from "../calendar/windows";
import { channelOfStem } from "../channels/channels";
import { findPoint, shuPoint } from "../channels/points";
import { collectingChannel, stepPoint, STREAM_STEP } from "./chain";

const SLOTS_PER_HOUR = 5;

/** Sixty slots of 24 minutes a day, from 23:00. */
export const FIFTHS: SlotGrid = evenGrid(DOUBLE_HOURS_PER_DAY * SLOTS_PER_HOUR);

export interface InterGenerationRule {
  readonly id: "hourStem" | "collecting";
  readonly hourStem: number;
  /** 0–4. */
  readonly step: number;
}

/** The day's first hour whose stem comes before the day's. Ren and Gui days have a second, which is ordinary. */
function isCollectingHour(doubleHour: number): boolean {
  const dayStem = dayPillar(epochDayOfHour(doubleHour)).stem;
  return hourPillar(doubleHour).stem === mod(dayStem - 1, 10) && mod(doubleHour, DOUBLE_HOURS_PER_DAY) < 10;
}

export function interGeneration(slot: number): Verdict<InterGenerationRule> {
  const doubleHour = Math.floor(slot / SLOTS_PER_HOUR);
  const step = mod(slot, SLOTS_PER_HOUR);
  const { stem } = hourPillar(doubleHour);
  const collecting = isCollectingHour(doubleHour);
  const owner = collecting ? collectingChannel(stem) : channelOfStem(stem);
  const code = collecting ? shuPoint(owner, step) : stepPoint({ stem, step });
  const points: OpenPoint[] = [{ code, use: "open" }];
  const source = findPoint(owner, "source");
  // The Pericardium's stream point is its source point.
  if (step === STREAM_STEP && source !== code) points.push({ code: source, use: "source" });
  return { points, rule: { id: collecting ? "collecting" : "hourStem", hourStem: stem, step } };
}
