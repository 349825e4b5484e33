import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Label } from "@/components/ui/Label";
import { Slider } from "@/components/ui/Slider";
import { Spotlight } from "@/components/ui/Spotlight";
import { MAX_BPM, MIN_BPM } from "@/constants/limits";
import { CUSTOM_TEMPO } from "@/lib/core/metronome/presets";
import { useT } from "@/lib/hooks/useT";
import { useTempoName } from "@/lib/hooks/useTempoName";
import { chooseTempo, useChosenTempo } from "@/lib/stores/tempo.store";
import { BeatPulse } from "./BeatPulse";

/** The tempo and its slider. The sound follows as soon as the finger rests. */
export function TempoControls(): ReactElement {
  const t = useT();
  const nameOf = useTempoName();
  const chosen = useChosenTempo();
  return (
    <>
      <Spotlight className="flex-row items-center">
        <View className="flex-1">
          <Label variant="title" colour="onHero" level={2}>
            {nameOf(chosen)}
          </Label>
          <Label variant="hero" colour="onHero" testID="tempo">
            {chosen.bpm}
          </Label>
          <Label variant="caption" colour="onHero">
            {t("metronome.unit")}
          </Label>
        </View>
        <BeatPulse />
      </Spotlight>
      <Card>
        <Slider
          testID="tempo-slider"
          label={t("metronome.tempo")}
          valueText={t("metronome.bpm", { bpm: chosen.bpm })}
          decreaseLabel={t("metronome.slower")}
          increaseLabel={t("metronome.faster")}
          value={chosen.bpm}
          min={MIN_BPM}
          max={MAX_BPM}
          onChange={(bpm) => bpm !== chosen.bpm && chooseTempo({ presetId: CUSTOM_TEMPO, bpm })}
        />
      </Card>
    </>
  );
}
