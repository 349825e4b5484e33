import { expect, openApp, test } from "./support/app";
import { card } from "./support/daily";

test("steppers move by double hour and by day, and Now returns", async ({ page }) => {
  await openApp(page);
  await expect(page.getByTestId("not-now")).toHaveCount(0);
  await page.getByTestId("nextHour").tap();
  await expect(page.getByTestId("glance-naZi")).toContainText("HT7");
  await page.getByTestId("previousDay").tap();
  await expect(page.getByTestId("not-now")).toContainText("Tue 9 Mar 2027 · 11:00");
  await page.getByTestId("previousHour").tap();
  await expect(page.getByTestId("moment-time")).toHaveText("09:00");
  await page.getByTestId("not-now").getByRole("button", { name: "Now" }).tap();
  await expect(page.getByTestId("moment-date")).toHaveText("Wed 10 Mar 2027");
  await expect(page.getByTestId("not-now")).toHaveCount(0);
});

test.describe("the free window", () => {
  test("stops the steppers after its last day", async ({ page }) => {
    await openApp(page, { path: "/?date=2027-03-17&time=23:30" });
    await expect(page.getByTestId("not-now")).toContainText("Wed 17 Mar 2027 · 23:30");
    await page.getByTestId("nextHour").tap();
    await expect(page.getByTestId("wanted-anyDate")).toBeVisible();
    await expect(page.getByTestId("moment-date")).toHaveText("Wed 17 Mar 2027");
  });

  test("locks the table's rows beyond it", async ({ page }) => {
    await openApp(page, { path: "/?date=2027-03-17&time=23:30" });
    await expect(page.getByTestId("not-now")).toBeVisible();
    await page.getByTestId("open-day-table").tap();
    await expect(page.getByTestId("day-row").filter({ hasText: "Paid" })).toHaveCount(11);
  });

  test("refuses a link beyond it", async ({ page }) => {
    await openApp(page, { path: "/?date=2027-03-18" });
    await expect(page.getByTestId("wanted-anyDate")).toBeVisible();
    await expect(page.getByTestId("moment-date")).toHaveText("Wed 10 Mar 2027");
  });

  test("drops a selection that midnight has moved out of it", async ({ page }) => {
    await openApp(page, { path: "/?date=2027-03-03", now: "2027-03-10T22:55:00Z" });
    await expect(page.getByTestId("moment-date")).toHaveText("Wed 3 Mar 2027");
    await page.clock.fastForward(6 * 60_000);
    await expect(page.getByTestId("moment-date")).toHaveText("Thu 11 Mar 2027");
  });
});

for (const [date, time, step, shown] of [
  ["1583-01-01", "00:00", "previousDay", "Sat 1 Jan 1583"],
  ["9999-12-31", "23:59", "nextHour", "Fri 31 Dec 9999"],
]) {
  test(`the paid edition reaches ${date}, and no further`, async ({ page }) => {
    await openApp(page, { edition: "paid", path: `/?date=${date}&time=${time}` });
    await expect(page.getByText("position is extrapolated")).toBeVisible();
    await page.getByTestId(step).tap();
    await expect(page.getByTestId("moment-date")).toHaveText(shown);
    await expect(page.getByTestId("glance-naZi")).toContainText("GB38");
  });
}

test("a step back into the present double hour follows the clock again", async ({ page }) => {
  await openApp(page, { now: "2027-03-10T09:56:00Z" });
  await page.getByTestId("nextDay").tap();
  await page.clock.fastForward(60_000);
  await page.getByTestId("previousDay").tap();
  await expect(page.getByTestId("not-now")).toHaveCount(0);
  await page.clock.fastForward(4 * 60_000);
  await expect(page.getByTestId("hour-pillar")).toHaveText("Wu-Wu");
});

