import Clock from "lucide-react-native/icons/clock";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Spotlight } from "@/components/ui/Spotlight";
import { useT } from "@/lib/hooks/useT";
import { toggleAgainstA, useSides } from "@/lib/stores/chartSides.store";
import { ChartBasis } from "./ChartBasis";
import { EmptySide } from "./EmptySide";
import { gridLayoutFor, rowHeightsOf, type GridLayout } from "./gridLayout";
import { PillarColumn } from "./PillarColumn";
import { showOnDaily } from "./sideActions";
import { SideHeading } from "./SideHeading";
import { useBorrowedMaster, type FilledSide } from "./useFilledSide";

interface PairProps {
  a: FilledSide | null;
  b: FilledSide | null;
}

function PillarColumns({
  a,
  b,
  layout,
  masterOfB,
}: PairProps & { layout: GridLayout; masterOfB: number | null }): ReactElement {
  const keyOfA = useSides(({ A }) => A.key);
  const keyOfB = useSides(({ B }) => B.key);
  const rowHeights = rowHeightsOf(
    layout,
    [a, b].flatMap((side) => side?.chart.pillars ?? []),
  );
  const columns = [
    { key: keyOfA, id: "A", side: a, master: null },
    { key: keyOfB, id: "B", side: b, master: masterOfB },
  ] as const;
  return (
    <View className="flex-row gap-px bg-divider">
      {columns.map(({ key, id, side, master }) => (
        <View key={key} testID={`chart-${id}`} className="flex-1 bg-panel">
          {side ? (
            <>
              <PillarColumn side={side} borrowedMaster={master} layout={layout} {...rowHeights} />
              <ChartBasis side={side} />
            </>
          ) : (
            <EmptySide id={id} />
          )}
        </View>
      ))}
    </View>
  );
}

/** Charts A and B in two columns, year against year, and what can be done with B. */
export function ChartPair({ a, b }: PairProps): ReactElement {
  const t = useT();
  const { width, height } = useWindowDimensions();
  const masterOfB = useBorrowedMaster("B");
  const instantOfB = b?.chart.timed ? b.chart.moment.instantMs : null;
  return (
    <Card flush testID="charts">
      <Spotlight flush className="flex-row">
        <SideHeading id="A" side={a} borrowedMaster={null} />
        <SideHeading id="B" side={b} borrowedMaster={masterOfB} />
      </Spotlight>
      <PillarColumns a={a} b={b} layout={gridLayoutFor(width, height)} masterOfB={masterOfB} />
      {b && (a || instantOfB !== null) && (
        <View className="flex-row flex-wrap gap-x-2 border-t border-divider px-2 py-0.5">
          {a && (
            <Chip
              role="checkbox"
              testID="against-A"
              icon={masterOfB === null ? Square : undefined}
              label={t("bazi.against.switch")}
              selected={masterOfB !== null}
              onPress={toggleAgainstA}
            />
          )}
          {instantOfB !== null && (
            <Chip
              role="button"
              testID="show-B-on-daily"
              icon={Clock}
              label={t("bazi.side.showOnDaily")}
              onPress={() => showOnDaily(instantOfB)}
            />
          )}
        </View>
      )}
    </Card>
  );
}
