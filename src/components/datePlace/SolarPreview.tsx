import type { ReactElement } from "react";
import { View, type TextStyle } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { isLongitudeSuspect, momentAt } from "@/lib/core/calendar/moment";
import { signedSpan, solarSum, withSeconds } from "@/lib/core/calendar/solarSum";
import { offsetName } from "@/lib/core/calendar/zones";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { Moment } from "@/types/calendar";

const FIGURES: TextStyle = { fontVariant: ["tabular-nums"] };

interface SumRowProps {
  label: string;
  figure: string;
  total?: boolean;
  testID?: string;
}

function SumRow({ label, figure, total, testID }: SumRowProps): ReactElement {
  return (
    <View className={`flex-row items-center gap-2 ${total ? "mt-1 border-t border-fieldEdge pt-1.5" : ""}`}>
      <Label variant={total ? "strong" : "caption"} className="flex-1">
        {label}
      </Label>
      <Label variant={total ? "figure" : "body"} style={FIGURES} testID={testID}>
        {figure}
      </Label>
    </View>
  );
}

/** From the clock to true solar time, step by step. It shows in clock mode too, for comparison. */
export function SolarPreview({ moment: chosen }: { moment: Moment }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { mode, longitude } = chosen.basis;
  const moment = momentAt(chosen.instantMs, { ...chosen.basis, mode: "solar" });
  const { solar, clock, effective } = moment;
  if (solar === null || longitude === null) {
    return mode === "solar" ? <Notice colour="caution" text={t("datePlace.solar.needsLongitude")} /> : null;
  }
  const sum = solarSum(moment, solar);
  const offset = offsetName(moment.offsetMs);
  const otherDay =
    effective.epochDay === clock.epochDay ? "" : ` · ${format.date(effective.epochDay, "short")}`;
  return (
    <>
      {isLongitudeSuspect(moment) && <Notice colour="caution" text={t("calendar.suspectLongitude")} />}
      <View testID="solar-preview" className="gap-1 rounded-card bg-canvas p-3">
        <SumRow label={t("datePlace.solar.clock")} figure={withSeconds(clock.msOfDay)} />
        <SumRow
          label={t(moment.summerTime ? "datePlace.solar.summerZone" : "datePlace.solar.zone", { offset })}
          figure={signedSpan(sum.zoneMs)}
        />
        <SumRow
          label={t("datePlace.solar.longitude", { longitude: format.longitude(longitude) })}
          figure={signedSpan(sum.longitudeMs)}
        />
        <SumRow label={t("datePlace.solar.equation")} figure={signedSpan(sum.equationOfTimeMs)} />
        {sum.dateLineMs !== 0 && (
          <SumRow label={t("datePlace.solar.dateLine")} figure={signedSpan(sum.dateLineMs)} />
        )}
        <SumRow
          total
          testID="preview-solar-time"
          label={t("datePlace.solar.total") + otherDay}
          figure={withSeconds(effective.msOfDay)}
        />
        {mode === "clock" && <Footnote>{t("datePlace.solar.notInUse")}</Footnote>}
      </View>
    </>
  );
}
