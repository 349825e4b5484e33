import type { ReactElement } from "react";
import { View } from "react-native";
import { Label } from "@/components/ui/Label";
import { BRANCHES } from "@/constants/tradition";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import { hourChoices } from "@/lib/core/calendar/dayChoices";
import { momentAt } from "@/lib/core/calendar/moment";
import { useFormat } from "@/lib/hooks/useFormat";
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

function HourTile({ branch, times, selected, onPick, time, secondOccurrence }: HourTileProps): ReactElement {
  const sound = useFormat().branchSound(branch);
  const { hanzi, pinyin } = BRANCHES[branch];
  const colour = selected ? "onBrand" : "ink";
  return (
    <GridChoice
      testID={`hour-${pinyin}`}
      spoken={`${sound || hanzi}, ${times}`}
      selected={selected}
      onPress={() => onPick({ time, secondOccurrence })}
    >
      <Label variant="strong" colour={colour}>
        <Label hanzi colour={colour}>
          {hanzi}
        </Label>
        {sound && ` ${sound}`}
      </Label>
      <Label variant="caption" colour={selected ? "onBrand" : "inkSoft"} className="text-center">
        {times}
      </Label>
    </GridChoice>
  );
}

/** The basis comes as plain values, so that the hours are worked out again only when one of them changes. */
interface HourPickerProps extends TimeBasis {
  epochDay: number;
  selectedBranch?: number;
  onPick: (time: PickedTime) => void;
}

function tilesOf(epochDay: number, basis: TimeBasis): Omit<HourTileProps, "selected" | "onPick">[] {
  const byClock = (instantMs: number): string => clockTimeOf(momentAt(instantMs, basis).clock.msOfDay);
  return hourChoices(epochDay, basis).map(({ branch, startMs, endMs, middleMs }) => {
    const { time, secondOccurrence } = whenTextAt(middleMs, basis.timeZone);
    return { branch, time, secondOccurrence, times: `${byClock(startMs)}–${byClock(endMs)}` };
  });
}

/** The day's double hours with their times by the clock, also in solar mode. */
export function HourPicker({
  epochDay,
  timeZone,
  mode,
  longitude,
  standardTime,
  selectedBranch,
  onPick,
}: HourPickerProps): ReactElement {
  const t = useT();
  const tiles = tilesOf(epochDay, { timeZone, mode, longitude, standardTime });
  return (
    <View role="radiogroup" aria-label={t("datePlace.doubleHour")} className="-mx-0.5 flex-row flex-wrap">
      {tiles.map((tile) => (
        <HourTile key={tile.branch} {...tile} selected={tile.branch === selectedBranch} onPick={onPick} />
      ))}
    </View>
  );
}
