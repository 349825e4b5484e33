import type { ReactElement } from "react";
import { defaultChannelHexagram, hexagramOf } from "@/lib/core/yijing/hexagrams";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import { defaultSettings } from "@/lib/persistence/recordTypes";
import { changeSettings, useSetting } from "@/lib/stores/settings.store";
import type { ChannelId } from "@/types/channel";
import { HexagramPicker } from "./HexagramPicker";
import { useChannelHexagram } from "./useChannelHexagram";

export function FavourableHexagramSheet(): ReactElement {
  const t = useT();
  const standard = hexagramOf(defaultSettings().favourableHexagram);
  return (
    <HexagramPicker
      balancedFirst
      title={t("yijing.favourable")}
      selected={hexagramOf(useSetting("favourableHexagram"))}
      standard={standard}
      onPick={(hexagram) => changeSettings({ favourableHexagram: (hexagram ?? standard).number })}
    />
  );
}

export function ChannelHexagramSheet({ channel }: { channel: ChannelId }): ReactElement {
  const t = useT();
  const others = { ...useSetting("channelHexagrams") };
  delete others[channel];
  return (
    <HexagramPicker
      title={t("yijing.picker.channel", { name: useChannelLabel().name(channel) })}
      selected={useChannelHexagram(channel).hexagram}
      standard={defaultChannelHexagram(channel)}
      onPick={(hexagram) =>
        changeSettings({ channelHexagrams: hexagram ? { ...others, [channel]: hexagram.number } : others })
      }
    />
  );
}
