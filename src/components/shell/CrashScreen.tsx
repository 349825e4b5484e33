import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BlankSlate } from "@/components/ui/BlankSlate";
import { Button } from "@/components/ui/Button";
import { textsIn } from "@/lib/i18n";
import { showNow } from "@/lib/moment/selection.store";
import { useSetting } from "@/lib/stores/settings.store";
import { ThemeRoot } from "./ThemeRoot";

/** Replaces the whole app after a render error, so it relies on nothing that start-up prepares. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const language = useSetting("language");
  const t = textsIn(language);
  function startOver(): void {
    showNow();
    void retry();
  }
  return (
    <ThemeRoot>
      <View className="flex-1 justify-center bg-canvas p-3.5">
        <BlankSlate icon={TriangleAlert} title={t("common.crash.title")} text={t("common.crash.text")}>
          <Button label={t("common.crash.retry")} onPress={startOver} />
        </BlankSlate>
      </View>
    </ThemeRoot>
  );
}
