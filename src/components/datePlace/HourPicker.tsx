import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Label } from "@/components/ui/Label";
import { BRANCHES } from "@/constants/tradition";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import { hourChoices } from "@/lib/core/calendar/dayChoices";
import { momentAt } from "@/lib/core/calendar/moment";
import type { TimeBasis } from "@/types/calendar";
import { whenTextAt, type WhenText } from "./draft";
import { GridChoice } from "./GridChoice";

interface HourPickerProps {
  epochDay: number;
  basis: TimeBasis;
  selectedBranch?: number;
  onPick: (time: Omit<WhenText, "date">) => void;
}

/** The day's double hours with their times by the clock, also in solar mode. */
export const HourPicker = memo(function HourPicker({
  epochDay,
  basis,
  selectedBranch,
  onPick,
}: HourPickerProps): ReactElement {
  const { t } = useTranslation();
  const choices = useMemo(() => {
    const byClock = (instantMs: number): string => clockTimeOf(momentAt(instantMs, basis).clock.msOfDay);
    return hourChoices(epochDay, basis).map((choice) => ({
      ...choice,
      times: `${byClock(choice.startMs)}–${byClock(choice.endMs)}`,
    }));
  }, [epochDay, basis]);

  function pick(instantMs: number): void {
    const { time, secondOccurrence } = whenTextAt(instantMs, basis.timeZone);
    onPick({ time, secondOccurrence });
  }

  return (
    <View role="radiogroup" aria-label={t("datePlace.doubleHour")} className="-mx-0.5 flex-row flex-wrap">
      {choices.map(({ branch, times, middleMs }) => {
        const { hanzi, pinyin } = BRANCHES[branch];
        const selected = branch === selectedBranch;
        const tone = selected ? "onBrand" : "ink";
        return (
          <GridChoice
            key={branch}
            testID={`hour-${pinyin}`}
            spoken={`${pinyin}, ${times}`}
            selected={selected}
            onPress={() => pick(middleMs)}
          >
            <Label variant="strong" tone={tone}>
              <Label hanzi tone={tone}>
                {hanzi}
              </Label>
              {` ${pinyin}`}
            </Label>
            <Label variant="caption" tone={selected ? "onBrand" : "inkSoft"} className="text-center">
              {times}
            </Label>
          </GridChoice>
        );
      })}
    </View>
  );
});
