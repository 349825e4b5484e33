import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { ColourName } from "@/constants/palette";
import { LINE_COUNT } from "@/lib/core/yijing/hexagrams";
import { usePalette } from "@/lib/hooks/usePalette";
import type { Hexagram } from "@/types/hexagram";

interface HexagramFigureProps {
  /** From the bottom. */
  lines: Hexagram["lines"];
  width: number;
  /** Of the band in which each line is centred. */
  lineHeight?: number;
  colour?: ColourName;
}

/** Draws yang lines whole and yin lines broken. Decorative: its name always stands beside it. */
export function HexagramFigure({
  lines,
  width,
  lineHeight: givenHeight,
  colour = "ink",
}: HexagramFigureProps): ReactElement {
  const lineHeight = givenHeight ?? width / LINE_COUNT;
  const half = width * 0.41;
  const path = lines
    .map((yang, index) => {
      const y = (lines.length - index - 0.5) * lineHeight;
      return yang ? `M0 ${y}h${width}` : `M0 ${y}h${half}M${width} ${y}h${-half}`;
    })
    .join("");
  return (
    <View aria-hidden>
      <Svg width={width} height={lines.length * lineHeight}>
        <Path d={path} stroke={usePalette()[colour]} strokeWidth={lineHeight * 0.52} />
      </Svg>
    </View>
  );
}
