import { useMemo, type ReactElement } from "react";
import { ReorderableGroups } from "@/components/reorder/ReorderableGroups";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { titledGroup } from "@/components/reorder/titledGroup";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import type { ChannelId } from "@/types/channel";
import { FiveSystemsCard, OrganPairCard } from "./PairingCards";
import { CommandCard, EntryExitCard, TransportingCard } from "./PointCards";
import { SaAmCards } from "./SaAmCards";
import { useChannelFacts } from "./useChannelFacts";

/** In their default order. The ids are stored with the user's order. */
const GROUPS = [
  ["command", CommandCard],
  ["transporting", TransportingCard],
  ["entryExit", EntryExitCard],
  ["saAm", SaAmCards],
  ["fiveSystems", FiveSystemsCard],
  ["organPair", OrganPairCard],
] as const;

export function ChannelDetail({ channel }: { channel: ChannelId }): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  const factsOf = useChannelFacts();
  const groups = useMemo(
    () =>
      GROUPS.map(([id, Cards]) => titledGroup(id, t(`reference.group.${id}`), <Cards channel={channel} />)),
    [channel, t],
  );
  return (
    <ScreenFrame
      stacked
      scroll={false}
      title={labels.name(channel)}
      subtitle={`${labels.abbr(channel)} · ${factsOf(channel)}`}
    >
      <ReorderableGroups screen="channel" groups={groups} />
    </ScreenFrame>
  );
}
