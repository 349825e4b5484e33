import Share2 from "lucide-react-native/icons/share-2";
import { useState, type ReactElement } from "react";
import { LockedRow } from "@/components/paywall/LockedRow";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Segments } from "@/components/ui/Segments";
import { keptVisits } from "@/lib/core/booking/course";
import { daysOf } from "@/lib/core/booking/fits";
import { MAX_TARGETS, parseLinkedPoints } from "@/lib/core/booking/linkedPoints";
import { isLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { useClock } from "@/lib/moment/clock.store";
import { useMoment } from "@/lib/moment/useMoment";
import { CourseView } from "./course/CourseView";
import { discardPlan, holdPlan, usePlan } from "./course/plan.store";
import { OpeningList } from "./OpeningList";
import { FilterChoice } from "./search/FilterChoice";
import { SearchPeriod, StartChoice } from "./search/SearchPeriod";
import { TargetChoice } from "./search/TargetChoice";
import { openSending } from "./send/outbox.store";
import { FINDER_VIEWS, useChoices, type Choices } from "./useChoices";
import { useVisitSearch } from "./useVisitSearch";
import { WeekView } from "./week/WeekView";

/** Answers "when is this open?" as a list, a week or a course. `link` names the points to start from. */
export function FinderScreen({ link }: { link?: string }): ReactElement {
  const t = useT();
  const linked = link ? (parseLinkedPoints(link) ?? []) : null;
  const { choices, choose } = useChoices(linked);
  const { targets, view, rhythm } = choices;
  const [unfolded, setUnfolded] = useState<"target" | "filters" | null>(targets.length > 0 ? null : "target");
  const [fromSelected, setFromSelected] = useState(false);
  const { moment, isNow } = useMoment();
  const startMs = useClock(({ nowMs }) => (fromSelected ? moment.instantMs : nowMs));
  const { search, offered, method } = useVisitSearch(choices, startMs);
  const findable = offered.length > 0;
  const plan = usePlan(findable && view === "course" ? search : null, rhythm);
  // A held course may have been planned from another start than this search has.
  const searched = plan?.search ?? search;
  const visits = keptVisits(plan?.course ?? []);
  const [firstDay, lastDay] = daysOf(search);

  function show(picked: Choices["view"]): void {
    choose({ view: picked });
    setUnfolded(null);
  }

  function startFrom(selected: boolean): void {
    discardPlan();
    setFromSelected(selected);
  }

  function sendCourse(): void {
    if (plan) holdPlan(plan);
    openSending(visits);
  }

  const footer = visits.length > 0 && unfolded === null && (
    <Button icon={Share2} label={t("booking.send.course")} testID="send-course" onPress={sendCourse} />
  );
  return (
    <ScreenFrame stacked title={t("finder.title")} footer={footer}>
      {findable && (
        <Segments
          label={t("finder.view")}
          options={FINDER_VIEWS.map((value) => ({
            value,
            label: t(`finder.views.${value}`),
            testID: `view-${value}`,
          }))}
          selected={view}
          onSelect={show}
        />
      )}
      {linked && targets.length === 0 && (
        <Notice colour="caution" text={t("finder.badLink", { most: MAX_TARGETS })} />
      )}
      <Card flush>
        <TargetChoice
          choices={choices}
          choose={choose}
          open={unfolded === "target"}
          onUnfold={(open) => setUnfolded(open ? "target" : null)}
        />
        {findable && (
          <FilterChoice
            choices={choices}
            choose={choose}
            offered={offered}
            method={method}
            open={unfolded === "filters"}
            onUnfold={(open) => setUnfolded(open ? "filters" : null)}
          />
        )}
      </Card>
      {targets.length > 0 && !findable && <Notice text={t("finder.neverOpens")} />}
      {findable && (
        <>
          {!isNow && searched.period.startMs === startMs && (
            <StartChoice selectedMs={moment.instantMs} fromSelected={fromSelected} onChoose={startFrom} />
          )}
          {view === "list" && (
            <OpeningList
              key={JSON.stringify([targets, method])}
              search={search}
              firstDay={firstDay}
              lastDay={lastDay}
              firstPage={8}
            />
          )}
          {view === "week" && <WeekView key={firstDay} search={search} />}
          {plan && <CourseView plan={plan} onRhythm={(picked) => choose({ rhythm: picked })} />}
          <SearchPeriod search={searched} />
        </>
      )}
      {isLocked("anyDate") && (
        <LockedRow
          feature="anyDate"
          title={t("finder.yearAhead")}
          subtitle={t("finder.freeLimits")}
          testID="locked-year"
        />
      )}
    </ScreenFrame>
  );
}
