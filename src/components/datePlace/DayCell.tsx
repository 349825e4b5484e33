import { createContext, useContext, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import type { DayProps } from "react-native-calendars/src/calendar/day";
import type { MarkingProps } from "react-native-calendars/src/calendar/day/marking";
import { Label } from "@/components/ui/Label";
import { datePartsOf } from "@/lib/core/calendar/civil";
import { dayPillar, pillarHanzi } from "@/lib/core/calendar/sexagenary";

/** Carries the day itself, since the date that the library hands over passes through the device's zone. */
export interface DayMarking extends MarkingProps {
  epochDay: number;
  locked: boolean;
}

export const PickDayContext = createContext<(epochDay: number) => void>(() => undefined);

/** A day of the calendar with its pillar. A dot marks a solar term, and an outline today. */
export function DayCell({ marking, testID }: DayProps): ReactElement {
  const pickDay = useContext(PickDayContext);
  const { epochDay, locked, selected, today, marked, accessibilityLabel } = marking as DayMarking;
  const ground = selected ? "bg-brand" : locked ? "bg-hairline/40" : "";
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      testID={testID}
      className="min-h-11 self-stretch p-px active:opacity-70"
      onPress={() => pickDay(epochDay)}
    >
      <View
        className={`min-h-11 grow items-center justify-center rounded-small border ${today ? "border-brand" : "border-transparent"} ${ground}`}
      >
        <Label variant={locked ? "body" : "strong"} tone={selected ? "onBrand" : locked ? "inkSoft" : "ink"}>
          {datePartsOf(epochDay).day}
        </Label>
        {!locked && (
          <Label hanzi variant="caption" tone={selected ? "onBrand" : "inkSoft"}>
            {pillarHanzi(dayPillar(epochDay))}
          </Label>
        )}
        {marked && (
          <View
            className={`absolute left-1/2 top-1 ml-3 h-1.5 w-1.5 rounded-full ${selected ? "bg-onBrand" : "bg-caution"}`}
          />
        )}
      </View>
    </Pressable>
  );
}
