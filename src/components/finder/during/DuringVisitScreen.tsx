import type { ReactElement } from "react";
import { LockedRow } from "@/components/paywall/LockedRow";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Notice } from "@/components/ui/Notice";
import { stagesOf } from "@/lib/core/booking/during";
import { dayStartMs } from "@/lib/core/calendar/spans";
import { MS_PER_MINUTE } from "@/lib/core/calendar/units";
import { isLocked } from "@/lib/edition";
import { useSchool } from "@/lib/hooks/useSchool";
import { useShownMethods } from "@/lib/hooks/useShownMethods";
import { useT } from "@/lib/hooks/useT";
import { reckonedBy } from "@/lib/i18n/clockText";
import { useDateWindow, useMoment } from "@/lib/moment/useMoment";
import { useSetting } from "@/lib/stores/settings.store";
import { VisitLength } from "../search/VisitLength";
import { useFinderWords } from "../useFinderWords";
import { StageCard } from "./StageCard";

const USUAL_VISIT_MINUTES = 60;

/** Everything that opens and closes between the selected time and the end of one visit. */
export function DuringVisitScreen(): ReactElement {
  const t = useT();
  const words = useFinderWords();
  const school = useSchool();
  const methods = useShownMethods();
  const { lastDay } = useDateWindow();
  const { moment } = useMoment();
  const { instantMs, basis } = moment;
  const minutes = useSetting("visitMinutes") ?? USUAL_VISIT_MINUTES;
  const endMs = Math.min(instantMs + minutes * MS_PER_MINUTE, dayStartMs(lastDay + 1, basis.timeZone));
  const period = { startMs: instantMs, endMs };
  const stages = stagesOf({ period, methods, withPaired: !isLocked("methods"), basis, school });
  return (
    <ScreenFrame
      stacked
      title={t("booking.during.title")}
      subtitle={`${words.date(instantMs, "full")} · ${words.span(period)}`}
    >
      <Card>
        <VisitLength minutes={minutes} />
      </Card>
      <Notice
        testID="visit-changes"
        text={
          stages.length > 1
            ? t("booking.during.changes", {
                times: stages
                  .slice(1)
                  .map(({ atMs }) => words.time(atMs))
                  .join(", "),
              })
            : t("booking.during.noChange", { time: words.time(endMs) })
        }
      />
      {stages.map((stage, place) => (
        <StageCard
          key={place}
          stage={stage}
          minutesIn={(stage.atMs - instantMs) / MS_PER_MINUTE}
          words={words}
        />
      ))}
      <Footnote>{reckonedBy(t, moment)}</Footnote>
      {isLocked("methods") && (
        <LockedRow feature="methods" title={t("booking.during.otherMethods")} testID="locked-visit-methods" />
      )}
    </ScreenFrame>
  );
}
