import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { View } from "react-native";
import { TimeModeChip } from "@/components/shell/TimeModeChip";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { civilDateOf, clockTimeOf } from "@/lib/core/calendar/civil";
import { lunarDateOf } from "@/lib/core/calendar/lunar";
import { withSeconds } from "@/lib/core/calendar/solarSum";
import { offsetName } from "@/lib/core/calendar/zones";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { Format } from "@/lib/i18n/format";
import { setSideMode } from "@/lib/stores/chartSides.store";
import type { Moment } from "@/types/calendar";
import { SaveAsRecord } from "./SaveAsRecord";
import type { FilledSide } from "./useFilledSide";
import { pillarName } from "./wording";

function timeUsed(
  t: TFunction,
  format: Format,
  { clock, effective, solar, basis, summerTime }: Moment,
): string {
  const day =
    effective.epochDay === clock.epochDay ? "" : ` (${format.date(effective.epochDay, "dayMonth")})`;
  if (solar === null || basis.longitude === null) {
    const time = clockTimeOf(effective.msOfDay) + day;
    return t(basis.standardTime && summerTime ? "bazi.basis.standardTime" : "bazi.basis.clock", { time });
  }
  return t("bazi.basis.solar", {
    time: withSeconds(effective.msOfDay) + day,
    longitude: format.longitude(basis.longitude),
  });
}

/** The zone and the day school. */
function circumstances(t: TFunction, format: Format, { chart, birth, school }: FilledSide): string[] {
  const moments = chart.timed ? [chart.moment] : [chart.first, chart.last];
  const offsets = moments.map(({ summerTime, offsetMs }) => {
    const offset = offsetName(offsetMs);
    if (chart.meanTime) return t(`bazi.basis.meanTime.${chart.meanTime}`, { offset });
    return t(summerTime ? "bazi.basis.summer" : "bazi.basis.standard", { offset });
  });
  const lateDay = chart.timed ? null : chart.lateDay;
  return [
    format.zone(birth?.timeZone ?? moments[0].basis.timeZone),
    // A whole day has two offsets only if the clocks changed on it.
    ...new Set(offsets),
    t(`bazi.basis.${school}`),
    ...(lateDay ? [t("bazi.note.lateDay"), pillarName(format, lateDay)] : []),
  ];
}

/** A chart's lunar date, its Clock/Solar chip, and what it was calculated from. */
export function ChartBasis({ side }: { side: FilledSide }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { id, source, chart, mode } = side;
  const lunar = lunarDateOf(civilDateOf(chart.timed ? chart.moment.clock.epochDay : chart.epochDay));

  return (
    <View testID={`basis-${id}`} className="gap-0.5 px-2 pb-2.5 pt-2">
      {lunar && (
        <Footnote testID={`lunar-${id}`}>
          {`${t("bazi.basis.lunar")}\n`}
          <Label variant="captionStrong">{format.lunarDate(lunar)}</Label>
        </Footnote>
      )}
      {/* Daily's time has Daily's mode. */}
      {chart.timed && source.kind !== "daily" && (
        <View className="items-start">
          <TimeModeChip
            mode={mode}
            owner={id}
            testID={`mode-${id}`}
            onSwitch={(other) => setSideMode(id, other)}
          />
        </View>
      )}
      <Label variant="caption">
        {chart.timed ? timeUsed(t, format, chart.moment) : t("bazi.basis.dateOnly")}
      </Label>
      {circumstances(t, format, side).map((line, index) => (
        <Footnote key={index}>{line}</Footnote>
      ))}
      {source.kind === "entered" && <SaveAsRecord id={id} birth={source.birth} />}
    </View>
  );
}
