import { useRef, useState } from "react";

export interface FileTask {
  readonly busy: boolean;
  readonly problem: string | null;
  /** Runs a task that resolves to a problem or null. `failure` is the problem if it throws. */
  readonly run: (task: () => Promise<string | null>, failure: string) => void;
}

/** Runs one step of an export or import at a time. */
export function useFileTask(): FileTask {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  // State would let a second tap through before the next render.
  const running = useRef(false);

  const run: FileTask["run"] = async (task, failure) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(null);
    setProblem(await task().catch(() => failure));
    setBusy(false);
    running.current = false;
  };
  return { busy, problem, run };
}
