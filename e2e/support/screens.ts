import type { Page } from "@playwright/test";
import { birthRow } from "./app";
import { card } from "./daily";
import { tapInTurn } from "./finger";

export const RECORD = birthRow(1, { label: "Александра Müller-Lüdenscheidt 山田", longitude: 121.47 });

const tap =
  (...testIds: string[]) =>
  (page: Page) =>
    tapInTurn(page, ...testIds);

const bothCharts = tap("fill-B-now", "fill-A-record", "record-row");

async function luckPillars(page: Page, edition: string) {
  await bothCharts(page);
  if (edition === "free") return tapInTurn(page, "locked-luck");
  await page.getByTestId("extra-luck").scrollIntoViewIfNeeded();
  await tapInTurn(page, "luck-A-male", "luck-A-3", "luck-year-2027");
}

/** Every screen and sheet: its path, and the taps that fill it. */
export const SCREENS: [name: string, path: string, fill?: (page: Page, edition: string) => Promise<void>][] =
  [
    ["Daily", "/", tap("nextHour", "nextHour", "time-mode")],
    ["method", "/method?id=ziWuLiuZhu"],
    ["Ling Gui's tables", "/method?id=lingGui"],
    ["moon", "/", (page) => card(page, "moon").then(() => tapInTurn(page, "fold-moon"))],
    ["day table", "/day-table"],
    ["finder's picker", "/finder"],
    ["finder", "/finder?point=GB41", tap("finder-filters", "clinic-hours")],
    ["clinic hours", "/finder?point=LU7", tap("finder-filters", "visit-45", "clinic-hours", "clinic-break")],
    ["clinic days", "/clinic-days", tap("clinic-day-2", "day-own")],
    ["several points", "/finder?point=LU7", tap("add-target", "target-LU9")],
    ["week", "/finder?point=LU7", tap("view-week")],
    ["course", "/finder?point=LU7", tap("view-course")],
    ["course's visit", "/finder?point=LU7", tap("view-course", "course-visit")],
    ["send", "/finder?point=LU7", tap("view-course", "send-course")],
    ["during a visit", "/visit"],
    ["point", "/point/LU9"],
    ["Date & Place", "/date-place", tap("mode-solar")],
    ["month jump", "/date-place", tap("month-title")],
    ["Yi Jing", "/yi-jing"],
    ["hexagrams", "/hexagram"],
    ["Channels", "/channels"],
    ["Channel Detail", "/channel/SJ"],
    ["Arrange or Upgrade", "/", tap("arrange-daily")],
    ["empty BaZi", "/bazi"],
    ["BaZi slot", "/bazi", tap("fill-A-date")],
    ["BaZi", "/bazi", bothCharts],
    ["BaZi pillar", "/bazi", (page) => bothCharts(page).then(() => tap("pillar-A-month")(page))],
    ["luck pillars or Upgrade", "/bazi", luckPillars],
    ["Biorhythm", "/biorhythm"],
    ["More", "/more"],
    ["records", "/records"],
    ["record", `/records/${RECORD[0]}`],
    ["new record", "/records/new", tap("save-record")],
    ["school", "/settings/school"],
    ["language", "/settings/language"],
    ["channel names", "/settings/channel-names"],
    ["channel name", "/settings/channel-name/SJ"],
    ["appearance", "/settings/appearance"],
    ["metronome", "/metronome"],
    ["backup", "/backup"],
    ["handover", "/handover"],
    ["unreadable copies", "/unreadable"],
    ["About", "/about"],
    ["not found", "/nowhere"],
  ];
