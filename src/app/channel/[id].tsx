import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ChannelDetail } from "@/components/channels/ChannelDetail";
import { NotFound } from "@/components/shell/NotFound";
import { isChannelId } from "@/lib/core/channels/channels";

export default function ChannelRoute(): ReactElement {
  const { id } = useLocalSearchParams();
  const channel = typeof id === "string" ? id.toUpperCase() : id;
  return isChannelId(channel) ? <ChannelDetail channel={channel} /> : <NotFound />;
}
