import type { Page } from "@playwright/test";
import { birthRow, expect, openApp, test } from "./support/app";

const rows = (page: Page) => page.getByTestId("record-row");
const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const patients = (count: number) => Array.from({ length: count }, (_, index) => birthRow(index + 1));
const storedBirths = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem("birthRecords")!).entries as unknown[][]);

async function fillBirth(page: Page, label: string, time = "") {
  await page.getByTestId("record-label").fill(label);
  await page.getByTestId("date-day").fill("15");
  await page.getByTestId("date-month").fill("7");
  await page.getByTestId("date-year").fill("1988");
  await page.getByTestId("time").fill(time);
}

test("check 4: with 3 records, the free edition blocks a fourth and shows the Upgrade sheet", async ({
  page,
}) => {
  await openApp(page, { path: "/more", stored: { birthRecords: patients(3) } });
  await page.getByRole("button", { name: /Birth Records/i }).tap();
  await button(page, "Add a record").tap();
  await fillBirth(page, "Fourth");
  await page.getByTestId("save-record").tap();
  await expect(page.getByTestId("upgrade-sheet")).toContainText("keeps three birth records");
  await button(page, "Close").tap();
  await expect(page.getByTestId("record-problem")).toContainText("at most 3 records");
  await expect(page.getByTestId("record-label")).toHaveValue("Fourth");
  expect(await storedBirths(page)).toHaveLength(3);
});

test("the free edition saves a birth abroad once, with its zone and without a longitude", async ({
  page,
}) => {
  const label = "{{label}} $t(common.save) <b>王</b>";
  await openApp(page, { path: "/records" });
  await button(page, "Add a record").tap();
  await fillBirth(page, label, "1130");
  await page.getByTestId("zone").tap();
  await page.getByTestId("zone-search").fill("北京");
  await page.getByTestId("zone-result").first().tap();
  await expect(page.getByTestId("zone")).toContainText("UTC+09:00 on that date, summer time");
  await page.getByTestId("save-record").evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(page.getByText(`Saved: ${label}`)).toBeVisible();
  await expect(rows(page)).toHaveText([`${label}15 July 1988 · 11:30 · Asia/Shanghai`]);
  const births = (await storedBirths(page)).map((row) => row.slice(1, 6));
  expect(births).toEqual([[label, "1988-07-15", "11:30", null, "Asia/Shanghai"]]);
});

test("town search sets zone and longitude, and both go when a typed offset replaces the zone", async ({
  page,
}) => {
  await openApp(page, { edition: "paid", path: "/records/new?date=1990-08-10&time=04:05" });
  await page.getByTestId("birth-town").tap();
  await page.getByTestId("place-search").fill("Mumbai");
  await page.getByTestId("place-result").first().tap();
  await expect(page.getByTestId("birth-town")).toContainText("Mumbai");
  await expect(page.getByTestId("longitude")).toHaveValue("72.88");
  await expect(page.getByTestId("zone")).toContainText("Asia/Kolkata");
  await page.getByTestId("zone").tap();
  await page.getByTestId("zone-search").fill("GMT+5.5");
  await page.getByTestId("zone-result").tap();
  await page.getByTestId("record-label").fill("Asha");
  await page.getByTestId("save-record").tap();
  await expect(page.getByText("Saved: Asha")).toBeVisible();
  expect((await storedBirths(page))[0].slice(2, 6)).toEqual(["1990-08-10", "04:05", null, "UTC+05:30"]);
});

for (const [timeZone, town, longitude] of [
  ["Asia/Shanghai", "Tokyo", ""],
  ["America/New_York", "Shanghai", "104.07"],
]) {
  test(`a saved birth at 104.07° E, moved from ${timeZone} to ${town}, has the longitude "${longitude}"`, async ({
    page,
  }) => {
    const row = birthRow(1, { longitude: 104.07, timeZone });
    await openApp(page, { path: `/records/${row[0]}`, stored: { birthRecords: [row] } });
    await page.getByTestId("zone").tap();
    await page.getByTestId("zone-search").fill(town);
    await page.getByTestId("zone-result").first().tap();
    await expect(page.getByTestId("zone")).toContainText(town);
    await expect(page.getByTestId("longitude")).toHaveValue(longitude);
  });
}

