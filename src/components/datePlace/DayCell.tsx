import { createContext, useContext, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import type { DateData } from "react-native-calendars/src/types";
import { Label } from "@/components/ui/Label";
import { civilDateOf, datePartsOf, epochDayOf } from "@/lib/core/calendar/civil";
import { dayPillar, pillarHanzi } from "@/lib/core/calendar/sexagenary";

export interface DayMarking {
  epochDay: number;
  locked: boolean;
  lunarDay?: string;
  today: boolean;
  /** A solar term falls on it. */
  marked: boolean;
  accessibilityLabel: string;
}

/**
 * The library always lays out this page of six weeks, and our days take its places. Given real months, it
 * would announce each in English, or have to be built anew for each; and since it counts days in the
 * device's zone, it would lose December 1994 in Kiritimati, which skipped its last day.
 */
export const PAGE = { month: "2101-01-01", firstDate: "2100-12-26" };

/** The month's days, by their place on the page. */
export const PageContext = createContext<readonly (DayMarking | null)[]>([]);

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
export function DayCell({ date }: { date?: DateData }): ReactElement | null {
  const { selectedDay, ...selection } = useContext(DaySelectionContext);
  const days = useContext(PageContext);
  const marking = date && days[epochDayOf(date.dateString) - epochDayOf(PAGE.firstDate)];
  if (!marking) return null;
  return (
    <DayFace
      {...selection}
      marking={marking}
      selected={marking.epochDay === selectedDay && !marking.locked}
    />
  );
}
