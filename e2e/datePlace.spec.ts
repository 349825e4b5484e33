import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { expect, openApp, test, type Start } from "./support/app";
import { untilAtRest } from "./support/finger";

async function openSheet(page: Page, start: Start = {}) {
  await openApp(page, { edition: "paid", ...start });
  await page.getByTestId("open-date-place").tap();
  await expect(page.getByTestId("date-place")).toBeVisible();
  await untilAtRest(page);
}

async function typeDate(page: Page, date: string) {
  const [year, month, day] = date.split("-");
  for (const [part, text] of Object.entries({ year, month, day })) {
    await page.getByTestId(`date-${part}`).fill(text);
  }
}

async function pickTown(page: Page, query: string, name: string) {
  await page.getByTestId("place-search").fill(query);
  await page.getByTestId("place-result").filter({ hasText: name }).first().tap();
}

async function save(page: Page) {
  await page.getByTestId("save-date-place").tap();
  await expect(page.getByTestId("date-place")).toBeHidden();
}

const day = (page: Page, date: string) => page.getByTestId(`day-${date}`);
const upgradeSheet = (page: Page) => page.getByRole("dialog", { name: "Upgrade to the paid edition" });

async function dismissUpgrade(page: Page) {
  await upgradeSheet(page).getByRole("button", { name: "Close" }).tap();
  await expect(upgradeSheet(page)).toBeHidden();
}

test("check 5: a date ten days ahead is refused with the Upgrade sheet, tapped or typed", async ({
  page,
}) => {
  await openSheet(page, { edition: "free" });
  await day(page, "2027-03-20").tap();
  await dismissUpgrade(page);
  await expect(page.getByTestId("date-day")).toHaveValue("10");

  await typeDate(page, "2027-03-20");
  await page.getByTestId("save-date-place").tap();
  await dismissUpgrade(page);
  await expect(page.getByTestId("date-day")).toHaveValue("20");
  await page.getByRole("button", { name: "Close" }).tap();
  await expect(page.getByTestId("moment-date")).toHaveText("Wed 10 Mar 2027");
});

test("check 10: offline, the search says so, and the built-in list and a typed longitude work", async ({
  page,
  context,
}) => {
  const methods = new Set<string>();
  page.on("request", (request) => methods.add(request.method()));
  const townList = page.waitForEvent("requestfinished", (request) => request.url().includes("/towns."));
  await openApp(page, { edition: "paid" });
  await townList;
  await context.setOffline(true);
  await page.getByTestId("open-date-place").tap();
  await page.getByTestId("place-search").fill("München");
  await expect(page.getByText("Search needs a connection")).toBeVisible();
  await expect(page.getByText("From the built-in list")).toBeVisible();
  await expect(page.getByTestId("place-result").first()).toContainText("Germany · 11.58° E");

  await page.getByTestId("longitude").fill("13,4");
  await save(page);
  await expect(page.getByTestId("place")).toContainText("13.4° E");
  // netinfo's ping would be a HEAD request.
  expect([...methods]).toEqual(["GET"]);
});

