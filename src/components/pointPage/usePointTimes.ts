import { dayStartMs } from "@/lib/core/calendar/spans";
import { pointTimes, type PointTimes } from "@/lib/core/methods/pointTimes";
import type { SlotMethodId } from "@/lib/core/methods/slotMethods";
import { isLocked, isMethodLocked, lastFinderDay } from "@/lib/edition";
import { useSchool } from "@/lib/hooks/useSchool";
import { useShownMethods } from "@/lib/hooks/useShownMethods";
import { useDateWindow, useMoment, type ShownMoment } from "@/lib/moment/useMoment";
import { useHiddenGroups } from "@/lib/stores/groupOrder.store";
import type { PointCode } from "@/types/channel";

export const OPENINGS_SHOWN = 3;

export interface ShownTimes extends PointTimes, ShownMoment {
  readonly methods: readonly SlotMethodId[];
  /** The last day searched. */
  readonly lastDay: number;
}

/** A point's openings from the selected moment, by the methods that Daily shows. */
export function usePointTimes(point: PointCode): ShownTimes {
  const { moment, isNow } = useMoment();
  const school = useSchool();
  const methods = useShownMethods();
  const showsSeason = !useHiddenGroups("daily").includes("seasonal") && !isMethodLocked("seasonal");
  const lastDay = lastFinderDay(moment.clock.epochDay, useDateWindow());
  const endMs = dayStartMs(lastDay + 1, moment.basis.timeZone);
  const times = pointTimes({
    point,
    moment,
    school,
    methods,
    withPaired: !isLocked("methods"),
    endMs,
    count: OPENINGS_SHOWN,
  });
  return {
    ...times,
    inSeason: times.inSeason && showsSeason,
    moment,
    isNow,
    methods,
    lastDay,
  };
}
