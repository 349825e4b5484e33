import type { ReactElement } from "react";
import { Pressable, View, type PressableProps } from "react-native";
import { Label } from "@/components/ui/Label";
import { isBrief } from "@/lib/core/booking/fits";
import type { Bar, ChartDay, Stretch } from "@/lib/core/booking/week";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import type { TimeBasis } from "@/types/calendar";
import { showOnDaily } from "../showOnDaily";
import type { Scale } from "./scale";

export const FILLS = { usable: "bg-brand", open: "bg-fieldEdge/50", clinic: "bg-wash/80" } as const;

const LABEL_HEIGHT = 16;
const TARGET_HEIGHT = 44;

/** A double hour and a brief opening within it stand side by side. */
function laneOf({ crowded, fit }: Bar): string {
  if (!crowded) return "left-px right-px";
  return isBrief(fit) ? "right-px w-1/2" : "left-px w-1/2";
}

interface DayColumnProps {
  day: ChartDay;
  scale: Scale;
  basis: TimeBasis;
}

export function DayColumn({ day: { shifts, bars }, scale, basis }: DayColumnProps): ReactElement {
  const heightOf = ({ fromMs, toMs }: Stretch): number => scale(toMs) - scale(fromMs);
  const centredOn = (stretch: Stretch, height: number): { top: number; height: number } => ({
    top: scale(stretch.fromMs) + (heightOf(stretch) - height) / 2,
    height,
  });
  const showing = ({ fit, part }: Bar): PressableProps => ({
    accessible: false,
    tabIndex: -1,
    onPress: () => showOnDaily(fit, part, basis),
  });
  // A thin bar has a larger target, under all the bars.
  const thin = bars.filter((bar) => bar.usable && heightOf(bar) < TARGET_HEIGHT);
  return (
    <View className="flex-1 border-l border-divider">
      {shifts.map((shift, place) => (
        <View
          key={place}
          className={`absolute left-0 right-0 ${FILLS.clinic}`}
          style={centredOn(shift, heightOf(shift))}
        />
      ))}
      {thin.map((bar, place) => (
        <Pressable
          key={place}
          {...showing(bar)}
          className="absolute left-0 right-0"
          style={centredOn(bar, TARGET_HEIGHT)}
        />
      ))}
      {bars.map((bar, place) => (
        <Pressable
          key={place}
          {...showing(bar)}
          testID={bar.usable ? "week-bar" : undefined}
          className={`absolute items-center justify-center rounded-tag border border-panel active:opacity-70 ${laneOf(bar)} ${FILLS[bar.usable ? "usable" : "open"]}`}
          style={centredOn(bar, heightOf(bar))}
        >
          {bar.usable && !bar.crowded && heightOf(bar) >= LABEL_HEIGHT && (
            <Label variant="tab" colour="onBrand" maxFontSizeMultiplier={1}>
              {clockTimeOf(bar.fromMs)}
            </Label>
          )}
        </Pressable>
      ))}
    </View>
  );
}
