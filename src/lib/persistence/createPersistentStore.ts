import { create, type StoreApi, type UseBoundStore } from "zustand";
import { writeEntries, writeTogether, type KeyedEntries } from "./disk";
import { allowsWriting, readRecords, type ReadTrouble } from "./readRecords";
import type { RecordType } from "./recordTypes";

export interface PersistentState<Value> {
  readonly value: Value;
  readonly loaded: boolean;
  readonly trouble: ReadTrouble | null;
  /** A change is in memory that storage does not have. */
  readonly unsaved: boolean;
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
}

export type PersistentStore<Value> = UseBoundStore<StoreApi<PersistentState<Value>>> & StoredActions<Value>;

let lastTask: Promise<unknown> = Promise.resolve();

/** All stores share one queue, so that no write falls into the middle of an import. */
function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(task);
  lastTask = result.catch(() => undefined);
  return result;
}

const succeeds = (write: Promise<void>): Promise<boolean> =>
  write.then(
    () => true,
    () => false,
  );

/** Storage was read, and holds nothing that memory lacks and a write would lose. */
export function isWritable({ loaded, trouble }: PersistentState<unknown>): boolean {
  return loaded && allowsWriting(trouble);
}

/** A zustand store that writes one record type through to storage. */
export function createPersistentStore<Value>(type: RecordType<Value>): PersistentStore<Value> {
  const store = create<PersistentState<Value>>(() => ({
    value: type.fromEntries([]),
    loaded: false,
    trouble: null,
    unsaved: false,
  }));

  async function read(): Promise<void> {
    store.setState({ ...(await readRecords(type)), loaded: true, unsaved: false });
  }

  async function write(value: Value): Promise<boolean> {
    return isWritable(store.getState()) && succeeds(writeEntries(type.key, type.toEntries(value)));
  }

  const actions: StoredActions<Value> = {
    load: () => inTurn(read),
    change: (update) => {
      store.setState(({ value }) => ({ value: update(value) }));
      return inTurn(async () => store.setState({ unsaved: !(await write(store.getState().value)) }));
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
  };
  return Object.assign(store, actions);
}

/** Replaces several stores' values in storage and on screen, all or none. Resolves to whether it did. */
export function replaceTogether(replacements: readonly Replacement[]): Promise<boolean> {
  return inTurn(async () => {
    const written =
      replacements.every(({ isAllowed }) => isAllowed()) &&
      (await succeeds(writeTogether(replacements.map(({ stored }) => stored))));
    if (written) replacements.forEach(({ show }) => show());
    return written;
  });
}
