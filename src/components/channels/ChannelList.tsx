import { router } from "expo-router";
import type { ReactElement } from "react";
import { COLUMN, ScreenFrame } from "@/components/shell/ScreenFrame";
import { MenuRow } from "@/components/ui/MenuRow";
import { RowList } from "@/components/ui/RowList";
import { CHANNELS } from "@/constants/tradition";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import type { ChannelId } from "@/types/channel";
import { ChannelBadge } from "./ChannelBadge";
import { useChannelFacts } from "./useChannelFacts";

function ChannelRow({ channel }: { channel: ChannelId }): ReactElement {
  return (
    <MenuRow
      testID={`channel-${channel}`}
      leading={<ChannelBadge channel={channel} />}
      title={useChannelLabel().name(channel)}
      subtitle={useChannelFacts()(channel)}
      onPress={() => router.navigate({ pathname: "/channel/[id]", params: { id: channel } })}
    />
  );
}

const renderRow = ({ item }: { item: ChannelId }): ReactElement => <ChannelRow channel={item} />;

/** The twelve channels in their order of flow. */
export function ChannelList(): ReactElement {
  const t = useT();
  return (
    <ScreenFrame scroll={false} title={t("common.tabs.channels")} subtitle={t("reference.inFlowOrder")}>
      <RowList data={CHANNELS} keyExtractor={String} renderItem={renderRow} contentContainerStyle={COLUMN} />
    </ScreenFrame>
  );
}
