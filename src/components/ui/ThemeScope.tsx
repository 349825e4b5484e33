import { vars } from "nativewind";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { usePalette } from "@/lib/hooks/usePalette";
import { channelsOf } from "@/lib/theme/contrast";

/** Hands the palette to the classes below it. A `Modal` is outside the root's scope and needs its own. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  const variables = vars(
    Object.fromEntries(
      Object.entries(palette).map(([token, hex]) => [`--${token}`, channelsOf(hex).join(" ")]),
    ),
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
