import { readFileSync } from "node:fs";
import { expect, type Page } from "@playwright/test";

export async function choose(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByTestId("import-backup").tap();
  await (
    await chooser
  ).setFiles({ name: "backup.json", mimeType: "text/plain", buffer: Buffer.from(content) });
}

export async function save(page: Page, testId: string, name: string) {
  const download = page.waitForEvent("download");
  await page.getByTestId(testId).tap();
  expect((await download).suggestedFilename()).toBe(name);
  return readFileSync(await (await download).path(), "utf8");
}
