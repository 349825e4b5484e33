import STORED from "@test/fixtures/stored-v1.json";
import { SAMPLE_DATA } from "@test/fixtures/userData";
import { dieAtWrite, fillDisk, mendStorage, storedTexts, storeTexts } from "@test/stand-ins/faultyStorage";
import { deleteBirth, useBirths } from "../births.store";
import { deleteCopy, loadCopies, useCopies } from "../unreadable.store";
import { readableUserData } from "../userData";

const [WANG, JO] = SAMPLE_DATA.birthRecords;
/** Ends in the middle of the third record, Анна's. */
const CUT = STORED.birthRecords.slice(0, -40);
const everything = async () => Object.values(await storedTexts()).join();

async function start(texts) {
  await storeTexts(texts);
  await useBirths.load();
  await loadCopies();
}

afterEach(mendStorage);

test("deleting a record takes exactly its line out of a copy", async () => {
  await start({ birthRecords: CUT });
  await deleteBirth(WANG.id);
  const [head, , ...rest] = CUT.split("\n");
  expect((await storedTexts())["birthRecords.unreadable.1"]).toBe([head, ...rest].join("\n"));
});

test.each([
  ["on one line", CUT.replaceAll("\n", "")],
  ["with its id damaged", CUT.replace(JO.id, "\ufffd")],
  ["under an earlier name", CUT.replace("Jörg", "Georg")],
  ["on one line with a damaged neighbour", CUT.replace('\n["90d1', "\ufffd")],
  ["with a sex, before a damaged neighbour", CUT.replace('Z"],\n["90d1', 'Z","male"],\ufffd')],
])("a deleted record goes from a copy that has it %s, and the others stay", async (_, copy) => {
  await start({ birthRecords: CUT, "birthRecords.unreadable.4": copy });
  expect(await deleteBirth(JO.id)).toBe(true);
  expect(await everything()).not.toMatch(/Weiß|2021-10-31/);
  expect((await storedTexts())["birthRecords.unreadable.4"]).toMatch(/王小明.*Анна/s);
});

test.each([0, 1])("a deletion that dies at write %i leaves the record to be deleted again", async (write) => {
  await start({ birthRecords: CUT });
  dieAtWrite(write);
  expect(await deleteBirth(JO.id)).toBe(false);
  mendStorage();
  await useBirths.load();
  expect(useBirths.getState().value).toEqual([WANG, JO]);
  await deleteBirth(JO.id);
  expect(await everything()).not.toContain("Weiß");
});

test("a deleted copy does not return at the next start", async () => {
  await start({ birthRecords: CUT, "metronome.unreadable.2": "noise" });
  expect(await deleteCopy(useCopies.getState().copies[0])).toBe(true);
  await start({});
  expect(useCopies.getState().copies).toEqual([
    { key: "metronome.unreadable.2", kind: "metronome", number: 2 },
  ]);
  expect(useBirths.getState()).toMatchObject({ value: [WANG, JO], trouble: null });
});

test("sound records can be exported even where their damaged text could not be set aside", async () => {
  await storeTexts({ birthRecords: CUT });
  fillDisk();
  await useBirths.load();
  expect(readableUserData().birthRecords).toEqual([WANG, JO]);
});

test("unread records are not exported as an empty list", async () => {
  await start({ birthRecords: '{"version":2,"entries":[]}' });
  expect(readableUserData()).not.toHaveProperty("birthRecords");
});
