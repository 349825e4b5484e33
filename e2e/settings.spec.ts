import type { Page } from "@playwright/test";
import { notJapanese } from "../test/japanese";
import { expect, openApp, test } from "./support/app";
import { tapInTurn } from "./support/finger";

/** 04:00 in Berlin, in the Lung's hour, whose point to reduce is LU5. */
const LUNG_HOUR = "2027-03-10T03:00:00Z";

const back = (page: Page) => page.getByRole("button", { name: /^(Back|戻る)$/ }).tap();

async function rename(page: Page, name: string, abbr: string) {
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await page.getByRole("textbox", { name: "Abbreviation" }).fill(abbr);
  await page.getByRole("button", { name: "Save" }).tap();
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

// every-screen.spec.ts reads each screen in Japanese.
test("check 12: choosing Japanese changes the labels at once, also on screens already drawn", async ({
  page,
}) => {
  await openApp(page);
  await tapInTurn(page, "tab-more", "more-language");
  await page.getByRole("radio", { name: "日本語" }).tap();
  await back(page);
  await expect(page.getByRole("tab")).toHaveText(["開穴", "易経", "経絡", "八字", "リズム", "その他"]);
  await page.getByTestId("tab-daily").tap();
  await expect(page.getByTestId("glance-naZi")).toContainText("商丘");
  expect(notJapanese(await page.locator("body").innerText())).toEqual([]);
});

test("a school is chosen under More, changes Daily, outlasts a restart and can be reset", async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByTestId("glance-naZi")).toContainText("ST41");
  await tapInTurn(page, "tab-more", "more-school", "school-naZiTonify-ownHour", "back", "tab-daily");
  await expect(page.getByTestId("glance-naZi")).toContainText("SP2");
  await page.reload();
  await expect(page.getByTestId("glance-naZi")).toContainText("SP2");
  await tapInTurn(page, "tab-more", "more-school", "reset-school", "back", "tab-daily");
  await expect(page.getByTestId("glance-naZi")).toContainText("ST41");
});

test("theme and appearance apply at once, follow the system, and are kept", async ({ page }) => {
  await openApp(page, { edition: "paid", path: "/settings/appearance" });
  const indigo = page.getByRole("radio", { name: "Indigo" });
  await indigo.tap();
  await expect(indigo.locator("svg")).toHaveAttribute("stroke", "#3b3f9e");
  await page.getByRole("radio", { name: "Dark" }).tap();
  await expect(indigo).toHaveCSS("background-color", "rgb(12, 35, 51)");
  await page.getByRole("radio", { name: "System" }).tap();
  await expect(indigo).toHaveCSS("background-color", "rgb(255, 255, 255)");
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(indigo).toHaveCSS("background-color", "rgb(12, 35, 51)");
  await page.reload();
  await expect(indigo).toBeChecked();
  await expect(indigo).toHaveCSS("background-color", "rgb(12, 35, 51)");
});
