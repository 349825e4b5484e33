import type { Page } from "@playwright/test";
import { expect, openApp, test } from "./support/app";
import { shown, shownOrder, tapInTurn } from "./support/finger";

const SETUPS = [
  { width: 320, height: 568, language: "de", appearance: "dark", textPercent: 100, lu7: "Lu7" },
  { width: 390, height: 844, language: "ru", appearance: "light", textPercent: 150, lu7: "P7" },
  { width: 820, height: 1180, language: "ja", appearance: "light", textPercent: 100, lu7: "LU7" },
];

async function expectChart(page: Page, slot: string, pillars: Record<string, RegExp>) {
  for (const [position, name] of Object.entries(pillars)) {
    await expect(page.getByTestId(`pillar-${slot}-${position}`)).toContainText(name);
  }
}

/** 15 July 1988, 11:30 summer time, as tyme4ts gives it. */
const BIRTH = {
  year: /Wu-Chen|У-Чэнь|戊.*辰/,
  month: /Ji-Wei|Цзи-Вэй|己.*未/,
  day: /Xin-Wei|Синь-Вэй|辛.*未/,
  hour: /Jia-Wu|Цзя-У|甲.*午/,
};

for (const { width, height, textPercent, lu7, ...settings } of SETUPS) {
  test(`a clinic day at ${width}×${height} in ${settings.language}`, async ({ page }) => {
    test.slow();
    await page.setViewportSize({ width, height });
    await openApp(page, { edition: "paid", settings });
    await page.addStyleTag({ content: `html { font-size: ${textPercent}% }` });

    await test.step("see what is open", async () => {
      await expect(page.getByTestId("glance-naZi")).toBeInViewport();
      await expect(page.getByTestId("glance-naZi")).toContainText(/Shāngqiū|商丘/);
    });

    await test.step("book LU7 in clinic hours", async () => {
      await tapInTurn(
        page,
        "open-finder",
        "target-LU7",
        "finder-filters",
        "method-lingGui",
        "clinic-hours",
        "opening",
      );
      await expect(page.getByTestId("glance-lingGui")).toContainText(lu7);
      await expect(page.getByTestId("moment-time")).toHaveText(/^(09|1[0-6]):/);
      await tapInTurn(page, "now");
    });

    await test.step("chart a birth in Shanghai beside today", async () => {
      await tapInTurn(page, "tab-more", "more-records", "add-record", "birth-town");
      await shown(page, "place-search").fill("Shanghai");
      await tapInTurn(page, "place-result");
      const typed = {
        "record-label": "Mei",
        "date-day": "15",
        "date-month": "7",
        "date-year": "1988",
        time: "1130",
      };
      for (const [testId, text] of Object.entries(typed)) await shown(page, testId).fill(text);
      await tapInTurn(page, "save-record");
      await expect(shown(page, "record-row")).toContainText("Mei");
      await tapInTurn(page, "back", "tab-bazi", "fill-B-now", "fill-A-record", "record-row");
      await expectChart(page, "A", BIRTH);
      await expectChart(page, "B", { day: /Wu-Zi|У-Цзы|戊.*子/, hour: /Ding-Si|Дин-Сы|丁.*巳/ });
      // By the sun it was 10:30, which is still the Si hour.
      await tapInTurn(page, "mode-A");
      await expectChart(page, "A", { ...BIRTH, hour: /Gui-Si|Гуй-Сы|癸.*巳/ });
    });

    await test.step("move a group to the top", async () => {
      await tapInTurn(page, "tab-daily", "arrange-daily");
      await page.getByTestId("row-ziWuLiuZhu").getByRole("button").nth(1).tap();
      await tapInTurn(page, "back");
      await expect.poll(async () => (await shownOrder(page))[0]).toBe("ziWuLiuZhu");
    });

    await test.step("back up, and restore on a clean install", async () => {
      const download = page.waitForEvent("download");
      await tapInTurn(page, "tab-more", "more-backup", "export-backup");
      const file = await (await download).path();
      await page.evaluate(() => localStorage.clear());
      await page.reload();
      const chooser = page.waitForEvent("filechooser");
      await tapInTurn(page, "import-backup");
      await (await chooser).setFiles(file);
      await tapInTurn(page, "confirm");
      await expect(page.locator("html")).toHaveAttribute("lang", settings.language);
      await tapInTurn(page, "back", "tab-daily");
      await expect.poll(async () => (await shownOrder(page))[0]).toBe("ziWuLiuZhu");
      await tapInTurn(page, "tab-bazi", "fill-A-record", "record-row");
      await expectChart(page, "A", BIRTH);
    });
  });
}
