import AsyncStorage from "@react-native-async-storage/async-storage";
import * as fc from "fast-check";
import { PAID_RECORD_LIMIT } from "@/constants/limits";
import { currentUserData, isUnread, replaceUserData, STORED_STORES } from "@/lib/stores/userData";
import { useBirths } from "@/lib/stores/births.store";
import { useSettings } from "@/lib/stores/settings.store";
import { useTempo } from "@/lib/stores/tempo.store";
import type { UserData } from "@/types/backup";
import FIRST_TEXTS from "@test/fixtures/stored-v1.json";
import { largestData, SAMPLE_DATA } from "@test/fixtures/userData";
import {
  dieAtWrite,
  failReadsOf,
  fillDisk,
  mendStorage,
  storedTexts,
  storeTexts,
} from "@test/stand-ins/faultyStorage";
import type { PersistentStore } from "../createPersistentStore";
import { wrap } from "../envelope";

type Key = keyof UserData;

const STORED = { ...FIRST_TEXTS, settings: wrap(Object.entries(SAMPLE_DATA.settings)) };
const STORES = STORED_STORES as Record<Key, PersistentStore<unknown>>;
const KEYS = Object.keys(STORES) as Key[];
/** Differs from the sample under every key. */
const IMPORTED = largestData(2);

async function restart() {
  mendStorage();
  await loadAll();
}
const loadAll = () => Promise.all(KEYS.map((key) => STORES[key].load()));
const troubles = () => KEYS.map((key) => STORES[key].getState().trouble).filter(Boolean);
const othersThan = (key: Key, data: UserData) => ({ ...data, [key]: undefined });

beforeEach(() => storeTexts(STORED));
afterEach(mendStorage);

test("version 1 texts are read, and written again to the byte beside the new settings", async () => {
  await storeTexts(FIRST_TEXTS);
  await restart();
  expect(currentUserData()).toEqual(SAMPLE_DATA);
  expect(troubles()).toEqual([]);
  await AsyncStorage.clear();
  await replaceUserData(SAMPLE_DATA);
  expect(await storedTexts()).toEqual(STORED);
});

test("a first start writes nothing", async () => {
  await AsyncStorage.clear();
  await restart();
  expect(currentUserData()).toMatchObject({ birthRecords: [], settings: { timeMode: "clock" } });
  expect(await storedTexts()).toEqual({});
});

describe.each(KEYS)("under the key %s", (key) => {
  const store = STORES[key];

  test.each([
    ["binary noise", "\u0000\u0001\ufffd"],
    ["JSON of another shape", '{"version":{"valueOf":1,"toString":1}}'],
    ["null", "null"],
    ["entries of another shape", '{"version":1,"entries":[null,7,[{"toString":1},1],{}]}'],
    ["half a text", STORED[key].slice(0, STORED[key].length / 2)],
  ])("%s is set aside, and outlives the next save", async (_, text) => {
    await storeTexts({ [key]: text });
    await restart();
    await restart();
    expect(troubles()).toEqual(["damaged"]);
    expect(othersThan(key, currentUserData())).toEqual(othersThan(key, SAMPLE_DATA));
    expect(await store.commit(() => SAMPLE_DATA[key])).toBe(true);
    expect(await storedTexts()).toEqual({ ...STORED, [`${key}.unreadable.1`]: text });
  });

  test.each<[string, string, () => unknown, string]>([
    ["a newer version", STORED[key].replace(":1,", ":2,"), () => null, "newer"],
    ["half of a newer version", STORED[key].replace(":1,", ":2,").slice(0, 40), () => null, "newer"],
    ["a text whose read throws", STORED[key], () => failReadsOf(key), "unavailable"],
    ["damage that cannot be set aside", STORED[key].slice(0, -2), () => fillDisk(), "unavailable"],
  ])("%s is never written over, by a save or an import", async (_, text, fault, trouble) => {
    await storeTexts({ [key]: text });
    fault();
    await loadAll();
    mendStorage();
    expect(troubles()).toEqual([trouble]);
    expect(KEYS.filter(isUnread)).toEqual([key]);
    expect(await store.commit(() => IMPORTED[key])).toBe(false);
    expect(await replaceUserData(IMPORTED)).toBe(false);
    await store.change(() => IMPORTED[key]);
    expect(store.getState().unsaved).toBe(true);
    expect(await storedTexts()).toEqual({ ...STORED, [key]: text });
  });

  test("a full disk is reported, and the change is stored once there is room", async () => {
    await restart();
    fillDisk();
    expect(await store.commit(() => IMPORTED[key])).toBe(false);
    expect(store.getState()).toMatchObject({ value: SAMPLE_DATA[key], unsaved: false });
    await store.change(() => IMPORTED[key]);
    expect(store.getState()).toMatchObject({ value: IMPORTED[key], unsaved: true });
    expect(await storedTexts()).toEqual(STORED);
    mendStorage();
    await store.change((value) => value);
    await restart();
    expect(store.getState().value).toEqual(IMPORTED[key]);
  });
});

