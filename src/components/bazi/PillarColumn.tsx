import { router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph } from "@/components/ui/Glyph";
import { PILLAR_UNITS } from "@/constants/bazi";
import { isInDoubt } from "@/lib/core/bazi/datedChart";
import { useT } from "@/lib/hooks/useT";
import type { PillarUnit } from "@/types/bazi";
import type { GridLayout } from "./gridLayout";
import { PillarFigure } from "./PillarFigure";
import type { FilledSide } from "./useFilledSide";
import { spokenPillar } from "./wording";

/** Each unit takes the height of its row, which both charts share so that they line up. */
interface PillarColumnProps extends Record<PillarUnit, number> {
  side: FilledSide;
  layout: GridLayout;
}

/** One chart, from year to hour. */
export const PillarColumn = memo(function PillarColumn({
  side: { id, chart },
  layout,
  ...rowHeights
}: PillarColumnProps): ReactElement {
  const t = useT();
  return (
    <View role="group" aria-label={t("bazi.side.title", { side: id })}>
      {PILLAR_UNITS.map((unit) => {
        const pillars = chart.pillars[unit];
        const inDoubt = isInDoubt(chart, unit);
        const title = t(`terms.pillar.${unit}`);
        return (
          <View
            key={unit}
            testID={`pillar-${id}-${unit}`}
            className={`border-b border-divider ${inDoubt ? "bg-caution/5" : "bg-transparent"}`}
            style={{ height: rowHeights[unit] }}
          >
            {pillars.map((pillar, choice) => (
              <Pressable
                key={choice}
                role="button"
                aria-label={[
                  t("bazi.side.named", { side: id, text: title }),
                  spokenPillar(t, pillar),
                  ...(inDoubt ? [t("bazi.inDoubt")] : []),
                ].join(". ")}
                className="grow active:opacity-70"
                onPress={() =>
                  router.navigate({ pathname: "/bazi-pillar", params: { slot: id, position: unit, choice } })
                }
              >
                <PillarFigure
                  title={choice === 0 ? title : t("bazi.or")}
                  pillar={pillar}
                  layout={layout}
                  inDoubt={inDoubt}
                />
              </Pressable>
            ))}
            {inDoubt && (
              <View pointerEvents="none" className="absolute right-1.5 top-1">
                <Glyph icon={TriangleAlert} colour="caution" size="small" />
              </View>
            )}
            {pillars.length === 0 && (
              <View className="flex-1 justify-center px-2">
                <Footnote className="text-center" maxFontSizeMultiplier={1.2}>
                  {t("bazi.noHour")}
                </Footnote>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
});
