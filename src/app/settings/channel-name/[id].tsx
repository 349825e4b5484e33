import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ChannelNameForm } from "@/components/settings/ChannelNameForm";
import { NotFound } from "@/components/shell/NotFound";
import { isChannelId } from "@/lib/core/channels/channels";

export default function ChannelNameRoute(): ReactElement {
  const { id } = useLocalSearchParams();
  return isChannelId(id) ? <ChannelNameForm key={id} channel={id} /> : <NotFound />;
}
