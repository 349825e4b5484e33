import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

/** The surface of the top and tab bars: glass on iOS 26, the panel colour elsewhere. */
export function Frost({ className = "", children, ...props }: ViewProps): ReactElement {
  const glass = isLiquidGlassAvailable();
  return (
    <View className={`border-divider ${glass ? "" : "bg-panel"} ${className}`} {...props}>
      {glass && <GlassView pointerEvents="none" style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  );
}
