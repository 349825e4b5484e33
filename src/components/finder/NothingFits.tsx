import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement } from "react";
import { BlankSlate } from "@/components/ui/BlankSlate";
import { obstacleOn } from "@/lib/core/booking/obstacle";
import type { VisitSearch } from "@/lib/core/methods/finder";
import { unlockedMethods } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";

export interface SearchedDays {
  search: VisitSearch;
  firstDay: number;
  lastDay: number;
}

/** Names the filter that is in the way. */
export function NothingFits({ search, firstDay, lastDay }: SearchedDays): ReactElement {
  const t = useT();
  const obstacle = obstacleOn(search, unlockedMethods(), firstDay, lastDay);
  const text =
    obstacle === "closed"
      ? t("finder.tryAnother")
      : `${t(`booking.cause.${obstacle}`)}\n${t("finder.widen")}`;
  return <BlankSlate icon={CalendarX} title={t("finder.none")} text={text} />;
}
