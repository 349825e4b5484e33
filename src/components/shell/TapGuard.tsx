import { usePathname } from "expo-router";
import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { guardSecondTap, TAP_GUARD } from "@/lib/navigation/tapGuard";

/** Watches every touch below it, and guards each change of route against a double tap. */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  const path = usePathname();
  useLayoutEffect(() => guardSecondTap(), [path]);
  return (
    <View testID="app" className="flex-1" {...TAP_GUARD}>
      {children}
    </View>
  );
}
