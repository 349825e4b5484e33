import { expect, openApp, test } from "./support/app";

test("steppers move by double hour and by day, and Now returns", async ({ page }) => {
  await openApp(page);
  await expect(page.getByTestId("not-now")).toHaveCount(0);
  await page.getByTestId("nextHour").tap();
  await expect(page.getByTestId("open-naZi")).toHaveText("HT7");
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
    await expect(page.getByTestId("open-naZi")).toHaveText("GB38");
  });
}

test("the day table marks this hour, and a row shows its hour on Daily", async ({ page }) => {
  await openApp(page, { edition: "paid" });
  await page.getByTestId("open-day-table").tap();
  const rows = page.getByTestId("day-row");
  await expect(rows).toHaveCount(12);
  await expect(rows.nth(5)).toHaveAttribute("aria-current", "time");
  await expect(rows.nth(10)).toContainText(/19:00.*BL65\s+ST42.*HT7/s);
  await rows.nth(10).tap();
  await expect(page.getByTestId("moment-time")).toHaveText("19:00");
  await expect(page.getByTestId("open-ebbFlow")).toBeVisible();
  await expect(page.getByTestId("open-ebbFlow")).toHaveText("BL65");
});

test("the finder books LU7 in clinic hours, and keeps those hours", async ({ page }) => {
  await openApp(page, { edition: "paid" });
  await page.getByTestId("open-finder").tap();
  await page.getByTestId("target-LU7").tap();
  await page.getByTestId("finder-filters").tap();
  await page.getByTestId("method-feiTeng").tap();
  await page.getByTestId("weekday-3").tap();
  await page.getByTestId("clinic-hours").tap();
  await page.getByTestId("clinic-from").fill("9.30");
  // Thursday is a Ji day, whose Si hour is Ji-Si; Ji hours open LU7.
  await expect(page.getByTestId("opening-day").first()).toContainText("Thu 11 Mar 2027");
  await expect(page.getByTestId("opening").first()).toContainText("09:30–11:00");
  await page.getByTestId("opening").first().tap();
  await expect(page.getByTestId("not-now")).toContainText("Thu 11 Mar 2027 · 09:30");
  await expect(page.getByTestId("open-feiTeng")).toHaveText("LU7");
  await page.reload();
  await page.getByTestId("open-naZi").tap();
  await expect(page.getByTestId("finder-target")).toContainText("SP5");
  await expect(page.getByTestId("finder-filters")).toContainText("Mon Tue Thu Fri Sat Sun · 09:30–17:00");
});

test("from a channel's point, the free finder stays within its window and its methods", async ({ page }) => {
  await openApp(page, { path: "/channels" });
  await page.getByRole("button", { name: /Lung/ }).first().tap();
  await page.getByRole("button", { name: /LU7/ }).first().tap();
  await expect(page.getByTestId("finder-period")).toContainText("to 17 March 2027");
  await expect(page.getByTestId("locked-year")).toContainText("up to 7 days");
  await expect(page.getByTestId("opening").filter({ hasText: /Fei Teng|Paired/ })).toHaveCount(0);
  await page.getByTestId("opening").first().tap();
  await expect(page.getByTestId("open-lingGui")).toBeVisible();
  await expect(page.getByTestId("open-lingGui")).toHaveText("LU7");
});
