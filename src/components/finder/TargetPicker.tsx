import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { CHANNELS, VESSELS } from "@/constants/tradition";
import { pointOf } from "@/lib/core/channels/points";
import { findablePoints, type Target } from "@/lib/core/methods/finder";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import type { ChannelId } from "@/types/channel";

const KINDS = ["point", "channel", "vessel"] as const;

interface TargetPickerProps {
  target: Target | null;
  onPick: (target: Target) => void;
}

/** A point in two taps, by way of its channel; a channel or a vessel in one. */
export function TargetPicker({ target, onPick }: TargetPickerProps): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  const [kind, setKind] = useState(target?.kind ?? "point");
  const [browsed, setBrowsed] = useState<ChannelId>(
    target?.kind === "point" ? pointOf(target.id).channelId : "LU",
  );
  const choice = (option: Target, label: string): ReactElement => (
    <Chip
      key={option.id}
      label={label}
      selected={target?.id === option.id}
      testID={`target-${option.id}`}
      onPress={() => onPick(option)}
    />
  );
  const choices = {
    point: () =>
      findablePoints(browsed).map((id) =>
        choice({ kind: "point", id }, `${labels.point(id)} ${pointOf(id).pinyin}`),
      ),
    channel: () => CHANNELS.map((id) => choice({ kind: "channel", id }, labels.name(id))),
    vessel: () => VESSELS.map((id) => choice({ kind: "vessel", id }, t(`terms.vessel.${id}`))),
  };
  return (
    <View className="gap-1">
      <ChipGroup label={t("finder.lookFor")}>
        {KINDS.map((option) => (
          <Chip
            key={option}
            label={t(`finder.kinds.${option}`)}
            selected={kind === option}
            testID={`kind-${option}`}
            onPress={() => setKind(option)}
          />
        ))}
      </ChipGroup>
      {kind === "point" && (
        <>
          <GroupHeading minor title={t("finder.kinds.channel")} />
          <ChipGroup label={t("finder.kinds.channel")}>
            {CHANNELS.map((id) => (
              <Chip
                key={id}
                label={labels.abbr(id)}
                spoken={labels.name(id)}
                selected={browsed === id}
                testID={`browse-${id}`}
                onPress={() => setBrowsed(id)}
              />
            ))}
          </ChipGroup>
        </>
      )}
      <GroupHeading minor title={t(`finder.kinds.${kind}`)} />
      <ChipGroup label={t(`finder.kinds.${kind}`)}>{choices[kind]()}</ChipGroup>
    </View>
  );
}
