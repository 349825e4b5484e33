import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createQueue, writeEntries } from "./disk";
import { allowsWriting, readRecords, type ReadTrouble } from "./readRecords";
import type { RecordType } from "./recordTypes";

export interface StoredState<Value> {
  readonly value: Value;
  readonly loaded: boolean;
  readonly trouble: ReadTrouble | null;
  /** A change is in memory that storage does not have. */
  readonly unsaved: boolean;
}

interface StoredActions<Value> {
  /** Reads storage. Call it once at start. */
  load: () => Promise<void>;
  /** Shows the change at once and writes it through. For preferences, once loaded. */
  change: (update: (value: Value) => Value) => Promise<void>;
  /** Writes first, and shows the change only if that worked. Resolves to whether it did. */
  commit: (update: (value: Value) => Value) => Promise<boolean>;
}

export type StoredStore<Value> = UseBoundStore<StoreApi<StoredState<Value>>> & StoredActions<Value>;

/** A zustand store that writes one record type through to storage. */
export function createStoredStore<Value>(type: RecordType<Value>): StoredStore<Value> {
  const store = create<StoredState<Value>>(() => ({
    value: type.fromEntries([]),
    loaded: false,
    trouble: null,
    unsaved: false,
  }));
  const inTurn = createQueue();

  async function write(value: Value): Promise<boolean> {
    const { loaded, trouble } = store.getState();
    if (!loaded || !allowsWriting(trouble)) return false;
    return writeEntries(type.key, type.toEntries(value)).then(
      () => true,
      () => false,
    );
  }

  const actions: StoredActions<Value> = {
    load: () =>
      inTurn(async () => store.setState({ ...(await readRecords(type)), loaded: true, unsaved: false })),
    change: (update) => {
      store.setState(({ value }) => ({ value: update(value) }));
      return inTurn(async () => store.setState({ unsaved: !(await write(store.getState().value)) }));
    },
    commit: (update) =>
      inTurn(async () => {
        const value = update(store.getState().value);
        const written = await write(value);
        if (written) store.setState({ value, unsaved: false });
        return written;
      }),
  };
  return Object.assign(store, actions);
}
