import { router } from "expo-router";
import Metronome from "lucide-react-native/icons/metronome";
import Square from "lucide-react-native/icons/square";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { useLaggingWhileHidden } from "@/lib/hooks/useLaggingWhileHidden";
import { useT } from "@/lib/hooks/useT";
import { useTempoName } from "@/lib/hooks/useTempoName";
import { stopMetronome, useChosenTempo, useMetronome } from "@/lib/stores/tempo.store";

function RunningBar(): ReactElement {
  const t = useT();
  const tempo = useChosenTempo();
  const nameOf = useTempoName();
  return (
    <View testID="metronome-bar" className="border-t border-divider bg-wash">
      <View className="w-full max-w-[720px] flex-row items-center gap-2 self-center px-3.5 py-1">
        <Pressable
          role="button"
          className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-70"
          onPress={() => router.navigate("/metronome")}
        >
          <Glyph icon={Metronome} size="large" />
          <View className="flex-1">
            <Label variant="strong" numberOfLines={1}>
              {t("metronome.title")}
            </Label>
            <Footnote numberOfLines={1}>
              {t("metronome.bpm", { bpm: tempo.bpm })} · {nameOf(tempo)}
            </Footnote>
          </View>
        </Pressable>
        <Button
          variant="danger"
          icon={Square}
          label={t("metronome.stop")}
          spoken={t("metronome.stopSpoken")}
          onPress={stopMetronome}
        />
      </View>
    </View>
  );
}

/** While the metronome runs: its tempo, the way back to it, and Stop. */
export const MetronomeBar = memo(function MetronomeBar(): ReactElement | null {
  const isRunning = useMetronome(({ run }) => run !== null);
  return useLaggingWhileHidden(isRunning) ? <RunningBar /> : null;
});
