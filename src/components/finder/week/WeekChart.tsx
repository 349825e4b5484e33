import type { ReactElement } from "react";
import { Pressable, View, type ViewStyle } from "react-native";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { isBrief } from "@/lib/core/booking/fits";
import { chartDays, type Bar, type Stretch } from "@/lib/core/booking/week";
import { clockTimeOf, datePartsOf } from "@/lib/core/calendar/civil";
import { MS_PER_DAY, MS_PER_HOUR } from "@/lib/core/calendar/units";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { useToday } from "@/lib/moment/useMoment";
import type { TimeBasis } from "@/types/calendar";
import type { SearchedDays } from "../NothingFits";
import { showOnDaily } from "../showOnDaily";

/** A double hour is 44 points high. */
const POINTS_PER_MS = 22 / MS_PER_HOUR;
const LABEL_HEIGHT = 16;
const RULED_HOURS = [0, 3, 6, 9, 12, 15, 18, 21];
const LEGEND = {
  usable: "bg-brand",
  open: "bg-fieldEdge/40",
  clinic: "border border-divider bg-note/10",
} as const;

const heightOf = ({ fromMs, toMs }: Stretch): number => (toMs - fromMs) * POINTS_PER_MS;
const placeOf = (stretch: Stretch): ViewStyle => ({
  top: stretch.fromMs * POINTS_PER_MS,
  height: heightOf(stretch),
});

/** A double hour and a brief opening within it stand side by side. */
function OpeningBar({ bar, basis }: { bar: Bar; basis: TimeBasis }): ReactElement {
  const lane = !bar.crowded ? "left-px right-px" : isBrief(bar.fit) ? "right-px w-1/2" : "left-px w-1/2";
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID={bar.usable ? "week-bar" : "week-bar-unusable"}
      className={`absolute items-center justify-center rounded-tag border border-panel active:opacity-70 ${lane} ${LEGEND[bar.usable ? "usable" : "open"]}`}
      style={placeOf(bar)}
      onPress={() => showOnDaily(bar.fit, bar.part, basis)}
    >
      {bar.usable && !bar.crowded && heightOf(bar) >= LABEL_HEIGHT && (
        <Label variant="tab" colour="onBrand" maxFontSizeMultiplier={1}>
          {clockTimeOf(bar.fromMs)}
        </Label>
      )}
    </Pressable>
  );
}

/** Days against the hours: openings as bars, over the shaded clinic hours. */
export function WeekChart({ search, firstDay, lastDay }: SearchedDays): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const days = chartDays(search, firstDay, lastDay);
  return (
    <Card flush aria-hidden testID="week-chart">
      <View className="flex-row py-1.5 pl-6">
        {days.map(({ day }) => (
          <Label
            key={day}
            variant="captionStrong"
            colour={day === today ? "brand" : "inkSoft"}
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center"
          >
            {`${format.date(day, "weekday")}\n${datePartsOf(day).day}`}
          </Label>
        ))}
      </View>
      <View className="flex-row pl-6" style={{ height: MS_PER_DAY * POINTS_PER_MS }}>
        {RULED_HOURS.map((hour) => (
          <View
            key={hour}
            className="absolute left-0 right-0 border-t border-divider"
            style={{ top: hour * MS_PER_HOUR * POINTS_PER_MS }}
          >
            <Label variant="tab" colour="inkSoft" maxFontSizeMultiplier={1} className="w-6 text-center">
              {hour}
            </Label>
          </View>
        ))}
        {days.map(({ shifts, bars }, column) => (
          <View key={column} className="flex-1 border-l border-divider">
            {shifts.map((shift, place) => (
              <View key={place} className="absolute left-0 right-0 bg-note/10" style={placeOf(shift)} />
            ))}
            {bars.map((bar, place) => (
              <OpeningBar key={place} bar={bar} basis={search.basis} />
            ))}
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1 border-t border-divider px-3.5 py-2">
        {(["usable", "open", "clinic"] as const).map((kind) => (
          <View key={kind} className="flex-row items-center gap-1.5">
            <View className={`h-3 w-3 ${LEGEND[kind]}`} />
            <Footnote>{t(kind === "clinic" ? "finder.clinicHours" : `booking.legend.${kind}`)}</Footnote>
          </View>
        ))}
      </View>
    </Card>
  );
}
