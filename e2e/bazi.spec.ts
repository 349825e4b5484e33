import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { birthRow, expect, openApp, test, type Start } from "./support/app";

const UNITS = ["year", "month", "day", "hour"];
const EMPTY = "Choose a record or enter a date";

/** Summer time in China: at 120° E the sun stands at 10:28:35. */
const SUMMER = birthRow(1, { label: "Mei", date: "1989-06-20", time: "11:30", longitude: 120 });
const LATE = birthRow(2, { label: "Tao", date: "2024-05-20", time: "23:20" });
const TERM_DAY = birthRow(3, { label: "Bo", date: "2024-02-04", time: null });

const openBazi = (page: Page, start: Start = {}) =>
  openApp(page, { path: "/bazi", stored: { birthRecords: [SUMMER, LATE, TERM_DAY] }, ...start });

async function pickRecord(page: Page, slot: string, label: string) {
  await page.getByTestId(`fill-${slot}-record`).tap();
  await page.getByTestId("record-row").filter({ hasText: label }).tap();
  await expect(page.getByTestId(`slot-${slot}`)).toContainText(label);
}

async function typeDate(page: Page, date: string, time: string) {
  const [year, month, day] = date.split("-");
  for (const [part, text] of Object.entries({ day, month, year })) {
    await page.getByTestId(`date-${part}`).fill(text);
  }
  await page.getByTestId("time").fill(time);
}

async function enterDate(page: Page, slot: string, date: string, time: string) {
  await page.getByTestId(`fill-${slot}-date`).tap();
  await typeDate(page, date, time);
  await page.getByTestId("show-chart").tap();
}

/** A paid chart is drawn once it comes near. */
const reach = (page: Page, extra: string) =>
  page.getByTestId(`extra-${extra}`).evaluate((card) => card.scrollIntoView());

async function expectPillars(page: Page, slot: string, names: string) {
  for (const [row, name] of names.split(" ").entries()) {
    const pillar = page.getByTestId(`pillar-${slot}-${UNITS[row]}`);
    await expect(pillar.getByText(name, { exact: true })).toBeVisible();
  }
}

test("check 1: 2000-01-01 12:00 is Ji-Mao, Bing-Zi, Wu-Wu, Wu-Wu on a fresh free install", async ({
  page,
}) => {
  await openApp(page, { path: "/bazi" });
  await expect(page.getByText(EMPTY)).toHaveCount(2);
  await enterDate(page, "A", "2000-01-01", "12:00");
  await expectPillars(page, "A", "Ji-Mao Bing-Zi Wu-Wu Wu-Wu");
  await expect(page.getByTestId("basis-A")).toContainText("Clock time 12:00");

  await page
    .getByRole("button", { name: /^A: Month\. Bing-Zi\. Stem Bing, Yang Fire, Indirect Resource/ })
    .tap();
  for (const fact of ["Ravine Water", "Conception", "Zi, Chou", "branch is void", "Small Intestine"]) {
    await expect(page.getByTestId("pillar-sheet")).toContainText(fact);
  }
  await page.getByLabel("Close").tap();

  await expect(page.getByTestId(/^extra-/)).toHaveCount(0);
  await expect(page.getByTestId(/^locked-/)).toHaveCount(5);
  await page.getByTestId("locked-relations").tap();
  await expect(page.getByTestId("wanted-baziExtras")).toBeVisible();
});

