import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { memo, useMemo, type ReactElement } from "react";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { useLaggingWhileHidden } from "@/lib/hooks/useLaggingWhileHidden";
import { useT } from "@/lib/hooks/useT";
import { swapSides } from "@/lib/stores/chartSides.store";
import { ChartPair } from "./ChartPair";
import { DaySchoolCard } from "./DaySchoolCard";
import { Extras } from "./extras/Extras";
import { useFilledSide, type FilledSide } from "./useFilledSide";

const Charts = memo(function Charts({ filled }: { filled: readonly FilledSide[] }): ReactElement {
  const t = useT();
  return (
    <ScreenFrame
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
      <ChartPair filled={filled} />
      <DaySchoolCard />
      <Extras filled={filled} />
    </ScreenFrame>
  );
});

export function BaziScreen(): ReactElement {
  const [a, b] = [useFilledSide("A"), useFilledSide("B")];
  const filled = useMemo(() => [a, b].filter((side) => side !== null), [a, b]);
  return <Charts filled={useLaggingWhileHidden(filled)} />;
}
