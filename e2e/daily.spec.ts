import { expect, openApp, test } from "./support/app";

const PAID_METHODS = ["sameClan", "husbandWife", "interGeneration", "weiQi", "feiTeng", "seasonal", "phases"];

test("the free edition opens on this hour's points, and renders no locked result", async ({ page }) => {
  await openApp(page);
  await expect(page.getByTestId("day-pillar")).toHaveText("Wu-Zi");
  await expect(page.getByTestId("hour-pillar")).toHaveText("Ding-Si");
  await expect(page.getByTestId("open-naZi")).toHaveText("SP5");
  await expect(page.getByTestId("open-naZi")).toBeInViewport();
  await expect(page.getByTestId("group-naZi")).toContainText("until 11:00");
  await expect(page.getByTestId("open-ebbFlow")).toHaveText("PC7");
  await expect(page.getByTestId("open-lingGui")).toHaveText("SP4");
  await expect(page.getByTestId("rule-lingGui")).toContainText(
    "7 + 7 + 6 + 4 = 24. Yang day: 24 ÷ 9 = 2, remainder 6",
  );
  await expect(page.getByTestId("group-lingGui")).not.toContainText("PC6");
  for (const method of PAID_METHODS)
    await expect(page.getByTestId(`group-${method}`)).not.toContainText(/\d/);
});

test("the paid edition shows all ten groups, and explains a method", async ({ page }) => {
  await openApp(page, { edition: "paid", now: "2027-03-10T10:50:00Z" });
  const expected = {
    naZi: "HT7",
    ebbFlow: "ST45",
    adoptingStems: "ST45",
    husbandWife: "KI1",
    interGeneration: "BL65",
    lingGui: "BL62",
    feiTeng: "GB41",
    seasonal: "LU11",
  };
  for (const [method, code] of Object.entries(expected))
    await expect(page.getByTestId(`open-${method}`)).toHaveText(code);
  await expect(page.getByTestId("group-sameClan")).toContainText("Closed");
  await expect(page.getByTestId("next-sameClan")).toHaveText("Next: KI1, 21:00");
  await expect(page.getByTestId("group-weiQi")).toContainText("Mark 37 of 100");
  await expect(page.getByTestId("group-phases")).toContainText("Heart · peak");
  await page.getByRole("heading", { name: "Na Zi Fa" }).tap();
  await expect(page.getByTestId("method-sheet")).toContainText("Zhenjiu Dacheng");
});

test("a closed hour gives the next opening, and labels the modern fill", async ({ page }) => {
  await openApp(page, { now: "2027-03-10T12:30:00Z" });
  await expect(page.getByTestId("next-ziWuLiuZhu")).toHaveText("Next: LI2, 15:00");
  await expect(page.getByTestId("open-ebbFlow")).toHaveCount(0);
  await expect(page.getByTestId("fill-ebbFlow")).toHaveText("SP5");
  await expect(page.getByTestId("group-ziWuLiuZhu")).toContainText("Modern fill");
});

test("check 2: solar mode without a longitude gives the clock result and the banner", async ({ page }) => {
  await openApp(page, { now: "2027-03-10T10:05:00Z" });
  await page.getByTestId("time-mode").tap();
  await expect(page.getByTestId("solar-fallback")).toBeVisible();
  await expect(page.getByTestId("open-naZi")).toHaveText("HT7");
  await page.getByRole("button", { name: "Set longitude" }).tap();
  await page.getByTestId("longitude").fill("13,4");
  await page.getByRole("button", { name: "Save" }).tap();
  await expect(page.getByTestId("solar-time")).toHaveText("10:48");
  await expect(page.getByTestId("open-naZi")).toHaveText("SP5");
  await expect(page.getByTestId("group-naZi")).toContainText("until 11:17");
  await expect(page.getByTestId("solar-fallback")).toHaveCount(0);
});

for (const [date, solarTime] of [
  ["2026-02-11", "19:45"],
  ["2026-11-03", "20:16"],
]) {
  test(`check 3: at 120° E, noon UTC on ${date} is ${solarTime} by the sun`, async ({ page }) => {
    await openApp(page, { now: `${date}T12:00:00Z`, settings: { timeMode: "solar", longitude: 120 } });
    await expect(page.getByTestId("solar-time")).toHaveText(solarTime);
    await expect(page.getByTestId("suspect-longitude")).toBeVisible();
  });
}

test("Now follows the clock over 23:00, and at once on return from the background", async ({ page }) => {
  await openApp(page, { now: "2027-03-10T21:58:30Z" });
  await expect(page.getByTestId("open-naZi")).toHaveText("SJ10");
  await page.clock.fastForward(90_000);
  await expect(page.getByTestId("day-pillar")).toHaveText("Ji-Chou");
  await expect(page.getByTestId("open-naZi")).toHaveText("GB38");
  await page.clock.pauseAt("2027-03-10T22:10:00Z");
  await page.clock.setSystemTime("2027-03-11T02:30:00Z");
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(page.getByTestId("open-naZi")).toHaveText("LU5");
});

test("tabs drawn ahead stay out of sight, and show the chosen date when they are opened", async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByTestId("more-about")).toBeAttached({ timeout: 30_000 });
  await expect(page.getByTestId("yijing-date")).toBeHidden();
  await page.getByTestId("nextDay").tap();
  await page.getByTestId("tab-yiJing").tap();
  await expect(page.getByTestId("yijing-date")).toHaveText("Thu 11 Mar 2027 · 10:30");
  await expect(page.getByTestId("open-naZi")).toBeHidden();
});
