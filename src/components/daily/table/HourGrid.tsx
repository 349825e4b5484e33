import { useState, type ReactElement, type ReactNode } from "react";
import { Animated, Platform, Pressable, View } from "react-native";
import { PaidLock } from "@/components/paywall/PaidLock";
import { Label } from "@/components/ui/Label";
import type { DayHour } from "@/lib/core/calendar/dayHours";
import { holds } from "@/lib/core/calendar/spans";
import { usePalette } from "@/lib/hooks/usePalette";
import { useClock } from "@/lib/moment/clock.store";
import { useReckoning } from "../Reckoning";
import { useTextWidth } from "../useTextWidth";
import { columnWidth } from "./columnWidth";
import { useGrid } from "./useGrid";

const MAX_SCALE = 1.3;
const ROW = "flex-row items-center justify-between gap-0.5 pr-1";
const PINNED = {
  zIndex: 1,
  alignSelf: "stretch",
  justifyContent: "center",
  paddingLeft: 8,
  paddingRight: 2,
  // Its edge runs through the padding of the row.
  marginVertical: -4,
  borderRightWidth: 1,
} as const;
const GROWING = { flexGrow: 1 };

interface HourGridProps {
  hours: readonly DayHour[];
  onPick: (hour: DayHour) => void;
}

/**
 * The table itself. It scrolls sideways under its first column where it must. The present hour is
 * filled, and another that Daily shows is tinted.
 */
export function HourGrid({ hours, onPick }: HourGridProps): ReactElement {
  const { t, moment } = useReckoning();
  const palette = usePalette();
  const textWidth = useTextWidth(MAX_SCALE);
  const present = useClock(({ nowMs }) => hours.find((hour) => holds(hour, nowMs)));
  const { headings, rows } = useGrid(hours);
  const [scrolled] = useState(() => new Animated.Value(0));
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
    useNativeDriver: Platform.OS !== "web",
  });

  const from = t("daily.table.from");
  const [timeCell, ...pointCells] = [
    [from, "00:00"],
    ...headings.map((heading, column) => [heading, ...rows.map(({ cells }) => cells?.[column].text ?? "")]),
  ].map((texts, column) => ({
    style: { minWidth: textWidth(columnWidth(texts)), textAlign: column === 0 ? "left" : "center" } as const,
    maxFontSizeMultiplier: MAX_SCALE,
  }));

  const pinned = (backgroundColor: string, content: ReactNode): ReactElement => (
    <Animated.View
      style={[
        PINNED,
        { backgroundColor, borderColor: palette.divider, transform: [{ translateX: scrolled }] },
      ]}
    >
      {content}
    </Animated.View>
  );

  return (
    <Animated.ScrollView
      horizontal
      testID="table-scroller"
      scrollEventThrottle={16}
      contentContainerStyle={GROWING}
      onScroll={onScroll}
    >
      <View className="grow">
        <View aria-hidden className={`${ROW} py-1.5`}>
          {pinned(
            palette.panel,
            <Label variant="caption" colour="inkSoft" {...timeCell}>
              {from}
            </Label>,
          )}
          {headings.map((heading, column) => (
            <Label key={column} variant="caption" colour="inkSoft" {...pointCells[column]}>
              {heading}
            </Label>
          ))}
        </View>
        {rows.map(({ hour, time, pillar, spoken, cells }, index) => {
          const isPresent = hour === present;
          const ground = palette[isPresent ? "brand" : holds(hour, moment.instantMs) ? "wash" : "panel"];
          return (
            <Pressable
              key={index}
              role="button"
              aria-current={isPresent ? "time" : undefined}
              aria-label={spoken}
              testID="day-row"
              className={`${ROW} min-h-11 border-t border-divider py-1 active:opacity-70`}
              style={{ backgroundColor: ground }}
              onPress={() => onPick(hour)}
            >
              {pinned(
                ground,
                <Label variant="captionStrong" colour={isPresent ? "onBrand" : "brand"} {...timeCell}>
                  {`${time}\n`}
                  <Label
                    variant="caption"
                    hanzi
                    colour={isPresent ? "onBrand" : "inkSoft"}
                    maxFontSizeMultiplier={MAX_SCALE}
                  >
                    {pillar}
                  </Label>
                </Label>,
              )}
              {cells?.map(({ text, isOpen }, column) => (
                <Label
                  key={column}
                  variant={isOpen ? "captionStrong" : "caption"}
                  colour={isPresent ? "onBrand" : "ink"}
                  testID="day-cell"
                  {...pointCells[column]}
                >
                  {text}
                </Label>
              )) ?? <PaidLock />}
            </Pressable>
          );
        })}
      </View>
    </Animated.ScrollView>
  );
}
