import type { ReactElement } from "react";
import { View } from "react-native";
import { LockedRow } from "@/components/paywall/LockedRow";
import { BelowFold } from "@/components/shell/BelowFold";
import { ChoiceRow } from "@/components/ui/ChoiceRow";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { presetOf, PRESETS, type Preset } from "@/lib/core/metronome/presets";
import { isChannelLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { useTempoName } from "@/lib/hooks/useTempoName";
import { chooseTempo, useChosenTempo } from "@/lib/stores/tempo.store";

/** The least room that the controls above the rows take, and each row. */
const LEAST = { above: 330, row: 66 };

function PresetRow({ preset, selected }: { preset: Preset; selected: boolean }): ReactElement {
  const t = useT();
  const row = { title: useTempoName()(preset), testID: `preset-${preset.presetId}` };
  if (isChannelLocked("metronome", preset.presetId)) return <LockedRow feature="metronome" {...row} />;
  return (
    <ChoiceRow
      {...row}
      subtitle={t("metronome.bpm", { bpm: preset.bpm })}
      selected={selected}
      onPress={() => chooseTempo(preset)}
    />
  );
}

export function TempoPresets(): ReactElement {
  const t = useT();
  const chosen = presetOf(useChosenTempo());
  return (
    <>
      <View className="gap-1">
        <GroupHeading title={t("metronome.presets")} />
        <Footnote>{t("metronome.caveat")}</Footnote>
      </View>
      <View role="radiogroup" aria-label={t("metronome.presets")} className="gap-2">
        {PRESETS.map((preset, index) => (
          <BelowFold key={preset.presetId} top={LEAST.above + index * LEAST.row}>
            <PresetRow preset={preset} selected={preset === chosen} />
          </BelowFold>
        ))}
      </View>
    </>
  );
}
