/** The five stored record types as one whole, for backups. */
import { isWritable, replaceTogether, type PersistentStore } from "@/lib/persistence/createPersistentStore";
import { DATA_KINDS } from "@/lib/persistence/recordTypes";
import { useBirths } from "./births.store";
import { useChannelNames } from "./channelNames.store";
import { useGroupOrders } from "./groupOrder.store";
import { useSettings } from "./settings.store";
import { useTempo } from "./tempo.store";
import type { DataKind, UserData } from "@/types/backup";

export const STORED_STORES: { readonly [Kind in DataKind]: PersistentStore<UserData[Kind]> } = {
  settings: useSettings,
  channelNames: useChannelNames,
  birthRecords: useBirths,
  groupOrders: useGroupOrders,
  metronome: useTempo,
};

/** Reads what the first paint depends on, and never rejects. Birth records may be many, and load after it. */
export async function loadPreferences(): Promise<void> {
  await Promise.all(DATA_KINDS.map((kind) => kind !== "birthRecords" && STORED_STORES[kind].load()));
}

/** False while some data is unread: an export would then lack it, and an import would destroy it. */
export function isAllDataRead(): boolean {
  return DATA_KINDS.every((kind) => isWritable(STORED_STORES[kind].getState()));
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
