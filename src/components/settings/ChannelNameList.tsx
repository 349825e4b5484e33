import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Label } from "@/components/ui/Label";
import { MenuRow } from "@/components/ui/MenuRow";
import { CHANNELS } from "@/constants/tradition";
import { channelOf } from "@/lib/core/channels/channels";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useChannelNames } from "@/lib/stores/channelNames.store";
import { ClashNotice } from "./ClashNotice";

export function ChannelNameList(): ReactElement {
  const { t } = useTranslation();
  const labels = useChannelLabel();
  const custom = useChannelNames(({ value }) => value);
  return (
    <>
      <ClashNotice />
      <Label tone="inkSoft">{t("more.names.intro")}</Label>
      <View className="gap-2">
        {CHANNELS.map((id) => {
          const standard = { name: t(`terms.channel.name.${id}`), abbr: t(`terms.channel.abbr.${id}`) };
          const isCustom = custom.some(({ channelId }) => channelId === id);
          return (
            <MenuRow
              key={id}
              testID={`channel-name-${id}`}
              leading={
                <View className="min-h-9 min-w-11 items-center justify-center rounded-small bg-wash px-1.5">
                  <Label variant="strong" tone={channelOf(id).element}>
                    {labels.abbr(id)}
                  </Label>
                </View>
              }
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
