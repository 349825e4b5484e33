import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { nudge } from "@/lib/device/haptics";
import { useBeat } from "./useBeat";

/** Together shorter than the fastest beat. */
const RISE = { duration: 20, reduceMotion: ReduceMotion.Never };
const FALL = { duration: 200, reduceMotion: ReduceMotion.Never };

/** A disc that swells, with a tap for the hand, on every click. With reduced motion it only brightens. */
export function BeatPulse(): ReactElement {
  const strength = useSharedValue(0);
  const swell = useReducedMotion() ? 0 : 0.6;
  const style = useAnimatedStyle(() => ({
    opacity: 0.3 + 0.7 * strength.get(),
    transform: [{ scale: 1 + swell * strength.get() }],
  }));
  useBeat(() => {
    strength.set(withSequence(ReduceMotion.Never, withTiming(1, RISE), withTiming(0, FALL)));
    nudge("light");
  });
  return (
    <View aria-hidden className="h-20 w-20 items-center justify-center rounded-full bg-onHero/10">
      <Animated.View testID="beat-pulse" style={style}>
        <View className="h-11 w-11 rounded-full bg-onHero" />
      </Animated.View>
    </View>
  );
}
