/** Loops one WAV file at a time. Phones and the browser each have their own. */
export interface LoopPlayer {
  /** Loops this file from its start, in place of the last. Wait for one call before the next. */
  readonly play: (wav: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** How far into the loop the sound is; null while it is silent. */
  readonly positionSeconds: () => number | null;
  /** Silences it for good and frees what it holds, also during a `play`. */
  readonly close: () => void;
}

/** Halted: the system stopped the sound, for a call or from the lock screen. */
export type PlaybackEnd = "halted" | "failed";
