import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { clashingChannels } from "./channelWording";

/** Warns when a custom abbreviation has come to match another channel's. */
export function ClashNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { name, abbr } = useChannelLabel();
  const channels = clashingChannels(abbr);
  if (channels.length === 0) return null;
  const title = channels.map((channel) => `${name(channel)} (${abbr(channel)})`).join(" · ");
  return <Notice tone="caution" title={title} text={t("more.names.clash")} />;
}
