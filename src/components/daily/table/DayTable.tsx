import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ExtrapolatedNotice } from "@/components/shell/ExtrapolatedNotice";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { Tag } from "@/components/ui/Tag";
import { dayHolding, hoursOfDay } from "@/lib/core/calendar/dayHours";
import { momentAt } from "@/lib/core/calendar/moment";
import { dayPillar, pillarHanzi } from "@/lib/core/calendar/sexagenary";
import type { Direction } from "@/lib/core/calendar/steps";
import { epochDayAt } from "@/lib/core/calendar/zones";
import { isLocked, isWithin } from "@/lib/edition";
import { reckonedBy } from "@/lib/i18n/clockText";
import { useClock } from "@/lib/moment/clock.store";
import { showNow } from "@/lib/moment/selection.store";
import { showWindow } from "@/lib/moment/showWindow";
import { useDateWindow } from "@/lib/moment/useMoment";
import { openUpgrade } from "@/lib/navigation/openUpgrade";
import { useReckoning } from "../Reckoning";
import { HourGrid } from "./HourGrid";
import { SEX_MARKS } from "./useGrid";

/** A day's double hours against the hourly methods. Paging leaves Daily where it is; picking a row moves it. */
export function DayTable({ onPicked }: { onPicked?: () => void }): ReactElement {
  const { t, format, moment, school } = useReckoning();
  const { basis } = moment;
  const days = useDateWindow();
  const presentDay = useClock(({ nowMs }) => dayHolding(momentAt(nowMs, basis), school.daySchool));
  const dailysDay = dayHolding(moment, school.daySchool);
  const [page, setPage] = useState({ from: dailysDay, day: dailysDay });
  if (page.from !== dailysDay) setPage({ from: dailysDay, day: dailysDay });
  const { day } = page;

  function turn(direction: Direction): void {
    if (isWithin(days, day + direction)) setPage({ ...page, day: day + direction });
    else if (isLocked("anyDate")) openUpgrade("anyDate");
  }

  function returnToNow(): void {
    showNow();
    setPage({ ...page, day: presentDay });
  }

  const pillar = dayPillar(day);
  const hours = hoursOfDay(day, basis, school.daySchool);
  const legend = [
    t("daily.table.legend"),
    school.lingGuiFive === "bySex" && t("daily.table.legendSex", SEX_MARKS),
    hours.length > 0 && epochDayAt(basis.timeZone, hours[0].startMs) < day && t("daily.table.eveningBefore"),
    school.daySchool === "midnight" && t("daily.table.splitZi"),
    reckonedBy(t, moment),
  ];
  return (
    <>
      <View className="flex-row gap-1.5">
        <Button
          variant="outline"
          icon={ChevronsLeft}
          iconOnly
          label={t("daily.steps.previousDay")}
          className="grow"
          testID="table-previous-day"
          onPress={() => turn(-1)}
        />
        <Button
          variant={day === presentDay ? "outline" : "primary"}
          label={t("common.now")}
          className="grow"
          testID="table-now"
          onPress={returnToNow}
        />
        <Button
          variant="outline"
          icon={ChevronsRight}
          iconOnly
          label={t("daily.steps.nextDay")}
          className="grow"
          testID="table-next-day"
          onPress={() => turn(1)}
        />
      </View>
      <Card flush>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 px-2 pt-2.5">
          <Label variant="title" level={2} testID="table-date" className="shrink">
            {`${format.date(day, "full")} · ${pillarHanzi(pillar)} ${format.pillarSound(pillar)}`.trim()}
          </Label>
          {day !== presentDay && <Tag colour="caution" label={t("daily.notNow")} />}
        </View>
        <HourGrid hours={hours} onPick={(hour) => showWindow(hour, basis) && onPicked?.()} />
      </Card>
      <Footnote testID="table-legend">{legend.filter(Boolean).join(" ")}</Footnote>
      <ExtrapolatedNotice epochDay={day} />
    </>
  );
}