test("a saved date gives the same chart after the device changes zone", async ({ page, browser }) => {
  // The start of spring fell at 09:27 in Berlin; 06:00 in New York would be after it.
  const chart = "Gui-Mao Yi-Chou Wu-Xu Yi-Mao";
  await openApp(page, { path: "/bazi" });
  await enterDate(page, "A", "2024-02-04", "06:00");
  await page.getByTestId("save-A").tap();
  await page.getByTestId("record-label").fill("Lena");
  await page.getByTestId("save-record").tap();
  await expect(page.getByTestId("slot-A")).toContainText("Lena");
  await expectPillars(page, "A", chart);

  const storageState = await page.context().storageState();
  const abroad = await (await browser.newContext({ storageState, timezoneId: "America/New_York" })).newPage();
  await openApp(abroad, { path: "/bazi" });
  await pickRecord(abroad, "A", "Lena");
  await enterDate(abroad, "B", "2024-02-04", "06:00");
  await expectPillars(abroad, "A", chart);
  await expectPillars(abroad, "B", "Jia-Chen Bing-Yin");
  await abroad.context().close();
});

test("each slot has its own time mode, and only the present takes the clinic's longitude", async ({
  page,
}) => {
  await openBazi(page, { settings: { longitude: 13.4 } });
  await pickRecord(page, "A", "Mei");
  await pickRecord(page, "B", "Tao");
  await page.getByTestId("mode-A").tap();
  await expect(page.getByTestId("basis-A")).toContainText(/Solar time 10:28:3\d.*UTC\+09:00, summer time/);
  await expect(page.getByTestId("pillar-A-hour")).toContainText("Gui-Si");
  await expect(page.getByTestId("mode-B")).toHaveText("Clock");

  await page.getByTestId("mode-B").tap();
  await expect(page.getByTestId("input-note-B")).toContainText("clock time is used");
  await expectPillars(page, "B", "Jia-Chen Ji-Si Yi-You Bing-Zi");
  await page.getByTestId("bazi-school").tap();
  await page.getByRole("radio", { name: "At midnight" }).tap();
  await page.getByTestId("back").tap();
  await expectPillars(page, "B", "Jia-Chen Ji-Si Jia-Shen Bing-Zi");

  await page.getByTestId("slot-B").tap();
  await page.getByTestId("slot-now").tap();
  await page.getByTestId("mode-B").tap();
  await expect(page.getByTestId("basis-B")).toContainText("13.4° E");
});

test("slots swap, outlast a change of tab, and follow their record", async ({ page }) => {
  await openBazi(page);
  await pickRecord(page, "A", "Tao");
  await page.getByTestId("fill-B-now").tap();
  await page.getByTestId("swap").tap();
  await expectPillars(page, "A", "Ding-Wei Gui-Mao Wu-Zi Ding-Si");

  await page.getByTestId("mode-B").tap();
  await page.getByTestId("input-note-B").getByRole("button").tap();
  await page.getByTestId("time").fill("13:10");
  await page.getByTestId("save-record").tap();
  await page.getByTestId("tab-more").tap();
  await page.getByTestId("tab-bazi").tap();
  await expectPillars(page, "B", "Jia-Chen Ji-Si Jia-Shen Xin-Wei");
  await expect(page.getByTestId("doubt-B")).toContainText(/Before it:\s+· Hour 庚午\sGeng-Wu/);

  await page.getByTestId("input-note-B").getByRole("button").tap();
  await page.getByRole("button", { name: "Delete record" }).tap();
  await page.getByRole("button", { name: "Delete", exact: true }).tap();
  await expect(page.getByTestId("chart-B")).toContainText(EMPTY);
  await page.getByTestId("slot-A").tap();
  await page.getByTestId("slot-clear").tap();
  await expect(page.getByText(EMPTY)).toHaveCount(2);
});

test("a date beyond 2100 is refused with its cause, and what was typed outlasts the sheet", async ({
  page,
}) => {
  await openApp(page, { path: "/bazi" });
  await enterDate(page, "A", "2101-12-31", "12.00");
  await expect(page.getByText("The latest date is 31 December 2100.")).toBeVisible();
  await page.getByLabel("Close").tap();
  await page.getByTestId("fill-A-date").tap();
  await page.getByTestId("date-year").fill("2100");
  await page.getByTestId("show-chart").tap();
  await expectPillars(page, "A", "Geng-Shen Wu-Zi Ding-Wei Bing-Wu");
  await expect(page.getByTestId("save-A")).toHaveCount(0);
});

