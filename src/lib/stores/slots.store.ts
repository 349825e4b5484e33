import { create } from "zustand";
import type { BirthText } from "@/lib/core/input/birth";
import type { SlotId, SlotSource } from "@/types/bazi";
import type { TimeMode } from "@/types/calendar";

interface Slot {
  /** Goes along in a swap, so that a drawn chart is moved rather than drawn again. */
  readonly key: number;
  readonly source: SlotSource | null;
  /** Null follows the app's time mode. */
  readonly mode: TimeMode | null;
  /** Typed and not yet applied. It is kept, so that closing the sheet loses nothing. */
  readonly typed?: BirthText;
}

const empty = (key: number): Slot => ({ key, source: null, mode: null });

/** BaZi's two slots. Never stored, so the next launch shows nobody's birth. */
export const useSlots = create<Readonly<Record<SlotId, Slot>>>(() => ({ A: empty(0), B: empty(1) }));

export function fillSlot(id: SlotId, source: SlotSource): void {
  useSlots.setState((slots) => ({ [id]: { ...slots[id], source, typed: undefined } }));
}

export function setSlotMode(id: SlotId, mode: TimeMode): void {
  useSlots.setState((slots) => ({ [id]: { ...slots[id], mode } }));
}

export function keepTyped(id: SlotId, typed: BirthText): void {
  useSlots.setState((slots) => ({ [id]: { ...slots[id], typed } }));
}

export function clearSlot(id: SlotId): void {
  useSlots.setState((slots) => ({ [id]: empty(slots[id].key) }));
}

export function swapSlots(): void {
  useSlots.setState(({ A, B }) => ({ A: B, B: A }));
}
