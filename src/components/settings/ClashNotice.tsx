import type { ReactElement } from "react";
import { Notice } from "@/components/ui/Notice";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import { clashingChannels } from "./channelWording";

/** Warns when a custom name or abbreviation has come to match another channel's. */
export function ClashNotice(): ReactElement | null {
  const t = useT();
  const { name, abbr } = useChannelLabel();
  const channels = [...new Set([abbr, name].flatMap(clashingChannels))];
  if (channels.length === 0) return null;
  const title = channels.map((channel) => `${name(channel)} (${abbr(channel)})`).join(" · ");
  return <Notice colour="caution" title={title} text={t("more.names.clash")} />;
}
