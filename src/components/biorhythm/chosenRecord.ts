import { create } from "zustand";
import { useBirths } from "@/lib/stores/births.store";
import type { BirthRecord } from "@/types/birth";

const useChosenId = create<string | null>(() => null);

export function chooseRecord({ id }: BirthRecord): void {
  useChosenId.setState(id, true);
}

/** The record that the user picked, while it exists, or else the newest. */
export function useChosenRecord(): BirthRecord | undefined {
  const id = useChosenId();
  return useBirths(({ value }) => value.find((record) => record.id === id) ?? value.at(-1));
}
