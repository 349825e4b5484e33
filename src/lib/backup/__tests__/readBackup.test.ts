import * as fc from "fast-check";
import { PAID_RECORD_LIMIT } from "@/constants/limits";
import { currentUserData, replaceUserData, STORED_STORES } from "@/lib/stores/userData";
import type { Backup } from "@/types/backup";
import MINIMAL from "@test/fixtures/backup-v1-minimal.json";
import FILE from "@test/fixtures/backup-v1.json";
import { FULL_DATA, largestData, longestRecords, SAMPLE_DATA } from "@test/fixtures/userData";
import { device } from "@test/stand-ins/device";
import { backupText, MAX_BACKUP_BYTES } from "../format";
import { readBackup } from "../readBackup";

const NOW_MS = Date.parse("2027-03-10T09:30:00Z");
const TEXT = JSON.stringify(FILE, null, 2);
const STORES = Object.values(STORED_STORES);
const fullText = (kind) => backupText(FULL_DATA, new Date(NOW_MS), kind);

const readBytes = (bytes: Uint8Array) => readBackup(bytes, "Asia/Tokyo", NOW_MS);
const readText = (text: string) => readBytes(Buffer.from(text));
const read = (file: unknown) => readText(JSON.stringify(file));

/** A file with the value at a dotted path replaced; undefined leaves the field out. */
function fileWith(path: string, value: unknown, text = TEXT) {
  const file = JSON.parse(text);
  const steps = path.split(".");
  steps.slice(0, -1).reduce((node, step) => node[step], file)[steps.at(-1)!] = value;
  return file;
}

function pathsIn(node: unknown, prefix = ""): string[] {
  if (typeof node !== "object" || node === null) return [];
  return Object.entries(node).flatMap(([key, child]) => [
    prefix + key,
    ...pathsIn(child, `${prefix}${key}.`),
  ]);
}

const withKeysReversed = (_: string, value: unknown) =>
  value && typeof value === "object" && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
