/** A visit: one start within a fit. */
import type { TimeWindow } from "../../../types/calendar";
import { clamp } from "../arithmetic";
import { lengthOf } from "../calendar/spans";
import type { Direction } from "../calendar/steps";
import { MS_PER_MINUTE } from "../calendar/units";
import { codesOf, type Fit } from "./fits";

export interface Visit extends TimeWindow {
  readonly fit: Fit;
}

/** Appointments are made in steps of five minutes. */
export const VISIT_STEP_MINUTES = 5;
const STEP_MS = VISIT_STEP_MINUTES * MS_PER_MINUTE;

function movedTo(visit: Visit, wantedMs: number): Visit {
  const { fit } = visit;
  const startMs = clamp(wantedMs, fit.room.startMs, fit.room.endMs - lengthOf(visit));
  return { fit, startMs, endMs: startMs + lengthOf(visit) };
}

/** The visit that starts nearest to an instant, on a round time if there is one. With no length it fills the room. */
export function visitIn(fit: Fit, minutes: number | null, nearMs: number = fit.room.startMs): Visit {
  const { startMs, endMs } = fit.room;
  if (minutes === null) return { fit, startMs, endMs };
  const visitMs = minutes * MS_PER_MINUTE;
  const [first, last] = [Math.ceil(startMs / STEP_MS), Math.floor((endMs - visitMs) / STEP_MS)];
  const step = clamp(Math.round(nearMs / STEP_MS), first, last);
  return movedTo({ fit, startMs, endMs: startMs + visitMs }, step * STEP_MS);
}

/** The visit moved to the next round time, or null at the end of its room. */
export function steppedVisit(visit: Visit, direction: Direction): Visit | null {
  const round = direction > 0 ? Math.floor : Math.ceil;
  const moved = movedTo(visit, (round(visit.startMs / STEP_MS) + direction) * STEP_MS);
  return moved.startMs === visit.startMs ? null : moved;
}

export const MAX_TITLE_LENGTH = 100;

/**
 * The same for a visit that is sent twice, in any language. The user's title counts, as a checksum,
 * so that a second patient at the same time does not overwrite the first.
 */
export function calendarIdOf({ startMs, fit }: Visit, title: string): string {
  const checksum = Array.from(title).reduce(
    (sum, letter) => (sum * 65_599 + letter.codePointAt(0)!) % 2 ** 32,
    0,
  );
  return ["acupoints", startMs, ...codesOf(fit).sort(), checksum].join("-");
}
