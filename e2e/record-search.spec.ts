import { birthRow, expect, openApp, test } from "./support/app";

for (const path of ["/records", "/biorhythm-record"]) {
  test(`a search at ${path} starts at the top of its results`, async ({ page }) => {
    const birthRecords = Array.from({ length: 300 }, (_, index) => birthRow(index + 1));
    await openApp(page, { edition: "paid", path, stored: { birthRecords } });
    const row = (label: string) => page.getByTestId("record-row").getByText(label, { exact: true });
    await row("Patient 299").hover();
    await page.mouse.wheel(0, 3000);
    await expect(row("Patient 299")).not.toBeInViewport();
    await page.getByTestId("list-search").fill("patient 2");
    await expect(row("Patient 299")).toBeInViewport();
  });
}
