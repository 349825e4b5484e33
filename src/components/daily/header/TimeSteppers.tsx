import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { useT } from "@/lib/hooks/useT";
import { showNow } from "@/lib/moment/selection.store";
import { stepDay, stepHour } from "@/lib/moment/stepping";

const TIME_STEPS = [
  { name: "previousDay", icon: ChevronsLeft, unit: "day", step: stepDay, direction: -1 },
  { name: "previousHour", icon: ChevronLeft, unit: "hour", step: stepHour, direction: -1 },
  { name: "nextHour", icon: ChevronRight, unit: "hour", step: stepHour, direction: 1 },
  { name: "nextDay", icon: ChevronsRight, unit: "day", step: stepDay, direction: 1 },
] as const;

const STEP_KEY =
  "min-h-11 min-w-11 grow items-center justify-center rounded-control border border-onHero/25 px-1 active:opacity-70";

function StepKey({ of }: { of: (typeof TIME_STEPS)[number] }): ReactElement {
  const t = useT();
  const { name, icon, unit, step, direction } = of;
  return (
    <Pressable
      role="button"
      aria-label={t(`daily.steps.${name}`)}
      testID={name}
      className={STEP_KEY}
      onPress={() => step(direction)}
    >
      <Glyph icon={icon} colour="onHero" />
      <Label variant="tab" colour="onHero" allowFontScaling={false}>
        {t(`daily.steps.${unit}`)}
      </Label>
    </Pressable>
  );
}

/** Back and forward by day and by double hour, with Now between them. */
export function TimeSteppers({ isNow }: { isNow: boolean }): ReactElement {
  const t = useT();
  const keys = TIME_STEPS.map((step) => <StepKey key={step.name} of={step} />);
  return (
    <View className="flex-row gap-1">
      {keys.slice(0, 2)}
      <Pressable
        role="button"
        testID="now"
        className={`${STEP_KEY} shrink ${isNow ? "bg-onHero/10" : "bg-panel"}`}
        onPress={showNow}
      >
        <Label variant="captionStrong" colour={isNow ? "onHero" : "brand"} maxFontSizeMultiplier={1.2}>
          {t("common.now")}
        </Label>
      </Pressable>
      {keys.slice(2)}
    </View>
  );
}
