import { useState, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { range } from "@/lib/core/arithmetic";
import { CYCLES, cycleValue, PERIOD_DAYS, type Cycle } from "@/lib/core/biorhythm/cycles";
import { useFormat } from "@/lib/hooks/useFormat";
import { usePalette } from "@/lib/hooks/usePalette";
import { useT } from "@/lib/hooks/useT";
import { CycleKey, CycleLine } from "./CycleLine";
import { usePercent } from "./usePercent";

const REACH_DAYS = 15;
const HEIGHT = 176;
/** Room for a marker at the top or bottom of the scale, and for a line's end. */
const MARGIN = { x: 2, y: 8 };
const SAMPLES_PER_DAY = 4;
const LEVELS = [1, 0, -1];
const OFFSETS = range(2 * REACH_DAYS * SAMPLES_PER_DAY + 1).map(
  (step) => step / SAMPLES_PER_DAY - REACH_DAYS,
);

const yOf = (value: number): number => HEIGHT / 2 - value * (HEIGHT / 2 - MARGIN.y);

function Curves({ daysLived, width }: { daysLived: number; width: number }): ReactElement {
  const { divider, fieldEdge, ink } = usePalette();
  const xOf = (offset: number): number => width / 2 + (offset / REACH_DAYS) * (width / 2 - MARGIN.x);
  const curveOf = (cycle: Cycle): string =>
    `M${OFFSETS.map((offset) => `${xOf(offset).toFixed(1)} ${yOf(cycleValue(cycle, daysLived + offset)).toFixed(1)}`).join("L")}`;
  const dayTicks = OFFSETS.filter(Number.isInteger).map((offset) => {
    const half = offset % 5 === 0 ? 4 : 2;
    return `M${xOf(offset)} ${yOf(0) - half}v${2 * half}`;
  });
  return (
    <Svg width={width} height={HEIGHT}>
      <Path d={`M0 ${yOf(1)}H${width}M0 ${yOf(-1)}H${width}`} stroke={divider} />
      <Path d={`M0 ${yOf(0)}H${width}${dayTicks.join("")}`} stroke={fieldEdge} />
      <Path d={`M${xOf(0)} 0V${HEIGHT}`} stroke={ink} strokeWidth={1.5} />
      {CYCLES.map((cycle) => (
        <CycleLine
          key={cycle}
          cycle={cycle}
          path={curveOf(cycle)}
          marker={[xOf(0), yOf(cycleValue(cycle, daysLived))]}
        />
      ))}
    </Svg>
  );
}

/** The three cycles over 15 days either side of today. */
export function CyclePlot({ daysLived, today }: { daysLived: number; today: number }): ReactElement {
  const t = useT();
  const format = useFormat();
  const percent = usePercent();
  const [width, setWidth] = useState(0);
  const [from, to] = [-REACH_DAYS, REACH_DAYS].map((offset) => format.date(today + offset, "dayMonth"));
  const values = CYCLES.map(
    (cycle) => `${t(`biorhythm.cycle.${cycle}`)} ${percent(cycleValue(cycle, daysLived))}`,
  );
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t("biorhythm.chartSummary", { from, to, values: values.join(", ") })}
        className="flex-row gap-1.5"
      >
        <View className="items-end justify-between" style={{ height: HEIGHT }}>
          {LEVELS.map((level) => (
            <Footnote key={level} maxFontSizeMultiplier={1.2}>
              {percent(level)}
            </Footnote>
          ))}
        </View>
        <View className="flex-1 gap-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <View style={{ height: HEIGHT }}>
            {width > 0 && <Curves daysLived={daysLived} width={width} />}
          </View>
          <View className="flex-row gap-1">
            <Footnote className="flex-1">{from}</Footnote>
            <Label variant="captionStrong">{t("biorhythm.today")}</Label>
            <Footnote className="flex-1 text-right">{to}</Footnote>
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
        {CYCLES.map((cycle) => (
          <View key={cycle} className="max-w-full flex-row items-center gap-1.5">
            <CycleKey cycle={cycle} />
            <Label variant="caption" className="shrink">
              {t("biorhythm.legend", { name: t(`biorhythm.cycle.${cycle}`), period: PERIOD_DAYS[cycle] })}
            </Label>
          </View>
        ))}
      </View>
    </Card>
  );
}
