/** Takes the README's pictures from the paid web build. */
import { birthRow, openApp, test } from "../e2e/support/app";
import { tapInTurn } from "../e2e/support/finger";

const SHOTS = [
  { name: "daily", path: "/", taps: [], appearance: "light" },
  { name: "point", path: "/point/SP5", taps: [], appearance: "light" },
  { name: "finder", path: "/finder?point=LU7", taps: ["view-course"], appearance: "light" },
  { name: "bazi", path: "/bazi", taps: ["fill-B-now", "fill-A-record", "record-row"], appearance: "dark" },
];

const SETTLE_MS = 1500;

test.use({ deviceScaleFactor: 1.5 });

for (const { name, path, taps, appearance } of SHOTS) {
  test(name, async ({ page }) => {
    const settings = {
      appearance,
      longitude: 13.4,
      clinicHours: { from: "09:00", to: "18:00" },
      clinicWeekdays: [1, 2, 3, 4, 5],
      visitMinutes: 45,
    };
    const birthRecords = [birthRow(1, { longitude: 121.47 })];
    await openApp(page, {
      edition: "paid",
      path,
      now: "2027-03-10T09:00:00Z",
      settings,
      stored: { birthRecords },
    });
    await tapInTurn(page, ...taps);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  });
}
