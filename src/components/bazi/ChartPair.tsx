import { useMemo, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Spotlight } from "@/components/ui/Spotlight";
import { SIDES, TEN_GODS } from "@/constants/bazi";
import { useT } from "@/lib/hooks/useT";
import { useSides } from "@/lib/stores/chartSides.store";
import type { PillarUnit } from "@/types/bazi";
import { ChartBasis } from "./ChartBasis";
import { ChartNotices } from "./ChartNotices";
import { EmptySide } from "./EmptySide";
import { gridLayoutFor, rowHeight } from "./gridLayout";
import { PillarColumn } from "./PillarColumn";
import { SideHeading } from "./SideHeading";
import type { FilledSide } from "./useFilledSide";

/** The abbreviations of the ten gods, in the languages that need any. */
function GodKey(): ReactElement | null {
  const t = useT();
  const entries = TEN_GODS.map((god) => [t(`bazi.godShort.${god}`), t(`bazi.god.${god}`)])
    .filter(([short, full]) => short !== full)
    .map((entry) => entry.join(" ").replaceAll(" ", "\u00a0"));
  if (entries.length === 0) return null;
  return <Footnote>{entries.join("\u00a0· ")}</Footnote>;
}

/** Charts A and B in two columns, year against year, and what must be known to trust them. */
export function ChartPair({ filled }: { filled: readonly FilledSide[] }): ReactElement {
  const t = useT();
  const { width, height } = useWindowDimensions();
  const layout = useMemo(() => gridLayoutFor(width, height), [width, height]);
  const tallest = (unit: PillarUnit): number =>
    Math.max(...filled.map(({ chart }) => rowHeight(layout, chart.pillars[unit])));
  const rowHeights = {
    year: tallest("year"),
    month: tallest("month"),
    day: tallest("day"),
    hour: tallest("hour"),
  };
  const keys = useSides(useShallow((sides) => SIDES.map((id) => sides[id].key)));
  const columns = SIDES.map((id) => ({ id, side: filled.find((side) => side.id === id) ?? null }));

  return (
    <>
      <Card flush testID="charts">
        <Spotlight flush className="flex-row">
          {columns.map((column) => (
            <SideHeading key={column.id} {...column} />
          ))}
        </Spotlight>
        <View className="flex-row gap-px bg-divider">
          {columns.map(({ id, side }, column) => (
            <View key={keys[column]} testID={`chart-${id}`} className="flex-1 bg-panel">
              {side ? (
                <>
                  <PillarColumn side={side} layout={layout} {...rowHeights} />
                  <ChartBasis side={side} />
                </>
              ) : (
                <EmptySide id={id} />
              )}
            </View>
          ))}
        </View>
      </Card>
      {filled.map((side) => (
        <ChartNotices key={side.id} side={side} />
      ))}
      {filled.length > 0 && (
        <View className="gap-1.5">
          {layout.hiddenLine === 0 && <GodKey />}
          <Footnote>{t("bazi.tapHint")}</Footnote>
        </View>
      )}
    </>
  );
}
