import { crash } from "../src/lib/i18n/locales/en/common.json";
import { expect, openApp, test } from "./support/app";
import { ADDRESSES, EDITIONS } from "./support/editions";

/** What the first screen must do without, each by a text that only its code has. */
const HEAVY = {
  Reanimated: "[Reanimated]",
  "gesture-handler": "[react-native-gesture-handler]",
  sortables: "useCommonValuesContext",
  "bottom-sheet": "cannot be used out of the BottomSheet",
  "toast-message": "Auto hiding",
  FlashList: "AverageWindow",
  calendars: "allowSelectionOutOfRange",
  moment: "Moment Timezone",
  yup: "must be a valid email",
  German: "Abbrechen",
  Japanese: "\\u30ad\\u30e3\\u30f3\\u30bb\\u30eb",
};

/** Runs in the page: notes the code of each of Metro's modules, and of those evaluated before Daily is drawn. */
function watchModules() {
  const modules = (window.modules = { all: [], atStart: [] });
  let define;
  const watched = (factory, ...rest) => {
    modules.all.push(factory);
    define(
      (...args) => {
        if (!document.querySelector('[data-testid="moment-date"]')) modules.atStart.push(factory);
        factory(...args);
      },
      ...rest,
    );
  };
  Object.defineProperty(window, "__d", { get: () => watched, set: (metros) => (define = metros) });
}

for (const edition of EDITIONS) {
  test(`the ${edition} edition draws Daily without the heavy modules`, async ({ page }) => {
    await page.addInitScript(watchModules);
    await openApp(page, { edition });
    const foundIn = (list) =>
      page.evaluate(
        ([name, marks]) => {
          const code = window.modules[name].join("\n");
          return Object.keys(marks).filter((library) => code.includes(marks[library]));
        },
        [list, HEAVY],
      );
    expect(await foundIn("all")).toEqual(Object.keys(HEAVY));
    expect(await foundIn("atStart")).toEqual([]);
  });
}

const LATER_CODE = "**/laterCode-*.js";

test("Daily works before the other screens' code has come, and a screen opened meanwhile follows it", async ({
  page,
}) => {
  let deliver;
  const delivered = new Promise((resolve) => (deliver = resolve));
  await page.route(LATER_CODE, (route) => delivered.then(() => route.continue()));
  await page.addInitScript(watchModules);
  await page.goto(ADDRESSES.paid, { waitUntil: "commit" });
  await expect(page.getByTestId("glance-naZi")).toBeVisible();
  expect(await page.evaluate((mark) => window.modules.all.join().includes(mark), HEAVY.Reanimated)).toBe(
    false,
  );
  await page.getByTestId("open-day-table").tap();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  deliver();
  await expect(page.getByTestId("day-row").first()).toBeVisible();
});

test("a failed download is reported when a screen needs it, and can be tried again", async ({ page }) => {
  await page.route(LATER_CODE, (route) => route.abort());
  await openApp(page, { edition: "paid", wait: false });
  await page.getByTestId("tab-channels").tap();
  const retry = page.getByRole("button", { name: crash.retry });
  await expect(retry).toBeVisible();
  await page.unroute(LATER_CODE);
  await retry.tap();
  await page.getByTestId("tab-channels").tap();
  await expect(page.getByTestId("channel-LU")).toBeVisible();
});

test("other screens open when the browser goes offline as soon as Daily is seen", async ({
  page,
  context,
}) => {
  await openApp(page, { edition: "paid", settings: { language: "de" }, wait: false });
  await expect(page.getByTestId("now")).toHaveText("Jetzt");
  await context.setOffline(true);
  await page.getByTestId("open-date-place").tap();
  await expect(page.getByTestId("month-title")).toContainText("März");
});
