import type { Sex } from "./birth";
import type { TimeWindow } from "./calendar";
import type { PointCode } from "./channel";

/** Why a method names a point. */
export type PointUse = "open" | "reduce" | "tonify" | "horary" | "source" | "paired" | "fill";

export interface OpenPoint {
  readonly code: PointCode;
  readonly use: PointUse;
  /** Set where the point is for one sex only. */
  readonly sex?: Sex;
}

/** What a method says of one slot of time. */
export interface Verdict<Rule = unknown> {
  /** The main point first; empty when closed. */
  readonly points: readonly OpenPoint[];
  /** The working, as an identifier with parameters. Screens translate it. */
  readonly rule: Rule;
}

/** The points that a method shows for a window, a closed hour's fill included. */
export interface Offer {
  readonly points: readonly OpenPoint[];
  readonly window: TimeWindow;
}

export interface MethodResult<Rule = unknown> extends Verdict<Rule> {
  readonly window: TimeWindow;
}
