import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { EMBLEM } from "@/constants/emblem";
import { usePalette } from "@/lib/hooks/usePalette";

export function BrandTile(): ReactElement {
  const { onHero } = usePalette();
  return (
    <View aria-hidden className="h-8 w-8 items-center justify-center rounded-small bg-heroFrom">
      <Svg width={26} height={26} viewBox="0 0 100 100">
        <Path d={EMBLEM.dots} fill={onHero} />
        <Path d={EMBLEM.needle} stroke={onHero} strokeWidth={EMBLEM.needleWidth} />
      </Svg>
    </View>
  );
}
