import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { MONTHS_PER_YEAR } from "@/lib/core/calendar/units";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { DaySelectionContext } from "./DayCell";
import { MonthGrid } from "./MonthGrid";
import { MonthJump } from "./MonthJump";
import { daysOfMonth, monthOf, stepMonths, yearOf } from "./months";

interface DayPickerProps {
  selectedDay?: number;
  today: number;
  timeZone: string;
  /** Also for a locked day. */
  onPick: (epochDay: number) => void;
}

/** The calendar. Its title opens the month and year jump, and it turns to a day that was typed. */
export function DayPicker({ selectedDay, today, timeZone, onPick }: DayPickerProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const [month, setMonth] = useState(monthOf(selectedDay ?? today));
  const [isJumping, setJumping] = useState(false);
  const [followedDay, setFollowedDay] = useState(selectedDay);

  function show(chosen: number): void {
    setMonth(chosen);
    setJumping(false);
  }

  if (selectedDay !== followedDay) {
    setFollowedDay(selectedDay);
    if (selectedDay !== undefined) show(monthOf(selectedDay));
  }

  const unit = isJumping ? "year" : "month";
  const title = isJumping ? String(yearOf(month)) : format.date(daysOfMonth(month).firstDay, "monthYear");

  function stepper(direction: "previous" | "next"): ReactElement {
    const target = stepMonths(month, (direction === "next" ? 1 : -1) * (isJumping ? MONTHS_PER_YEAR : 1));
    return (
      <Button
        variant="outline"
        icon={direction === "next" ? ChevronRight : ChevronLeft}
        iconOnly
        label={t(`datePlace.${direction}.${unit}`)}
        disabled={isJumping ? yearOf(target) === yearOf(month) : target === month}
        onPress={() => setMonth(target)}
      />
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-1">
        {stepper("previous")}
        <Button
          testID="month-title"
          variant="bare"
          className="flex-1"
          icon={isJumping ? ChevronUp : ChevronDown}
          label={title}
          spoken={t("datePlace.jump", { title })}
          onPress={() => setJumping(!isJumping)}
        />
        {stepper("next")}
      </View>
      {isJumping ? (
        <MonthJump month={month} onStep={setMonth} onPick={show} />
      ) : (
        <DaySelectionContext value={{ selectedDay, selectedWord: t("datePlace.selected"), onPick }}>
          <MonthGrid month={month} today={today} timeZone={timeZone} />
        </DaySelectionContext>
      )}
    </View>
  );
}