test("at the limit a record can be edited and deleted, and leaving typed text asks first", async ({
  page,
}) => {
  await openApp(page, { path: "/records", stored: { birthRecords: patients(3) } });
  await rows(page).filter({ hasText: "Patient 2" }).tap();
  await page.getByTestId("record-label").fill("Renamed");
  await button(page, "Back").last().tap();
  await button(page, "Keep editing").tap();
  await page.getByTestId("save-record").tap();
  await rows(page).filter({ hasText: "Renamed" }).tap();
  await page.getByTestId("record-label").fill("Dropped");
  await button(page, "Back").last().tap();
  await button(page, "Discard").tap();
  await rows(page).filter({ hasText: "Patient 1" }).tap();
  await button(page, "Delete record").tap();
  await button(page, "Delete").tap();
  await expect(page.getByText("2 of 3")).toBeVisible();
  expect((await storedBirths(page)).map((row) => row[1])).toEqual(["Renamed", "Patient 3"]);
});

test("a failed write is reported, and the form keeps its text", async ({ page }) => {
  await openApp(page, { path: "/records/new" });
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await fillBirth(page, "Ana");
  await page.getByTestId("save-record").tap();
  await expect(page.getByTestId("record-problem")).toContainText("could not be saved");
  await expect(page.getByTestId("record-label")).toHaveValue("Ana");
});

test("damaged storage is reported, and its sound records are listed", async ({ page }) => {
  const birthRecords = `{"version":1,"entries":[\n${JSON.stringify(birthRow(1))},\n["00000`;
  await openApp(page, { path: "/records", stored: { birthRecords } });
  await expect(page.getByTestId("storage-notice").last()).toContainText("could not be read");
  await expect(rows(page)).toHaveText([/Patient 1/]);
});

test("5,000 records open, are searched, and take one more", async ({ page }) => {
  await openApp(page, { edition: "paid", path: "/records", stored: { birthRecords: patients(5000) } });
  await expect(rows(page).first()).toContainText("Patient 5000");
  expect(await rows(page).count()).toBeLessThan(60);
  await button(page, "Add a record").tap();
  await fillBirth(page, "Zoë");
  await page.getByTestId("save-record").tap();
  await expect(page.getByText("5001 of 5500")).toBeVisible();
  await page.reload();
  await page.getByLabel("Search by name or year").fill("zoe");
  await expect(rows(page).filter({ visible: true })).toHaveText([/Zoë/]);
});

test("the oldest of 5,000 records can be scrolled to", async ({ page }) => {
  await openApp(page, { edition: "paid", path: "/records", stored: { birthRecords: patients(5000) } });
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(page.getByText("Patient 1", { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

for (const [path, opener] of [
  ["/bazi", "fill-A-record"],
  ["/biorhythm", "choose-record"],
  ["/more", "more-records"],
]) {
  test(`of 5,000 records, the list behind ${path} never draws more than a few screens`, async ({ page }) => {
    await openApp(page, { edition: "paid", path, stored: { birthRecords: patients(5000) } });
    const drawn = await page.evaluateHandle(() => {
      const seen = new Set();
      new MutationObserver(() =>
        document.querySelectorAll('[data-testid="record-row"]').forEach((row) => seen.add(row)),
      ).observe(document, { subtree: true, childList: true });
      return seen;
    });
    await page.getByTestId(opener).tap();
    await rows(page).filter({ hasText: "Patient 4999", visible: true }).tap();
    await expect(rows(page).filter({ visible: true })).toHaveCount(0);
    expect(await drawn.evaluate((seen) => seen.size)).toBeLessThan(80);
  });
}

test("the browser's back button asks too", async ({ page }) => {
  await openApp(page, { path: "/records" });
  await button(page, "Add a record").tap();
  await page.getByTestId("record-label").fill("Ana");
  // `page.goBack` would wait for the navigation that is being held up.
  const browser = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await browser.send("Page.getNavigationHistory");
  await browser.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
  await button(page, "Discard").tap();
  await expect(page).toHaveURL(/\/records$/);
});