test("a day step in solar time keeps the double hour", async ({ page }) => {
  await openApp(page, { now: "2027-01-10T09:30:00Z", settings: { timeMode: "solar", longitude: 13.4 } });
  await page.getByTestId("nextHour").tap();
  await expect(page.getByTestId("moment-time")).toHaveText("11:14");
  await page.getByTestId("nextDay").tap();
  await expect(page.getByTestId("not-now")).toContainText("Mon 11 Jan 2027 · 11:15");
  await expect(page.getByTestId("hour-pillar")).toHaveText(/-Wu$/);
});

test("time and points change in one frame, from a link's first on", async ({ page }) => {
  await page.addInitScript(() => {
    const text = (id: string) => document.querySelector(`[data-testid="${id}"]`)?.textContent ?? "";
    const seen = new Set<string>();
    Object.assign(window, { seen });
    new MutationObserver(() => seen.add(`${text("moment-time")} ${text("open-feiTeng")}`.trim())).observe(
      document,
      {
        subtree: true,
        childList: true,
        characterData: true,
      },
    );
  });
  await openApp(page, { edition: "paid", path: "/?date=2027-03-10&time=13:30" });
  await expect((await card(page, "feiTeng")).getByTestId("open-feiTeng")).toHaveText("LU7");
  await page.getByTestId("not-now").getByRole("button").tap();
  await expect(page.getByTestId("open-feiTeng")).toHaveText("KI6");
  const seen: string[] = await page.evaluate("[...seen]");
  expect(seen.filter((state) => state !== "" && state !== "13:30")).toEqual(["13:30 LU7", "10:30 KI6"]);
});

test.describe("summer time in Berlin", () => {
  test("a link or a day step into the skipped hour says so", async ({ page }) => {
    await openApp(page, { edition: "paid", path: "/?date=2027-03-28&time=2:30" });
    await expect(page.getByTestId("skipped-time")).toHaveText(/skipped 02:30.*03:30/);
    await page.getByTestId("nextHour").tap();
    await expect(page.getByTestId("skipped-time")).toHaveCount(0);
    await openApp(page, { edition: "paid", path: "/?date=2027-03-27&time=2:30" });
    await page.getByTestId("nextDay").tap();
    await expect(page.getByTestId("skipped-time")).toHaveText(/skipped 02:30.*01:59/);
  });

  test("the header tells the two passes of the repeated hour apart", async ({ page }) => {
    await openApp(page, { now: "2027-10-31T00:30:00Z" });
    await expect(page.getByTestId("open-date-place")).toContainText(/02:30.*before the clocks go back/);
    await page.clock.fastForward("01:00:00");
    await expect(page.getByTestId("open-date-place")).toContainText(/02:30.*after the clocks go back/);
  });
});

test("the phone's offset wins over our data for its zone, also for later windows", async ({ page }) => {
  // Berlin's offsets under London's name, as if the law had changed.
  await page.addInitScript(() => {
    const resolve = Intl.DateTimeFormat.prototype.resolvedOptions;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolve.call(this), timeZone: "Europe/London" };
    };
  });
  await openApp(page, { settings: { timeMode: "solar", longitude: 13.4 } });
  await expect(page.getByTestId("place")).toContainText("Europe/London");
  await expect(page.getByTestId("moment-time")).toHaveText("10:30");
  await expect(page.getByTestId("glance-naZi")).toContainText("until 11:17");
  await page.getByTestId("nextDay").tap();
  await expect(page.getByTestId("not-now")).toContainText("Thu 11 Mar 2027 · 10:30");
  await expect(page.getByTestId("glance-naZi")).toContainText("until 11:17");
});

test("next to the date line, no day pillar repeats as the equation of time grows", async ({ page }) => {
  await openApp(page, {
    now: "2027-09-12T12:00:00Z",
    settings: { timeMode: "solar", longitude: 179, timeZone: "UTC" },
  });
  // 12 September is a Jia-Wu day, and by the sun it is about midnight at its end.
  for (const pillar of ["Yi-Wei", "Bing-Shen", "Ding-You", "Wu-Xu"]) {
    await expect(page.getByTestId("day-pillar")).toHaveText(pillar);
    await page.getByTestId("nextDay").tap();
  }
});
