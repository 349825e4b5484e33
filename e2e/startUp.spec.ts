import { expect, openApp, test } from "./support/app";
import { EDITIONS } from "./support/editions";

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
