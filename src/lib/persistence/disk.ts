/**
 * AsyncStorage, one operation at a time, with an all-or-nothing write of several keys.
 * That write first stores everything under one key, which is the commit; each key is then copied
 * into place. Until the copying is done, reads take the committed entries and writes finish it first.
 */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { parseJson, wrap } from "./envelope";

export type EntriesByKey = Readonly<Record<string, readonly unknown[]>>;

const PENDING_KEY = "pendingImport";

/** Runs tasks one after another, whether or not the last one failed. */
export function createQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

const inTurn = createQueue();

/** A commit that was cut short is not JSON, and never happened. */
async function readPending(): Promise<EntriesByKey | null> {
  const text = await AsyncStorage.getItem(PENDING_KEY);
  if (text === null) return null;
  const pairs = Object.entries(parseJson(text) ?? {});
  return Object.fromEntries(pairs.filter(([, entries]) => Array.isArray(entries)));
}

async function finishPending(): Promise<void> {
  const pending = await readPending();
  if (!pending) return;
  for (const [key, entries] of Object.entries(pending)) await AsyncStorage.setItem(key, wrap(entries));
  await AsyncStorage.removeItem(PENDING_KEY);
}

export function readText(key: string): Promise<string | null> {
  return inTurn(async () => {
    const committed = (await readPending())?.[key];
    return committed ? wrap(committed) : AsyncStorage.getItem(key);
  });
}

export function writeEntries(key: string, entries: readonly unknown[]): Promise<void> {
  return inTurn(async () => {
    await finishPending();
    await AsyncStorage.setItem(key, wrap(entries));
  });
}

/** Resolves once the new data is committed; rejects with the old data untouched. */
export function writeTogether(entriesByKey: EntriesByKey): Promise<void> {
  return inTurn(async () => {
    await finishPending();
    await AsyncStorage.setItem(PENDING_KEY, JSON.stringify(entriesByKey));
    await finishPending().catch(() => undefined);
  });
}

/** Sets unreadable text aside under a key of its own, once, without replacing what was set aside before. */
export function keepAside(key: string, text: string): Promise<void> {
  return inTurn(async () => {
    for (let copy = 1; ; copy++) {
      const asideKey = `${key}.unreadable.${copy}`;
      const kept = await AsyncStorage.getItem(asideKey);
      if (kept === text) return;
      if (kept === null) return AsyncStorage.setItem(asideKey, text);
    }
  });
}
