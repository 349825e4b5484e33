import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { flash } from "@/components/ui/FlashMessage";
import { FIRST_DATE } from "@/constants/limits";
import { isCivilDate, isClockTime } from "@/lib/core/calendar/civil";
import { resolveMoment } from "@/lib/core/calendar/moment";
import { useT } from "@/lib/hooks/useT";
import { selectMoment } from "@/lib/moment/selectMoment";
import type { TimeBasis } from "@/types/calendar";

/** Follows a link such as /?date=2027-03-10&time=14:00, once. Without a time it shows noon. */
export function useLinkedMoment(basis: TimeBasis): void {
  const t = useT();
  const { date, time = "12:00" } = useLocalSearchParams();
  useEffect(() => {
    if (date === undefined) return;
    // Deferred, because at launch the router takes no orders until the whole tree is mounted.
    const timer = setTimeout(() => {
      router.setParams({ date: undefined, time: undefined });
      if (isCivilDate(date) && date >= FIRST_DATE && isClockTime(time))
        selectMoment(resolveMoment({ ...basis, date, time }).instantMs);
      else flash(t("daily.badLink"), "alarm");
    });
    return () => clearTimeout(timer);
  }, [date, time, basis, t]);
}
