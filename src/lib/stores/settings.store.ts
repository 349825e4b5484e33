import { createPersistentStore } from "@/lib/persistence/createPersistentStore";
import { SETTINGS } from "@/lib/persistence/recordTypes";
import type { Settings } from "@/types/settings";

export const useSettings = createPersistentStore(SETTINGS);

export function useSetting<Field extends keyof Settings>(field: Field): Settings[Field] {
  return useSettings(({ value }) => value[field]);
}

export function changeSettings(changes: Partial<Settings>): void {
  void useSettings.change((settings) => ({ ...settings, ...changes }));
}
