import { AxeBuilder } from "@axe-core/playwright";
import { birthRow, expect, openApp, test } from "./support/app";

test("Biorhythm draws the chosen record's three curves, each in its own line style", async ({ page }) => {
  const birthRecords = [birthRow(1, { date: "1999-10-23" }), birthRow(2)];
  await openApp(page, { path: "/biorhythm", stored: { birthRecords } });
  await page.getByTestId("choose-record").tap();
  await page.getByTestId("record-row").filter({ hasText: "Patient 1" }).tap();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  // 10,000 days after birth.
  await expect(page.getByTestId(/^value-/)).toHaveText(["−98%", "+78%", "+19%"]);

  const curves = page.getByRole("img", { name: /^Chart/ }).locator('path[stroke-linecap="round"]');
  const dashes = await curves.evaluateAll((paths) =>
    paths.map((path) => path.getAttribute("stroke-dasharray")),
  );
  expect(new Set(dashes).size).toBe(3);
});

test("a typed name leads to the point's drawing, and going back keeps the search", async ({ page }) => {
  await openApp(page, { path: "/channels" });
  await page.getByTestId("point-search").pressSequentially("lie que");
  await page.keyboard.press("Enter");
  await expect(page).toHaveURL(/\/point\/LU7$/);
  await expect(page.getByRole("img", { name: /^Schematic of LU7/ }).getByText("1.5 cun")).toBeVisible();
  await page.getByTestId("back").tap();
  await expect(page.getByTestId(/^found-/)).toHaveText([/^LU7Lièquē/]);
});

for (const [path, lastShown] of [
  ["/channels", "channel-LR"],
  ["/channel/PC", "arrange-channel"],
  ["/point/HT7", "point-channel"],
  ["/biorhythm", "arrange-biorhythm"],
]) {
  test(`${path} has no serious accessibility fault`, async ({ page }) => {
    await openApp(page, { edition: "paid", path, stored: { birthRecords: [birthRow(1)] } });
    await expect(page.getByTestId(lastShown)).toBeVisible();
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => impact === "serious" || impact === "critical")).toEqual([]);
  });
}
