import { useDeferredValue, type ReactNode } from "react";

/**
 * For content below the fold. It is drawn, and redrawn, after the rest has been painted, and gives
 * way to touches meanwhile. Keep text fields out of it: they would lag behind the keys.
 */
export function SecondPass({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
