import { createStoredStore } from "@/lib/persistence/createStoredStore";
import { CHANNEL_NAMES } from "@/lib/persistence/recordTypes";

export const useChannelNames = createStoredStore(CHANNEL_NAMES);
