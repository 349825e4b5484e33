import { createContext, useContext, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import type { DayProps } from "react-native-calendars/src/calendar/day";
import type { MarkingProps } from "react-native-calendars/src/calendar/day/marking";
import { Label } from "@/components/ui/Label";
import { civilDateOf, datePartsOf } from "@/lib/core/calendar/civil";
import { dayPillar, pillarHanzi } from "@/lib/core/calendar/sexagenary";

/** Carries the day itself, since the library's own date is only its twin (see `MonthGrid`). */
export interface DayMarking extends MarkingProps {
  epochDay: number;
  locked: boolean;
  lunarDay?: string;
}

export interface DaySelection {
  selectedDay?: number;
  /** Added to the selected day's spoken label. */
  selectedWord: string;
  onPick: (epochDay: number) => void;
}

/** Passes the selection around the library, so that a tap redraws two days and not the month. */
export const DaySelectionContext = createContext<DaySelection>({ selectedWord: "", onPick: () => undefined });

interface DayFaceProps extends Omit<DaySelection, "selectedDay"> {
  marking: DayMarking;
  selected: boolean;
}

function DayFace({ marking, selected, selectedWord, onPick }: DayFaceProps): ReactElement {
  const { epochDay, locked, lunarDay, today, marked, accessibilityLabel } = marking;
  const ground = selected ? "bg-brand" : locked ? "bg-divider/40" : "";
  return (
    <Pressable
      role="button"
      aria-label={selected ? `${accessibilityLabel}, ${selectedWord}` : accessibilityLabel}
      testID={`day-${civilDateOf(epochDay)}`}
      className={`min-h-11.5 grow items-center justify-center self-stretch rounded-small border py-0.5 active:opacity-70 ${today ? "border-brand" : "border-panel"} ${ground}`}
      onPress={() => onPick(epochDay)}
    >
      <Label variant={locked ? "body" : "strong"} colour={selected ? "onBrand" : locked ? "inkSoft" : "ink"}>
        {datePartsOf(epochDay).day}
      </Label>
      {lunarDay !== undefined && (
        <Label
          variant="caption"
          colour={selected ? "onBrand" : locked ? "inkSoft" : "note"}
          maxFontSizeMultiplier={1.15}
        >
          {lunarDay}
        </Label>
      )}
      {!locked && (
        <Label hanzi variant="caption" colour={selected ? "onBrand" : "inkSoft"} maxFontSizeMultiplier={1.4}>
          {pillarHanzi(dayPillar(epochDay))}
        </Label>
      )}
      {marked && (
        <View
          className={`absolute left-1/2 top-1 ml-3 h-1.5 w-1.5 rounded-full ${selected ? "bg-onBrand" : "bg-caution"}`}
        />
      )}
    </Pressable>
  );
}

/** A day of the calendar with its pillar. A dot marks a solar term, and an outline today. */
export function DayCell(props: DayProps): ReactElement {
  const { selectedDay, ...selection } = useContext(DaySelectionContext);
  const marking = props.marking as DayMarking;
  return (
    <DayFace
      {...selection}
      marking={marking}
      selected={marking.epochDay === selectedDay && !marking.locked}
    />
  );
}
