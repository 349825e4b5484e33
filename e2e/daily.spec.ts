import { expect, openApp, test } from "./support/app";
import { card } from "./support/daily";
import { tapInTurn } from "./support/finger";

const PAID_METHODS = ["sameClan", "husbandWife", "interGeneration", "weiQi", "feiTeng", "seasonal", "phases"];

test("the free edition opens on this hour's points, and renders no locked result", async ({ page }) => {
  await openApp(page);
  await expect(page.getByTestId("place")).toHaveText("Europe/Berlin");
  await expect(page.getByTestId("day-pillar")).toHaveText("Wu-Zi");
  await expect(page.getByTestId("hour-pillar")).toHaveText("Ding-Si");
  await expect(page.getByTestId("open-naZi")).toHaveText("SP5");
  await expect(page.getByTestId("group-naZi")).toContainText("until 11:00");
  await expect((await card(page, "ziWuLiuZhu")).getByTestId("open-ebbFlow")).toHaveText("PC7");
  const lingGui = await card(page, "lingGui");
  await expect(lingGui.getByTestId("open-lingGui")).toHaveText("SP4");
  await expect(lingGui).toContainText("7 + 7 + 6 + 4 = 24. Yang day: 24 ÷ 9 = 2, remainder 6");
  await expect(page.getByRole("main")).not.toContainText("PC6");
  for (const method of PAID_METHODS) await expect(await card(page, method)).toHaveText(/^\D+Paid$/);
});

test("the paid edition shows every card, and explains a method", async ({ page }) => {
  await openApp(page, { edition: "paid", now: "2027-03-10T10:50:00Z" });
  for (const [group, testId, text] of [
    ["naZi", "open-naZi", "HT7"],
    ["ziWuLiuZhu", "open-ebbFlow", "ST45"],
    ["ziWuLiuZhu", "open-adoptingStems", "ST45"],
    ["sameClan", "until-sameClan", "Closed"],
    ["sameClan", "next-sameClan", "Next: KI1, 21:00"],
    ["husbandWife", "open-husbandWife", "KI1"],
    ["interGeneration", "open-interGeneration", "BL65"],
    ["weiQi", "rule-weiQi", /^Mark 37 of 100/],
    ["lingGui", "open-lingGui", "BL62"],
    ["feiTeng", "open-feiTeng", "GB41"],
    ["seasonal", "open-seasonal", "LU11"],
  ] as const)
    await expect((await card(page, group)).getByTestId(testId)).toHaveText(text);
  await expect(await card(page, "phases")).toContainText("Heart · peak");
  await tapInTurn(page, "explain-phases");
  await expect(page.getByTestId("method-sheet")).toContainText("Zhenjiu Dacheng");
  await tapInTurn(page, "sheet-school");
  await expect(page).toHaveURL(/settings\/school$/);
});

test("check 2: solar mode without a longitude gives the clock result and the banner", async ({ page }) => {
  await openApp(page, { now: "2027-03-10T10:05:00Z" });
  await page.getByTestId("time-mode").tap();
  await expect(page.getByTestId("solar-fallback")).toBeVisible();
  await expect(page.getByTestId("glance-naZi")).toContainText("HT7");
  await page.getByRole("button", { name: "Set longitude" }).tap();
  await page.getByTestId("longitude").fill("13,4");
  await page.getByRole("button", { name: "Save" }).tap();
  await expect(page.getByTestId("solar-time")).toHaveText("10:48");
  await expect(page.getByTestId("glance-naZi")).toContainText("SP5");
  await expect(page.getByTestId("glance-naZi")).toContainText("until 11:17");
  await expect(page.getByTestId("solar-fallback")).toHaveCount(0);
});

for (const [date, solarTime] of [
  ["2026-02-11", "19:45"],
  ["2026-11-03", "20:16"],
]) {
  test(`check 3: at 120° E, noon UTC on ${date} is ${solarTime} by the sun`, async ({ page }) => {
    await openApp(page, { now: `${date}T12:00:00Z`, settings: { timeMode: "solar", longitude: 120 } });
    await expect(page.getByTestId("solar-time")).toHaveText(solarTime);
  });
}

test("New York at 74° E is asked about east and west", async ({ page }) => {
  await openApp(page, { settings: { timeMode: "solar", longitude: 74, timeZone: "America/New_York" } });
  await expect(page.getByTestId("suspect-longitude")).toBeVisible();
});

test("Now follows the clock over 23:00, and at once on return from the background", async ({ page }) => {
  await openApp(page, { now: "2027-03-10T21:58:30Z" });
  await expect(page.getByTestId("glance-naZi")).toContainText("SJ10");
  await page.clock.fastForward(90_000);
  await expect(page.getByTestId("day-pillar")).toHaveText("Ji-Chou");
  await expect(page.getByTestId("glance-naZi")).toContainText("GB38");
  await page.clock.pauseAt("2027-03-10T22:10:00Z");
  await page.clock.setSystemTime("2027-03-11T02:30:00Z");
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(page.getByTestId("glance-naZi")).toContainText("LU5");
});

test("another tab shows the date chosen on Daily", async ({ page }) => {
  await openApp(page);
  await tapInTurn(page, "nextDay", "tab-yiJing");
  await expect(page.getByTestId("yijing-date")).toContainText("Thu 11 Mar 2027 · 10:30");
  await expect(page.getByTestId("glance-naZi")).toBeHidden();
});
