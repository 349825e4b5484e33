import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { MS_PER_MINUTE } from "@/lib/core/calendar/units";
import { useMetronome } from "@/lib/stores/tempo.store";

/** The longest wait between looks at the player, which bounds how late a new tempo is noticed. */
const LOOK_MS = 50;
/** A beat noticed later than this, as on returning to the screen, is let go. */
const LATE_MS = 150;

/** Calls back on each click while the screen is in front. It follows the player, so it cannot drift. */
export function useBeat(onBeat: () => void): void {
  const clicks = useMetronome(({ run }) => run?.clicks);
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let lastBeat = "";
      function look(): void {
        const sounding = clicks?.sounding();
        let waitMs = LOOK_MS;
        if (sounding) {
          const beatMs = MS_PER_MINUTE / sounding.bpm;
          const sinceMs = (sounding.beats % 1) * beatMs;
          const beat = `${sounding.bpm} ${Math.floor(sounding.beats) % sounding.bpm}`;
          if (beat !== lastBeat && sinceMs < LATE_MS) onBeat();
          lastBeat = beat;
          waitMs = Math.min(LOOK_MS, Math.ceil(beatMs - sinceMs));
        }
        timer = setTimeout(look, waitMs);
      }
      if (clicks) look();
      return () => clearTimeout(timer);
    }, [clicks, onBeat]),
  );
}
