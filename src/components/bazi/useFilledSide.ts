import { useMemo } from "react";
import { chartOfBirth, chartOfMoment, type DatedChart } from "@/lib/core/bazi/datedChart";
import { momentAt } from "@/lib/core/calendar/moment";
import { useTimeBasis } from "@/lib/moment/useMoment";
import { useBirths } from "@/lib/stores/births.store";
import { useClock } from "@/lib/moment/clock.store";
import { useSetting } from "@/lib/stores/settings.store";
import { useSides } from "@/lib/stores/chartSides.store";
import type { SideId, SideSource } from "@/types/bazi";
import type { BirthData } from "@/types/birth";
import type { DaySchool, TimeMode } from "@/types/calendar";

export interface FilledSide {
  readonly id: SideId;
  readonly source: SideSource;
  /** Null for "now". */
  readonly birth: BirthData | null;
  /** Null unless the side holds a record. */
  readonly label: string | null;
  readonly mode: TimeMode;
  readonly school: DaySchool;
  readonly chart: DatedChart;
}

/** A side with its chart, or null while it is empty or once its record is deleted. */
export function useFilledSide(id: SideId): FilledSide | null {
  const source = useSides((sides) => sides[id].source);
  const ownMode = useSides((sides) => sides[id].mode);
  const appBasis = useTimeBasis();
  const school = useSetting("daySchool");
  const nowMs = useClock((clock) => (source?.kind === "now" ? clock.nowMs : null));
  const record = useBirths(({ value }) =>
    source?.kind === "record" ? value.find((candidate) => candidate.id === source.id) : undefined,
  );
  return useMemo(() => {
    if (source === null) return null;
    const mode = ownMode ?? appBasis.mode;
    const birth = source.kind === "entered" ? source.birth : (record ?? null);
    const side = { id, source, birth, label: record?.label ?? null, mode, school };
    // Only the present takes the app's place.
    if (nowMs !== null)
      return { ...side, chart: chartOfMoment(momentAt(nowMs, { ...appBasis, mode }), school) };
    return birth && { ...side, chart: chartOfBirth(birth, mode, school) };
  }, [id, source, ownMode, appBasis, school, nowMs, record]);
}
