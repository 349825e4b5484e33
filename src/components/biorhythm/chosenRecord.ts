import { useBirths } from "@/lib/stores/births.store";
import { changeSettings, useSetting } from "@/lib/stores/settings.store";
import type { BirthRecord } from "@/types/birth";

export function chooseRecord({ id }: BirthRecord): void {
  changeSettings({ biorhythmRecordId: id });
}

/** The record that the user picked, while it exists, or else the newest. */
export function useChosenRecord(): BirthRecord | undefined {
  const id = useSetting("biorhythmRecordId");
  return useBirths(({ value }) => value.find((record) => record.id === id) ?? value.at(-1));
}
