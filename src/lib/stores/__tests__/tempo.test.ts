import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, File, Paths } from "expo-file-system";
import * as fc from "fast-check";
import { clickTimesMs } from "@test/clickTimes";
import { audio, resetAudio } from "@test/stand-ins/audio";
import { installClickAsset } from "@test/stand-ins/clickAsset";
import { device } from "@test/stand-ins/device";
import { chooseTempo, startMetronome, stopMetronome, useMetronome, useTempo } from "../tempo.store";

const folder = new Directory(Paths.cache, "metronome");
const files = () => (folder.exists ? folder.list().map(({ uri }) => uri) : []);
const heldPlayers = () => audio.players.filter(({ released, removed }) => !released || !removed);
const setTempo = (bpm: number) => chooseTempo({ presetId: "custom", bpm });
const wait = (ms = 500) => jest.advanceTimersByTimeAsync(ms);

/** Counted in the file that the one live player is looping. */
async function heardBpm() {
  expect(heldPlayers()).toMatchObject([{ playing: true, loop: true }]);
  return clickTimesMs(await new File(heldPlayers()[0].uri).bytes()).length;
}

async function start() {
  startMetronome("Metronome");
  await wait();
}

function expectNothingLeft() {
  expect(useMetronome.getState().run).toBeNull();
  expect(heldPlayers()).toEqual([]);
  expect(audio.players.filter(({ playing, lockScreenTitle }) => playing || lockScreenTitle)).toEqual([]);
  expect(files()).toEqual([]);
}

let download: jest.Mock;

beforeEach(async () => {
  jest.useFakeTimers();
  download = installClickAsset();
  setTempo(60);
  await useTempo.load();
});

afterEach(stopMetronome);

test("the player is set up for a locked screen, and needs no timer to go on", async () => {
  await start();
  expect(await heardBpm()).toBe(60);
  expect(audio.mode).toEqual({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix",
  });
  expect(audio.players[0].lockScreenTitle).toBe("Metronome");
  expect(jest.getTimerCount()).toBe(0);
});

test("a burst of tempo changes makes one new loop, in the same player", async () => {
  await start();
  const replace = jest.spyOn(audio.players[0], "replace");
  for (let bpm = 61; bpm <= 90; bpm++) {
    setTempo(bpm);
    await wait(50);
  }
  await wait(5000);
  expect(await heardBpm()).toBe(90);
  expect(replace).toHaveBeenCalledTimes(1);
  expect(files()).toEqual([audio.players[0].uri]);
});

test("any order of starts, stops and tempos ends on the last tempo, and leaves nothing behind", async () => {
  const step = fc.record({
    action: fc.oneof(fc.constantFrom("start", "stop"), fc.integer({ min: 30, max: 240 })),
    microtasks: fc.nat(12),
    pauseMs: fc.constantFrom(0, 0, 0, 100, 200),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 12 }), async (steps) => {
      resetAudio();
      let [running, bpm] = [false, 60];
      setTempo(bpm);
      for (const { action, microtasks, pauseMs } of steps) {
        if (typeof action === "number") setTempo((bpm = action));
        else if ((running = action === "start")) startMetronome("Metronome");
        else stopMetronome();
        for (let turn = 0; turn < microtasks; turn++) await Promise.resolve();
        if (pauseMs) await wait(pauseMs);
        expect(heldPlayers().length).toBeLessThanOrEqual(Number(running));
      }
      await wait(5000);
      if (running) expect([await heardBpm(), files().length]).toEqual([bpm, 1]);
      stopMetronome();
      await wait(5000);
      expectNothingLeft();
      expect(useMetronome.getState().failed).toBe(false);
    }),
    { numRuns: 60 },
  );
});

test("a loop that a killed app left behind is deleted", async () => {
  folder.create({ idempotent: true });
  new File(folder, "loop-7.wav").write("old");
  await start();
  expect(files()).toEqual([audio.players[0].uri]);
});

test("a pause by the system ends the run, but a moment's silence does not", async () => {
  await start();
  const [player] = audio.players;
  player.report(false);
  await wait(300);
  player.report(true);
  await wait(5000);
  expect(await heardBpm()).toBe(60);

  player.report(false);
  await wait(5000);
  expectNothingLeft();
  expect(useMetronome.getState().failed).toBe(false);
});

test.each([
  ["the click cannot be read", () => download.mockRejectedValueOnce(new Error("missing"))],
  [
    "storage is full",
    () =>
      jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
        throw new Error("ENOSPC");
      }),
  ],
])("when %s the run fails, and the next start works", async (_cause, breakOnce) => {
  breakOnce();
  await start();
  expectNothingLeft();
  expect(useMetronome.getState().failed).toBe(true);

  await start();
  expect(await heardBpm()).toBe(60);
  expect(useMetronome.getState().failed).toBe(false);
});

test("an error from the player fails the run", async () => {
  await start();
  audio.players[0].report(false, "Source error");
  expectNothingLeft();
  expect(useMetronome.getState().failed).toBe(true);
});

test("the free edition stores no tempo", async () => {
  chooseTempo({ presetId: "LI", bpm: 108 });
  await start();
  expect(await heardBpm()).toBe(108);
  expect(await AsyncStorage.getItem("metronome")).toBeNull();
});

test("the paid edition stores its tempo, and a running metronome follows an import", async () => {
  device.edition = "paid";
  chooseTempo({ presetId: "PC", bpm: 176 });
  await start();
  expect(JSON.parse((await AsyncStorage.getItem("metronome"))!).entries).toEqual([
    { presetId: "PC", bpm: 176 },
  ]);

  useTempo.replacedBy({ presetId: "custom", bpm: 45 }).show();
  await wait();
  expect(await heardBpm()).toBe(45);
});
