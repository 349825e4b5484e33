import type { DataKind } from "@/types/backup";
import { useT } from "./useT";

/** Names kinds of saved data for a warning's title: "Settings · Metronome". */
export function useKindNames(): (kinds: readonly DataKind[]) => string {
  const t = useT();
  return (kinds) => kinds.map((kind) => t(`storage.kind.${kind}`)).join(" · ");
}
