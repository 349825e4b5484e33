import { memo, useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { Label } from "@/components/ui/Label";
import { BRANCHES } from "@/constants/tradition";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import { hourChoices } from "@/lib/core/calendar/dayChoices";
import { momentAt } from "@/lib/core/calendar/moment";
import { useT } from "@/lib/hooks/useT";
import type { TimeBasis } from "@/types/calendar";
import { whenTextAt, type WhenText } from "./draft";
import { GridChoice } from "./GridChoice";

type PickedTime = Omit<WhenText, "date">;

interface HourTileProps extends PickedTime {
  branch: number;
  times: string;
  selected: boolean;
  onPick: (time: PickedTime) => void;
}

const HourTile = memo(function HourTile({
  branch,
  times,
  selected,
  onPick,
  ...picked
}: HourTileProps): ReactElement {
  const { hanzi, pinyin } = BRANCHES[branch];
  const colour = selected ? "onBrand" : "ink";
  return (
    <GridChoice
      testID={`hour-${pinyin}`}
      spoken={`${pinyin}, ${times}`}
      selected={selected}
      onPress={() => onPick(picked)}
    >
      <Label variant="strong" colour={colour}>
        <Label hanzi colour={colour}>
          {hanzi}
        </Label>
        {` ${pinyin}`}
      </Label>
      <Label variant="caption" colour={selected ? "onBrand" : "inkSoft"} className="text-center">
        {times}
      </Label>
    </GridChoice>
  );
});

interface HourPickerProps {
  epochDay: number;
  basis: TimeBasis;
  selectedBranch?: number;
  onPick: (time: PickedTime) => void;
}

/** The day's double hours with their times by the clock, also in solar mode. */
export function HourPicker({ epochDay, basis, selectedBranch, onPick }: HourPickerProps): ReactElement {
  const t = useT();
  const tiles = useMemo(() => {
    const byClock = (instantMs: number): string => clockTimeOf(momentAt(instantMs, basis).clock.msOfDay);
    return hourChoices(epochDay, basis).map(({ branch, startMs, endMs, middleMs }) => {
      const { time, secondOccurrence } = whenTextAt(middleMs, basis.timeZone);
      return { branch, time, secondOccurrence, times: `${byClock(startMs)}–${byClock(endMs)}` };
    });
  }, [epochDay, basis]);

  return (
    <View role="radiogroup" aria-label={t("datePlace.doubleHour")} className="-mx-0.5 flex-row flex-wrap">
      {tiles.map((tile) => (
        <HourTile key={tile.branch} {...tile} selected={tile.branch === selectedBranch} onPick={onPick} />
      ))}
    </View>
  );
}
