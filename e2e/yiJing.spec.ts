import { expect, openApp, test } from "./support/app";

test("check 6: in the free Yi Jing the Lung shows points and the Stomach a lock", async ({ page }) => {
  await openApp(page, { path: "/yi-jing" });
  // 110110 against 111000, and against the Mao month's 111100.
  await expect(page.getByTestId("favourable-main")).toHaveText(["LU9", "LU7", "LU8"]);
  await expect(page.getByTestId("favourable-additional")).toHaveText(["LI3", "LI4", "LI5"]);
  await expect(page.getByTestId("seasonal-main")).toHaveText(["LU9", "LU8"]);
  await page.getByRole("radio", { name: "Large Intestine" }).tap();
  await expect(page.getByTestId("seasonal-main")).toHaveText(["LI3", "LI5"]);

  const stomach = page.getByRole("radio", { name: "Stomach, in the paid edition" });
  await expect(stomach.locator("svg")).toBeVisible();
  await stomach.tap();
  await expect(page.getByTestId("wanted-yiJing")).toBeVisible();
  await expect(page.getByTestId("seasonal-main")).toHaveText(["LI3", "LI5"]);
});

test("both hexagrams can be chosen, are kept, and can be reset", async ({ page }) => {
  await openApp(page, { edition: "paid", path: "/yi-jing" });
  await page.getByRole("radio", { name: "Stomach" }).tap();
  await page.getByRole("button", { name: "Choose the favourable hexagram" }).tap();
  await page.getByRole("radio", { name: "12 Pǐ" }).tap();
  // 001001 against 000111.
  await expect(page.getByTestId("favourable-main")).toHaveText(["ST43", "ST42", "ST41"]);
  await page.getByTestId("yijing-own").tap();
  await page.getByRole("radio", { name: "12 Pǐ" }).tap();
  await expect(page.getByTestId("yijing-favourable")).toContainText("no line gives a point");

  await page.reload();
  await expect(page.getByRole("radio", { name: "Stomach" })).toBeChecked();
  await expect(page.getByTestId("yijing-favourable")).toContainText("no line gives a point");
  await page.getByTestId("yijing-own").tap();
  await page.getByRole("button", { name: "Reset to 52 Gèn" }).tap();
  await expect(page.getByTestId("favourable-additional")).toHaveText(["SP3", "SP4", "SP5"]);
  await page.getByRole("radio", { name: "Lung" }).tap();
  await expect(page.getByTestId("yijing-own")).toContainText("58 Duì");
});

test("the points are on the first screen, the chips stand still, and the picker opens at the choice", async ({
  page,
}) => {
  await openApp(page, { edition: "paid", path: "/yi-jing" });
  await expect(page.getByTestId("seasonal-main").last()).toBeInViewport({ ratio: 1 });
  const chips = () =>
    page.getByRole("radio").evaluateAll((all) => all.map((chip) => chip.getBoundingClientRect().toJSON()));
  const before = await chips();
  await page.getByTestId("yijing-channel-LI").tap();
  await expect(page.getByTestId("yijing-channel-LI")).toBeChecked();
  expect(await chips()).toEqual(before);
  await page.getByTestId("yijing-own").tap();
  await expect(page.getByRole("button", { name: "Reset to 58 Duì" })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("radio", { name: "58 Duì" })).toBeInViewport({ ratio: 0.9 });
});

test("Sydney's January has the hexagram of late summer", async ({ page }) => {
  // The Chou month's is 19 Lin. Opposite stands the Wei month's, 33 Dun.
  await openApp(page, {
    path: "/yi-jing",
    now: "2027-01-25T01:00:00Z",
    settings: { timeZone: "Australia/Sydney" },
  });
  await expect(page.getByTestId("yijing-seasonal")).toContainText(
    "33 Dùn 遁 · Late summer, southern hemisphere",
  );
});

test("the seasonal hexagram turns at the solar term, not at midnight", async ({ page }) => {
  // Minor Cold fell at 08:23:09 UTC.
  await openApp(page, { path: "/yi-jing", now: "2026-01-05T08:10:00Z" });
  await expect(page.getByTestId("yijing-seasonal")).toContainText("24 Fù");
  await page.clock.fastForward("15:00");
  await expect(page.getByTestId("yijing-seasonal")).toContainText("19 Lín");
  await expect(page.getByTestId("yijing-seasonal")).toContainText("丑 Chou month, from Minor Cold");
});

test("a date chosen on Date & Place shows on Yi Jing, until Now", async ({ page }) => {
  await openApp(page, { path: "/yi-jing" });
  await page.getByTestId("yijing-date").tap();
  await page.getByTestId("day-2027-03-04").tap();
  await page.getByTestId("save-date-place").tap();
  await expect(page.getByTestId("yijing-date")).toHaveText("Thu 4 Mar 2027 · 10:30");
  await expect(page.getByTestId("yijing-seasonal")).toContainText("11 Tài");
  await page.getByRole("button", { name: "Now", exact: true }).tap();
  await expect(page.getByTestId("yijing-seasonal")).toContainText("34 Dàzhuàng");
});