test("a second damage does not replace the first copy", async () => {
  for (const text of ["first", "second"]) {
    await storeTexts({ metronome: text });
    await restart();
  }
  expect(await storedTexts()).toMatchObject({
    "metronome.unreadable.1": "first",
    "metronome.unreadable.2": "second",
  });
});

test("wherever the births are cut off, exactly the whole records before the cut are kept", async () => {
  const text = STORED.birthRecords;
  const recordEnds = [...text.matchAll(/Z"\]/g)].map(({ index }) => index + 3);
  for (let cut = 1; cut < text.length; cut++) {
    await AsyncStorage.clear();
    await storeTexts({ birthRecords: text.slice(0, cut) });
    await useBirths.load();
    const whole = recordEnds.filter((end) => end <= cut).length;
    expect(useBirths.getState()).toMatchObject({
      value: SAMPLE_DATA.birthRecords.slice(0, whole),
      trouble: "damaged",
    });
  }
});

test("noise inside one record costs no other", async () => {
  const text = STORED.birthRecords;
  const [from, to] = [text.indexOf('["b7e4'), text.indexOf(',\n["90d1')];
  const [first, , third] = SAMPLE_DATA.birthRecords;
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: from, max: to }), fc.string({ unit: "binary" }), async (at, noise) => {
      await AsyncStorage.clear();
      await storeTexts({ birthRecords: text.slice(0, at) + noise + text.slice(at + 1) });
      await useBirths.load();
      expect(useBirths.getState().value).toEqual(expect.arrayContaining([first, third]));
    }),
  );
});

test("one bad setting costs no other", async () => {
  await storeTexts({ settings: STORED.settings.replace("11.58", "411.58") });
  await restart();
  expect(currentUserData().settings).toEqual({ ...SAMPLE_DATA.settings, longitude: null });
});

describe("an import", () => {
  // The commit, one write for each key, and the removal of the commit.
  const WRITES = [0, 1, 2, 3, 4, 5, 6];

  test.each(WRITES.flatMap((write) => [0, 0.5].map((share) => [write, share])))(
    "that dies at write %i, with a share of %f stored, is all or nothing",
    async (write, share) => {
      await restart();
      dieAtWrite(write, share);
      await replaceUserData(IMPORTED).catch(() => false);
      await restart();
      const expected = write === 0 ? SAMPLE_DATA : IMPORTED;
      expect(currentUserData()).toEqual(expected);
      expect(troubles()).toEqual([]);

      const metronome = { presetId: "custom", bpm: 99 };
      await useTempo.change(() => metronome);
      await restart();
      expect(currentUserData()).toEqual({ ...expected, metronome });
      expect(Object.keys(await storedTexts()).sort()).toEqual([...KEYS].sort());
    },
  );

  test.each([false, true])(
    "on a full disk changes nothing (write kept in memory: %s)",
    async (keptInMemory) => {
      await restart();
      fillDisk({ keptInMemory });
      expect(await replaceUserData(IMPORTED)).toBe(false);
      expect(currentUserData()).toEqual(SAMPLE_DATA);
      expect(await storedTexts()).toEqual(STORED);
    },
  );

  test("is not undone in part by a change made while it runs", async () => {
    await restart();
    await Promise.all([
      replaceUserData(IMPORTED),
      useSettings.change((settings) => ({ ...settings, language: "fr" })),
    ]);
    await restart();
    expect(currentUserData()).toEqual(IMPORTED);
  });

  test("replaces damaged data, and leaves its copy", async () => {
    await storeTexts({ birthRecords: "noise" });
    await restart();
    expect(await replaceUserData(SAMPLE_DATA)).toBe(true);
    expect(troubles()).toEqual([]);
    expect(await storedTexts()).toEqual({ ...STORED, "birthRecords.unreadable.1": "noise" });
  });

  test.each<[string, () => unknown]>([
    ["newer", () => storeTexts({ pendingImport: '{"version":2,"entries":[]}' })],
    ["unavailable", () => failReadsOf("pendingImport")],
  ])("left pending and %s blocks every write", async (trouble, fault) => {
    await fault();
    await loadAll();
    mendStorage();
    const before = await storedTexts();
    expect(troubles()).toEqual(KEYS.map(() => trouble));
    expect(await useBirths.commit(() => IMPORTED.birthRecords)).toBe(false);
    expect(await storedTexts()).toEqual(before);
  });

  test("of the most that the app can hold fits Android's 2 MiB for a key, also while pending", async () => {
    const largest = largestData(PAID_RECORD_LIMIT);
    await restart();
    dieAtWrite(WRITES.length - 1);
    await replaceUserData(largest);
    const { birthRecords, pendingImport } = await storedTexts();
    expect(Buffer.byteLength(birthRecords!)).toBeLessThan(2_000_000);
    expect(Buffer.byteLength(pendingImport!)).toBeLessThan(2 ** 21);
    await restart();
    expect(currentUserData()).toEqual(largest);
  });
});
