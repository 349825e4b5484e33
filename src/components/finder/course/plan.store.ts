import { create } from "zustand";
import { keptVisits, proposeCourse, withRhythm, type Plan, type Rhythm } from "@/lib/core/booking/course";
import { daysOf } from "@/lib/core/booking/fits";
import type { VisitSearch } from "@/lib/core/methods/finder";

interface HeldPlan {
  /** A course that the user has touched. It no longer moves with the clock, and is never stored. */
  readonly plan: Plan | null;
  /** The index of the visit that the sheet shows. */
  readonly shown: number;
}

export const useHeldPlan = create<HeldPlan>(() => ({ plan: null, shown: 0 }));

export const holdPlan = (plan: Plan): void => useHeldPlan.setState({ plan });

export const discardPlan = (): void => useHeldPlan.setState({ plan: null });

export interface ShownPlan extends Plan {
  readonly isHeld: boolean;
}

const filtersOf = ({ period, ...filters }: VisitSearch): string => JSON.stringify(filters);

/** The held course while it answers this search and none of its visits is over; otherwise a new proposal. */
export function usePlan(search: VisitSearch | null, rhythm: Rhythm): ShownPlan | null {
  const held = useHeldPlan(({ plan }) => plan);
  if (!search) return null;
  const holds =
    held !== null &&
    filtersOf(held.search) === filtersOf(search) &&
    keptVisits(held.course).every(({ endMs }) => endMs > search.period.startMs);
  if (!holds)
    return { search, rhythm, course: proposeCourse(search, rhythm, daysOf(search)[0]), isHeld: false };
  // A course that was planned from a later time keeps its own period.
  const later = held.search.period.startMs > search.period.startMs ? held.search : search;
  return { ...withRhythm({ ...held, search: later }, rhythm), isHeld: true };
}
