import type { POSITIONS, SLOTS, TEN_GODS } from "../constants/bazi";
import type { BirthData } from "./birth";
import type { Pillar } from "./calendar";

export type Position = (typeof POSITIONS)[number];
export type SlotId = (typeof SLOTS)[number];
export type TenGod = (typeof TEN_GODS)[number];

export interface HiddenStem {
  readonly stem: number;
  readonly god: TenGod;
}

/** A pillar as seen from one day master. */
export interface ChartPillar extends Pillar {
  /** Of the visible stem. */
  readonly god: TenGod | "dayMaster";
  /** The main stem first. */
  readonly hidden: readonly HiddenStem[];
}

/**
 * The pillars that each position may hold. That is one, unless the time is unknown: then the hour has
 * none, and on the day of a term the month (and at the start of spring the year) has two, the earlier first.
 */
export interface Chart {
  readonly year: readonly ChartPillar[];
  readonly month: readonly ChartPillar[];
  readonly day: readonly [ChartPillar];
  readonly hour: readonly ChartPillar[];
}

export interface PlacedPillar {
  readonly slot: SlotId;
  readonly position: Position;
  readonly pillar: ChartPillar;
}

export type SlotSource =
  | { readonly kind: "record"; readonly id: string }
  | { readonly kind: "entered"; readonly birth: BirthData }
  | { readonly kind: "now" };
