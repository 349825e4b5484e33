import { create, useStore, type StoreApi } from "zustand";
import { startClicks, type Clicks } from "@/lib/device/clicks";
import { isLocked } from "@/lib/edition";
import { createPersistentStore } from "@/lib/persistence/createPersistentStore";
import { METRONOME } from "@/lib/persistence/recordTypes";
import type { MetronomePrefs } from "@/types/settings";

/** The remembered tempo. Screens read `useChosenTempo`. */
export const useTempo = createPersistentStore(METRONOME);

/** The free edition's tempo, which lasts until the app closes. */
const unsavedTempo = create(() => ({ value: METRONOME.fromEntries([]) }));

type TempoSource = Omit<StoreApi<{ readonly value: MetronomePrefs }>, "setState">;

const tempoSource = (): TempoSource => (isLocked("metronome") ? unsavedTempo : useTempo);

export function useChosenTempo(): MetronomePrefs {
  return useStore(tempoSource(), ({ value }) => value);
}

export function chooseTempo({ presetId, bpm }: MetronomePrefs): void {
  if (isLocked("metronome")) unsavedTempo.setState({ value: { presetId, bpm } });
  else void useTempo.change(() => ({ presetId, bpm }));
}

interface MetronomeState {
  /** Null while it is stopped. */
  readonly run: { readonly clicks: Clicks; readonly unsubscribe: () => void } | null;
  /** The last run ended because the sound could not be played. */
  readonly failed: boolean;
}

export const useMetronome = create<MetronomeState>(() => ({ run: null, failed: false }));

/** Clicks at the chosen tempo, following it wherever it is changed. `title` is for the lock screen. */
export function startMetronome(title: string): void {
  if (useMetronome.getState().run) return;
  const source = tempoSource();
  const clicks = startClicks(source.getState().value.bpm, title, (end) => {
    stopMetronome();
    useMetronome.setState({ failed: end === "failed" });
  });
  const unsubscribe = source.subscribe(({ value }) => clicks.setTempo(value.bpm));
  useMetronome.setState({ run: { clicks, unsubscribe }, failed: false });
}

export function stopMetronome(): void {
  const { run } = useMetronome.getState();
  useMetronome.setState({ run: null });
  run?.unsubscribe();
  run?.clicks.stop();
}
