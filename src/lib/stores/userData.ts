/** The five stored record types as one whole, for backups. */
import { isWritable, replaceTogether } from "@/lib/persistence/createPersistentStore";
import { useBirths } from "./births.store";
import { useChannelNames } from "./channelNames.store";
import { useGroupOrders } from "./groupOrder.store";
import { useSettings } from "./settings.store";
import { useTempo } from "./tempo.store";
import type { UserData } from "@/types/backup";

const STORED_STORES = [useSettings, useChannelNames, useBirths, useGroupOrders, useTempo] as const;

/** False while some data is unread: an export would then lack it, and an import would destroy it. */
export function isAllDataRead(): boolean {
  return STORED_STORES.every((store) => isWritable(store.getState()));
}

export function currentUserData(): UserData {
  return {
    settings: useSettings.getState().value,
    channelNames: useChannelNames.getState().value,
    birthRecords: useBirths.getState().value,
    groupOrders: useGroupOrders.getState().value,
    metronome: useTempo.getState().value,
  };
}

/** All or nothing, in storage and in the running app. Resolves to whether it happened. */
export function replaceUserData(data: UserData): Promise<boolean> {
  return replaceTogether([
    useSettings.replacedBy(data.settings),
    useChannelNames.replacedBy(data.channelNames),
    useBirths.replacedBy(data.birthRecords),
    useGroupOrders.replacedBy(data.groupOrders),
    useTempo.replacedBy(data.metronome),
  ]);
}
