import { defaultChannelHexagram, hexagramOf } from "@/lib/core/yijing/hexagrams";
import { useSetting } from "@/lib/stores/settings.store";
import type { ChannelId } from "@/types/channel";
import type { Hexagram } from "@/types/hexagram";

/** The hexagram that the practitioner gave a channel, or else the default. */
export function useChannelHexagram(channel: ChannelId): { hexagram: Hexagram; isChosen: boolean } {
  const chosen = useSetting("channelHexagrams")[channel];
  return chosen === undefined
    ? { hexagram: defaultChannelHexagram(channel), isChosen: false }
    : { hexagram: hexagramOf(chosen), isChosen: true };
}
