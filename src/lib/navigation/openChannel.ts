import { router } from "expo-router";
import type { ChannelId } from "@/types/channel";

export function openChannel(id: ChannelId): void {
  router.push({ pathname: "/channel/[id]", params: { id } });
}
