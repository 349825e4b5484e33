import clickAsset from "@assets/sounds/click.wav";
import { clickLoop } from "@/lib/core/metronome/clickLoop";
import type { PlaybackEnd } from "@/types/audio";
import { openLoopPlayer } from "./loopPlayer";
import { readAsset } from "./readAsset";

export interface Sounding {
  readonly bpm: number;
  /** Since the loop's start, with the fraction of the present beat. */
  readonly beats: number;
}

/** One run of the metronome, from start to stop. */
export interface Clicks {
  readonly setTempo: (bpm: number) => void;
  /** What can be heard now; null during silence. */
  readonly sounding: () => Sounding | null;
  readonly stop: () => void;
}

/** Taps on plus or minus in quick succession make one new loop. */
const SETTLE_MS = 200;

/** `onEnd` is told when the sound ended other than by `stop`, which the caller then still calls. */
export function startClicks(bpm: number, title: string, onEnd: (end: PlaybackEnd) => void): Clicks {
  const player = openLoopPlayer(title, onEnd);
  let click: Uint8Array | undefined;
  let wantedBpm = bpm;
  let playingBpm: number | null = null;
  let lastChange = Promise.resolve();
  let settling: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function playWanted(): Promise<void> {
    click ??= await readAsset(clickAsset);
    const nextBpm = wantedBpm;
    if (stopped || nextBpm === playingBpm) return;
    await player.play(clickLoop(click, nextBpm));
    playingBpm = nextBpm;
  }

  function queueChange(): void {
    lastChange = lastChange.then(playWanted).catch(() => {
      if (!stopped) onEnd("failed");
    });
  }

  queueChange();
  return {
    setTempo(nextBpm) {
      wantedBpm = nextBpm;
      clearTimeout(settling);
      settling = setTimeout(queueChange, SETTLE_MS);
    },
    sounding() {
      const seconds = player.positionSeconds();
      if (seconds === null || playingBpm === null) return null;
      return { bpm: playingBpm, beats: (seconds * playingBpm) / 60 };
    },
    stop() {
      stopped = true;
      clearTimeout(settling);
      player.close();
    },
  };
}
