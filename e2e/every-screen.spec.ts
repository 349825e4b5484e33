import { openApp, test } from "./support/app";
import { RECORD, SCREENS } from "./support/screens";
import { inspect, setTextSize, SETUPS } from "./support/setups";

const stored = { birthRecords: [RECORD], "birthRecords.unreadable.1": "?" };

for (const setup of SETUPS) {
  const { edition, viewport, settings, textPercent } = setup;
  test.describe(`${settings.language === "ja" ? "check 12: " : ""}${setup.name}`, () => {
    test.use({ viewport });
    for (const [name, path, fill] of SCREENS) {
      test(`${name} fits, and can be touched and heard`, async ({ page }) => {
        await setTextSize(page, textPercent);
        await openApp(page, { edition, path, settings, stored });
        await fill?.(page, edition);
        await inspect(page, setup, name);
      });
    }
  });
}
