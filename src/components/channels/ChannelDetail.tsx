import type { ReactElement } from "react";
import { View } from "react-native";
import { ChannelBadge } from "@/components/points/ChannelBadge";
import { useChannelFacts } from "@/components/points/useChannelFacts";
import { ReorderableGroups } from "@/components/reorder/ReorderableGroups";
import { titledGroup } from "@/components/reorder/titledGroup";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import { openChannel } from "@/lib/navigation/openChannel";
import type { ChannelId } from "@/types/channel";
import { FiveSystemsCard, OrganPairCard, type ChannelProps } from "./PairingCards";
import { CommandCard, EntryExitCard, TransportingCard } from "./PointCards";
import { SaAmCards } from "./SaAmCards";

/** In their default order. The ids are stored with the user's order. */
const GROUPS = [
  ["command", CommandCard],
  ["transporting", TransportingCard],
  ["entryExit", EntryExitCard],
  ["saAm", SaAmCards],
  ["fiveSystems", FiveSystemsCard],
  ["organPair", OrganPairCard],
] as const;

function ChannelGroups(props: ChannelProps): ReactElement {
  const t = useT();
  const groups = GROUPS.map(([id, Cards]) =>
    titledGroup(id, t(`reference.group.${id}`), <Cards {...props} />),
  );
  return <ReorderableGroups screen="channel" groups={groups} />;
}

/** A channel's page as a screen of its own. */
export function ChannelDetail({ channel }: { channel: ChannelId }): ReactElement {
  const labels = useChannelLabel();
  const factsOf = useChannelFacts();
  return (
    <ScreenFrame
      stacked
      scroll={false}
      title={labels.name(channel)}
      subtitle={`${labels.abbr(channel)} · ${factsOf(channel)}`}
    >
      <ChannelGroups channel={channel} onOpen={openChannel} />
    </ScreenFrame>
  );
}

/** A channel's page beside the list. */
export function ChannelPane({ channel, onOpen }: ChannelProps): ReactElement {
  const labels = useChannelLabel();
  const factsOf = useChannelFacts();
  return (
    <View testID="chosen-channel" className="flex-1">
      <View className="flex-row items-center gap-3 border-b border-divider px-3.5 py-2.5">
        <ChannelBadge channel={channel} />
        <View className="flex-1">
          <Label variant="figure" level={2}>
            {labels.name(channel)}
          </Label>
          <Footnote>{factsOf(channel)}</Footnote>
        </View>
      </View>
      <ChannelGroups channel={channel} onOpen={onOpen} />
    </View>
  );
}
