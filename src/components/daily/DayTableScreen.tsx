import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { LockedRow } from "@/components/paywall/LockedRow";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import {
  dayPillar,
  doubleHourOf,
  epochDayOfHour,
  pillarHanzi,
  pillarPinyin,
} from "@/lib/core/calendar/sexagenary";
import { isLocked } from "@/lib/edition";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { useMoment } from "@/lib/moment/useMoment";
import { DayTable } from "./DayTable";
import { MomentNotices } from "./MomentNotices";
import { stepDay } from "@/lib/moment/stepping";

export function DayTableScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const { moment } = useMoment();
  // From 23:00 this is already tomorrow.
  const day = epochDayOfHour(doubleHourOf(moment.effective));
  const pillar = dayPillar(day);
  const actions = (
    <>
      <Button
        variant="outline"
        icon={ChevronLeft}
        iconOnly
        label={t("daily.steps.previousDay")}
        onPress={() => stepDay(moment, -1)}
      />
      <Button
        variant="outline"
        icon={ChevronRight}
        iconOnly
        label={t("daily.steps.nextDay")}
        testID="table-next-day"
        onPress={() => stepDay(moment, 1)}
      />
    </>
  );
  return (
    <ScreenFrame stacked title={t("daily.table.title")} actions={actions}>
      <Label variant="title" level={2} testID="table-date">
        {`${format.date(day, "full")} · ${pillarHanzi(pillar)} ${pillarPinyin(pillar)}`}
      </Label>
      <MomentNotices moment={moment} />
      <DayTable moment={moment} />
      <Footnote>
        {`${t("daily.table.legend")} ${t(moment.solar ? "daily.bySolarTime" : "daily.byClockTime")}`}
      </Footnote>
      {isLocked("methods") && <LockedRow feature="methods" title={t("upgrade.features.methods.title")} />}
    </ScreenFrame>
  );
}
