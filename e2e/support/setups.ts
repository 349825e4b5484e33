import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { notJapanese } from "../../test/japanese";
import { untilAtRest } from "./finger";
import { layoutFaults } from "./layoutFaults";
import { RECORD } from "./screens";

const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

/** Edition, size, language, appearance, text size in percent, and whether axe runs. */
const USUAL = `paid small de dark 100 axe, free small ru light 100, paid phone ru light 150,
  paid tablet ja light 100 axe, free phone ja light 150, paid small zh-Hans dark 100`;

export const SETUPS = (process.env.SETUPS ?? USUAL).split(",").map((text) => {
  const name = text.trim();
  const [edition, size, language, appearance, textPercent, axe] = name.split(" ");
  return { name, edition, viewport: SIZES[size], settings: { language, appearance }, textPercent, axe };
});

/** Call it before the page is opened. */
export function setTextSize(page: Page, percent: string) {
  return page.addInitScript(
    (size) => addEventListener("DOMContentLoaded", () => (document.documentElement.style.fontSize = size)),
    `${percent}%`,
  );
}

/** What Japanese screens may have beside Japanese: languages in their own words, and the names in credits. */
const PROPER_NAMES = {
  language: /English|Deutsch|Español|Français|Italiano|简体中文/g,
  About:
    /[@\w]+[./-][\w./-]+|\d{4}[a-z]|GeoNames|CC BY|MIT|Countries States Cities Database|ODbL|IANA|VSOP87|P\. Bretagnon|G\. Francou|Inter|Noto Serif|SIL Open Font License|tyme4ts/g,
};

/** Runs in the page. */
function shownAndSpoken() {
  const spoken = [...document.querySelectorAll("[aria-label], [placeholder]")]
    .filter((element) => !element.closest("[aria-hidden=true]"))
    .map((element) => element.getAttribute("aria-label") ?? element.getAttribute("placeholder"));
  return [document.body.innerText, ...spoken].join(" ");
}

/** The screen fits, can be touched and heard, and in Japanese meets check 12. SHOTS names a folder for its picture. */
export async function inspect(page: Page, setup: (typeof SETUPS)[number], name: string) {
  await untilAtRest(page);
  // A control that was just tapped is still dimmed.
  await page.waitForFunction(
    () => document.fonts.status === "loaded" && !document.querySelector("[role]:active"),
  );
  if (process.env.SHOTS) await page.screenshot({ path: `${process.env.SHOTS}/${setup.name}/${name}.png` });
  // For keyboard users, groups that are far out of view are drawn too.
  await page.evaluate(() =>
    document.body.dispatchEvent(new KeyboardEvent("keydown", { key: "Tab", bubbles: true })),
  );
  await expect
    .poll(() => page.evaluate(layoutFaults, RECORD[1]), { message: name, timeout: 3000 })
    .toEqual([]);
  if (setup.settings.language === "ja") {
    const text = (await page.evaluate(shownAndSpoken)).replaceAll(RECORD[1], "");
    expect(notJapanese(text.replace(PROPER_NAMES[name] ?? "", "")), name).toEqual([]);
  }
  if (!setup.axe) return;
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect(
    serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
    name,
  ).toEqual([]);
}
