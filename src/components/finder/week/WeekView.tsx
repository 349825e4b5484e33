import { useState, type ReactElement } from "react";
import { daysOf } from "@/lib/core/booking/fits";
import { DAYS_PER_WEEK } from "@/lib/core/calendar/units";
import type { VisitSearch } from "@/lib/core/methods/finder";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { OpeningList } from "../OpeningList";
import { Stepper } from "../Stepper";
import { WeekChart } from "./WeekChart";

/** Seven days of the search as a chart, and under it as the list that screen readers get. */
export function WeekView({ search }: { search: VisitSearch }): ReactElement {
  const t = useT();
  const format = useFormat();
  const [page, setPage] = useState(0);
  const [searchStart, searchEnd] = daysOf(search);
  const firstDay = Math.max(
    searchStart,
    Math.min(searchStart + page * DAYS_PER_WEEK, searchEnd - DAYS_PER_WEEK + 1),
  );
  const lastDay = Math.min(firstDay + DAYS_PER_WEEK - 1, searchEnd);
  return (
    <>
      <Stepper
        bare
        kind="time"
        label={t("finder.views.week")}
        text={`${format.date(firstDay, "dayMonth")} – ${format.date(lastDay, "dayMonth")}`}
        down={page > 0 ? page - 1 : null}
        up={lastDay < searchEnd ? page + 1 : null}
        testID="week"
        onStep={setPage}
      />
      <WeekChart search={search} firstDay={firstDay} lastDay={lastDay} />
      <OpeningList key={firstDay} search={search} firstDay={firstDay} lastDay={lastDay} firstPage={4} />
    </>
  );
}
