import type { StoreApi, UseBoundStore } from "zustand";
import { createScreenStore } from "@/lib/exposure/createScreenStore";
import { writeEntries, writeTogether, type KeyedEntries } from "./disk";
import { allowsWriting, readRecords, type ReadTrouble } from "./readRecords";
import type { RecordType } from "./recordTypes";
import { inTurn, succeeds } from "./turns";

export interface PersistentState<Value> {
  readonly value: Value;
  readonly loaded: boolean;
  readonly trouble: ReadTrouble | null;
  /** A change is in memory that storage does not have. */
  readonly unsaved: boolean;
  /** The user has closed the warning. Each failed change warns anew. */
  readonly told: boolean;
}

/** One store's part in `replaceTogether`. */
export interface Replacement {
  readonly stored: KeyedEntries;
  readonly isAllowed: () => boolean;
  readonly show: () => void;
}

interface StoredActions<Value> {
  /** Reads storage. Call it once at start. */
  load: () => Promise<void>;
  /** Shows the change at once and writes it through. For preferences, once loaded. */
  change: (update: (value: Value) => Value) => Promise<void>;
  /** Writes first, and shows the change only if that worked. Resolves to whether it did. */
  commit: (update: (value: Value) => Value) => Promise<boolean>;
  replacedBy: (value: Value) => Replacement;
  acknowledge: () => void;
}

export type PersistentStore<Value> = UseBoundStore<StoreApi<PersistentState<Value>>> & StoredActions<Value>;

/** Storage was read, and holds nothing that memory lacks and a write would lose. */
export function isWritable({ loaded, trouble }: PersistentState<unknown>): boolean {
  return loaded && allowsWriting(trouble);
}

/** A zustand store that writes one record type through to storage. */
export function createPersistentStore<Value>(type: RecordType<Value>): PersistentStore<Value> {
  const store = createScreenStore<PersistentState<Value>>(() => ({
    value: type.fromEntries([]),
    loaded: false,
    trouble: null,
    unsaved: false,
    told: false,
  }));

  async function read(): Promise<void> {
    store.setState({ ...(await readRecords(type)), loaded: true, unsaved: false, told: false });
  }

  async function write(value: Value): Promise<boolean> {
    return isWritable(store.getState()) && succeeds(writeEntries(type.key, type.toEntries(value)));
  }

  const actions: StoredActions<Value> = {
    load: () => inTurn(read),
    change: (update) => {
      store.setState(({ value }) => ({ value: update(value) }));
      return inTurn(async () => {
        const written = await write(store.getState().value);
        store.setState(written ? { unsaved: false } : { unsaved: true, told: false });
      });
    },
    commit: (update) =>
      inTurn(async () => {
        if (!store.getState().loaded) await read();
        const before = store.getState().value;
        const value = update(before);
        if (value === before) return true;
        const written = await write(value);
        if (written) store.setState({ value, unsaved: false });
        return written;
      }),
    replacedBy: (value) => ({
      stored: [type.key, type.toEntries(value)],
      isAllowed: () => isWritable(store.getState()),
      show: () => store.setState({ value, trouble: null, unsaved: false }),
    }),
    acknowledge: () => store.setState({ told: true }),
  };
  return Object.assign(store, actions);
}

/**
 * Replaces several stores' values in storage and on screen, all or none. Resolves to whether it did.
 * `prepare` runs once earlier writes are done, and gives null to call it off.
 */
export function replaceTogether(prepare: () => readonly Replacement[] | null): Promise<boolean> {
  return inTurn(async () => {
    const replacements = prepare();
    if (!replacements) return false;
    const written =
      replacements.every(({ isAllowed }) => isAllowed()) &&
      (await succeeds(writeTogether(replacements.map(({ stored }) => stored))));
    if (written) replacements.forEach(({ show }) => show());
    return written;
  });
}
