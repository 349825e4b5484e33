import { useState, type ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Segments } from "@/components/ui/Segments";
import { CHANNELS, VESSELS } from "@/constants/tradition";
import { pointOf } from "@/lib/core/channels/points";
import { findablePoints, type Target } from "@/lib/core/methods/targets";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useSchool } from "@/lib/hooks/useSchool";
import { useT } from "@/lib/hooks/useT";
import type { ChannelId } from "@/types/channel";
import type { School } from "@/types/school";
import { useFinderWords } from "../useFinderWords";

const KINDS = ["point", "channel", "vessel"] as const;

function targetsOf(kind: Target["kind"], channel: ChannelId, school: School): Target[] {
  if (kind === "point") return findablePoints(channel, school).map((id) => ({ kind, id }));
  return kind === "channel" ? CHANNELS.map((id) => ({ kind, id })) : VESSELS.map((id) => ({ kind, id }));
}

interface TargetPickerProps {
  targets: readonly Target[];
  onPick: (target: Target) => void;
}

/** A point in two taps, by way of its channel; a channel or a vessel in one. */
export function TargetPicker({ targets, onPick }: TargetPickerProps): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  const words = useFinderWords();
  const school = useSchool();
  const last = targets.at(-1);
  const [kind, setKind] = useState(last?.kind ?? "point");
  const [browsed, setBrowsed] = useState<ChannelId>(
    last?.kind === "point" ? pointOf(last.id).channelId : "LU",
  );
  return (
    <>
      <Segments
        label={t("finder.lookFor")}
        options={KINDS.map((value) => ({
          value,
          label: t(`finder.kinds.${value}`),
          testID: `kind-${value}`,
        }))}
        selected={kind}
        onSelect={setKind}
      />
      {kind === "point" && (
        <>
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
          <GroupHeading minor title={labels.name(browsed)} />
        </>
      )}
      <ChipGroup label={t(`finder.kinds.${kind}`)}>
        {targetsOf(kind, browsed, school).map((target) => (
          <Chip
            key={target.id}
            label={words.target(target)}
            selected={targets.some(({ id }) => id === target.id)}
            testID={`target-${target.id}`}
            onPress={() => onPick(target)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
