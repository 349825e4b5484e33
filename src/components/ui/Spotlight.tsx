import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { usePalette } from "@/lib/hooks/usePalette";

/** The hero card. Text on it takes the `onHero` tone. */
export function Spotlight({ children, className = "", ...props }: ViewProps): ReactElement {
  const { heroFrom, heroTo } = usePalette();
  return (
    <View className={`gap-2.5 overflow-hidden rounded-feature bg-heroTo p-3.5 ${className}`} {...props}>
      <LinearGradient colors={[heroFrom, heroTo]} style={StyleSheet.absoluteFill} />
      <View className="absolute -right-10 -top-14 h-40 w-40 rounded-full bg-onHero/5" />
      {children}
    </View>
  );
}
