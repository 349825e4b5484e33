import { router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph } from "@/components/ui/Glyph";
import { PILLAR_UNITS } from "@/constants/bazi";
import { isInDoubt } from "@/lib/core/bazi/datedChart";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { ChartPillar, PillarUnit, SideId } from "@/types/bazi";
import type { GridLayout } from "./gridLayout";
import { PillarFigure } from "./PillarFigure";
import { shownPillars, type FilledSide } from "./useFilledSide";
import { spokenPillar } from "./wording";

interface PillarCellProps {
  id: SideId;
  unit: PillarUnit;
  /** None for an unknown hour, and two where the unit is undecided. Apart, so that an unchanged cell is not redrawn. */
  first?: ChartPillar;
  second?: ChartPillar;
  inDoubt: boolean;
  layout: GridLayout;
  height: number;
}

function PillarCell({ id, unit, first, second, inDoubt, layout, height }: PillarCellProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const title = t(`terms.pillar.${unit}`);
  const figures = [first, second].map(
    (pillar, choice) =>
      pillar && (
        <Pressable
          key={choice}
          role="button"
          aria-label={[
            t("bazi.side.named", { side: id, text: title }),
            spokenPillar(t, format, pillar),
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
      ),
  );
  return (
    <View
      testID={`pillar-${id}-${unit}`}
      className={`border-b border-divider ${inDoubt ? "bg-caution/5" : "bg-transparent"}`}
      style={{ height }}
    >
      {figures}
      {inDoubt && (
        <View pointerEvents="none" className="absolute right-1.5 top-1">
          <Glyph icon={TriangleAlert} colour="caution" size="small" />
        </View>
      )}
      {!first && (
        <View className="flex-1 justify-center px-2">
          <Footnote className="text-center" maxFontSizeMultiplier={1.2}>
            {t("bazi.noHour")}
          </Footnote>
        </View>
      )}
    </View>
  );
}

/** Each unit takes the height of its row. */
interface PillarColumnProps extends Record<PillarUnit, number> {
  side: FilledSide;
  borrowedMaster: number | null;
  layout: GridLayout;
}

/** One chart, from year to hour. */
export function PillarColumn({
  side: { id, chart },
  borrowedMaster,
  layout,
  ...rowHeights
}: PillarColumnProps): ReactElement {
  const t = useT();
  const pillars = shownPillars(chart, borrowedMaster);
  return (
    <View role="group" aria-label={t("bazi.side.title", { side: id })}>
      {PILLAR_UNITS.map((unit) => (
        <PillarCell
          key={unit}
          id={id}
          unit={unit}
          first={pillars[unit].at(0)}
          second={pillars[unit].at(1)}
          inDoubt={isInDoubt(chart, unit)}
          layout={layout}
          height={rowHeights[unit]}
        />
      ))}
    </View>
  );
}
