/** Looped sound in the browser, through Web Audio: expo-audio's media element pauses at every seam. */
import { SAMPLE_RATE } from "@/lib/core/metronome/wav";
import type { LoopPlayer } from "@/types/audio";

/** Call it during a tap, or the browser keeps it silent. */
export function openLoopPlayer(): LoopPlayer {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  let loop: { source: AudioBufferSourceNode; startedAt: number; seconds: number } | null = null;
  let closed = false;
  return {
    async play(wav) {
      const buffer = await context.decodeAudioData(wav.buffer);
      if (closed) return;
      loop?.source.stop();
      const source = new AudioBufferSourceNode(context, { buffer, loop: true });
      source.connect(context.destination);
      source.start();
      loop = { source, startedAt: context.currentTime, seconds: buffer.duration };
    },
    positionSeconds: () =>
      loop && context.state === "running" ? (context.currentTime - loop.startedAt) % loop.seconds : null,
    close() {
      closed = true;
      void context.close();
    },
  };
}
