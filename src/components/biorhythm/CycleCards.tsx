import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { Tag } from "@/components/ui/Tag";
import {
  crossesBeforeNextDay,
  crossingsOn,
  CYCLES,
  cycleTrend,
  cycleValue,
  nextCriticalDays,
} from "@/lib/core/biorhythm/cycles";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { CycleKey } from "./CycleLine";
import { CYCLE_LOOKS } from "./cycleLook";
import { usePercent } from "./usePercent";

const CRITICAL_DAYS_SHOWN = 5;

export function TodayCard({ daysLived }: { daysLived: number }): ReactElement {
  const t = useT();
  const percent = usePercent();
  const critical = crossingsOn(daysLived).map(({ cycle }) => cycle);
  return (
    <Card>
      {CYCLES.map((cycle) => (
        <View accessible key={cycle} className="flex-row items-center gap-2.5">
          <CycleKey cycle={cycle} />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <View className="shrink grow basis-[8.75rem]">
              <Label variant="strong">{t(`biorhythm.cycle.${cycle}`)}</Label>
              <Label variant="caption" colour="inkSoft">
                {t(`biorhythm.trend.${cycleTrend(cycle, daysLived)}`)}
                {critical.includes(cycle) && (
                  <Label variant="captionStrong" colour="caution">{` · ${t("biorhythm.critical")}`}</Label>
                )}
              </Label>
              {crossesBeforeNextDay(cycle, daysLived) && <Footnote>{t("biorhythm.crossesSoon")}</Footnote>}
            </View>
            <Label variant="figure" testID={`value-${cycle}`}>
              {percent(cycleValue(cycle, daysLived))}
            </Label>
          </View>
        </View>
      ))}
    </Card>
  );
}

export function CriticalDaysCard({ daysLived, today }: { daysLived: number; today: number }): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Card>
      {nextCriticalDays(daysLived, CRITICAL_DAYS_SHOWN).map(({ daysAhead, crossings }) => (
        <View
          accessible
          key={daysAhead}
          testID="critical-day"
          className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1"
        >
          <View>
            <Label variant="strong">{format.date(today + daysAhead, "short")}</Label>
            <Footnote>
              {daysAhead === 0 ? t("biorhythm.today") : t("biorhythm.inDays", { count: daysAhead })}
            </Footnote>
          </View>
          <View className="max-w-full items-end gap-1">
            {crossings.map(({ cycle, trend }) => (
              <Tag
                key={cycle}
                colour={CYCLE_LOOKS[cycle].colour}
                label={`${t(`biorhythm.cycle.${cycle}`)} · ${t(`biorhythm.trend.${trend}`)}`}
              />
            ))}
          </View>
        </View>
      ))}
      <Footnote>{t("biorhythm.criticalRule")}</Footnote>
    </Card>
  );
}
