import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { useT } from "@/lib/hooks/useT";
import { swapSides } from "@/lib/stores/chartSides.store";
import { ChartFootnotes } from "./ChartFootnotes";
import { ChartNotices } from "./ChartNotices";
import { ChartPair } from "./ChartPair";
import { WithExtras } from "./extras/WithExtras";
import { StepBar } from "./StepBar";
import { useFilledSide } from "./useFilledSide";

/** In a lower window, the step bar would cover the hour pillars. */
const ROOMY_HEIGHT = 700;

export function BaziScreen(): ReactElement {
  const t = useT();
  const a = useFilledSide("A");
  const b = useFilledSide("B");
  const filled = [a, b].filter((side) => side !== null);
  // A second person is seldom stepped, so their pillars get the room where it is short.
  const isPinned = useWindowDimensions().height >= ROOMY_HEIGHT || !b?.record;
  const stepBar = b && <StepBar a={a} b={b} />;
  return (
    <ScreenFrame
      scroll={false}
      title={t("common.tabs.bazi")}
      subtitle={t("bazi.subtitle")}
      actions={
        <Button
          variant="outline"
          iconOnly
          icon={ArrowLeftRight}
          testID="swap"
          label={t("bazi.swap")}
          disabled={filled.length === 0}
          onPress={swapSides}
        />
      }
    >
      <WithExtras filled={filled}>
        <ChartPair a={a} b={b} />
        {!isPinned && <View className="-mx-3.5 border-y border-divider bg-panel">{stepBar}</View>}
        {a && <ChartNotices side={a} />}
        {b && <ChartNotices side={b} />}
        {filled.length > 0 && <ChartFootnotes />}
      </WithExtras>
      {stepBar && isPinned && <View className="border-t border-divider bg-panel">{stepBar}</View>}
    </ScreenFrame>
  );
}
