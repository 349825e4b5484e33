import { MAX_BPM, MIN_BPM } from "../../../constants/limits";
import { BYTES_PER_SAMPLE, HEADER_BYTES, SAMPLE_RATE, silentWav } from "./wav";

const SAMPLES_PER_MINUTE = 60 * SAMPLE_RATE;

/**
 * One minute of clicks as a WAV file. Timers stop when the screen locks, but a player loops on.
 * A minute holds a whole number of beats at every tempo, so the loop's seam falls on a beat.
 */
export function clickLoop(clickWav: Uint8Array, bpm: number): Uint8Array<ArrayBuffer> {
  if (!Number.isInteger(bpm) || bpm < MIN_BPM || bpm > MAX_BPM) {
    throw new RangeError(`Not a whole tempo from ${MIN_BPM} to ${MAX_BPM}: ${bpm}`);
  }
  const click = clickWav.subarray(HEADER_BYTES);
  const loop = silentWav(SAMPLES_PER_MINUTE);
  for (let beat = 0; beat < bpm; beat++) {
    loop.set(click, HEADER_BYTES + Math.round((beat * SAMPLES_PER_MINUTE) / bpm) * BYTES_PER_SAMPLE);
  }
  return loop;
}
