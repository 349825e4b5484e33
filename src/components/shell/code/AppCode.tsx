import type { ReactNode } from "react";
import { SheetRehearsal } from "@/components/ui/SheetRehearsal";

/** Readies the code that Daily does without. A phone has it all, as bytecode that is read on first use. */
export function AppCode({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      {children}
      <SheetRehearsal />
    </>
  );
}
