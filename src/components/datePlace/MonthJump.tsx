import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Label } from "@/components/ui/Label";
import { MONTHS_PER_YEAR } from "@/lib/core/calendar/units";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { GridChoice } from "./GridChoice";
import { stepMonths, yearOf } from "./months";

interface MonthJumpProps {
  month: number;
  /** The year changed, and the choice goes on. */
  onStep: (month: number) => void;
  onPick: (month: number) => void;
}

const YEAR_STEPS = [-100, -10, 10, 100];

/** Leaps by decades and centuries, and the twelve months of the year reached. */
export function MonthJump({ month, onStep, onPick }: MonthJumpProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const january = yearOf(month) * MONTHS_PER_YEAR;
  return (
    <View className="gap-2">
      <View className="flex-row gap-1">
        {YEAR_STEPS.map((years) => {
          const target = stepMonths(month, years * MONTHS_PER_YEAR);
          return (
            <Button
              key={years}
              variant="outline"
              className="grow"
              label={years < 0 ? `−${-years}` : `+${years}`}
              spoken={t("datePlace.toYear", { year: yearOf(target) })}
              disabled={yearOf(target) === yearOf(month)}
              onPress={() => onStep(target)}
            />
          );
        })}
      </View>
      <View role="radiogroup" aria-label={t("fields.date.month")} className="-mx-0.5 flex-row flex-wrap">
        {format.shortMonths.map((name, index) => (
          <GridChoice
            key={name}
            spoken={format.months[index]}
            selected={january + index === month}
            onPress={() => onPick(january + index)}
          >
            <Label variant="strong" colour={january + index === month ? "onBrand" : "ink"}>
              {name}
            </Label>
          </GridChoice>
        ))}
      </View>
    </View>
  );
}
