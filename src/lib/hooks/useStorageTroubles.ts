import { useSyncExternalStore } from "react";
import type { PersistentState } from "@/lib/persistence/createPersistentStore";
import { allowsWriting, type ReadTrouble } from "@/lib/persistence/readRecords";
import { DATA_KINDS } from "@/lib/persistence/recordTypes";
import { STORED_STORES } from "@/lib/stores/userData";
import type { DataKind } from "@/types/backup";

export interface StorageTrouble {
  readonly kind: DataKind;
  readonly trouble: ReadTrouble | "unsaved";
}

function untoldTrouble({
  trouble,
  unsaved,
  told,
}: PersistentState<unknown>): StorageTrouble["trouble"] | null {
  if (told) return null;
  return unsaved && allowsWriting(trouble) ? "unsaved" : trouble;
}

function subscribe(onChange: () => void): () => void {
  const stops = DATA_KINDS.map((kind) => STORED_STORES[kind].subscribe(onChange));
  return () => stops.forEach((stop) => stop());
}

/** As text, which stays equal while the troubles do. */
function troublesText(): string {
  const all = DATA_KINDS.map((kind) => ({ kind, trouble: untoldTrouble(STORED_STORES[kind].getState()) }));
  return JSON.stringify(all.filter(({ trouble }) => trouble !== null));
}

/** What could not be read or saved, less what the user has acknowledged. */
export function useStorageTroubles(): StorageTrouble[] {
  return JSON.parse(useSyncExternalStore(subscribe, troublesText));
}
