import { useEffect } from "react";
import type { UnreadableCopy } from "@/lib/persistence/unreadable";
import { useBirths } from "@/lib/stores/births.store";
import { loadCopies, useCopies } from "@/lib/stores/unreadable.store";

export function useUnreadableCopies(): readonly UnreadableCopy[] {
  // Birth records are read last, and reading is what sets copies aside.
  const allRead = useBirths((state) => state.loaded);
  useEffect(() => {
    if (allRead) void loadCopies();
  }, [allRead]);
  return useCopies((state) => state.copies) ?? [];
}
