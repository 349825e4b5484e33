import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useItemContext } from "react-native-sortables";
import { SHADOWS } from "@/constants/palette";
import { CARD_GAP, CORNERS } from "@/constants/scales";
import { usePalette } from "@/lib/hooks/usePalette";

const RIM = -CARD_GAP / 2;

const styles = StyleSheet.create({
  tray: {
    position: "absolute",
    top: RIM,
    right: RIM,
    bottom: RIM,
    left: RIM,
    borderWidth: 1.5,
    borderRadius: CORNERS.feature,
    boxShadow: SHADOWS.raised,
    pointerEvents: "none",
  },
});

/** Appears under a lifted item of a `DragList`, and keeps its heading legible over the others. */
export function Tray(): ReactElement {
  const { wash, brand } = usePalette();
  const { activationAnimationProgress: lift } = useItemContext();
  const fade = useAnimatedStyle(() => ({ opacity: lift.value }));
  return <Animated.View style={[styles.tray, { backgroundColor: wash, borderColor: brand }, fade]} />;
}
