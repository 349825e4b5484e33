import type { Page } from "@playwright/test";
import { BRANCHES, STEMS, TRIGRAMS } from "../src/constants/tradition";
import { expect, openApp, test } from "./support/app";

/** 04:00 in Berlin, in the Lung's hour, whose point to reduce is LU5. */
const LUNG_HOUR = "2027-03-10T03:00:00Z";

/** The same in every language: readings beside stems, branches and trigrams, the zone's name and book titles. */
const PROPER_NAMES = [
  ...[...STEMS, ...BRANCHES, ...Object.values(TRIGRAMS)].map(({ pinyin }) => pinyin),
  "Europe",
  "Berlin",
  "UTC",
  ..."Zhenjiu Dacheng Juying".split(" "),
];

const back = (page: Page) => page.getByRole("button", { name: /^(Back|戻る)$/ }).tap();

async function rename(page: Page, name: string, abbr: string) {
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await page.getByRole("textbox", { name: "Abbreviation" }).fill(abbr);
  await page.getByRole("button", { name: "Save" }).tap();
}

/** Words in Latin letters, shown or spoken. Point codes and pinyin with tone marks are not words. */
function latinWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const spoken = [...document.querySelectorAll("[aria-label], [placeholder]")]
      .filter((element) => !element.closest("[aria-hidden=true]"))
      .map((element) => element.getAttribute("aria-label") ?? element.getAttribute("placeholder"));
    const words = [document.body.innerText, ...spoken].join(" ").match(/[\p{Script=Latin}\d]+/gu) ?? [];
    return [...new Set(words.filter((word) => /^[A-Za-z]{3,}$/.test(word)))];
  });
}

test("check 7: the Lung renamed to Lungs and LUN shows so on Daily and Channel Detail", async ({ page }) => {
  await openApp(page, { now: LUNG_HOUR });
  await expect(page.getByTestId("open-naZi")).toHaveText("LU5");
  await page.getByTestId("tab-more").tap();
  await page.getByTestId("more-names").tap();
  await page.getByTestId("channel-name-LU").tap();
  await rename(page, "Lungs", "LUN");
  await expect(page.getByTestId("channel-name-LU")).toContainText("Default: Lung (LU)");
  await back(page);

  await page.getByTestId("tab-daily").tap();
  await expect(page.getByTestId("open-naZi")).toHaveText("LUN5");
  await expect(page.getByTestId("group-naZi")).toContainText("Lungs");
  await page.goto(new URL("/channel/LU", page.url()).href);
  await expect(page.getByRole("heading", { name: "Lungs" }).first()).toBeVisible();
  await expect(page.getByTestId("groups-channel")).toContainText("LUN9");
  await expect(page.getByTestId("groups-channel")).not.toContainText(/LU\d/);
});

test("a refused name keeps what was typed, and leaving asks first", async ({ page }) => {
  await openApp(page, { path: "/settings/channel-name/LR" });
  await rename(page, " ", "li");
  await expect(page.getByRole("alert")).toHaveText([/This is empty/, /Large Intestine already shows as LI/]);
  await rename(page, "Hepar", "HEPARS");
  await expect(page.getByRole("alert")).toHaveText("Too long: at most 5 characters.");
  await back(page);
  await page.getByRole("button", { name: "Keep editing" }).tap();
  await expect(page.getByRole("textbox", { name: "Abbreviation" })).toHaveValue("HEPARS");
});

test("a name outlasts a change of language, warns of a new clash, and can be reset", async ({ page }) => {
  const channelNames = [{ channelId: "HT", name: "<b>{{name}}</b>", abbr: "H" }];
  await openApp(page, { path: "/more", stored: { channelNames } });
  await page.getByTestId("more-language").tap();
  await page.getByRole("radio", { name: "Español" }).tap();
  await expect(page.getByRole("alert")).toContainText("<b>{{name}}</b> (H) · Hígado (H)");
  await page.getByRole("button", { name: "Atrás" }).tap();
  await page.getByTestId("more-names").tap();
  await page.getByTestId("channel-name-HT").tap();
  await page.getByRole("button", { name: "Restablecer a Corazón (C)" }).tap();
  await expect(page.getByTestId("channel-name-HT")).toHaveText("CCorazón");
  await expect(page.getByRole("alert")).toHaveCount(0);
});

for (const edition of ["free", "paid"] as const) {
  test(`check 12: set to Japanese, the ${edition} edition's labels are all Japanese`, async ({ page }) => {
    test.slow();
    await openApp(page, { edition, path: "/more" });
    await page.getByTestId("more-language").tap();
    await page.getByRole("radio", { name: "日本語" }).tap();
    await back(page);
    await expect(page.getByRole("tab")).toHaveText(["開穴", "易経", "経絡", "八字", "リズム", "その他"]);

    const paths = `/ /yi-jing /channels /channel/LU /bazi /biorhythm /more /date-place /day-table /finder
      /hexagram /metronome /records /records/new /backup /settings/channel-names /settings/channel-name/LU
      /settings/appearance /upgrade /method?id=naZi /finder?point=LU7`.split(/\s+/);
    for (const path of paths) {
      await page.goto(new URL(path, page.url()).href);
      await expect(page.getByRole("heading").first()).toBeVisible();
      if (path === "/") await expect(page.getByTestId("group-phases")).toContainText(/./);
      await expect(page.getByText("見つかりません", { exact: true })).toHaveCount(0);
      const words = (await latinWords(page)).filter((word) => !PROPER_NAMES.includes(word));
      expect.soft(words, path).toEqual([]);
    }
  });
}

test("theme and appearance apply at once, follow the system, and are kept", async ({ page }) => {
  await openApp(page, { edition: "paid", path: "/settings/appearance" });
  const jade = page.getByRole("radio", { name: "Jade" });
  await jade.tap();
  await expect(jade.locator("svg")).toHaveAttribute("stroke", "#0b5d45");
  await page.getByRole("radio", { name: "Dark" }).tap();
  await expect(jade).toHaveCSS("background-color", "rgb(12, 35, 51)");
  await page.getByRole("radio", { name: "System" }).tap();
  await expect(jade).toHaveCSS("background-color", "rgb(255, 255, 255)");
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(jade).toHaveCSS("background-color", "rgb(12, 35, 51)");
  await page.reload();
  await expect(jade).toBeChecked();
  await expect(jade).toHaveCSS("background-color", "rgb(12, 35, 51)");
});
