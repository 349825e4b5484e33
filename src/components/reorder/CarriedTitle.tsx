import GripVertical from "lucide-react-native/icons/grip-vertical";
import type { ReactElement } from "react";
import { Animated, View } from "react-native";
import { COLUMN } from "@/components/shell/ScreenFrame";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { SHADOWS } from "@/constants/palette";
import type { Drag } from "./liftGroup";

interface CarriedTitleProps {
  drag: Drag;
  title: string;
  total: number;
}

/** From the top of the column's padding to the middle of the title's first line. */
const HALF = 40;

/** Stands for a lifted group under the finger, where the whole card would hide its way. */
export function CarriedTitle({ drag, title, total }: CarriedTitleProps): ReactElement {
  const place = `${drag.index + 1} / ${total}`;
  const travel = Math.max(0, drag.viewHeight - 2 * HALF);
  const translateY = drag.fingerY.interpolate({
    inputRange: [HALF, HALF + travel],
    outputRange: [0, travel],
    extrapolate: "clamp",
  });
  return (
    <Animated.View
      style={{ ...COLUMN, position: "absolute", top: 0, pointerEvents: "none", transform: [{ translateY }] }}
    >
      <View
        testID="carried-group"
        className="min-h-13 flex-row items-center gap-2 rounded-card bg-brand py-2 pl-2.5 pr-3.5"
        style={{ boxShadow: SHADOWS.raised }}
      >
        <Glyph icon={GripVertical} colour="onBrand" />
        <Label variant="heading" colour="onBrand" className="flex-1">
          {title}
        </Label>
        <Label variant="captionStrong" colour="onBrand">
          {place}
        </Label>
      </View>
    </Animated.View>
  );
}
