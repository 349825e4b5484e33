import * as fc from "fast-check";
import { saveBirth } from "@/lib/stores/births.store";
import { addRecords, currentUserData, STORED_STORES } from "@/lib/stores/userData";
import STORED from "@test/fixtures/stored-v1.json";
import { longestRecords, SAMPLE_DATA } from "@test/fixtures/userData";
import { device } from "@test/stand-ins/device";
import { dieAtWrite, mendStorage, storedTexts, storeTexts } from "@test/stand-ins/faultyStorage";
import { merge } from "../merge";

const [WANG, JO, ANNA] = SAMPLE_DATA.birthRecords;
const NEW = { ...ANNA, id: "new" };
const NAMES = [
  { channelId: "LU", abbr: "P" },
  { channelId: "ST", abbr: "E" },
];
const HANDOVER = { kind: "handover", data: { birthRecords: [NEW], channelNames: NAMES } };
const backupOf = (birthRecords) => ({ kind: "backup", data: { birthRecords, channelNames: NAMES } });

test("the later edit wins, and each record is counted once", () => {
  const later = { ...WANG, sex: "male", updatedAt: "2027-02-01T10:00:00.001Z" };
  const earlier = { ...JO, time: "03:00", updatedAt: "2027-01-05T13:59:59Z" };
  expect(merge(SAMPLE_DATA, backupOf([NEW, ANNA, earlier, later]))).toEqual({
    data: { birthRecords: [later, JO, ANNA, NEW] },
    records: { new: 1, changed: 1, same: 1, kept: 1 },
    newNames: 0,
  });
});

test("one instant written without milliseconds is no later edit", () => {
  const tie = { ...JO, label: "Other", updatedAt: "2027-01-05T14:00:00Z" };
  expect(merge(SAMPLE_DATA, backupOf([tie])).data.birthRecords).toEqual([WANG, JO, ANNA]);
});

test("two devices that add each other's records agree, and a second adding finds nothing", () => {
  const edit = ([id, second]) => ({
    ...WANG,
    id: `${id}`,
    label: `Edit ${second}`,
    updatedAt: new Date(second * 1000).toISOString(),
  });
  const records = fc.uniqueArray(fc.tuple(fc.nat(8), fc.nat(3)).map(edit), {
    selector: ({ id }) => id,
    maxLength: 6,
  });
  const add = (own, offered) => merge({ ...SAMPLE_DATA, birthRecords: own }, backupOf(offered));
  fc.assert(
    fc.property(records, records, (first, second) => {
      const merged = add(first, second).data.birthRecords;
      expect(new Set(merged)).toEqual(new Set(add(second, first).data.birthRecords));
      expect(add(merged, second).records).toMatchObject({ new: 0, changed: 0 });
    }),
  );
});

describe("adding to storage", () => {
  async function restart() {
    mendStorage();
    await Promise.all(Object.values(STORED_STORES).map((store) => store.load()));
  }

  beforeEach(async () => {
    device.edition = "paid";
    await storeTexts(STORED);
    await restart();
  });

  test.each([0, 1, 2, 3, 4].flatMap((write) => [0, 0.5].map((share) => [write, share])))(
    "is all or nothing when it dies at write %i with a share of %f stored",
    async (write, share) => {
      dieAtWrite(write, share);
      await addRecords(HANDOVER);
      await restart();
      const added = {
        birthRecords: [WANG, JO, ANNA, NEW],
        channelNames: [...SAMPLE_DATA.channelNames, NAMES[1]],
      };
      expect(currentUserData()).toEqual({ ...SAMPLE_DATA, ...(write > 0 && added) });
    },
  );

  test("keeps a record whose save is still under way", async () => {
    await Promise.all([saveBirth(WANG, "saving"), addRecords(HANDOVER)]);
    expect(currentUserData().birthRecords.slice(3)).toMatchObject([{ id: "saving" }, { id: "new" }]);
  });

  test("is refused whole past 5,500 records", async () => {
    expect(await addRecords(backupOf(longestRecords(5498)))).toBe(false);
    expect(await storedTexts()).toEqual(STORED);
    expect(await addRecords(backupOf(longestRecords(5497)))).toBe(true);
  });
});
