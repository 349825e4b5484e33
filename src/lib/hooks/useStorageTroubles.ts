import { allowsWriting, type ReadTrouble } from "@/lib/persistence/readRecords";
import { STORED_STORES } from "@/lib/stores/userData";
import type { DataKind } from "@/types/backup";
import { useKindsWhere } from "./useKindsWhere";

type Trouble = ReadTrouble | "unsaved";

interface StorageTrouble {
  readonly trouble: Trouble;
  readonly kinds: readonly DataKind[];
}

function untoldTrouble(kind: DataKind): Trouble | null {
  const { trouble, unsaved, told } = STORED_STORES[kind].getState();
  if (told) return null;
  return unsaved && allowsWriting(trouble) ? "unsaved" : trouble;
}

function useTrouble(trouble: Trouble): StorageTrouble {
  return { trouble, kinds: useKindsWhere((kind) => untoldTrouble(kind) === trouble) };
}

/** What could not be read or saved, the worst first, less what the user has acknowledged. */
export function useStorageTroubles(): StorageTrouble[] {
  const all = [useTrouble("unsaved"), useTrouble("unavailable"), useTrouble("newer"), useTrouble("damaged")];
  return all.filter(({ kinds }) => kinds.length > 0);
}
