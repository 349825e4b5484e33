/** The openings into which a visit fits. */
import { SEXES } from "../../../constants/choices";
import { MAX_VISIT_MINUTES } from "../../../constants/limits";
import type { TimeWindow } from "../../../types/calendar";
import type { PointCode } from "../../../types/channel";
import { covers, lengthOf, overlapOf, spanOfDays } from "../calendar/spans";
import { MS_PER_MINUTE } from "../calendar/units";
import { epochDayAt } from "../calendar/zones";
import { firstOf } from "../firstOf";
import { findOpenHours, type Filters, type Opening, type VisitSearch } from "../methods/finder";
import { isWanted, type Target } from "../methods/targets";

/** A time during which the same wanted points stay open. */
interface Concurrence {
  readonly openings: readonly Opening[];
  /** The points' own window, whatever the clinic's hours. */
  readonly window: TimeWindow;
}

export interface Fit extends Concurrence {
  /** From a visit's earliest start to its latest end. */
  readonly room: TimeWindow;
  /** The civil day of the earliest start. */
  readonly day: number;
}

/** The 24-minute method, whose openings need only lie within a visit. */
export const isBrief = ({ openings }: Concurrence): boolean =>
  openings.some(({ method }) => method === "interGeneration");

export function codesOf({ openings }: Concurrence): PointCode[] {
  return [...new Set(openings.flatMap(({ points }) => points.map(({ code }) => code)))];
}

/** The largest number of methods that give one and the same point. */
export function agreeingMethods(fit: Fit): number {
  const methodsGiving = (code: PointCode): number =>
    fit.openings.filter(({ points }) => points.some((point) => point.code === code)).length;
  return Math.max(...codesOf(fit).map(methodsGiving));
}

/** For one patient: a point for men and one for women are not open at once. */
function opensAll(openings: readonly Opening[], targets: readonly Target[]): boolean {
  return SEXES.some((patient) =>
    targets.every((target) =>
      openings.some(({ method, points }) =>
        points.some(({ code, sex = patient }) => sex === patient && isWanted(target, method, code)),
      ),
    ),
  );
}

function concurrencesOf(openings: readonly Opening[], { targets, together }: VisitSearch): Concurrence[] {
  const windows = openings
    .flatMap(({ window }) =>
      together ? openings.flatMap((other) => overlapOf(window, other.window) ?? []) : window,
    )
    .sort((a, b) => a.startMs - b.startMs || b.endMs - a.endMs)
    .filter((window, index, sorted) => index === 0 || !covers(window, sorted[index - 1]));
  return windows.flatMap((window) => {
    const open = openings.filter((opening) => covers(opening.window, window));
    if (together) return opensAll(open, targets) ? { window, openings: open } : [];
    // A longer opening is listed by itself, and joins a shorter one only to show that they agree.
    const own = open
      .flatMap((opening) => (covers(window, opening.window) ? opening.points : []))
      .map(({ code }) => code);
    return { window, openings: open.filter(({ points }) => points.some(({ code }) => own.includes(code))) };
  });
}

/** Fits in the order of their windows. They are found as they are asked for. */
export function* findFits(search: VisitSearch): Generator<Fit, void> {
  const visitMs = (search.visitMinutes ?? 0) * MS_PER_MINUTE;
  for (const { openings, shift } of findOpenHours(search)) {
    for (const concurrence of concurrencesOf(openings, search)) {
      const { window } = concurrence;
      const spareMs = isBrief(concurrence) ? Math.max(0, visitMs - lengthOf(window)) : 0;
      const room = overlapOf({ startMs: window.startMs - spareMs, endMs: window.endMs + spareMs }, shift);
      if (room && lengthOf(room) >= visitMs) {
        yield { ...concurrence, room, day: epochDayAt(search.basis.timeZone, room.startMs) };
      }
    }
  }
}

const LONGEST_ROOM_MS = 2 * MAX_VISIT_MINUTES * MS_PER_MINUTE;

/** Those of a search's fits that start on the given days. */
export function* fitsOnDays(search: VisitSearch, firstDay: number, lastDay: number): Generator<Fit, void> {
  if (firstDay > lastDay) return;
  const { startMs, endMs } = spanOfDays(firstDay, lastDay, search.basis.timeZone);
  const period = overlapOf(search.period, {
    startMs: startMs - MS_PER_MINUTE,
    endMs: endMs + LONGEST_ROOM_MS,
  });
  if (!period) return;
  for (const fit of findFits({ ...search, period })) if (fit.day >= firstDay && fit.day <= lastDay) yield fit;
}

export function firstFit(search: VisitSearch, firstDay: number, lastDay: number): Fit | undefined {
  return firstOf(fitsOnDays(search, firstDay, lastDay), 1).at(0);
}

/** The first and last civil day of a search. */
export function daysOf({ basis, period }: Filters): [number, number] {
  return [epochDayAt(basis.timeZone, period.startMs), epochDayAt(basis.timeZone, period.endMs - 1)];
}
