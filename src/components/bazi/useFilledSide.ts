import { pillarsSeenBy } from "@/lib/core/bazi/chart";
import { chartOfBirth, chartOfMoment, type DatedChart } from "@/lib/core/bazi/datedChart";
import { momentAt } from "@/lib/core/calendar/moment";
import { useClock } from "@/lib/moment/clock.store";
import { useMoment, useTimeBasis } from "@/lib/moment/useMoment";
import { useBirths } from "@/lib/stores/births.store";
import { useSides } from "@/lib/stores/chartSides.store";
import { useSetting } from "@/lib/stores/settings.store";
import type { ChartPillars, SideId, SideSource } from "@/types/bazi";
import type { BirthData, BirthRecord } from "@/types/birth";
import type { DaySchool, TimeBasis, TimeMode } from "@/types/calendar";

interface SideChoices {
  readonly id: SideId;
  readonly source: SideSource;
  readonly record: BirthRecord | null;
  readonly mode: TimeMode;
  readonly school: DaySchool;
}

export interface FilledSide extends SideChoices {
  /** Null for a time at the app's place, which is nobody's birth. */
  readonly birth: BirthData | null;
  readonly chart: DatedChart;
}

/** A birth takes the app's rule for summer time, and never its place. */
function withChart(side: SideChoices, instantMs: number | null, appBasis: TimeBasis): FilledSide | null {
  const { source, record, mode, school } = side;
  if (instantMs !== null) {
    return { ...side, birth: null, chart: chartOfMoment(momentAt(instantMs, { ...appBasis, mode }), school) };
  }
  const birth = source.kind === "entered" ? source.birth : record;
  return (
    birth && {
      ...side,
      birth,
      chart: chartOfBirth(birth, { mode, standardTime: appBasis.standardTime }, school),
    }
  );
}

/** A side with its chart, or null while it is empty or once its record is deleted. */
export function useFilledSide(id: SideId): FilledSide | null {
  const source = useSides((sides) => sides[id].source);
  const ownMode = useSides((sides) => sides[id].mode);
  const appBasis = useTimeBasis();
  const school = useSetting("daySchool");
  const dailyMs = useMoment().moment.instantMs;
  const instantMs = useClock(({ nowMs }) => {
    if (source?.kind === "instant") return source.instantMs;
    if (source?.kind === "daily") return dailyMs;
    return source?.kind === "now" ? nowMs : null;
  });
  const record = useBirths(
    ({ value }) => (source?.kind === "record" && value.find((stored) => stored.id === source.id)) || null,
  );
  return (
    source && withChart({ id, source, record, mode: ownMode ?? appBasis.mode, school }, instantMs, appBasis)
  );
}

/** A's day master, if this side is read against it. */
export function useBorrowedMaster(id: SideId): number | null {
  const isBorrowing = useSides(({ againstA }) => againstA && id === "B");
  const a = useFilledSide("A");
  return isBorrowing && a ? a.chart.pillars.day[0].stem : null;
}

export function shownPillars({ pillars }: DatedChart, borrowedMaster: number | null): ChartPillars {
  return borrowedMaster === null ? pillars : pillarsSeenBy(borrowedMaster, pillars);
}
