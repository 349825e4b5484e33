import { router } from "expo-router";
import Metronome from "lucide-react-native/icons/metronome";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { useT } from "@/lib/hooks/useT";
import { useTempoName } from "@/lib/hooks/useTempoName";
import { guardSecondTap } from "@/lib/navigation/tapGuard";
import { stopMetronome, useChosenTempo } from "@/lib/stores/tempo.store";

/** Shown while the metronome runs: its tempo, the way back to it, and Stop. */
export function MetronomeBar(): ReactElement {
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
            <Label variant="strong">{nameOf(tempo)}</Label>
            <Footnote>
              {t("metronome.title")} · {t("metronome.bpm", { bpm: tempo.bpm })}
            </Footnote>
          </View>
        </Pressable>
        <Button
          variant="danger"
          icon={Square}
          label={t("metronome.stop")}
          spoken={t("metronome.stopSpoken")}
          onPress={() => {
            guardSecondTap();
            stopMetronome();
          }}
        />
      </View>
    </View>
  );
}
