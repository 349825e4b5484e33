import { useMemo } from "react";
import { castBirth, castMoment, type Casting } from "@/lib/core/bazi/casting";
import { momentAt } from "@/lib/core/calendar/moment";
import { useTimeBasis } from "@/lib/moment/useMoment";
import { useBirths } from "@/lib/stores/births.store";
import { useClock } from "@/lib/moment/clock.store";
import { useSetting } from "@/lib/stores/settings.store";
import { useSlots } from "@/lib/stores/slots.store";
import type { SlotId, SlotSource } from "@/types/bazi";
import type { BirthData } from "@/types/birth";
import type { DaySchool, TimeMode } from "@/types/calendar";

export interface FilledSlot {
  readonly id: SlotId;
  readonly source: SlotSource;
  /** Null for "now". */
  readonly birth: BirthData | null;
  /** Null unless the slot holds a record. */
  readonly label: string | null;
  readonly mode: TimeMode;
  readonly school: DaySchool;
  readonly casting: Casting;
}

/** A slot with its chart, or null while it is empty or once its record is deleted. */
export function useFilledSlot(id: SlotId): FilledSlot | null {
  const source = useSlots((slots) => slots[id].source);
  const ownMode = useSlots((slots) => slots[id].mode);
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
    const slot = { id, source, birth, label: record?.label ?? null, mode, school };
    // Only the present takes the app's place.
    if (nowMs !== null)
      return { ...slot, casting: castMoment(momentAt(nowMs, { ...appBasis, mode }), school) };
    return birth && { ...slot, casting: castBirth(birth, mode, school) };
  }, [id, source, ownMode, appBasis, school, nowMs, record]);
}
