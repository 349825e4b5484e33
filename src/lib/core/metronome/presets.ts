import type { ChannelId } from "../../../types/channel";
import type { MetronomePrefs } from "../../../types/settings";

export interface Preset extends MetronomePrefs {
  readonly presetId: ChannelId | "ren" | "du";
}

/** The `presetId` of a tempo set by hand. */
export const CUSTOM_TEMPO = "custom";

/** Not confirmed against a published table, which the screen says; so they are credited to nobody. */
export const PRESETS: readonly Preset[] = [
  { presetId: "LU", bpm: 126 },
  { presetId: "LI", bpm: 108 },
  { presetId: "ST", bpm: 132 },
  { presetId: "SP", bpm: 132 },
  { presetId: "HT", bpm: 126 },
  { presetId: "SI", bpm: 120 },
  { presetId: "BL", bpm: 112 },
  { presetId: "KI", bpm: 120 },
  { presetId: "PC", bpm: 176 },
  { presetId: "SJ", bpm: 152 },
  { presetId: "GB", bpm: 120 },
  { presetId: "LR", bpm: 108 },
  { presetId: "ren", bpm: 104 },
  { presetId: "du", bpm: 104 },
];

/** None for a custom tempo, or where a backup pairs a preset with another tempo than its own. */
export function presetOf({ presetId, bpm }: MetronomePrefs): Preset | undefined {
  return PRESETS.find((preset) => preset.presetId === presetId && preset.bpm === bpm);
}
