import { channelOf } from "@/lib/core/channels/channels";
import { useT } from "@/lib/hooks/useT";
import type { ChannelId } from "@/types/channel";

/** Describes a channel: "Hand Taiyin · Metal". */
export function useChannelFacts(): (channel: ChannelId) => string {
  const t = useT();
  return (channel) => {
    const { limb, division, element } = channelOf(channel);
    return [
      t(`reference.limb.${limb}`, { division: t(`terms.division.${division}`) }),
      t(`terms.element.${element}`),
    ].join(" · ");
  };
}
