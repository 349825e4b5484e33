import { readFileSync } from "node:fs";
import * as fc from "fast-check";
import { clickTimesMs, readWav } from "@test/clickTimes";
import { CHANNELS } from "@/constants/tradition";
import { clickLoop } from "../clickLoop";
import { presetOf, PRESETS } from "../presets";

const click = readFileSync("assets/sounds/click.wav");

/** How far the worst click lies from its place on an exact grid. */
const worstErrorMs = (times: number[], bpm: number) =>
  Math.max(...times.map((time, beat) => Math.abs(time - times[0] - (beat * 60_000) / bpm)));

test("the bundled sample is one short click in the loop's own format", () => {
  const { rate, samples } = readWav(click);
  expect(clickTimesMs(click)).toHaveLength(1);
  expect(samples.length / rate).toBeLessThan(0.05);
  expect(click.subarray(8, 40)).toEqual(Buffer.from(clickLoop(click, 60).subarray(8, 40)));
});

test("a loop is a minute of 22,050 Hz 16-bit mono PCM", () => {
  const loop = Buffer.from(clickLoop(click, 60));
  const header = "52494646 14602800 57415645 666d7420 10000000 0100 0100 22560000 44ac0000 0200 1000";
  expect(loop.toString("hex", 0, 44)).toBe(`${header} 64617461 f05f2800`.replaceAll(" ", ""));
  expect(loop.length).toBe(44 + 60 * 22_050 * 2);
});

test.each([
  [30, 5],
  [60, 10],
  [126, 21],
  [240, 40],
])("at %d BPM the audio has %d clicks in ten seconds", (bpm, clicks) => {
  expect(clickTimesMs(clickLoop(click, bpm)).filter((time) => time < 10_000)).toHaveLength(clicks);
});

test.each([
  [240, 5, 1200],
  [60, 10, 600],
])("%d BPM looped for %d minutes is %d clicks, without drift or a gap at a seam", (bpm, minutes, clicks) => {
  const times = clickTimesMs(clickLoop(click, bpm), minutes);
  expect(times).toHaveLength(clicks);
  expect(worstErrorMs(times, bpm)).toBeLessThan(0.05);
});

test("every tempo keeps to its grid across the seam", () => {
  fc.assert(
    fc.property(fc.integer({ min: 30, max: 240 }), (bpm) => {
      const times = clickTimesMs(clickLoop(click, bpm), 2);
      expect(times).toHaveLength(2 * bpm);
      expect(worstErrorMs(times, bpm)).toBeLessThan(0.05);
    }),
    { numRuns: 25 },
  );
});

test.each([29, 241, 60.5, NaN])("%d is refused as a tempo", (bpm) => {
  expect(() => clickLoop(click, bpm)).toThrow(RangeError);
});

test("there is a preset for every channel, and for Ren and Du", () => {
  expect(PRESETS.map(({ presetId }) => presetId)).toEqual([...CHANNELS, "ren", "du"]);
  expect(PRESETS.map(({ bpm }) => bpm).join(" ")).toBe(
    "126 108 132 132 126 120 112 120 176 152 120 108 104 104",
  );
});

test("a stored tempo is named after a preset only if it is that preset's", () => {
  expect(presetOf({ presetId: "HT", bpm: 126 })?.presetId).toBe("HT");
  expect(presetOf({ presetId: "HT", bpm: 90 })).toBeUndefined();
  expect(presetOf({ presetId: "constructor", bpm: 126 })).toBeUndefined();
});
