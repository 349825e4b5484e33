/** Looped sound on phones, which goes on while the screen is locked. */
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from "expo-audio";
import { Directory, File, Paths } from "expo-file-system";
import type { LoopPlayer, PlaybackEnd } from "@/types/audio";

/** The lock screen's controls need `doNotMix`, and without them Android ends the sound within minutes. */
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: "doNotMix",
} as const;

/** A player also reports silence for a moment while it changes files. */
const HALTED_AFTER_MS = 2000;

/** `title` names the sound on the lock screen. */
export function openLoopPlayer(title: string, onEnd: (end: PlaybackEnd) => void): LoopPlayer {
  const folder = new Directory(Paths.cache, "metronome");
  let player: AudioPlayer | null = null;
  let haltCheck: ReturnType<typeof setTimeout> | undefined;
  let filesWritten = 0;
  let closed = false;

  /** By listing, which also finds what a killed app left behind. */
  function deleteFiles(kept?: File): void {
    if (!folder.exists) return;
    for (const entry of folder.list()) if (entry.name !== kept?.name) entry.delete();
  }

  function onStatus({ error, playing }: AudioStatus): void {
    clearTimeout(haltCheck);
    if (closed) return;
    if (error) onEnd("failed");
    else if (!playing) {
      haltCheck = setTimeout(() => {
        if (!player?.playing && !player?.isBuffering) onEnd("halted");
      }, HALTED_AFTER_MS);
    }
  }

  return {
    async play(wav) {
      if (!player) await setAudioModeAsync(AUDIO_MODE);
      if (closed) return;
      folder.create({ idempotent: true });
      const file = new File(folder, `loop-${++filesWritten}.wav`);
      file.write(wav);
      // One player for all tempos: releasing one would take the next one's lock screen controls with it.
      if (player) player.replace({ uri: file.uri });
      else {
        player = createAudioPlayer({ uri: file.uri });
        player.addListener("playbackStatusUpdate", onStatus);
        player.loop = true;
        player.setActiveForLockScreen(true, { title }, { isLiveStream: true });
      }
      player.play();
      deleteFiles(file);
    },
    positionSeconds: () => (player?.playing ? player.currentTime : null),
    close() {
      closed = true;
      clearTimeout(haltCheck);
      player?.pause();
      player?.setActiveForLockScreen(false);
      // `remove` only takes the player off the module's list; `release` frees it.
      player?.remove();
      player?.release();
      player = null;
      deleteFiles();
    },
  };
}
