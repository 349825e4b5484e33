/** Decides every lock. The edition is fixed at build time by APP_EDITION. */
import Constants from "expo-constants";
import {
  FIRST_DATE,
  FREE_RECORD_LIMIT,
  FREE_WINDOW_DAYS,
  LAST_DATE,
  PAID_RECORD_LIMIT,
} from "@/constants/limits";
import { epochDayOf } from "@/lib/core/calendar/civil";
import type { MethodId } from "@/lib/core/methods/openPoints";
import { SLOT_METHOD_IDS, type SlotMethodId } from "@/lib/core/methods/slotMethods";
import type { ChannelId } from "@/types/channel";
import type { OpenPoint } from "@/types/method";

export type Edition = "free" | "paid";

/** In the order in which the Upgrade sheet lists them. */
export const PAID_FEATURES = [
  "methods",
  "anyDate",
  "places",
  "baziExtras",
  "records",
  "yiJing",
  "saAm",
  "reorder",
  "metronome",
  "theme",
  "backup",
] as const;

export type PaidFeature = (typeof PAID_FEATURES)[number];

const LOCKS: Readonly<Record<Edition, readonly PaidFeature[]>> = { free: PAID_FEATURES, paid: [] };
const FREE_CHANNELS: readonly string[] = ["LU", "LI"] satisfies ChannelId[];

export function currentEdition(): Edition {
  return Constants.expoConfig?.extra?.edition === "paid" ? "paid" : "free";
}

export function isLocked(feature: PaidFeature): boolean {
  return LOCKS[currentEdition()].includes(feature);
}

/** Yi Jing and the metronome's presets are free for the Lung and Large Intestine. */
export function isChannelLocked(feature: "yiJing" | "metronome", channel: string): boolean {
  return isLocked(feature) && !FREE_CHANNELS.includes(channel);
}

/** Days since 1970-01-01, both ends included. */
export interface DayRange {
  readonly firstDay: number;
  readonly lastDay: number;
}

export const ALL_DAYS: DayRange = { firstDay: epochDayOf(FIRST_DATE), lastDay: epochDayOf(LAST_DATE) };

/** The civil days that Daily, Yi Jing, the day table and the finder may show. */
export function dateWindow(today: number): DayRange {
  return isLocked("anyDate")
    ? { firstDay: today - FREE_WINDOW_DAYS, lastDay: today + FREE_WINDOW_DAYS }
    : ALL_DAYS;
}

export function isWithin({ firstDay, lastDay }: DayRange, epochDay: number): boolean {
  return epochDay >= firstDay && epochDay <= lastDay;
}

export function recordLimit(): number {
  return isLocked("records") ? FREE_RECORD_LIMIT : PAID_RECORD_LIMIT;
}

const FREE_METHODS: readonly MethodId[] = ["naZi", "ebbFlow", "adoptingStems", "lingGui"];

export function isMethodLocked(method: MethodId): boolean {
  return isLocked("methods") && !FREE_METHODS.includes(method);
}

export function unlockedMethods(): SlotMethodId[] {
  return SLOT_METHOD_IDS.filter((method) => !isMethodLocked(method));
}

/** A free method's points, less Ling Gui's paired point where that is locked. */
export function unlockedPoints(points: readonly OpenPoint[]): readonly OpenPoint[] {
  return isLocked("methods") ? points.filter(({ use }) => use !== "paired") : points;
}

const FINDER_DAYS = 365;

/** The last civil day that a search starting on `firstDay` covers: a year on, or the end of the free window. */
export function lastFinderDay(firstDay: number, window: DayRange): number {
  return Math.min(firstDay + FINDER_DAYS, window.lastDay);
}
