/** What the registry knows of each group on Daily. */
import type { ComponentType, ReactNode } from "react";
import { mainPoints } from "@/lib/core/methods/glance";
import type { MethodId } from "@/lib/core/methods/openPoints";
import type { SlotMethodId } from "@/lib/core/methods/slotMethods";
import { unlockedPoints } from "@/lib/edition";
import type texts from "@/lib/i18n/locales/en/daily.json";
import type { PointCode } from "@/types/channel";
import type { OpenPoint, PointUse } from "@/types/method";
import type { School, SchoolChoice } from "@/types/school";
import type { Reckoning } from "../Reckoning";
import { nextText, type Wording } from "../wording";

/** A result in brief. A folded card shows all of it but `next`. */
export interface Summary {
  readonly points?: readonly OpenPoint[];
  /** For a result that is not one point. */
  readonly text?: string;
  readonly figure?: ReactNode;
  /** Null when the method is closed. */
  readonly endMs: number | null;
  readonly next?: string;
}

/** A table on a method's sheet. */
export interface LookUp {
  readonly title: string;
  readonly note?: string;
  readonly rows: readonly (readonly [key: string, value: string])[];
}

export interface DailyGroup {
  /** Names the group and decides its lock. */
  readonly method: Exclude<MethodId, "adoptingStems"> | "moon";
  readonly summarise: (reckoning: Reckoning) => Summary;
  /** The unfolded card, between its heading and its working. */
  readonly Body: ComponentType<Reckoning>;
  /** The rule that gave the result, filled in. */
  readonly working: (reckoning: Reckoning) => string;
  /** Of the unfolded card on a phone, roughly. */
  readonly height: number;
  /** The choices of school that its result depends on. */
  readonly choices: readonly SchoolChoice[];
  /** What a reader needs besides the rule to work the result out by hand. */
  readonly lookUps: (wording: Wording, school: School) => LookUp[];
  readonly sources: readonly (keyof typeof texts.books)[];
}

/** A group with a line in "Open now". `SLOT_METHODS[method]` has its slots and the length of its cycle. */
export interface HourlyGroup extends DailyGroup {
  readonly method: SlotMethodId;
  /** Its heading in the day table. Null if it has no column. */
  readonly column: keyof typeof texts.table.columns | null;
  /** Points that its line and its column leave to the card. */
  readonly cardOnly?: readonly PointUse[];
}

/** An hourly method's id with the summary that all of them share. */
export function hourly(method: SlotMethodId): Pick<HourlyGroup, "method" | "summarise"> {
  return {
    method,
    summarise(reckoning) {
      const result = reckoning.results[method];
      return {
        points: mainPoints(result.offered),
        endMs: result.offered.length > 0 ? result.window.endMs : null,
        next: nextText(reckoning, reckoning.clock, result),
      };
    },
  };
}

/** The points of a line or a column. One that is `wanted` is among them once, whatever its use. */
export function briefPoints(
  { cardOnly = [] }: HourlyGroup,
  offered: readonly OpenPoint[],
  wanted: readonly PointCode[] = [],
): OpenPoint[] {
  return unlockedPoints(offered).filter(
    (point) =>
      !cardOnly.includes(point.use) ||
      (wanted.includes(point.code) && offered.find(({ code }) => code === point.code) === point),
  );
}

/** Of a card's main point. A fill is not an open point. */
export function codeTestID(method: DailyGroup["method"], { use }: OpenPoint): string {
  return `${use === "fill" ? "fill" : "open"}-${method}`;
}
