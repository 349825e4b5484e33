import type { ReactElement } from "react";
import { View } from "react-native";
import { Label } from "@/components/ui/Label";
import { channelOf } from "@/lib/core/channels/channels";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import type { ChannelId } from "@/types/channel";

/** A channel's abbreviation, in its element's colour. */
export function ChannelBadge({ channel }: { channel: ChannelId }): ReactElement {
  const { element } = channelOf(channel);
  return (
    <View className={`min-h-9 min-w-11 items-center justify-center rounded-small px-1.5 bg-${element}/10`}>
      <Label variant="strong" colour={element} maxFontSizeMultiplier={1.2}>
        {useChannelLabel().abbr(channel)}
      </Label>
    </View>
  );
}
