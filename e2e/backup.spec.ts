import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import FILE from "../test/fixtures/backup-v1.json";
import STORED from "../test/fixtures/stored-v1.json";
import { birthRow, expect, openApp, test } from "./support/app";
import { ADDRESSES } from "./support/editions";
import { choose, save } from "./support/files";

const storedTexts = (page: Page) => page.evaluate(() => ({ ...localStorage }));

test("check 9: export, delete everything, import, and all returns identical", async ({ page }) => {
  await openApp(page, { edition: "paid", path: "/more", stored: STORED });
  await page.getByRole("button", { name: /Datensicherung/ }).tap();
  const exported = await save(page, "export-backup", "acupuncture-backup-2027-03-10.json");
  expect(JSON.parse(exported)).toMatchObject({ ...FILE, exportedAt: expect.stringMatching(/^2027-03-10T/) });

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await choose(page, exported);
  await expect(page.getByText("0 on this device, replaced by 3 from the backup")).toBeVisible();
  await page.getByRole("button", { name: "Replace" }).tap();
  await expect(page.getByText("Sicherung importiert")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Datensicherung" })).toBeVisible();
  const restored = await storedTexts(page);
  expect({ ...restored, settings: STORED.settings }).toEqual(STORED);
  expect(Object.fromEntries(JSON.parse(restored.settings).entries)).toEqual(JSON.parse(exported).settings);
});

test("births without a zone are told theirs, and cancelling changes nothing", async ({ page }) => {
  await openApp(page, { edition: "paid", path: "/backup", stored: { birthRecords: [birthRow(1)] } });
  const before = await storedTexts(page);
  await choose(page, readFileSync("test/fixtures/backup-v1-minimal.json"));
  await expect(
    page.getByText("Records without a time zone (1) get this device’s: Europe/Berlin"),
  ).toBeVisible();
  await page.getByRole("button", { name: "Cancel" }).tap();
  expect(await storedTexts(page)).toEqual(before);
});

test("a refusal names its cause, and a label in it stays text", async ({ page }) => {
  await openApp(page, { edition: "paid", path: "/backup" });
  const refusals: [string | Buffer, string][] = [
    [JSON.stringify({ ...FILE, version: 2 }), "format version 2"],
    [Buffer.alloc(8_000_001), "over 8 MB"],
    [
      JSON.stringify(FILE).replace("1900-01-01", "1900-02-29"),
      "Birth record 3 (“Анна {{date}} $t(common.save) <b>”): the field “date” is missing or not valid. It takes a date",
    ],
  ];
  for (const [content, message] of refusals) {
    await choose(page, content);
    await expect(page.getByTestId("import-problem")).toContainText(message);
  }
  expect(await storedTexts(page)).toEqual({});
});

test("beside a newer metronome key, the rest is exported and records are added", async ({ page }) => {
  const metronome = '{"version":2,"entries":[]}';
  await openApp(page, {
    edition: "paid",
    path: "/backup",
    stored: { metronome, birthRecords: [birthRow(1)] },
  });
  await expect(page.getByTestId("export-left-out")).toContainText("Metronome");
  const exported = await save(page, "export-backup", "acupuncture-backup-2027-03-10.json");
  expect(JSON.parse(exported)).toMatchObject({
    leftOut: ["metronome"],
    birthRecords: [{ label: "Patient 1" }],
  });

  await choose(page, JSON.stringify(FILE));
  await expect(page.getByTestId("import-problem")).toContainText("newer version");
  await expect(page.getByTestId("confirm")).toHaveCount(0);
  await page.getByTestId("add-records").tap();
  await expect(page.getByText("Records added")).toBeVisible();
  const stored = await storedTexts(page);
  expect([stored.metronome, JSON.parse(stored.birthRecords).entries.length]).toEqual([metronome, 4]);
});

test("the free edition hands its records and channel names over to the paid one", async ({ page }) => {
  const { birthRecords, channelNames } = STORED;
  await openApp(page, { path: "/upgrade?feature=records", stored: { birthRecords, channelNames } });
  await page.getByTestId("upgrade-handover").tap();
  const file = await save(page, "export-handover", "acupuncture-handover-2027-03-10.json");

  await page.goto(`${ADDRESSES.paid}/handover`);
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await choose(page, file);
  await expect(page.getByTestId(/^merge-/)).toHaveText(["3", "0", "0", "1"]);
  await expect(page.getByTestId("confirm")).toHaveCount(0);
  await page.getByTestId("add-records").tap();
  await expect(page.getByText("Records added")).toBeVisible();
  expect(await storedTexts(page)).toEqual({ birthRecords, channelNames });
});

test("an unreadable copy is saved as a file and deleted for good, in the free edition too", async ({
  page,
}) => {
  const birthRecords = STORED.birthRecords.slice(0, -40);
  await openApp(page, { path: "/records", stored: { birthRecords } });
  await page.getByTestId("show-copies").last().tap();
  expect(await save(page, "save-copy", "acupuncture-birthRecords.unreadable.1.txt")).toBe(birthRecords);
  await page.getByTestId("delete-copy").tap();
  await page.getByTestId("confirm").tap();
  await expect(page.getByText("No unreadable copies")).toBeVisible();
  await page.reload();
  await expect(page.getByText("No unreadable copies")).toBeVisible();
  expect(JSON.stringify(await storedTexts(page))).not.toContain("Анна");
});
