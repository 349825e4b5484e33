import { useMemo, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Spotlight } from "@/components/ui/Spotlight";
import { SLOTS, TEN_GODS } from "@/constants/bazi";
import { useT } from "@/lib/hooks/useT";
import { useSlots } from "@/lib/stores/slots.store";
import type { Position } from "@/types/bazi";
import { ChartBasis } from "./ChartBasis";
import { ChartNotices } from "./ChartNotices";
import { EmptySlot } from "./EmptySlot";
import { gridLayoutFor, rowHeight } from "./gridLayout";
import { PillarColumn } from "./PillarColumn";
import { SlotHeading } from "./SlotHeading";
import type { FilledSlot } from "./useFilledSlot";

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
export function ChartPair({ filled }: { filled: readonly FilledSlot[] }): ReactElement {
  const t = useT();
  const { width, height } = useWindowDimensions();
  const layout = useMemo(() => gridLayoutFor(width, height), [width, height]);
  const tallest = (position: Position): number =>
    Math.max(...filled.map(({ casting }) => rowHeight(layout, casting.chart[position])));
  const rowHeights = {
    year: tallest("year"),
    month: tallest("month"),
    day: tallest("day"),
    hour: tallest("hour"),
  };
  const keys = useSlots(useShallow((slots) => SLOTS.map((id) => slots[id].key)));
  const columns = SLOTS.map((id) => ({ id, slot: filled.find((slot) => slot.id === id) ?? null }));

  return (
    <>
      <Card flush testID="charts">
        <Spotlight flush className="flex-row">
          {columns.map((column) => (
            <SlotHeading key={column.id} {...column} />
          ))}
        </Spotlight>
        <View className="flex-row gap-px bg-divider">
          {columns.map(({ id, slot }, column) => (
            <View key={keys[column]} testID={`chart-${id}`} className="flex-1 bg-panel">
              {slot ? (
                <>
                  <PillarColumn slot={slot} layout={layout} {...rowHeights} />
                  <ChartBasis slot={slot} />
                </>
              ) : (
                <EmptySlot id={id} />
              )}
            </View>
          ))}
        </View>
      </Card>
      {filled.map((slot) => (
        <ChartNotices key={slot.id} slot={slot} />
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
