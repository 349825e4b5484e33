import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { TimeModeChip } from "@/components/shell/TimeModeChip";
import { Label } from "@/components/ui/Label";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import { withSeconds } from "@/lib/core/calendar/solarSum";
import { offsetName } from "@/lib/core/calendar/zones";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { setSideMode } from "@/lib/stores/chartSides.store";
import type { Moment } from "@/types/calendar";
import { SaveAsRecord } from "./SaveAsRecord";
import type { FilledSide } from "./useFilledSide";
import { pillarName } from "./wording";

/** What a chart was calculated from, under its Clock/Solar chip. */
export const ChartBasis = memo(function ChartBasis({ side }: { side: FilledSide }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { id, source, chart, mode, school } = side;

  function timeUsed({ clock, effective, solar, basis }: Moment): string {
    if (solar === null || basis.longitude === null) {
      return t("bazi.basis.clock", { time: clockTimeOf(clock.msOfDay) });
    }
    const day =
      effective.epochDay === clock.epochDay ? "" : ` (${format.date(effective.epochDay, "dayMonth")})`;
    return t("bazi.basis.solar", {
      time: withSeconds(effective.msOfDay) + day,
      longitude: format.longitude(basis.longitude),
    });
  }

  const moments = chart.timed ? [chart.moment] : [chart.first, chart.last];
  // A set, because a whole day has two offsets only if the clocks changed on it.
  const lines = new Set([
    chart.timed ? timeUsed(chart.moment) : t("bazi.basis.dateOnly"),
    format.zone(moments[0].basis.timeZone),
    ...moments.map(({ summerTime, offsetMs }) =>
      t(summerTime ? "bazi.basis.summer" : "bazi.basis.standard", { offset: offsetName(offsetMs) }),
    ),
    t(`bazi.basis.${school}`),
    ...(!chart.timed && chart.lateDay ? [t("bazi.note.lateDay", { pillar: pillarName(chart.lateDay) })] : []),
  ]);

  return (
    <View testID={`basis-${id}`} className={`items-start px-2 pb-2.5 ${chart.timed ? "" : "pt-2.5"}`}>
      {chart.timed && (
        <TimeModeChip
          mode={mode}
          owner={id}
          testID={`mode-${id}`}
          onSwitch={(other) => setSideMode(id, other)}
        />
      )}
      {[...lines].map((line, index) => (
        <Label key={index} variant="caption" colour={index === 0 ? "ink" : "inkSoft"} className="max-w-full">
          {line}
        </Label>
      ))}
      {source.kind === "entered" && <SaveAsRecord id={id} birth={source.birth} />}
    </View>
  );
});
