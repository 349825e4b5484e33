/** The five stored record types as one whole. */
import { merge } from "@/lib/backup/merge";
import { recordLimit } from "@/lib/edition";
import {
  isWritable,
  replaceTogether,
  type PersistentStore,
  type Replacement,
} from "@/lib/persistence/createPersistentStore";
import { DATA_KINDS } from "@/lib/persistence/recordTypes";
import { useBirths } from "./births.store";
import { useChannelNames } from "./channelNames.store";
import { useGroupOrders } from "./groupOrder.store";
import { useSettings } from "./settings.store";
import { useTempo } from "./tempo.store";
import type { Backup, DataKind, UserData } from "@/types/backup";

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

/** Storage may hold more of it than memory does, so it must not be written. */
export function isUnread(kind: DataKind): boolean {
  return !isWritable(STORED_STORES[kind].getState());
}

function valuesOf(kinds: readonly DataKind[]): Partial<UserData> {
  return Object.fromEntries(kinds.map((kind) => [kind, STORED_STORES[kind].getState().value]));
}

export function currentUserData(): UserData {
  return valuesOf(DATA_KINDS) as UserData;
}

/** What an export holds: no defaults in place of unread data, and every birth record that is sound. */
export function readableUserData(): Partial<UserData> {
  const hasBirths = useBirths.getState().value.length > 0;
  return valuesOf(DATA_KINDS.filter((kind) => !isUnread(kind) || (kind === "birthRecords" && hasBirths)));
}

function replacementsOf<Kind extends DataKind>(kind: Kind, value: UserData[Kind] | undefined): Replacement[] {
  return value ? [STORED_STORES[kind].replacedBy(value)] : [];
}

/** Writes the kinds that `update` gives, all or none, to storage and the app. Resolves to whether it did. */
export function updateUserData(update: (current: UserData) => Partial<UserData> | null): Promise<boolean> {
  return replaceTogether(() => {
    const data = update(currentUserData());
    return data && DATA_KINDS.flatMap((kind) => replacementsOf(kind, data[kind]));
  });
}

export function replaceUserData(data: Partial<UserData>): Promise<boolean> {
  return updateUserData(() => data);
}

export function addRecords(backup: Backup): Promise<boolean> {
  return updateUserData((current) => {
    const { data } = merge(current, backup);
    return data.birthRecords.length > recordLimit() ? null : data;
  });
}
