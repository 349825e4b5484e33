import { useRef, useState } from "react";
import { useT } from "@/lib/hooks/useT";
import { isAllDataRead } from "@/lib/stores/userData";
import { useBirths } from "@/lib/stores/births.store";

interface BackupTask {
  readonly disabled: boolean;
  readonly problem: string | null;
  /** Runs a task that resolves to a problem or null. `failure` is the problem if it throws. */
  readonly run: (task: () => Promise<string | null>, failure: string) => Promise<void>;
}

/** Runs one export or import step at a time, and none while saved data is unread. */
export function useBackupTask(): BackupTask {
  const t = useT();
  const loaded = useBirths((state) => state.loaded);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  // State would let a second tap through before the next render.
  const running = useRef(false);

  const run: BackupTask["run"] = async (task, failure) => {
    if (running.current) return;
    if (!isAllDataRead()) return setProblem(t("backup.unread"));
    running.current = true;
    setBusy(true);
    setProblem(null);
    setProblem(await task().catch(() => failure));
    setBusy(false);
    running.current = false;
  };
  return { disabled: busy || !loaded, problem, run };
}
