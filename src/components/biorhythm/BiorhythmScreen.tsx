import { router } from "expo-router";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { View } from "react-native";
import { RecordPicker } from "@/components/shell/RecordPicker";
import { ReorderableGroups } from "@/components/reorder/ReorderableGroups";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { titledGroup } from "@/components/reorder/titledGroup";
import { Button } from "@/components/ui/Button";
import { Label } from "@/components/ui/Label";
import { Spotlight } from "@/components/ui/Spotlight";
import { epochDayOf } from "@/lib/core/calendar/civil";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { useToday } from "@/lib/moment/useMoment";
import type { BirthRecord } from "@/types/birth";
import { chooseRecord, useChosenRecord } from "./chosenRecord";
import { CriticalDaysCard, TodayCard } from "./CycleCards";
import { CyclePlot } from "./CyclePlot";

function RecordRhythms({ record, today }: { record: BirthRecord; today: number }): ReactElement {
  const t = useT();
  const format = useFormat();
  const birthDay = epochDayOf(record.date);
  const daysLived = today - birthDay;
  const groups = [
    titledGroup("chart", t("biorhythm.group.chart"), <CyclePlot daysLived={daysLived} today={today} />),
    titledGroup("today", t("biorhythm.group.today"), <TodayCard daysLived={daysLived} />),
    titledGroup(
      "critical",
      t("biorhythm.group.critical"),
      <CriticalDaysCard daysLived={daysLived} today={today} />,
    ),
  ];
  const header = (
    <Spotlight className="flex-row items-center">
      <View className="flex-1">
        <Label variant="figure" colour="onHero" level={2}>
          {record.label}
        </Label>
        <Label variant="caption" colour="onHero">
          {t("biorhythm.born", { date: format.date(birthDay, "long") })}
        </Label>
        <Label variant="caption" colour="onHero">
          {t("biorhythm.daysLived", { days: daysLived })}
        </Label>
      </View>
      <Button
        variant="onHero"
        iconOnly
        icon={UsersRound}
        label={t("biorhythm.choose")}
        testID="choose-record"
        onPress={() => router.navigate("/biorhythm-record")}
      />
    </Spotlight>
  );
  return <ReorderableGroups screen="biorhythm" groups={groups} header={header} />;
}

/** With no record to show, the picker stands in: it is loading, or it asks for a first one. */
export function BiorhythmScreen(): ReactElement {
  const t = useT();
  const record = useChosenRecord();
  // Where a child was born today, the date may be ahead of this device's.
  const today = Math.max(useToday(), record ? epochDayOf(record.date) : -Infinity);
  return (
    <ScreenFrame scroll={false} title={t("biorhythm.title")} subtitle={useFormat().date(today, "full")}>
      {record ? <RecordRhythms record={record} today={today} /> : <RecordPicker onPick={chooseRecord} />}
    </ScreenFrame>
  );
}
