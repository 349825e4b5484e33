import { PAID_RECORD_LIMIT } from "@/constants/limits";
import STORED from "@test/fixtures/stored-v1.json";
import { longestRecords, SAMPLE_DATA } from "@test/fixtures/userData";
import { device } from "@test/stand-ins/device";
import { fillDisk, mendStorage, storeTexts } from "@test/stand-ins/faultyStorage";
import { deleteBirth, saveBirth, useBirths } from "../births.store";

const BIRTH = {
  label: "Ana",
  date: "1990-08-10",
  time: null,
  longitude: null,
  timeZone: "America/Los_Angeles",
  secondOccurrence: false,
};

async function labelsAfterRestart() {
  await useBirths.load();
  return useBirths.getState().value.map(({ label }) => label);
}

beforeEach(() => useBirths.load());
afterEach(mendStorage);

test("the free edition's fourth save is refused, also when all four arrive at once", async () => {
  const results = await Promise.all(["A", "B", "C", "D"].map((label) => saveBirth({ ...BIRTH, label })));
  expect(results.map(({ status }) => status)).toEqual(["saved", "saved", "saved", "full"]);
  expect(await labelsAfterRestart()).toEqual(["A", "B", "C"]);
});

test("two saves with one id make one record", async () => {
  await Promise.all([saveBirth(BIRTH, "same"), saveBirth(BIRTH, "same")]);
  expect(await labelsAfterRestart()).toEqual(["Ana"]);
});

test("an edit works at the limit, and keeps the record's place and date of creation", async () => {
  await storeTexts(STORED);
  await useBirths.load();
  const [first, second, third] = SAMPLE_DATA.birthRecords;
  await saveBirth(BIRTH, second.id);
  await useBirths.load();
  const edited = { ...second, ...BIRTH, updatedAt: expect.not.stringMatching(second.updatedAt) };
  expect(useBirths.getState().value).toEqual([first, edited, third]);
});

test("a save before the records have loaded keeps the stored ones", async () => {
  device.edition = "paid";
  await storeTexts(STORED);
  useBirths.setState({ loaded: false });
  await saveBirth(BIRTH);
  expect(await labelsAfterRestart()).toEqual([...SAMPLE_DATA.birthRecords.map(({ label }) => label), "Ana"]);
});

test("a failed write shows neither a save nor a deletion", async () => {
  await saveBirth(BIRTH, "kept");
  fillDisk();
  expect(await saveBirth({ ...BIRTH, label: "Bea" })).toEqual({ status: "failed" });
  expect(await deleteBirth("kept")).toBe(false);
  expect(useBirths.getState().value).toMatchObject([{ label: "Ana" }]);
});

test("a birth that storage could not read back is not written", async () => {
  await expect(saveBirth({ ...BIRTH, label: " " })).rejects.toThrow(RangeError);
  expect(await labelsAfterRestart()).toEqual([]);
});

test("the paid edition saves up to its ceiling, and again after a deletion", async () => {
  device.edition = "paid";
  await useBirths.commit(() => longestRecords(PAID_RECORD_LIMIT - 1));
  expect(await saveBirth(BIRTH, "last")).toMatchObject({ status: "saved" });
  expect(await saveBirth(BIRTH)).toEqual({ status: "full" });
  await deleteBirth("last");
  expect(await saveBirth(BIRTH)).toMatchObject({ status: "saved" });
  expect(await labelsAfterRestart()).toHaveLength(5500);
});
