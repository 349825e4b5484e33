import type { PILLAR_UNITS, SIDES, TEN_GODS } from "../constants/bazi";
import type { BirthData } from "./birth";
import type { Pillar } from "./calendar";

/** The unit of time that a pillar stands for. */
export type PillarUnit = (typeof PILLAR_UNITS)[number];
export type SideId = (typeof SIDES)[number];
/** Whose relationships are listed: those between the charts, or those within one. */
export type RelationScope = SideId | "both";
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
 * The pillars that each unit may hold. That is one, unless the time is unknown: then the hour has
 * none, and on the day of a term the month (and at the start of spring the year) has two, the earlier first.
 */
export interface ChartPillars {
  readonly year: readonly ChartPillar[];
  readonly month: readonly ChartPillar[];
  readonly day: readonly [ChartPillar];
  readonly hour: readonly ChartPillar[];
}

export interface PlacedPillar {
  readonly unit: PillarUnit;
  readonly pillar: ChartPillar;
}

export type SideSource =
  | { readonly kind: "record"; readonly id: string }
  | { readonly kind: "entered"; readonly birth: BirthData }
  | { readonly kind: "now" }
  /** Whatever time Daily shows. */
  | { readonly kind: "daily" }
  /** A time at the app's place, reached by stepping from one of the two above. */
  | { readonly kind: "instant"; readonly instantMs: number };