test("the paid charts compare A with B, and leave out what an unknown time leaves open", async ({ page }) => {
  await openBazi(page, { edition: "paid" });
  await enterDate(page, "A", "2000-01-01", "12:00");
  await pickRecord(page, "B", "Bo");
  await expect(page.getByTestId("pillar-B-year")).toContainText(/Gui-Mao.*Jia-Chen/);
  await expect(page.getByTestId("pillar-B-month")).toContainText(/Yi-Chou.*Bing-Yin/);
  await expect(page.getByTestId("pillar-B-hour")).toHaveText("Time unknown: no hour pillar");
  await expect(page.getByTestId("doubt-B")).toContainText("Start of Spring falls on this day, at 16:27");

  await expect(page.getByTestId("extra-qi")).toHaveText("Five movements and six qi");
  await reach(page, "balance");
  await expect(page.getByLabel("A: Earth 3.6 · 45%")).toBeVisible();
  await expect(page.getByLabel("B: Earth 1.6 · 80%")).toBeVisible();
  // Read before the next frame, in which the chart must already have changed sides.
  const swapped = await page.getByTestId("swap").evaluate(async (swap: HTMLElement) => {
    swap.click();
    await new Promise(requestAnimationFrame);
    const label = document.querySelector('[aria-label^="A: Earth"]')?.ariaLabel;
    swap.click();
    return label;
  });
  expect(swapped).toBe("A: Earth 1.6 · 80%");
  await reach(page, "relations");
  const relations = page.getByTestId("extra-relations").getByRole("listitem");
  await expect(relations).toContainText([
    "Half harmony · Fire",
    "Half harmony · Fire",
    "Branch combination · Fire",
  ]);
  await page.getByTestId("relations-A").tap();
  await expect(relations).toHaveCount(6);
  await reach(page, "channels");
  await expect(page.getByTestId("extra-channels")).toContainText(/Year.*Spleen.*Large Intestine/);
  await reach(page, "qi");
  const qi = page.getByTestId("extra-qi");
  await expect(qi).toContainText(/Earth deficient.*Earth in excess/);
  await expect(qi.getByRole("cell").filter({ hasText: "This date" }).first()).toContainText("Shaoyang");

  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === "serious" || impact === "critical")).toEqual([]);
});

test("at 320 points in Russian, both charts are aligned, unclipped and in the first screenful", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openBazi(page, { settings: { language: "ru" } });
  await pickRecord(page, "A", "Mei");
  await pickRecord(page, "B", "Tao");
  for (const position of UNITS) {
    const [a, b] = ["A", "B"].map((slot) => page.getByTestId(`pillar-${slot}-${position}`));
    await expect(a).toBeInViewport({ ratio: 1 });
    await expect(b).toBeInViewport({ ratio: 1 });
    expect((await a.boundingBox())?.y).toBe((await b.boundingBox())?.y);
  }
  const clipped = await page
    .getByTestId("charts")
    .locator("text")
    .evaluateAll((texts) =>
      texts
        .filter(
          (text) => text.getBoundingClientRect().right > text.closest("svg")!.getBoundingClientRect().right,
        )
        .map((text) => text.textContent),
    );
  expect(clipped).toEqual([]);
});

test("at 320 points, stepping through days needs no scrolling, and the arrow stays under the finger", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openBazi(page, { edition: "paid" });
  await pickRecord(page, "A", "Mei");
  await page.getByTestId("fill-B-now").tap();
  const arrow = page.getByTestId("step-forward");
  const place = await arrow.boundingBox();
  for (const day of ["Ji-Chou", "Geng-Yin", "Xin-Mao"]) {
    await arrow.tap();
    await expect(page.getByTestId("pillar-B-day")).toContainText(day);
    for (const id of ["slot-B", "pillar-B-day", "relation-summary"]) {
      await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
    }
    expect(await arrow.boundingBox()).toEqual(place);
  }
});
