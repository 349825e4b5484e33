/** Synthesises the metronome's click: two fading partials, like a wood block. */
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { BYTES_PER_SAMPLE, HEADER_BYTES, SAMPLE_RATE, silentWav } from "../../src/lib/core/metronome/wav";
import { PROJECT_ROOT } from "./writeData";

const SAMPLE_COUNT = Math.round(0.04 * SAMPLE_RATE);
const FULL_SCALE = 32_767;
const PARTIALS = [
  { hertz: 1250, level: 0.7, decaySeconds: 0.009 },
  { hertz: 2900, level: 0.28, decaySeconds: 0.004 },
];

const wav = silentWav(SAMPLE_COUNT);
const samples = new DataView(wav.buffer, HEADER_BYTES);
for (let index = 0; index < SAMPLE_COUNT; index++) {
  const seconds = index / SAMPLE_RATE;
  const level = PARTIALS.reduce(
    (sum, partial) =>
      sum +
      partial.level *
        Math.exp(-seconds / partial.decaySeconds) *
        Math.sin(2 * Math.PI * partial.hertz * seconds),
    0,
  );
  const fadeOut = 1 - index / SAMPLE_COUNT;
  samples.setInt16(index * BYTES_PER_SAMPLE, Math.round(level * fadeOut * FULL_SCALE), true);
}

writeFileSync(join(PROJECT_ROOT, "assets/sounds/click.wav"), wav);
console.log(`click.wav: ${wav.length} bytes`);
