import type { Page } from "@playwright/test";
import { birthRow } from "./app";
import { tapInTurn } from "./finger";

export const RECORD = birthRow(1, { label: "Александра Müller-Lüdenscheidt 山田", longitude: 121.47 });

const tap =
  (...testIds: string[]) =>
  (page: Page) =>
    tapInTurn(page, ...testIds);

const bothCharts = tap("fill-B-now", "fill-A-record", "record-row");

/** Every screen and sheet: its path, and the taps that fill it. */
export const SCREENS: [name: string, path: string, fill?: (page: Page) => Promise<void>][] = [
  ["Daily", "/", tap("nextHour", "nextHour", "time-mode")],
  ["method", "/method?id=ziWuLiuZhu"],
  ["day table", "/day-table"],
  ["finder's picker", "/finder"],
  ["finder", "/finder?point=GB41", tap("finder-filters", "clinic-hours")],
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
  ["Biorhythm", "/biorhythm"],
  ["More", "/more"],
  ["records", "/records"],
  ["record", `/records/${RECORD[0]}`],
  ["new record", "/records/new", tap("save-record")],
  ["language", "/settings/language"],
  ["channel names", "/settings/channel-names"],
  ["channel name", "/settings/channel-name/SJ"],
  ["appearance", "/settings/appearance"],
  ["metronome", "/metronome"],
  ["backup", "/backup"],
  ["About", "/about"],
  ["not found", "/nowhere"],
];
