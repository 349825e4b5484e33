import { useTranslation } from "react-i18next";
import { channelOf } from "@/lib/core/channels/channels";
import type { ChannelId } from "@/types/channel";

/** Describes a channel: "Hand Taiyin · Metal". */
export function useChannelFacts(): (channel: ChannelId) => string {
  const { t } = useTranslation();
  return (channel) => {
    const { limb, division, element } = channelOf(channel);
    return [
      t(`reference.limb.${limb}`, { division: t(`terms.division.${division}`) }),
      t(`terms.element.${element}`),
    ].join(" · ");
  };
}
