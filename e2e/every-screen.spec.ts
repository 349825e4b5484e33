import { AxeBuilder } from "@axe-core/playwright";
import { expect, openApp, test } from "./support/app";
import { RECORD, SCREENS } from "./support/screens";

const SETUPS = [
  { edition: "paid", width: 320, height: 568, language: "de", appearance: "dark", axe: true },
  { edition: "free", width: 320, height: 568, language: "ru", appearance: "light" },
  { edition: "paid", width: 390, height: 844, language: "ru", appearance: "light", textPercent: 150 },
  { edition: "paid", width: 820, height: 1180, language: "ja", appearance: "light", axe: true },
] as const;

/** Runs in the page: text that spills out of its box or off the screen, and controls under 44 points. */
function layoutFaults(recordLabel) {
  const faults: string[] = [];
  const describe = (element) => element.getAttribute("aria-label") ?? element.textContent.slice(0, 40);
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ opacityProperty: true }),
    );
  for (const text of shown('[dir="auto"]:not(input), svg text')) {
    // A long name may end in an ellipsis; our own words may not.
    if (text.textContent.includes(recordLabel) && getComputedStyle(text).textOverflow === "ellipsis")
      continue;
    const { left, right } = text.getBoundingClientRect();
    const spills =
      !(text instanceof SVGElement) && text.clientWidth > 1 && text.scrollWidth > text.clientWidth + 1;
    if (spills || ((left < 0 || right > innerWidth + 1) && !scrollsSideways(text)))
      faults.push(`clipped: ${describe(text)}`);
  }
  for (const control of shown(
    'input, [role="button"], [role="radio"], [role="checkbox"], [role="tab"], [role="slider"]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (height < 43.5 || width < 43.5)
      faults.push(`${Math.round(width)}×${Math.round(height)}: ${describe(control)}`);
  }
  return faults;
}

for (const { edition, width, height, language, appearance, ...extra } of SETUPS) {
  test.describe(`${edition}, ${width}×${height}, ${language}, ${appearance}`, () => {
    test.use({ viewport: { width, height } });
    for (const [name, path, fill] of SCREENS) {
      test(`${name} fits, and can be touched and heard`, async ({ page }) => {
        await openApp(page, {
          edition,
          path,
          settings: { language, appearance },
          stored: { birthRecords: [RECORD] },
        });
        if ("textPercent" in extra)
          await page.addStyleTag({ content: `html { font-size: ${extra.textPercent}% }` });
        await fill?.(page);
        await expect(async () => {
          // Lets a sheet finish sliding, and a pressed control come back to full strength.
          await page.waitForTimeout(400);
          expect(await page.evaluate(layoutFaults, RECORD[1])).toEqual([]);
          if (!("axe" in extra)) return;
          const { violations } = await new AxeBuilder({ page }).analyze();
          const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
          expect(
            serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
          ).toEqual([]);
        }).toPass({ timeout: 20_000 });
      });
    }
  });
}
