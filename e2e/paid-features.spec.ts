import type { Page } from "@playwright/test";
import { birthRow, expect, openApp, test, type Start } from "./support/app";
import { card } from "./support/daily";

/** A test id, or a visible text in quotes. */
const find = (page: Page, target: string) =>
  (target.startsWith('"') ? page.getByText(target.slice(1, -1)) : page.getByTestId(target)).filter({
    visible: true,
  });

interface Way {
  /** Where it starts; without `lock` the link alone reaches for the feature. */
  path: string;
  /** Tapped in both editions. */
  taps?: string[];
  /** Scrolled into view, since far groups are not drawn. */
  group?: string;
  /** Tapped in the free edition only: the lock that stands where the result would. */
  lock?: string;
  /** Shown in the paid edition, and never rendered in the free one. */
  result: string;
  stored?: Start["stored"];
}

const method = (id: string, result: string): Way[] => [
  { path: "/", group: id, lock: `locked-${id}`, result },
  { path: `/method?id=${id}`, result: "method-sheet" },
];
const extra = (id: string): Way[] => [
  { path: "/bazi", taps: ["fill-A-now"], lock: `locked-${id}`, result: `extra-${id}` },
];
const arrange = (path: string, screen: string, group: string): Way[] => [
  { path, taps: [`arrange-${screen}`], result: `handle-${group}`, stored: { birthRecords: [birthRow(1)] } },
];

const THREE_RECORDS = { birthRecords: [1, 2, 3].map((index) => birthRow(index)) };

/** Each paid feature, what the Upgrade sheet leads with for it, and the ways to it. */
const FEATURES: [name: string, wanted: string, ways: Way[]][] = [
  ["same-clan points", "methods", method("sameClan", "rule-sameClan")],
  ["husband/wife points", "methods", method("husbandWife", "rule-husbandWife")],
  ["inter-generation points", "methods", method("interGeneration", "open-interGeneration")],
  ["the Wei Qi clock", "methods", method("weiQi", "rule-weiQi")],
  [
    "Fei Teng Ba Fa",
    "methods",
    [
      ...method("feiTeng", "open-feiTeng"),
      {
        path: "/finder?point=LU7",
        taps: ["finder-filters", "method-feiTeng"],
        result: '"Fei Teng Ba Fa · LU7"',
      },
    ],
  ],
  ["seasonal Shu points", "methods", method("seasonal", "open-seasonal")],
  ["daily phases", "methods", method("phases", "rule-phases")],
  [
    "Ling Gui's paired point",
    "methods",
    [
      { path: "/", group: "lingGui", lock: "locked-paired", result: '"Nèiguān"' },
      { path: "/finder?point=LU7", taps: ["finder-filters", "with-paired"], result: '"LU7 (Paired)"' },
    ],
  ],
  ["device location", "places", [{ path: "/date-place", taps: ["use-location"], result: "use-device-zone" }]],
  [
    "town search",
    "places",
    [
      { path: "/date-place", lock: "locked-search", result: "place-search" },
      { path: "/records/new", taps: ["birth-town"], result: "place-search" },
    ],
  ],
  [
    "any date",
    "anyDate",
    [
      { path: "/date-place", taps: ["day-2027-03-25"], result: '"Thu 25 Mar 2027"' },
      { path: "/?date=2030-01-01", result: '"Tue 1 Jan 2030"' },
    ],
  ],
  [
    "Yi Jing for every channel",
    "yiJing",
    [
      { path: "/yi-jing", taps: ["yijing-channel-ST"], result: '"52 Gèn"' },
      { path: "/hexagram?channel=ST", result: "hexagram-picker" },
    ],
  ],
  ["Sa-Am cold", "saAm", [{ path: "/channel/LU", group: "saAm", lock: "locked-saAm", result: "saAm-cold" }]],
  ["Sa-Am heat", "saAm", [{ path: "/channel/KI", group: "saAm", lock: "locked-saAm", result: "saAm-heat" }]],
  ["luck pillars", "baziExtras", extra("luck")],
  ["five-element balance", "baziExtras", extra("balance")],
  ["stem and branch relationships", "baziExtras", extra("relations")],
  ["the non-traditional chart", "baziExtras", extra("channels")],
  ["the seasonal-qi overview", "baziExtras", extra("qi")],
  [
    "a fourth birth record",
    "records",
    [
      {
        path: "/records/new?date=1990-08-10",
        stored: THREE_RECORDS,
        taps: ["record-label", "save-record"],
        result: '"Saved: Ana"',
      },
    ],
  ],
  [
    "theme and appearance",
    "theme",
    [
      { path: "/more", taps: ["more-theme"], result: '"Jade"' },
      { path: "/settings/appearance", lock: "locked-theme", result: '"Jade"' },
    ],
  ],
  [
    "reordering Daily",
    "reorder",
    [
      ...arrange("/", "daily", "naZi"),
      { path: "/arrange", result: '"Or hold a group’s heading and drag it"' },
    ],
  ],
  ["reordering a channel", "reorder", arrange("/channel/LU", "channel", "saAm")],
  ["reordering Biorhythm", "reorder", arrange("/biorhythm", "biorhythm", "chart")],
  ["export", "backup", [{ path: "/more", taps: ["more-backup"], result: "export-backup" }]],
  ["import", "backup", [{ path: "/backup", lock: "locked-backup", result: "import-backup" }]],
  ["every metronome preset", "metronome", [{ path: "/metronome", taps: ["preset-PC"], result: '"176"' }]],
];

test.use({ geolocation: { latitude: 48.14, longitude: 11.58 }, permissions: ["geolocation"] });

async function walk(page: Page, edition: Start["edition"], { path, stored, group, taps = [] }: Way) {
  await openApp(page, { edition, path, stored });
  if (group) await card(page, group);
  for (const target of taps) {
    if (target === "record-label") await find(page, target).fill("Ana");
    else await find(page, target).tap();
  }
}

for (const [name, wanted, ways] of FEATURES) {
  for (const way of ways) {
    test(`${name} from ${way.path}: locked in the free edition, open in the paid one`, async ({ page }) => {
      await walk(page, "free", way);
      if (way.lock) await find(page, way.lock).tap();
      await expect(page.getByTestId(`wanted-${wanted}`)).toBeVisible();
      await expect(find(page, way.result)).toHaveCount(0);

      await walk(page, "paid", way);
      await expect(find(page, way.result).first()).toBeVisible();
      await expect(page.getByTestId("upgrade-sheet")).toHaveCount(0);
      await expect(page.getByLabel(/in the paid edition/)).toHaveCount(0);
    });
  }
}
