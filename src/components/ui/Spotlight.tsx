import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { usePalette } from "@/lib/hooks/usePalette";

interface SpotlightProps extends ViewProps {
  /** Leaves out corners, padding and gaps, to head a flush card. */
  flush?: boolean;
}

/** The hero card. Text on it takes the `onHero` colour. */
export function Spotlight({ flush, children, className = "", ...props }: SpotlightProps): ReactElement {
  const { heroFrom, heroTo } = usePalette();
  return (
    <View
      className={`overflow-hidden bg-heroTo ${flush ? "" : "gap-2.5 rounded-feature p-3.5"} ${className}`}
      {...props}
    >
      <LinearGradient colors={[heroFrom, heroTo]} style={StyleSheet.absoluteFill} />
      <View className="absolute -right-10 -top-14 h-40 w-40 rounded-full bg-onHero/5" />
      {children}
    </View>
  );
}
