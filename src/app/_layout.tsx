import "@/global.css";
import { Stack } from "expo-router";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { AppCode } from "@/components/shell/code/AppCode";
import { LanguageRoot } from "@/components/shell/LanguageRoot";
import { Scene } from "@/components/shell/Scene";
import { TapGuard } from "@/components/shell/TapGuard";
import { ThemeRoot } from "@/components/shell/ThemeRoot";
import { FlashMessage } from "@/components/ui/FlashMessage";
import { useRunningClock } from "@/lib/moment/useRunningClock";
import { useStartUp } from "@/lib/hooks/useStartUp";
import { exposureOf, screenOptions } from "@/lib/navigation/stack";
import { stopMetronome } from "@/lib/stores/tempo.store";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

/** A link straight to a sheet or a detail screen still has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };

void preventAutoHideAsync();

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
    <TapGuard>
      <ThemeRoot>
        <LanguageRoot>
          <AppCode>
            <Stack
              screenLayout={({ route, navigation, children }) => (
                <Scene exposure={exposureOf(route, navigation.getState().routes)}>{children}</Scene>
              )}
              screenOptions={({ route, navigation }) => screenOptions(route, navigation.getState().routes)}
            />
          </AppCode>
        </LanguageRoot>
        <FlashMessage />
      </ThemeRoot>
    </TapGuard>
  );
}
