/**
 * AsyncStorage, with an all-or-nothing write of several keys. Call these one at a time.
 * That write first stores everything under one key, which is the commit; each key is then copied
 * into place. Until the copying is done, reads take the committed entries and writes finish it first.
 */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { unwrap, wrap } from "./envelope";

export type KeyedEntries = readonly [key: string, entries: readonly unknown[]];

const PENDING_KEY = "pendingImport";

const isKeyedEntries = (entry: unknown): entry is KeyedEntries =>
  Array.isArray(entry) && typeof entry[0] === "string" && Array.isArray(entry[1]);

/** A commit that was cut short never happened. */
function committedIn(pendingText: string): readonly KeyedEntries[] {
  const { entries, state } = unwrap(pendingText);
  return state === "whole" && entries.every(isKeyedEntries) ? entries : [];
}

async function copyIntoPlace(committed: readonly KeyedEntries[]): Promise<void> {
  for (const [key, entries] of committed) await AsyncStorage.setItem(key, wrap(entries));
  await AsyncStorage.removeItem(PENDING_KEY);
}

async function finishPending(): Promise<void> {
  const pendingText = await AsyncStorage.getItem(PENDING_KEY);
  if (pendingText !== null) await copyIntoPlace(committedIn(pendingText));
}

export async function readText(key: string): Promise<string | null> {
  const pendingText = await AsyncStorage.getItem(PENDING_KEY);
  if (pendingText === null) return AsyncStorage.getItem(key);
  // A later release's unfinished import may concern any key, so each reads as newer.
  if (unwrap(pendingText).state === "newer") return pendingText;
  const committed = committedIn(pendingText).find(([committedKey]) => committedKey === key);
  return committed ? wrap(committed[1]) : AsyncStorage.getItem(key);
}

export async function writeEntries(key: string, entries: readonly unknown[]): Promise<void> {
  await finishPending();
  await AsyncStorage.setItem(key, wrap(entries));
}

/** Resolves once the new data is committed; rejects with the old data untouched. */
export async function writeTogether(all: readonly KeyedEntries[]): Promise<void> {
  await finishPending();
  try {
    await AsyncStorage.setItem(PENDING_KEY, wrap(all));
  } catch (error) {
    // iOS keeps a value in memory even when writing it failed, and would serve it to the next read.
    await AsyncStorage.removeItem(PENDING_KEY);
    throw error;
  }
  await copyIntoPlace(all).catch(() => undefined);
}
