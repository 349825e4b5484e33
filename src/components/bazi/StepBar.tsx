import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { flash } from "@/components/ui/FlashMessage";
import { Label } from "@/components/ui/Label";
import { Segments } from "@/components/ui/Segments";
import { PILLAR_UNITS } from "@/constants/bazi";
import { settledPillars } from "@/lib/core/bazi/chart";
import { relationsBetween } from "@/lib/core/bazi/relations";
import type { Direction } from "@/lib/core/calendar/steps";
import { isLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { amendSide, chooseStepUnit, useSides } from "@/lib/stores/chartSides.store";
import { RelationCounts } from "./RelationCounts";
import { steppedSource } from "./sideActions";
import type { FilledSide } from "./useFilledSide";

function UnitChoice(): ReactElement {
  const t = useT();
  const unit = useSides(({ stepUnit }) => stepUnit);
  const options = PILLAR_UNITS.map((value) => ({
    value,
    label: t(`bazi.step.unit.${value}`),
    testID: `step-${value}`,
  }));
  return (
    <>
      <Label aria-hidden variant="strong" colour="brand">
        {t("bazi.step.side")}
      </Label>
      <View className="flex-1">
        <Segments label={t("bazi.step.by")} options={options} selected={unit} onSelect={chooseStepUnit} />
      </View>
    </>
  );
}

/** Steps B through time, under a line that sums up how it stands to A. */
export function StepBar({ a, b }: { a: FilledSide | null; b: FilledSide }): ReactElement {
  const t = useT();
  const unit = useSides(({ stepUnit }) => stepUnit);
  const unitName = t(`bazi.step.unit.${unit}`);

  function step(direction: Direction): void {
    const source = steppedSource(b, unit, direction);
    if (source) amendSide("B", source);
    else flash(t(unit === "hour" && !b.chart.timed ? "bazi.noHour" : "bazi.step.limit"), "alarm");
  }

  return (
    <View className="w-full max-w-[720px] gap-1.5 self-center p-1.5">
      {a && !isLocked("baziExtras") && (
        <RelationCounts
          testID="relation-summary"
          lead={t("bazi.side.named", { side: t("bazi.relations.between"), text: "" })}
          relations={relationsBetween(settledPillars(a.chart.pillars), settledPillars(b.chart.pillars))}
        />
      )}
      <View className="flex-row items-center gap-1">
        <UnitChoice />
        <Button
          variant="outline"
          iconOnly
          icon={ChevronLeft}
          testID="step-back"
          label={t("bazi.step.back", { unit: unitName })}
          onPress={() => step(-1)}
        />
        <Button
          variant="outline"
          iconOnly
          icon={ChevronRight}
          testID="step-forward"
          label={t("bazi.step.forward", { unit: unitName })}
          onPress={() => step(1)}
        />
      </View>
    </View>
  );
}
