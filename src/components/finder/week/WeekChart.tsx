import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { chartDays } from "@/lib/core/booking/week";
import { datePartsOf } from "@/lib/core/calendar/civil";
import { MS_PER_DAY, MS_PER_HOUR } from "@/lib/core/calendar/units";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { useToday } from "@/lib/moment/useMoment";
import type { SearchedDays } from "../NothingFits";
import { DayColumn, FILLS } from "./DayColumn";
import { scaleFor } from "./scale";

const RULED_HOURS = [0, 3, 6, 9, 12, 15, 18, 21];
const LEGEND = ["usable", "open", "clinic"] as const;

/** Days against the hours: openings as bars, over the shaded clinic hours. */
export function WeekChart({ search, firstDay, lastDay }: SearchedDays): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const days = chartDays(search, firstDay, lastDay);
  const scale = scaleFor(days);
  return (
    <Card flush aria-hidden testID="week-chart">
      <View className="flex-row py-1.5 pl-6">
        {days.map(({ day }, column) => (
          <View key={column} className="flex-1 items-center">
            <Label variant="tab" colour="inkSoft" maxFontSizeMultiplier={1.2}>
              {format.date(day, "weekday")}
            </Label>
            <Label variant="strong" colour={day === today ? "note" : "ink"}>
              {datePartsOf(day).day}
            </Label>
          </View>
        ))}
      </View>
      <View className="flex-row pl-6" style={{ height: scale(MS_PER_DAY) }}>
        {RULED_HOURS.map((hour) => (
          <View
            key={hour}
            className="absolute left-0 right-0 border-t border-divider"
            style={{ top: scale(hour * MS_PER_HOUR) }}
          >
            <Label variant="tab" colour="inkSoft" maxFontSizeMultiplier={1} className="w-6 text-center">
              {hour}
            </Label>
          </View>
        ))}
        {days.map((day, column) => (
          <DayColumn key={column} day={day} scale={scale} basis={search.basis} />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1 border-t border-divider px-3.5 py-2">
        {LEGEND.map((kind) => (
          <View key={kind} className="flex-row items-center gap-1.5">
            <View className={`h-3 w-3 border border-divider ${FILLS[kind]}`} />
            <Footnote>{t(kind === "clinic" ? "finder.clinicHours" : `booking.legend.${kind}`)}</Footnote>
          </View>
        ))}
      </View>
    </Card>
  );
}
