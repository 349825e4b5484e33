import { useSyncExternalStore } from "react";
import { DATA_KINDS } from "@/lib/persistence/recordTypes";
import { STORED_STORES } from "@/lib/stores/userData";
import type { DataKind } from "@/types/backup";

function subscribe(onChange: () => void): () => void {
  const stops = DATA_KINDS.map((kind) => STORED_STORES[kind].subscribe(onChange));
  return () => stops.forEach((stop) => stop());
}

/** The kinds of saved data that pass a test of their store's state. */
export function useKindsWhere(test: (kind: DataKind) => boolean): DataKind[] {
  // As text, which stays equal while the kinds do.
  const text = useSyncExternalStore(subscribe, () => DATA_KINDS.filter(test).join());
  return text === "" ? [] : (text.split(",") as DataKind[]);
}
