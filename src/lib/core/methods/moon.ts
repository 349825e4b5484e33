/** The lunar day, and where the "human spirit" lodges according to Sun Simiao's Qianjin Yifang. */
import type { LunarDate, Moment } from "../../../types/calendar";
import type { School } from "../../../types/school";
import { civilDateOf, isChartDay } from "../calendar/civil";
import { hoursGrid } from "../calendar/dayHours";
import { lunarDateOf } from "../calendar/lunar";
import { fourPillars } from "../calendar/sexagenary";
import { dayStartMs } from "../calendar/spans";
import { windowAt } from "../calendar/windows";

/** By day stem, Jia to Gui. */
export const DAY_LODGINGS = [
  "head",
  "nape",
  "shoulder",
  "chest",
  "abdomen",
  "back",
  "knee",
  "spleen",
  "kidney",
  "foot",
] as const;

/** By hour branch, Zi to Hai. */
export const HOUR_LODGINGS = [
  "ankle",
  "head",
  "ear",
  "face",
  "nape",
  "breast",
  "chest",
  "abdomen",
  "heart",
  "knee",
  "waist",
  "thigh",
] as const;

export interface DayCautions {
  /** Of the civil date. Null outside 1900–2100. */
  readonly lunar: LunarDate | null;
  readonly dayStem: number;
  readonly hourBranch: number;
  /** When the first of these changes. */
  readonly endMs: number;
}

export function dayCautions(moment: Moment, { daySchool }: School): DayCautions {
  const { clock, basis } = moment;
  const { day, hour } = fourPillars(moment, daySchool);
  const midnightMs = dayStartMs(clock.epochDay + 1, basis.timeZone);
  return {
    lunar: isChartDay(clock.epochDay) ? lunarDateOf(civilDateOf(clock.epochDay)) : null,
    dayStem: day.stem,
    hourBranch: hour.branch,
    endMs: Math.min(windowAt(moment, hoursGrid(daySchool)).endMs, midnightMs),
  };
}
