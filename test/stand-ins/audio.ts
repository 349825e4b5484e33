/** Stands in for expo-audio's player, after its Kotlin and Swift source. Its position follows the clock. */
type Listener = (status: { playing: boolean; error: string | null }) => void;

const LOOP_SECONDS = 60;

export class StandInPlayer {
  loop = false;
  playing = false;
  isBuffering = false;
  /** The module stops tracking it, but it can still sound. */
  removed = false;
  released = false;
  lockScreenTitle: string | null = null;
  uri: string;
  private startedMs = 0;
  private listeners: Listener[] = [];

  constructor({ uri }: { uri: string }) {
    this.uri = uri;
  }

  get currentTime() {
    this.assertAlive();
    return ((Date.now() - this.startedMs) / 1000) % LOOP_SECONDS;
  }

  addListener(_event: string, listener: Listener) {
    this.listeners.push(listener);
  }

  /** A change of state, made by the app or by the system. */
  report(playing: boolean, error: string | null = null) {
    this.assertAlive();
    this.playing = playing;
    this.listeners.forEach((listener) => listener({ playing, error }));
  }

  play() {
    this.startedMs = Date.now();
    this.report(true);
  }

  pause() {
    this.report(false);
  }

  replace({ uri }: { uri: string }) {
    this.uri = uri;
    this.report(false);
  }

  setActiveForLockScreen(active: boolean, metadata?: { title: string }) {
    this.assertAlive();
    this.lockScreenTitle = active ? (metadata?.title ?? "") : null;
  }

  remove() {
    this.removed = true;
  }

  release() {
    this.released = true;
  }

  private assertAlive() {
    if (this.released) throw new Error("The player has been released");
  }
}

export const audio = { players: [] as StandInPlayer[], mode: null as object | null };

export function resetAudio() {
  audio.players = [];
  audio.mode = null;
}

export function createAudioPlayer(source: { uri: string }) {
  const player = new StandInPlayer(source);
  audio.players.push(player);
  return player;
}

export async function setAudioModeAsync(mode: object) {
  audio.mode = mode;
}
