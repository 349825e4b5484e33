import { isChannelId } from "@/lib/core/channels/channels";
import { presetOf } from "@/lib/core/metronome/presets";
import type { MetronomePrefs } from "@/types/settings";
import { useChannelLabel } from "./useChannelLabel";
import { useT } from "./useT";

/** Names a tempo after its preset's channel, or as a custom one. */
export function useTempoName(): (tempo: MetronomePrefs) => string {
  const t = useT();
  const labels = useChannelLabel();
  return (tempo) => {
    const id = presetOf(tempo)?.presetId;
    if (id === undefined) return t("metronome.custom");
    return isChannelId(id) ? labels.name(id) : t(`terms.vessel.${id}`);
  };
}
