/** The fixtures were written by the stores and the exporter of the first release, 8ef655f. Never edit them. */
import { readBackup } from "@/lib/backup/readBackup";
import { saveBirth } from "@/lib/stores/births.store";
import { currentUserData, STORED_STORES } from "@/lib/stores/userData";
import BACKUP from "@test/fixtures/release-1/backup.json";
import INVISIBLE_BACKUP from "@test/fixtures/release-1/invisible-backup.json";
import INVISIBLE_STORED from "@test/fixtures/release-1/invisible-stored.json";
import STORED from "@test/fixtures/release-1/stored.json";
import { device } from "@test/stand-ins/device";
import { storedTexts, storeTexts } from "@test/stand-ins/faultyStorage";
import { defaultSettings } from "../recordTypes";

const STORES = Object.values(STORED_STORES);
const restart = () => Promise.all(STORES.map((store) => store.load()));
const WHOLE = {
  settings: { ...defaultSettings(), ...BACKUP.settings },
  channelNames: BACKUP.channelNames.map(({ channelId, name, abbr }) => ({ channelId, name, abbr })),
  birthRecords: BACKUP.birthRecords,
  groupOrders: BACKUP.groupOrders,
  metronome: BACKUP.metronome,
};
const MENDED = {
  ...WHOLE,
  channelNames: [...WHOLE.channelNames, { channelId: "ST", abbr: "MA" }],
  birthRecords: [...WHOLE.birthRecords, { ...INVISIBLE_BACKUP.birthRecords.at(-1), label: "?" }],
};

beforeEach(() => {
  device.edition = "paid";
});

describe.each([
  ["every field set", STORED, BACKUP, WHOLE],
  ["invisible names", INVISIBLE_STORED, INVISIBLE_BACKUP, MENDED],
])("the first release's data with %s", (_, stored, backup, expected) => {
  test("opens whole, and opening writes nothing", async () => {
    await storeTexts(stored);
    await restart();
    expect(currentUserData()).toEqual(expected);
    expect(await storedTexts()).toEqual(stored);
  });

  test("imports whole", () => {
    expect(readBackup(Buffer.from(JSON.stringify(backup)), "UTC", 0).data).toEqual(expected);
  });
});

test("a released record takes a sex and gives it up again, beside unchanged others", async () => {
  const [first, ...others] = WHOLE.birthRecords;
  await storeTexts(STORED);
  await restart();
  for (const record of [{ ...first, sex: "female" }, first]) {
    await saveBirth(record, first.id);
    await restart();
    expect(currentUserData().birthRecords).toEqual([{ ...record, updatedAt: expect.any(String) }, ...others]);
  }
});
