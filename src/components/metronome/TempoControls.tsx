import { useState, type ReactElement } from "react";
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

/** The tempo and its slider. The figure follows a drag; the sound changes when the finger lifts. */
export function TempoControls(): ReactElement {
  const t = useT();
  const nameOf = useTempoName();
  const chosen = useChosenTempo();
  const [dragged, setDragged] = useState<{ bpm: number; from: typeof chosen } | null>(null);
  const shown = dragged?.from === chosen ? { ...chosen, bpm: dragged.bpm } : chosen;
  return (
    <>
      <Spotlight className="flex-row items-center">
        <View className="flex-1">
          <Label variant="title" colour="onHero" level={2}>
            {nameOf(shown)}
          </Label>
          <Label variant="hero" colour="onHero" testID="tempo">
            {shown.bpm}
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
          onDrag={(bpm) => setDragged(bpm === null ? null : { bpm, from: chosen })}
          onChange={(bpm) => bpm !== chosen.bpm && chooseTempo({ presetId: CUSTOM_TEMPO, bpm })}
        />
      </Card>
    </>
  );
}
