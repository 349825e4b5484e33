import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { Glyph } from "@/components/ui/Glyph";
import { MenuRow } from "@/components/ui/MenuRow";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import type { ChannelId } from "@/types/channel";
import { ChannelBadge } from "./ChannelBadge";
import { useChannelFacts } from "./useChannelFacts";

interface ChannelRowProps {
  channel: ChannelId;
  /** Its page stands beside the row. */
  current?: boolean;
  onPress: (channel: ChannelId) => void;
  testID: string;
}

export function ChannelRow({ channel, current, onPress, testID }: ChannelRowProps): ReactElement {
  const labels = useChannelLabel();
  const factsOf = useChannelFacts();
  return (
    <MenuRow
      testID={testID}
      aria-current={current}
      leading={<ChannelBadge channel={channel} />}
      trailing={current ? <Glyph icon={Check} colour="brand" /> : undefined}
      title={labels.name(channel)}
      subtitle={factsOf(channel)}
      onPress={() => onPress(channel)}
    />
  );
}
