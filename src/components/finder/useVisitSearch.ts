import { dayStartMs } from "@/lib/core/calendar/spans";
import { epochDayAt } from "@/lib/core/calendar/zones";
import type { VisitSearch } from "@/lib/core/methods/finder";
import { SLOT_METHOD_IDS, type SlotMethodId } from "@/lib/core/methods/slotMethods";
import { methodsOpening } from "@/lib/core/methods/targets";
import { lastFinderDay } from "@/lib/edition";
import { useSchool } from "@/lib/hooks/useSchool";
import { useShownMethods } from "@/lib/hooks/useShownMethods";
import { useDateWindow, useTimeBasis } from "@/lib/moment/useMoment";
import { useSetting } from "@/lib/stores/settings.store";
import { useClinicWeek } from "./search/clinicWeek";
import type { Choices } from "./useChoices";

export interface CurrentSearch {
  readonly search: VisitSearch;
  /** The methods that ever open a target. */
  readonly offered: readonly SlotMethodId[];
  /** The chosen method, if it is among them. */
  readonly method: SlotMethodId | null;
}

/** The choices as a search from an instant, under the user's school, clinic hours and edition. */
export function useVisitSearch(
  { targets, together, method: chosen, withPaired, patient }: Choices,
  startMs: number,
): CurrentSearch {
  const school = useSchool();
  const basis = useTimeBasis();
  const shown = useShownMethods();
  const clinic = useClinicWeek();
  const visitMinutes = useSetting("visitMinutes");
  const window = useDateWindow();
  const lastDay = lastFinderDay(epochDayAt(basis.timeZone, startMs), window);
  const opening = targets.flatMap((target) => methodsOpening(target, school));
  const offered = SLOT_METHOD_IDS.filter((id) => opening.includes(id));
  const method = offered.find((id) => id === chosen) ?? null;
  const search = {
    targets,
    together: together && targets.length > 1,
    methods: method ? [method] : shown,
    withPaired,
    sex: patient === "anyone" ? undefined : patient,
    clinic,
    visitMinutes,
    basis,
    school,
    period: { startMs, endMs: dayStartMs(lastDay + 1, basis.timeZone) },
  };
  return { search, offered, method };
}
