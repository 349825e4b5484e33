import "@/global.css";
import { Stack } from "expo-router";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ThemeRoot } from "@/components/shell/ThemeRoot";
import { FlashMessage } from "@/components/ui/FlashMessage";
import { useRunningClock } from "@/lib/moment/useRunningClock";
import { useStartUp } from "@/lib/hooks/useStartUp";
import { stopMetronome } from "@/lib/stores/tempo.store";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

/** A link straight to a sheet or a detail screen still has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };

void preventAutoHideAsync();

const SCREEN = { headerShown: false } as const;

/** A sheet slides in by itself, over the screen that opened it. */
const SHEET = {
  ...SCREEN,
  presentation: "transparentModal",
  animation: "none",
  contentStyle: { backgroundColor: "transparent" },
} as const;

export default function RootLayout(): ReactElement | null {
  const ready = useStartUp();
  useRunningClock();
  // Closing the app on Android unmounts it, while its audio service keeps the process alive.
  useEffect(() => stopMetronome, []);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <ThemeRoot>
        <Stack screenOptions={({ route }) => (route.name.startsWith("(sheets)/") ? SHEET : SCREEN)} />
        <FlashMessage />
      </ThemeRoot>
    </GestureHandlerRootView>
  );
}
