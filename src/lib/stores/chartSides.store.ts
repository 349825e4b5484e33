import { create } from "zustand";
import type { BirthText } from "@/lib/core/input/birth";
import type { SideId, SideSource } from "@/types/bazi";
import type { TimeMode } from "@/types/calendar";

interface Side {
  /** Goes along in a swap, so that a drawn chart is moved rather than drawn again. */
  readonly key: number;
  readonly source: SideSource | null;
  /** Null follows the app's time mode. */
  readonly mode: TimeMode | null;
  /** Typed and not yet applied. It is kept, so that closing the sheet loses nothing. */
  readonly typed?: BirthText;
}

const empty = (key: number): Side => ({ key, source: null, mode: null });

/** BaZi's two sides. Never stored, so the next launch shows nobody's birth. */
export const useSides = create<Readonly<Record<SideId, Side>>>(() => ({ A: empty(0), B: empty(1) }));

export function fillSide(id: SideId, source: SideSource): void {
  useSides.setState((sides) => ({ [id]: { ...sides[id], source, typed: undefined } }));
}

export function setSideMode(id: SideId, mode: TimeMode): void {
  useSides.setState((sides) => ({ [id]: { ...sides[id], mode } }));
}

export function keepTyped(id: SideId, typed: BirthText): void {
  useSides.setState((sides) => ({ [id]: { ...sides[id], typed } }));
}

export function clearSide(id: SideId): void {
  useSides.setState((sides) => ({ [id]: empty(sides[id].key) }));
}

export function swapSides(): void {
  useSides.setState(({ A, B }) => ({ A: B, B: A }));
}
