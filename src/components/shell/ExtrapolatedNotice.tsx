import type { ReactElement } from "react";
import { Notice } from "@/components/ui/Notice";
import { isChartDay } from "@/lib/core/calendar/civil";
import { useT } from "@/lib/hooks/useT";

/** Shows on days for which the sun's position has not been checked. */
export function ExtrapolatedNotice({ epochDay }: { epochDay: number }): ReactElement | null {
  const t = useT();
  return isChartDay(epochDay) ? null : <Notice text={t("calendar.extrapolated")} />;
}
