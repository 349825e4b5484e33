import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NotFound } from "@/components/shell/NotFound";
import { UpgradeSheet } from "@/components/paywall/UpgradeSheet";
import { ChannelHexagramSheet, FavourableHexagramSheet } from "@/components/yijing/HexagramSheets";
import { isChannelId } from "@/lib/core/channels/channels";
import { isChannelLocked } from "@/lib/edition";

/** Replaces a channel's hexagram, or without a channel chooses the favourable one. */
export default function HexagramRoute(): ReactElement {
  const { channel } = useLocalSearchParams();
  if (channel === undefined) return <FavourableHexagramSheet />;
  if (!isChannelId(channel)) return <NotFound />;
  if (isChannelLocked("yiJing", channel)) return <UpgradeSheet wanted="yiJing" />;
  return <ChannelHexagramSheet channel={channel} />;
}