const escaped = (text: string) =>
  text.replace(/[^\0-~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`);

beforeEach(() => {
  device.edition = "paid";
});

test("an export is the version 1 file", () => {
  expect(JSON.parse(backupText(SAMPLE_DATA, new Date(FILE.exportedAt)))).toEqual({
    ...FILE,
    settings: expect.objectContaining(FILE.settings),
  });
});

test("the school, folded and hidden groups, sexes and lone abbreviations return from a backup", () => {
  expect(readText(fullText("backup"))).toHaveProperty("data", FULL_DATA);
});

test("a handover holds records and channel names, and nothing else is taken from one", () => {
  const file = JSON.parse(fullText("handover"));
  expect(Object.keys(file)).toEqual(["version", "kind", "exportedAt", "channelNames", "birthRecords"]);
  const { kind, data } = read({ ...file, settings: FILE.settings }) as Backup;
  expect([kind, data]).toEqual([
    "handover",
    { channelNames: FULL_DATA.channelNames, birthRecords: FULL_DATA.birthRecords },
  ]);
});

test.each(Object.keys(FULL_DATA))("a backup without %s names it, and gives the rest", (part) => {
  const rest = { ...FULL_DATA, [part]: undefined };
  const text = backupText(rest, new Date(NOW_MS));
  expect(JSON.parse(text).leftOut).toEqual([part]);
  expect((readText(text) as Backup).data).toEqual(rest);
});

test.each([
  ["as exported", TEXT],
  ["with a BOM and CRLF", `\ufeff${TEXT.replaceAll("\n", "\r\n")}\r\n`],
  ["with its keys reordered", JSON.stringify(FILE, withKeysReversed, "\t")],
  ["with every script escaped", escaped(TEXT)],
  ["with unknown fields", TEXT.replace(/"(version|language|label|abbr|screen|bpm)"/g, '"note": 1, $&')],
])("the version 1 file imports %s", (_, text) => {
  expect(readText(text)).toEqual({
    kind: "backup",
    exportedAt: "2027-03-01T18:00:00.000Z",
    data: SAMPLE_DATA,
    assumedZone: { timeZone: "Asia/Tokyo", count: 0 },
  });
});

test("a file with only the required fields imports, and says which zone its births got", () => {
  expect(read(MINIMAL)).toEqual({
    kind: "backup",
    exportedAt: "2026-12-25T04:30:00.000Z",
    assumedZone: { timeZone: "Asia/Tokyo", count: 1 },
    data: {
      settings: expect.objectContaining({
        ...MINIMAL.settings,
        themeColor: "#00AA66",
        timeZone: null,
        daySchool: "ziHour",
      }),
      channelNames: [{ channelId: "LU", name: "Lungs", abbr: "LUN" }],
      birthRecords: [
        {
          ...MINIMAL.birthRecords[0],
          timeZone: "Asia/Tokyo",
          secondOccurrence: false,
          createdAt: "2026-05-01T08:00:00.123Z",
          updatedAt: "2026-05-02T10:00:00.000Z",
        },
      ],
      groupOrders: [],
      metronome: MINIMAL.metronome,
    },
  });
});

test.each(["2027-01-04T10:00+01", "20270104T090000Z", "2027-01-04T14:30:00,0+0530", "2027-01-04 09:00:00"])(
  "the time stamp %s is read as 09:00 UTC",
  (stamp) =>
    expect(read(fileWith("exportedAt", stamp))).toMatchObject({ exportedAt: "2027-01-04T09:00:00.000Z" }),
);

describe("refuses", () => {
  test.each([
    ["an empty file", Buffer.from(""), "notBackup"],
    ["a PNG", Buffer.from("89504e470d0a1a0a0000000d49484452", "hex"), "notBackup"],
    ["another program's versioned JSON", Buffer.from('{"version":3,"notes":[]}'), "notBackup"],
    ["the same with our version", Buffer.from('{"version":1,"notes":[]}'), "notBackup"],
    ["a spreadsheet", Buffer.from("name;date\nJörg;1988-07-15", "latin1"), "notBackup"],
    ["half a file", Buffer.from(TEXT.slice(0, 600)), "notJson"],
    ["another program's JSON", Buffer.from('{"version":"1.0.0"}'), "notBackup"],
    ["null", Buffer.from("null"), "notBackup"],
    ["Latin-1, rather than garble a name", Buffer.from(JSON.stringify(MINIMAL), "latin1"), "notUtf8"],
    ["UTF-16", Buffer.from(`\ufeff${TEXT}`, "utf16le"), "notUtf8"],
    ["a file over 8 MB", Buffer.alloc(8_000_001, " "), "tooLarge"],
  ])("%s", (_, bytes, reason) => expect(readBytes(bytes)).toEqual({ reason }));

  test.each([0, 2, 1.5])("version %f", (version) => {
    expect(read({ ...FILE, version })).toEqual({ reason: "unknownVersion", version });
  });

  test.each([
    ["version", "1", "version"],
    ["exportedAt", "yesterday", "exportedAt"],
    ["settings", undefined, "settings"],
    ["settings.language", "pt", "settings.language"],
    ["settings.longitude", "11.58", "settings.longitude"],
    ["settings.longitude", undefined, "settings.longitude"],
    ["settings.timeZone", "Mars/Olympus", "settings.timeZone"],
    ["channelNames.0.abbr", "LUNGEN", "channelNames[0].abbr"],
    ["channelNames.1", FILE.channelNames[0], "channelNames"],
    ["birthRecords", null, "birthRecords"],
    ["groupOrders.0.screen", "home", "groupOrders[0].screen"],
    ["metronome.bpm", 241, "metronome.bpm"],
  ])("%s = %j by naming %s", (path, value, field) => {
    expect(read(fileWith(path, value))).toEqual({ reason: "badField", field });
  });

  test.each([
    ["date", "1988-02-30"],
    ["date", "1899-12-31"],
    ["date", "2027-03-12"],
    ["date", "15.07.1988"],
    ["time", "24:00"],
    ["time", undefined],
    ["longitude", 180.1],
    ["timeZone", ""],
    ["sex", "f"],
    ["createdAt", "2027-02-30T00:00:00Z"],
  ])("a birth's %s = %j by naming the record and field", (field, value) => {
    const refusal = { reason: "badRecord", position: 1, label: "王小明", field };
    expect(read(fileWith(`birthRecords.0.${field}`, value))).toEqual(refusal);
  });

  test("100,000 nested arrays anywhere, by naming the field", () => {
    const nested = "[".repeat(100_000) + "]".repeat(100_000);
    const withNest = (path) => readText(JSON.stringify(fileWith(path, "NEST")).replace('"NEST"', nested));
    expect(withNest("settings.language")).toEqual({ reason: "badField", field: "settings.language" });
    expect(withNest("metronome.bpm")).toEqual({ reason: "badField", field: "metronome.bpm" });
    expect(pathsIn(FILE).filter((path) => !withNest(path).field)).toEqual([]);
  });

  test("a million channel names, without reading each", () => {
    expect(read(fileWith("channelNames", Array(1e6).fill(0)))).toEqual({
      reason: "badField",
      field: "channelNames",
    });
  });

  test("a handover whose kind is misspelt, by naming that", () => {
    expect(read(fileWith("kind", "Handover", fullText("handover")))).toEqual({
      reason: "badField",
      field: "kind",
    });
  });

  test("a record that is none", () => {
    expect(read(fileWith("birthRecords.1", null))).toMatchObject({ position: 2, label: null });
  });

  test("two records with one id", () => {
    const file = fileWith("birthRecords.2.id", FILE.birthRecords[0].id);
    expect(read(file)).toEqual({ reason: "repeatedId", position: 3, firstPosition: 1 });
  });

  test.each([
    ["free", 3],
    ["paid", 5500],
  ])("more records than the %s edition's %i", (edition, limit) => {
    device.edition = edition;
    expect(read(fileWith("birthRecords", longestRecords(limit)))).toHaveProperty("data");
    const refusal = { reason: "tooManyRecords", records: limit + 1, limit };
    expect(read(fileWith("birthRecords", longestRecords(limit + 1)))).toEqual(refusal);
  });
});

test("a device whose clock is behind still imports a newborn", () => {
  expect(readBackup(Buffer.from(TEXT), "UTC", Date.parse("2001-01-01"))).toHaveProperty("data", SAMPLE_DATA);
});

test("the largest export imports, even re-indented and escaped", () => {
  const largest = largestData(PAID_RECORD_LIMIT);
  const text = backupText(largest, new Date(NOW_MS));
  expect(Buffer.byteLength(text)).toBeLessThan(MAX_BACKUP_BYTES / 2);
  const edited = escaped(JSON.stringify(JSON.parse(text), null, 4)).replaceAll("\n", "\r\n");
  expect((readText(edited) as Backup).data).toEqual(largest);
});

describe.each(["backup", "handover"])("fuzzing a %s", (kind) => {
  const text = fullText(kind);

  /** What is accepted must also be what a restart reads back. */
  async function expectToLast({ data }: Backup) {
    await Promise.all(STORES.map((store) => store.load()));
    await replaceUserData(data);
    await Promise.all(STORES.map((store) => store.load()));
    expect(STORES.map((store) => store.getState().trouble)).toEqual(STORES.map(() => null));
    expect(currentUserData()).toEqual(expect.objectContaining(JSON.parse(JSON.stringify(data))));
  }

  test("any value anywhere is refused, or imported as it stands", async () => {
    const odd = fc.constantFrom<unknown>(
      null,
      "",
      0,
      64,
      true,
      [],
      {},
      { toString: 1 },
      [[]],
      "\ud800",
      "12:00",
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...pathsIn(JSON.parse(text)).filter((path) => !/At$|isCustom$/.test(path))),
        fc.oneof(odd, fc.jsonValue({ maxDepth: 1 })),
        async (path, value) => {
          const result = read(fileWith(path, value, text));
          if ("reason" in result) return;
          await expectToLast(result);
          const isLeftOut = value === null && /^birthRecords.+(timeZone|secondOccurrence|sex)$/.test(path);
          if (!isLeftOut) {
            const exported = JSON.parse(backupText(result.data, new Date(result.exportedAt), kind));
            expect(exported).toEqual(JSON.parse(JSON.stringify(fileWith(path, value, text))));
          }
        },
      ),
      { numRuns: 2000 },
    );
  });

  test("a damaged byte is refused, or gives data that lasts", async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(Buffer.byteLength(text) - 1), fc.nat(255), async (offset, byte) => {
        const bytes = Buffer.from(text);
        bytes[offset] = byte;
        const result = readBytes(bytes);
        if (!("reason" in result)) await expectToLast(result);
      }),
      { numRuns: 1000 },
    );
  });
});
