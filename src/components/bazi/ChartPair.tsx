import Clock from "lucide-react-native/icons/clock";
import Square from "lucide-react-native/icons/square";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Spotlight } from "@/components/ui/Spotlight";
import { useT } from "@/lib/hooks/useT";
import { toggleAgainstA, useSides } from "@/lib/stores/chartSides.store";
import { ChartBasis } from "./ChartBasis";
import { EmptySide } from "./EmptySide";
import { rowHeightsOf, useGridLayout } from "./gridLayout";
import { PillarColumn } from "./PillarColumn";
import { showOnDaily } from "./sideActions";
import { SideHeading } from "./SideHeading";
import { useBorrowedMaster, type FilledSide } from "./useFilledSide";

/** A's cell and B's. In a swap they are moved, not drawn again. */
function Columns({ a, b, testID }: { a: ReactNode; b: ReactNode; testID?: string }): ReactElement {
  const keyOfA = useSides(({ A }) => A.key);
  const keyOfB = useSides(({ B }) => B.key);
  return (
    <View className="flex-row gap-px bg-divider">
      <View key={keyOfA} testID={testID && `${testID}-A`} className="flex-1 bg-panel">
        {a}
      </View>
      <View key={keyOfB} testID={testID && `${testID}-B`} className="flex-1 bg-panel">
        {b}
      </View>
    </View>
  );
}

function ActionsOnB({ hasA, instantMs }: { hasA: boolean; instantMs: number | null }): ReactElement | null {
  const t = useT();
  const againstA = useSides((sides) => sides.againstA);
  if (!hasA && instantMs === null) return null;
  return (
    <View className="-mt-px flex-row flex-wrap justify-end gap-x-2 border-y border-divider px-2 py-0.5">
      {hasA && (
        <Chip
          role="checkbox"
          testID="against-A"
          icon={againstA ? undefined : Square}
          label={t("bazi.against.switch")}
          selected={againstA}
          onPress={toggleAgainstA}
        />
      )}
      {instantMs !== null && (
        <Chip
          role="button"
          testID="show-B-on-daily"
          icon={Clock}
          label={t("bazi.side.showOnDaily")}
          onPress={() => showOnDaily(instantMs)}
        />
      )}
    </View>
  );
}

/** Charts A and B in two columns, year against year, over what each was calculated from. */
export function ChartPair({ a, b }: { a: FilledSide | null; b: FilledSide | null }): ReactElement {
  const layout = useGridLayout();
  const masterOfB = useBorrowedMaster("B");
  const rowHeights = rowHeightsOf(
    layout,
    [a, b].flatMap((side) => side?.chart.pillars ?? []),
  );
  return (
    <Card flush testID="charts">
      <Spotlight flush className="flex-row">
        <SideHeading id="A" side={a} borrowedMaster={null} />
        <SideHeading id="B" side={b} borrowedMaster={masterOfB} />
      </Spotlight>
      <Columns
        testID="chart"
        a={
          a ? (
            <PillarColumn side={a} borrowedMaster={null} layout={layout} {...rowHeights} />
          ) : (
            <EmptySide id="A" />
          )
        }
        b={
          b ? (
            <PillarColumn side={b} borrowedMaster={masterOfB} layout={layout} {...rowHeights} />
          ) : (
            <EmptySide id="B" />
          )
        }
      />
      {b && <ActionsOnB hasA={a !== null} instantMs={b.chart.timed ? b.chart.moment.instantMs : null} />}
      <Columns a={a && <ChartBasis side={a} />} b={b && <ChartBasis side={b} />} />
    </Card>
  );
}
