import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ChannelBadge } from "@/components/points/ChannelBadge";
import { Label } from "@/components/ui/Label";
import { MenuRow } from "@/components/ui/MenuRow";
import { CHANNELS } from "@/constants/tradition";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import { useChannelNames } from "@/lib/stores/channelNames.store";
import { ClashNotice } from "./ClashNotice";

export function ChannelNameList(): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  const custom = useChannelNames(({ value }) => value);
  return (
    <>
      <ClashNotice />
      <Label colour="inkSoft">{t("more.names.intro")}</Label>
      <View className="gap-2">
        {CHANNELS.map((id) => {
          const standard = { name: t(`terms.channel.name.${id}`), abbr: t(`terms.channel.abbr.${id}`) };
          const isCustom = custom.some(({ channelId }) => channelId === id);
          return (
            <MenuRow
              key={id}
              testID={`channel-name-${id}`}
              leading={<ChannelBadge channel={id} />}
              title={labels.name(id)}
              subtitle={isCustom ? t("more.names.standard", standard) : undefined}
              onPress={() => router.navigate({ pathname: "/settings/channel-name/[id]", params: { id } })}
            />
          );
        })}
      </View>
    </>
  );
}
