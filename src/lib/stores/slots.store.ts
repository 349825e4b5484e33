import { create } from "zustand";
import type { BirthText } from "@/lib/core/input/birth";
import type { SlotId, SlotSource } from "@/types/bazi";
import type { TimeMode } from "@/types/calendar";

interface Slot {
  readonly source: SlotSource | null;
  /** Null follows the app's time mode. */
  readonly mode: TimeMode | null;
  /** Typed and not yet applied. It is kept, so that closing the sheet loses nothing. */
  readonly typed?: BirthText;
}

const EMPTY: Slot = { source: null, mode: null };

/** BaZi's two slots. Never stored, so the next launch shows nobody's birth. */
export const useSlots = create<Readonly<Record<SlotId, Slot>>>(() => ({ A: EMPTY, B: EMPTY }));

export function fillSlot(id: SlotId, source: SlotSource): void {
  useSlots.setState((slots) => ({ [id]: { source, mode: slots[id].mode } }));
}

export function setSlotMode(id: SlotId, mode: TimeMode): void {
  useSlots.setState((slots) => ({ [id]: { ...slots[id], mode } }));
}

export function keepTyped(id: SlotId, typed: BirthText): void {
  useSlots.setState((slots) => ({ [id]: { ...slots[id], typed } }));
}

export function clearSlot(id: SlotId): void {
  useSlots.setState({ [id]: EMPTY });
}

export function swapSlots(): void {
  useSlots.setState(({ A, B }) => ({ A: B, B: A }));
}
