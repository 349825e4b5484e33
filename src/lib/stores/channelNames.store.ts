import { createPersistentStore } from "@/lib/persistence/createPersistentStore";
import { CHANNEL_NAMES } from "@/lib/persistence/recordTypes";
import type { ChannelId, ChannelName } from "@/types/channel";

export const useChannelNames = createPersistentStore(CHANNEL_NAMES);

/** Null returns the channel to the language's wording. Resolves to whether it was saved. */
export async function saveChannelName(
  channelId: ChannelId,
  wording: Omit<ChannelName, "channelId"> | null,
): Promise<boolean> {
  const entries = wording ? [{ channelId, ...wording }] : [];
  if (!entries.every(CHANNEL_NAMES.isEntry)) return false;
  return useChannelNames.commit((names) => [
    ...names.filter((entry) => entry.channelId !== channelId),
    ...entries,
  ]);
}
