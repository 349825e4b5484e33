import { useContext, useLayoutEffect, useState, type ReactElement, type ReactNode } from "react";
import { createGate, GateContext, type Exposure } from "@/lib/exposure/gate";

/**
 * Around each route. Out of sight it does no work on a tap, and it catches up before it is painted again.
 * React's `Activity` would also drop its layout, and on phones its scroll position.
 */
export function Scene({ exposure, children }: { exposure: Exposure; children: ReactNode }): ReactElement {
  const outer = useContext(GateContext);
  const [gate] = useState(() => createGate(outer));
  useLayoutEffect(() => gate.expose(exposure), [gate, exposure]);
  return <GateContext value={gate}>{children}</GateContext>;
}
