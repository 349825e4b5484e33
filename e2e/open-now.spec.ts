import type { Locator } from "@playwright/test";
import { expect, openApp, test } from "./support/app";
import { card } from "./support/daily";
import { boxOf, shownOrder, tapInTurn } from "./support/finger";

const COLUMNS = ["naZi", "ebbFlow", "sameClan", "husbandWife", "lingGui", "feiTeng"];
const METHODS = [...COLUMNS, "interGeneration"];

const codesIn = (text: string): string[] => text.split("Next:")[0].match(/[A-Z]{2}\d+/g) ?? [];

/** The words that are drawn on more than one line. */
const brokenWords = (within: Locator) =>
  within.evaluate((root) => {
    const broken: string[] = [];
    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      for (const { 0: word, index } of texts.currentNode.textContent!.matchAll(/\S+/g)) {
        const range = new Range();
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
      }
    }
    return broken;
  });

for (const [edition, width, height, count] of [
  ["paid", 390, 844, 7],
  ["free", 320, 568, 3],
] as const) {
  for (const language of ["en", "de", "ru", "ja"]) {
    test(`${count} lines are on the first screen at ${width}×${height} in ${language}`, async ({ page }) => {
      await page.setViewportSize({ width, height });
      // In the last minutes of a double hour, when the lines are tallest.
      const settings = { language, timeMode: "solar", longitude: 13.4 };
      await openApp(page, { edition, settings, now: "2027-03-10T10:12:00Z" });
      const lines = page.getByTestId(/^glance-/);
      await expect(lines).toHaveCount(count);
      const last = await boxOf(lines.last());
      expect(last.y + last.height).toBeLessThanOrEqual((await boxOf(page.getByRole("tablist"))).y);
    });
  }
}

for (const timeMode of ["clock", "solar"]) {
  test(`"Open now" equals the cards and the day table for a whole day by ${timeMode} time`, async ({
    page,
  }) => {
    // A tablet tall enough to draw all three at once.
    await page.setViewportSize({ width: 1024, height: 2400 });
    await openApp(page, {
      edition: "paid",
      path: "/?date=2027-03-15",
      settings: { timeMode, longitude: 13.4 },
    });
    const rows = page.getByTestId("day-row");
    await expect(rows).toHaveCount(12);
    for (const row of await rows.all()) {
      const [from, to] = (await row.getAttribute("aria-label"))!.match(/\d\d:\d\d/g)!;
      await row.tap();
      await expect(page.getByTestId("moment-time")).toHaveText(from);
      await expect(page.getByTestId("open-feiTeng")).toBeVisible();
      const cells = await row.getByTestId("day-cell").allInnerTexts();
      const texts = await page
        .getByTestId(/^(glance|open|fill|until)-/)
        .evaluateAll((all: HTMLElement[]) =>
          Object.fromEntries(all.map((one) => [one.dataset.testid, one.innerText])),
        );
      expect(COLUMNS.map((method) => codesIn(texts[`glance-${method}`]))).toEqual(cells.map(codesIn));
      expect(texts["glance-naZi"]).toContain(to);
      for (const method of METHODS) {
        const line = texts[`glance-${method}`];
        expect(codesIn(line)[0]).toBe(texts[`open-${method}`] ?? texts[`fill-${method}`]);
        expect(line).toContain(texts[`until-${method === "ebbFlow" ? "ziWuLiuZhu" : method}`]);
      }
    }
  });
}

test("a line leads to its card, and a row of the day table back to the lines", async ({ page }) => {
  await openApp(page, { edition: "paid" });
  await tapInTurn(page, "glance-feiTeng");
  await expect(page.getByTestId("open-feiTeng")).toBeInViewport();
  await expect(page.getByTestId("open-now")).not.toBeInViewport();
  await tapInTurn(page, "open-day-table");
  await page.getByTestId("day-row").nth(10).tap();
  await expect(page.getByTestId("moment-time")).toHaveText("19:00");
  await expect(page.getByTestId("glance-ebbFlow")).toBeInViewport();
  await expect(page.getByTestId("glance-ebbFlow")).toContainText(/BL65.*ST42/);
});

test("folding, hiding and order outlast a restart and a backup", async ({ page }) => {
  async function expectLayout() {
    await expect
      .poll(() => shownOrder(page, "glance-"))
      .toEqual(["ebbFlow", "naZi", "husbandWife", "interGeneration", "lingGui", "feiTeng"]);
    expect((await shownOrder(page)).slice(0, 3)).toEqual(["ziWuLiuZhu", "naZi", "husbandWife"]);
    await expect(await card(page, "naZi")).toHaveText(/until 11:00SP5 Reduce$/);
  }
  await openApp(page, { edition: "paid" });
  await tapInTurn(page, "fold-naZi");
  await card(page, "moon");
  await tapInTurn(page, "arrange-daily", "hide-sameClan");
  await page.getByTestId("row-ziWuLiuZhu").getByRole("button", { name: "Move up" }).tap();
  await tapInTurn(page, "back");
  await expectLayout();
  await page.reload();
  await expectLayout();

  const download = page.waitForEvent("download");
  await tapInTurn(page, "tab-more", "more-backup", "export-backup");
  const file = await (await download).path();
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  const chooser = page.waitForEvent("filechooser");
  await tapInTurn(page, "import-backup");
  await (await chooser).setFiles(file);
  await tapInTurn(page, "confirm", "back", "tab-daily");
  await expectLayout();
});

test("the free edition keeps a folded card too", async ({ page }) => {
  await openApp(page);
  await tapInTurn(page, "fold-naZi");
  await page.reload();
  await expect(page.getByTestId("fold-naZi")).toHaveAttribute("aria-expanded", "false");
});

test("a long code is never split, and the table scrolls under its first column", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, {
    edition: "paid",
    now: "2027-01-06T09:30:00Z",
    settings: { language: "fr" },
    stored: {
      channelNames: [
        { channelId: "LU", name: "Lung", abbr: "LUNG" },
        { channelId: "GB", name: "Gall", abbr: "WWWWW" },
      ],
    },
  });
  expect(await brokenWords(page.getByTestId("open-now"))).toEqual([]);
  await tapInTurn(page, "open-day-table");
  const table = page.getByTestId("table-scroller");
  await expect(table).toContainText("LUNG10");
  expect(await brokenWords(table)).toEqual([]);
  const time = table.getByText("23:00");
  const { x } = await boxOf(time);
  await table.evaluate((scroller) => (scroller.scrollLeft = scroller.scrollWidth));
  await expect(table.getByText("Teng")).toBeInViewport({ ratio: 1 });
  await expect.poll(async () => (await boxOf(time)).x).toBeCloseTo(x, 0);
});

test("a booked point comes wholly into view when Daily was left among its cards", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { edition: "paid", settings: { language: "zh-Hans", naZiTonify: "ownHour" } });
  await card(page, "naZi");
  await tapInTurn(
    page,
    "open-finder",
    "target-LU7",
    "finder-filters",
    "method-feiTeng",
    "view-course",
    "course-visit",
    "show-visit",
  );
  await expect(page.getByTestId("booked-feiTeng")).toBeInViewport({ ratio: 1 });
});
