import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LockedRow } from "@/components/shell/LockedRow";
import { ChoiceRow } from "@/components/ui/ChoiceRow";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { presetOf, PRESETS, type Preset } from "@/lib/core/metronome/presets";
import { isChannelLocked } from "@/lib/edition";
import { useTempoName } from "@/lib/hooks/useTempoName";
import { chooseTempo, useChosenTempo } from "@/lib/stores/tempo.store";

const PresetRow = memo(function PresetRow(props: { preset: Preset; selected: boolean }): ReactElement {
  const { preset, selected } = props;
  const { t } = useTranslation();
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
});

export function TempoPresets(): ReactElement {
  const { t } = useTranslation();
  const chosen = presetOf(useChosenTempo());
  return (
    <>
      <View className="gap-1">
        <GroupHeading title={t("metronome.presets")} />
        <Label variant="caption" tone="inkSoft">
          {t("metronome.caveat")}
        </Label>
      </View>
      <View role="radiogroup" aria-label={t("metronome.presets")} className="gap-2">
        {PRESETS.map((preset) => (
          <PresetRow key={preset.presetId} preset={preset} selected={preset === chosen} />
        ))}
      </View>
    </>
  );
}
