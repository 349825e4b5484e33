/** A course of treatments: so many visits, about so many days apart. */
import { covers } from "../calendar/spans";
import type { Direction } from "../calendar/steps";
import { MS_PER_DAY } from "../calendar/units";
import { zonePeriodAt } from "../calendar/zones";
import type { VisitSearch } from "../methods/finder";
import type { SlotMethodId } from "../methods/slotMethods";
import { daysOf, firstFit, fitsOnDays, type Fit } from "./fits";
import { obstacleOn, type Obstacle } from "./obstacle";
import { visitIn, type Visit } from "./visit";

export interface Rhythm {
  readonly visits: number;
  readonly daysApart: number;
}

export const RHYTHM_FIELDS = ["visits", "daysApart"] as const;
export const RHYTHM_LIMITS = { visits: { min: 2, max: 24 }, daysApart: { min: 1, max: 60 } } as const;

export interface CourseVisit extends Visit {
  /** The day that the app proposed, which a swap leaves alone. */
  readonly proposedDay: number;
  readonly dropped?: boolean;
}

/** A visit in each fit, as near as can be to the clock time of another visit. The nearest come first. */
function visitsLike(model: Visit, fits: Iterable<Fit>, { visitMinutes, basis }: VisitSearch): Visit[] {
  const offsetAt = (instantMs: number): number => zonePeriodAt(basis.timeZone, instantMs).offsetMs;
  const aimMs = ({ day, room }: Fit): number =>
    model.startMs + (day - model.fit.day) * MS_PER_DAY + offsetAt(model.startMs) - offsetAt(room.startMs);
  const daysOff = ({ fit }: Visit): number => Math.abs(fit.day - model.fit.day);
  const timeOff = ({ fit, startMs }: Visit): number => Math.abs(startMs - aimMs(fit));
  return Array.from(fits, (fit) => visitIn(fit, visitMinutes, aimMs(fit))).sort(
    (a, b) => daysOff(a) - daysOff(b) || timeOff(a) - timeOff(b),
  );
}

/** The nearest day to `dueDay` with a fit, the later of two. It is at most half the gap early. */
function nearestDay(search: VisitSearch, dueDay: number, daysApart: number): number | undefined {
  const [, lastDay] = daysOf(search);
  if (dueDay > lastDay) return undefined;
  const later = firstFit(search, dueDay, lastDay)?.day;
  const reach = Math.min(Math.floor(daysApart / 2), (later ?? Infinity) - dueDay - 1);
  return [...fitsOnDays(search, dueDay - reach, dueDay - 1)].at(-1)?.day ?? later;
}

const proposed = (visit: Visit): CourseVisit => ({ ...visit, proposedDay: visit.fit.day });

function continued(begun: readonly CourseVisit[], search: VisitSearch, rhythm: Rhythm): CourseVisit[] {
  for (const field of RHYTHM_FIELDS) {
    const [value, { min, max }] = [rhythm[field], RHYTHM_LIMITS[field]];
    if (!Number.isInteger(value) || value < min || value > max)
      throw new RangeError(`${field} must be ${min} to ${max}: ${value}`);
  }
  const course = [...begun];
  while (course.length < rhythm.visits) {
    const day = nearestDay(search, course[course.length - 1].fit.day + rhythm.daysApart, rhythm.daysApart);
    if (day === undefined) break;
    course.push(proposed(visitsLike(course[0], fitsOnDays(search, day, day), search)[0]));
  }
  return course;
}

/** From the first fit on or after `firstDay`. It has fewer visits than asked if the search's period runs out. */
export function proposeCourse(search: VisitSearch, rhythm: Rhythm, firstDay: number): CourseVisit[] {
  const first = firstFit(search, firstDay, daysOf(search)[1]);
  return first ? continued([proposed(visitIn(first, search.visitMinutes))], search, rhythm) : [];
}

export const keptVisits = (course: readonly CourseVisit[]): CourseVisit[] =>
  course.filter(({ dropped }) => !dropped);

/** A course, with what it answers. */
export interface Plan {
  readonly search: VisitSearch;
  readonly rhythm: Rhythm;
  readonly course: readonly CourseVisit[];
}

export interface Gap {
  readonly days: number;
  readonly dueDay: number;
  /** Why it is longer than asked; null if it is not. */
  readonly cause: Obstacle | "dropped" | "swapped" | null;
}

/** The gap between a visit and the last one kept before it. */
export function gapBefore(
  { search, rhythm, course }: Plan,
  index: number,
  allMethods: readonly SlotMethodId[],
): Gap | null {
  const [previous, visit] = [keptVisits(course.slice(0, index)).at(-1), course[index]];
  if (!previous || visit.dropped) return null;
  const gap = { days: visit.fit.day - previous.fit.day, dueDay: previous.fit.day + rhythm.daysApart };
  if (gap.days <= rhythm.daysApart) return { ...gap, cause: null };
  if (course[index - 1].dropped) return { ...gap, cause: "dropped" };
  if ([previous, visit].some(({ fit, proposedDay }) => fit.day !== proposedDay))
    return { ...gap, cause: "swapped" };
  return { ...gap, cause: obstacleOn(search, allMethods, gap.dueDay, gap.dueDay) };
}

const SWAPS = { perDay: 3, inAll: 10, reachDays: 7 };

/** The nearest other openings for a visit that keep it between its neighbours, in order of time. */
export function swapsFor({ search, course }: Plan, index: number): Visit[] {
  const visit = course[index];
  const { day, window, room } = visit.fit;
  const after = keptVisits(course.slice(0, index)).at(-1)?.fit.day ?? -Infinity;
  const before = keptVisits(course.slice(index + 1)).at(0)?.fit.day ?? Infinity;
  const fits = fitsOnDays(
    search,
    Math.max(after + 1, day - SWAPS.reachDays),
    Math.min(before - 1, day + SWAPS.reachDays),
  );
  const others = [...fits].filter(
    (fit) => !(covers(fit.window, window) && covers(window, fit.window) && covers(fit.room, room)),
  );
  return visitsLike(visit, others, search)
    .filter(
      (swap, place, all) =>
        all.slice(0, place).filter(({ fit }) => fit.day === swap.fit.day).length < SWAPS.perDay,
    )
    .slice(0, SWAPS.inAll)
    .sort((a, b) => a.startMs - b.startMs);
}

/** The plan with one visit replaced. Visits stay in order of time, also when one passes a dropped one. */
export function withVisit(plan: Plan, index: number, changed: CourseVisit): Plan {
  const course = plan.course.map((visit, place) => (place === index ? changed : visit));
  return { ...plan, course: course.sort((a, b) => a.startMs - b.startMs) };
}

/** The plan in another rhythm, from the same first day. More or fewer visits leave the others as they are. */
export function withRhythm(plan: Plan, rhythm: Rhythm): Plan {
  const { search, course } = plan;
  if (rhythm.daysApart !== plan.rhythm.daysApart) {
    return { search, rhythm, course: proposeCourse(search, rhythm, course[0].fit.day) };
  }
  return { search, rhythm, course: continued(course.slice(0, rhythm.visits), search, rhythm) };
}

/** The nearest day before or after `day` on which a visit fits. */
export function fittingDayBeside(search: VisitSearch, day: number, direction: Direction): number | null {
  const [firstDay, lastDay] = daysOf(search);
  if (direction > 0) return firstFit(search, day + 1, lastDay)?.day ?? null;
  const earliest = firstFit(search, firstDay, day - 1)?.day ?? Infinity;
  for (let earlier = day - 1; earlier >= earliest; earlier--)
    if (firstFit(search, earlier, earlier)) return earlier;
  return null;
}
