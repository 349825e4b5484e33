import type { Locator, Page } from "@playwright/test";
import { birthRow, expect, openApp, test } from "./support/app";
import { boxOf, shown, tapInTurn, untilAtRest } from "./support/finger";

/** Taps twice on one spot, and expects the page to have had one click. */
async function tapTwice(page: Page, target: Locator, gapMs: number) {
  await target.tap({ trial: true });
  await untilAtRest(page);
  const { x, y, width, height } = await boxOf(target);
  const clicks = await page.evaluateHandle(() => {
    const seen = { count: 0 };
    addEventListener("click", () => seen.count++, true);
    return seen;
  });
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await Promise.all([tap(), new Promise((done) => setTimeout(done, gapMs)).then(tap)]);
  await untilAtRest(page);
  expect(await clicks.jsonValue()).toEqual({ count: 1 });
}

for (const gapMs of [120, 300]) {
  test.describe(`a second tap after ${gapMs} ms does nothing`, () => {
    test("as a sheet opens or closes", async ({ page }) => {
      await openApp(page, { edition: "paid" });
      for (const way of [
        page.getByLabel("Close"),
        page.getByTestId("save-date-place"),
        page.getByTestId("sheet-backdrop"),
      ]) {
        await tapTwice(page, shown(page, "open-date-place"), gapMs);
        await expect(page).toHaveURL(/date-place$/);
        await tapTwice(page, way, gapMs);
        await expect(page).toHaveURL(/\d\/$/);
      }
    });

    test("as a screen or a dialog opens or closes", async ({ page }) => {
      const birthRecords = [birthRow(1), birthRow(2)];
      await openApp(page, { edition: "paid", path: "/records", stored: { birthRecords } });
      await tapTwice(page, shown(page, "record-row"), gapMs);
      await tapTwice(page, page.getByRole("button", { name: /^Delete/ }), gapMs);
      await tapTwice(page, page.getByTestId("confirm"), gapMs);
      await expect(page).toHaveURL(/records$/);
      await expect(page.getByTestId("record-row")).toHaveCount(1);
    });

    test("on the metronome bar's Stop", async ({ page }) => {
      await openApp(page, { edition: "paid", path: "/more" });
      await tapInTurn(page, "more-metronome", "metronome-toggle", "back");
      await tapTwice(page, shown(page, "metronome-bar").getByRole("button", { name: /^Stop/ }), gapMs);
      await expect(shown(page, "metronome-bar")).toBeHidden();
      await expect(page).toHaveURL(/more$/);
    });
  });
}

test("a stepper takes every one of three quick taps", async ({ page }) => {
  await openApp(page, { edition: "paid" });
  const { x, y, width, height } = await boxOf(shown(page, "nextDay"));
  for (let tap = 0; tap < 3; tap++) await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(page.getByTestId("moment-date")).toContainText("13 Mar");
});

for (const reducedMotion of ["no-preference", "reduce"] as const) {
  test(`no tap is lost in a sheet that has just opened, with motion: ${reducedMotion}`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp(page, { edition: "paid" });
    for (let round = 0; round < 3; round++) {
      await tapInTurn(page, "open-date-place", "save-date-place");
      await expect(page.getByTestId("date-place")).toBeHidden();
    }
  });
}
