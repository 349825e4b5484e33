import type { ReactElement } from "react";
import { Notice } from "@/components/ui/Notice";
import { FIRST_CHART_DATE, LAST_CHART_DATE } from "@/constants/limits";
import { epochDayOf } from "@/lib/core/calendar/civil";
import { isWithin } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";

const CHECKED_DAYS = { firstDay: epochDayOf(FIRST_CHART_DATE), lastDay: epochDayOf(LAST_CHART_DATE) };

/** Shows on days for which the sun's position has not been checked. */
export function ExtrapolatedNotice({ epochDay }: { epochDay: number }): ReactElement | null {
  const t = useT();
  return isWithin(CHECKED_DAYS, epochDay) ? null : <Notice text={t("calendar.extrapolated")} />;
}
