import { create } from "zustand";

interface SelectionState {
  /** Null follows the clock. Never stored: the app always opens on now. */
  readonly selectedMs: number | null;
}

/** Read it through `useMoment` and set it through `selectMoment`, which apply the edition's window. */
export const useSelection = create<SelectionState>(() => ({ selectedMs: null }));

export function showNow(): void {
  useSelection.setState({ selectedMs: null });
}
