import { readFileSync } from "node:fs";
import ICAL from "ical.js";
import { expect, openApp, test } from "./support/app";
import { shown, tapInTurn } from "./support/finger";

// Fei Teng opens LU7 in Ji hours: on 10 March at 13:00 and on 11 March at 09:00, and so every five days.
const CLINIC = { clinicHours: { from: "09:00", to: "17:00" }, clinicWeekdays: [1, 2, 3, 4, 5] };

test("the finder shows LU7 in clinic hours on Daily, and keeps those hours", async ({ page }) => {
  await openApp(page, { edition: "paid" });
  await tapInTurn(
    page,
    "open-finder",
    "target-LU7",
    "finder-filters",
    "method-feiTeng",
    "weekday-3",
    "clinic-hours",
  );
  await page.getByTestId("clinic-from").fill("9.30");
  await tapInTurn(page, "visit-45", "finder-filters");
  await expect(shown(page, "opening-day")).toContainText("Thu 11 Mar 2027");
  await expect(shown(page, "opening")).toContainText(/Start 09:30–10:15\s*open 09:00–11:00/);
  await tapInTurn(page, "opening");
  await expect(page.getByTestId("not-now")).toContainText("Thu 11 Mar 2027 · 09:30");
  await expect(page.getByTestId("booked-feiTeng")).toContainText("LU7");
  await page.reload();
  await tapInTurn(page, "open-finder", "target-LU9");
  await expect(page.getByTestId("finder-filters")).toContainText(
    /45 min.*Mon Tue Thu Fri Sat Sun · 09:30–17:00/,
  );
});

test("a course of six is swapped, cut and downloaded, and its title is not stored", async ({ page }) => {
  await openApp(page, {
    edition: "paid",
    path: "/finder?point=LU7",
    settings: { ...CLINIC, visitMinutes: 45 },
  });
  await tapInTurn(page, "finder-filters", "method-feiTeng", "view-course");
  await expect(shown(page, "course-gap")).toHaveText(
    "9 days later. Tue 23 Mar: It opens only outside clinic hours.",
  );
  await page.getByTestId("course-visit").nth(1).tap();
  await page.getByTestId("swap-visit").filter({ hasText: "Mon 15 Mar" }).tap();
  await page.getByTestId("course-visit").nth(4).tap();
  await tapInTurn(page, "drop-visit", "send-course");
  await page.getByTestId("visit-title").fill("Müller; Mei, 漢字");
  const [download] = await Promise.all([page.waitForEvent("download"), tapInTurn(page, "send-file")]);
  expect(download.suggestedFilename()).toBe("acupuncture-2027-03-10.ics");
  const events = new ICAL.Component(
    ICAL.parse(readFileSync(await download.path(), "utf8")),
  ).getAllSubcomponents("vevent");
  expect(events.map((event) => String(event.getFirstPropertyValue("dtstart")))).toEqual([
    "2027-03-10T12:00:00Z",
    "2027-03-15T12:00:00Z",
    "2027-03-25T12:00:00Z",
    "2027-03-31T08:15:00Z",
    "2027-04-15T08:15:00Z",
  ]);
  expect(events[0].getFirstPropertyValue("summary")).toBe("Müller; Mei, 漢字");
  expect(await page.evaluate(() => JSON.stringify(localStorage) + location.href)).not.toContain("Mei");
});

test("a weekday's own hours decide the week, whose bars lead to Daily", async ({ page }) => {
  await openApp(page, { edition: "paid", path: "/finder?point=LU7", settings: CLINIC });
  await tapInTurn(page, "finder-filters", "method-feiTeng", "clinic-days", "clinic-day-3", "day-own");
  await shown(page, "clinic-from").fill("14");
  await tapInTurn(page, "back", "view-week");
  await expect(page.getByTestId("week-bar")).toHaveText(["14:00", "09:00", "13:00", "09:00"]);
  await tapInTurn(page, "week-bar");
  await expect(page.getByTestId("not-now")).toContainText("Wed 10 Mar 2027 · 14:00");
});

test("two points are found at once, and the filter in the way is named", async ({ page }) => {
  await openApp(page, { edition: "paid", path: "/finder?point=LU7" });
  await tapInTurn(page, "add-target", "browse-SI", "target-SI4", "combine-all");
  await expect(shown(page, "opening")).toContainText(
    /13:00–15:00\s*Na Zi Fa · SI4 \(Source\)\s*Fei Teng Ba Fa · LU7/,
  );
  await tapInTurn(page, "finder-filters", "method-naZi");
  await expect(page.getByText("It opens only by another method.")).toBeVisible();
});

test("the free edition books within its week and its methods", async ({ page }) => {
  await openApp(page, { path: "/finder?point=LU7" });
  await expect(page.getByTestId("finder-period")).toContainText("to 17 March 2027");
  await expect(shown(page, "opening")).toContainText("Ling Gui");
  await expect(page.getByTestId("opening").filter({ hasText: /Fei Teng|Paired/ })).toHaveCount(0);
  await tapInTurn(page, "view-course");
  await expect(page.getByTestId("course-short")).toContainText("The search ends on 17 March 2027");
  await expect(page.getByTestId("locked-year")).toContainText("up to 7 days");
});

test("a visit from 10:30 runs into the Heart's hour, by the free methods only", async ({ page }) => {
  await openApp(page, { path: "/visit" });
  await expect(page.getByTestId("visit-changes")).toHaveText("Points change at 11:00.");
  await expect(page.getByTestId("turn-naZi").last()).toContainText(
    /Closes: SP5.*until 13:00\s*HT7 \(Reduce\)/,
  );
  await expect(page.getByTestId("visit-stage").filter({ hasText: /Fei Teng|Paired/ })).toHaveCount(0);
  await tapInTurn(page, "visit-30");
  await expect(page.getByTestId("visit-changes")).toHaveText("Nothing opens or closes before 11:00.");
});
