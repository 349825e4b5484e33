import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import FILE from "../test/fixtures/backup-v1.json";
import STORED from "../test/fixtures/stored-v1.json";
import { birthRow, expect, openApp, test } from "./support/app";

const storedTexts = (page: Page) => page.evaluate(() => ({ ...localStorage }));

async function choose(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByTestId("import-backup").tap();
  await (
    await chooser
  ).setFiles({ name: "backup.json", mimeType: "text/plain", buffer: Buffer.from(content) });
}

test("check 9: export, delete everything, import, and all returns identical", async ({ page }) => {
  await openApp(page, { edition: "paid", path: "/more", stored: STORED });
  await page.getByRole("button", { name: /Datensicherung/ }).tap();
  const download = page.waitForEvent("download");
  await page.getByTestId("export-backup").tap();
  expect((await download).suggestedFilename()).toBe("acupuncture-backup-2027-03-10.json");
  const exported = readFileSync(await (await download).path(), "utf8");
  expect(JSON.parse(exported)).toEqual({ ...FILE, exportedAt: expect.stringMatching(/^2027-03-10T/) });

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await choose(page, exported);
  await expect(page.getByText("0 on this device, replaced by 3 from the backup")).toBeVisible();
  await page.getByRole("button", { name: "Replace" }).tap();
  await expect(page.getByText("Sicherung importiert")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Datensicherung" })).toBeVisible();
  expect(await storedTexts(page)).toEqual(STORED);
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

test("while records from a newer version are stored, neither export nor import starts", async ({ page }) => {
  const stored = { birthRecords: '{"version":2,"entries":[]}' };
  await openApp(page, { edition: "paid", path: "/backup", stored });
  for (const action of ["export", "import"]) {
    await page.getByTestId(`${action}-backup`).tap();
    await expect(page.getByTestId(`${action}-problem`)).toContainText("newer version");
  }
  expect(await storedTexts(page)).toEqual(stored);
});