// Noon on 10 March 2027 in each.
for (const [timezoneId, now] of [
  ["America/Los_Angeles", "2027-03-10T20:00:00Z"],
  ["Pacific/Kiritimati", "2027-03-09T22:00:00Z"],
]) {
  test.describe(`with the browser in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("the tapped day is the day shown", async ({ page }) => {
      await openSheet(page, { now });
      await page.getByTestId("month-title").tap();
      for (const year of [2017, 2007, 1997, 1987]) await page.getByLabel(`Go to ${year}`).tap();
      for (let step = 0; step < 3; step++) await page.getByLabel("Next year").tap();
      await page.getByRole("radio", { name: "August" }).tap();
      await day(page, "1990-08-10").tap();
      await save(page);
      await expect(page.getByTestId("moment-date")).toHaveText("Fri 10 Aug 1990");
      await expect(page.getByTestId("day-pillar")).toHaveText("Ding-Wei");
    });

    test("the free window runs from 3 to 17 March", async ({ page }) => {
      await openSheet(page, { edition: "free", now });
      for (const outside of ["2027-03-02", "2027-03-18"]) {
        await day(page, outside).tap();
        await dismissUpgrade(page);
      }
      await day(page, "2027-03-03").tap();
      await expect(page.getByTestId("date-day")).toHaveValue("3");
      await day(page, "2027-03-17").tap();
      await save(page);
      await expect(page.getByTestId("moment-date")).toHaveText("Wed 17 Mar 2027");
    });

    test("a chosen town has its own clock, with its past summer time", async ({ page }) => {
      await openSheet(page, { now });
      await pickTown(page, "上海", "上海");
      for (const [date, time, pillars] of [
        ["2024-05-20", "11:20 pm", "Yi-You day, Bing-Zi hour"],
        ["2024-05-20", "1310", "Jia-Shen day, Xin-Wei hour"],
        ["1900-01-15", "12", "Wu-Zi day, Wu-Wu hour"],
        ["2100-12-31", "12.00", "Ding-Wei day, Bing-Wu hour"],
      ]) {
        await typeDate(page, date);
        await page.getByTestId("time").fill(time);
        await expect(page.getByTestId("draft-summary")).toContainText(pillars);
      }
      await typeDate(page, "1989-06-20");
      await page.getByTestId("time").fill("11:30");
      await page.getByTestId("longitude").fill("120 E");
      await page.getByTestId("mode-solar").tap();
      await expect(page.getByTestId("solar-preview")).toContainText("Zone and summer time, UTC+09:00");
      await expect(page.getByTestId("preview-solar-time")).toHaveText(/^10:28:3[3-7]$/);
      await save(page);
      await expect(page.getByTestId("hour-pillar")).toHaveText("Gui-Si");
    });

    test("the calendar has every day of its first and last month, and of December 1994", async ({ page }) => {
      await openSheet(page, { now });
      // Kiritimati had no 31 December 1994.
      for (const month of ["1583-01", "9999-12", "1994-12"]) {
        await typeDate(page, `${month}-01`);
        await expect(page.locator(`[data-testid^="day-${month}"]`)).toHaveCount(31);
        await day(page, `${month}-30`).tap();
        await expect(page.getByTestId("date-day")).toHaveValue("30");
      }
    });
  });
}

test("Daily names a chosen town, and one tap returns to the device's zone", async ({ page }) => {
  await openSheet(page);
  await pickTown(page, "tokyo", "Tokyo");
  await save(page);
  await expect(page.getByTestId("place")).toHaveText("Tokyo · Asia/Tokyo · 139.69° E");
  await expect(page.getByTestId("moment-time")).toHaveText(/^18:3/);
  await expect(page.getByTestId("not-now")).toBeHidden();

  await page.getByTestId("open-date-place").tap();
  await page.getByTestId("use-device-zone").tap();
  await expect(page.getByTestId("longitude")).toHaveValue("");
  await save(page);
  await expect(page.getByTestId("moment-time")).toHaveText(/^10:3/);
});

test.describe("with location allowed", () => {
  test.use({ permissions: ["geolocation"], geolocation: { latitude: 38.7223, longitude: -9.1393 } });

  test("with no town near on the device's clock, the zone is asked for", async ({ page }) => {
    await openSheet(page);
    await page.getByTestId("use-location").tap();
    await expect(page.getByTestId("longitude")).toHaveValue("-9.14");
    await expect(page.getByTestId("zone-question")).toBeInViewport({ ratio: 0.99 });
    await page.getByTestId("keep-zone").tap();
    await save(page);
    await expect(page.getByTestId("place")).toHaveText("Lisbon · Europe/Lisbon · 9.14° W");
  });
});

test("a skipped or repeated time is explained above the Save bar", async ({ page }) => {
  await openSheet(page);
  await page.getByTestId("time").fill("2:30");
  await day(page, "2027-03-28").tap();
  await expect(page.getByTestId("ambiguity")).toBeInViewport({ ratio: 0.99 });
  await typeDate(page, "2027-10-31");
  await expect(page.getByLabel("Second, UTC+01:00")).toBeInViewport({ ratio: 0.99 });
});

test("a double hour sets the time, and closing discards it", async ({ page }) => {
  await openSheet(page);
  await page.getByTestId("hour-Wei").tap();
  await expect(page.getByTestId("time")).toHaveValue("14:00");
  await page.getByRole("button", { name: "Close" }).tap();
  await expect(page.getByTestId("hour-pillar")).toHaveText("Ding-Si");
});

test("the banner leads to the longitude, which stays in view with Save as the room shrinks", async ({
  page,
}) => {
  await openApp(page, { settings: { timeMode: "solar" } });
  await page.getByTestId("solar-fallback").getByRole("button").tap();
  await expect(page.getByTestId("longitude")).toBeInViewport({ ratio: 1 });
  await page.getByTestId("longitude").tap();
  await page.setViewportSize({ width: 390, height: 400 });
  await expect(page.getByTestId("save-date-place")).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId("longitude")).toBeInViewport({ ratio: 1 });
});

for (const [locale, first] of [
  ["en-US", "Sun"],
  ["de-DE", "Mo"],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test(`the week starts on ${first}, its days are large enough, and axe finds nothing serious`, async ({
      page,
    }) => {
      await openSheet(page);
      await expect(page.getByTestId("calendar")).toHaveText(new RegExp(`^${first}`));
      const box = await day(page, "2027-03-10").boundingBox();
      expect(Math.min(box!.width, box!.height)).toBeGreaterThanOrEqual(44);
      await page.getByTestId("place-search").fill("Springfield");
      await expect(page.getByTestId("place-result").first()).toBeVisible();
      const { violations } = await new AxeBuilder({ page }).include('[data-testid="date-place"]').analyze();
      expect(violations.filter(({ impact }) => impact === "serious" || impact === "critical")).toEqual([]);
    });
  });
}
