/**
 * Builds the zone tables from the system's tzdata, which must include IANA's `backzone` history, as
 * Debian's does. zoneHistory.json is in moment-timezone's packed format; where that has an abbreviation
 * we keep "LMT" or the minutes of summer time. zones.json has the names and the years around the present.
 */
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import moment from "moment-timezone/moment-timezone-utils";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "../../src/lib/core/calendar/units";
import { writeData } from "./writeData";

/** Late enough that the final 28 years hold recurring rules only; later years reuse them. */
const LAST_YEAR = 2129;
const LONGEST_SUMMER_MS = 250 * MS_PER_DAY;
const RECENT = { fromMs: Date.UTC(2025, 0), untilMs: Date.UTC(2036, 0) };
const ZONEINFO = "/usr/share/zoneinfo";

/** Northern Vietnam, as `backzone` has it. Debian's build leaves this zone out. */
const HANOI = `Zone Asia/Hanoi 7:03:24 - LMT 1906 Jul 1
7:06:30 - PLMT 1911 May 1
7 - %z 1942 Dec 31 23:00
8 - %z 1945 Mar 14 23:00
9 - %z 1945 Sep 2
7 - %z 1947 Apr 1
8 - %z 1954 Oct
7 - %z
`;

interface Period {
  readonly fromMs: number;
  readonly offsetMs: number;
  readonly isDst: boolean;
  readonly isMeanTime: boolean;
}

function parseSpanMs(text: string): number {
  const [hours, minutes = 0, seconds = 0] = (text.match(/\d\d/g) ?? []).map(Number);
  return (text.startsWith("-") ? -1 : 1) * ((hours * 60 + minutes) * 60 + seconds) * 1000;
}

function readPeriods(file: string): Period[] {
  const dump = execFileSync("zdump", ["-i", "-c", `1800,${LAST_YEAR + 1}`, file], { encoding: "utf8" });
  const rows = dump.split("\n").filter((line) => line.includes("\t"));
  return rows.map((row) => {
    const [date, time, offset, abbr, dst] = row.split("\t");
    const offsetMs = parseSpanMs(offset);
    const fromMs = date === "-" ? -Infinity : Date.parse(date) + parseSpanMs(time) - offsetMs;
    return { fromMs, offsetMs, isDst: dst === "1", isMeanTime: abbr === "LMT" };
  });
}

/** tzdata flags Ireland's winter, not its summer. Users mean the season in which clocks are ahead. */
function isSummer(periods: readonly Period[], index: number): boolean {
  const [before, period, after] = [periods[index - 1], periods[index], periods[index + 1]];
  const neighbours = [before, after].filter(Boolean);
  if (period.isDst) return !neighbours.every((other) => !other.isDst && other.offsetMs > period.offsetMs);
  const isSeason = after !== undefined && after.fromMs - period.fromMs < LONGEST_SUMMER_MS;
  return isSeason && neighbours.every((other) => other.isDst && other.offsetMs < period.offsetMs);
}

/** How far summer time is ahead of the standard time before it, or after it if the zone moved meanwhile. */
function savingMinutes(periods: readonly Period[], index: number): number {
  if (!isSummer(periods, index)) return 0;
  const aheadOf = (direction: number): number => {
    let other = index;
    while (periods[other + direction] && isSummer(periods, other)) other += direction;
    return periods[index].offsetMs - periods[other].offsetMs;
  };
  const likely = [aheadOf(-1), aheadOf(1)].filter((ms) => ms > 0 && ms <= 2 * MS_PER_HOUR);
  return likely.length === 0 || likely.includes(MS_PER_HOUR) ? 60 : Math.round(likely[0] / MS_PER_MINUTE);
}

/** Rows of [until, offset, summer time], all in minutes. */
function recentRows(periods: readonly Period[]): number[][] {
  return periods.flatMap(({ fromMs, offsetMs }, index) => {
    const untilMs = Math.min(periods[index + 1]?.fromMs ?? Infinity, RECENT.untilMs);
    if (untilMs <= RECENT.fromMs || fromMs >= RECENT.untilMs) return [];
    return [[untilMs / MS_PER_MINUTE, offsetMs / MS_PER_MINUTE, savingMinutes(periods, index)]];
  });
}

function packZone(name: string, periods: readonly Period[]): string {
  const untils = periods.map((_, index) => periods[index + 1]?.fromMs ?? Infinity);
  const packed = moment.tz.pack({
    name,
    untils,
    abbrs: periods.map(({ isMeanTime }, index) =>
      isMeanTime ? "LMT" : String(savingMinutes(periods, index)),
    ),
    offsets: periods.map((period) => -period.offsetMs / 60_000),
  });
  const unpacked = moment.tz.unpack(packed);
  const intact = periods.every(
    (period, index) =>
      unpacked.untils[index] === untils[index] &&
      Math.round(unpacked.offsets[index] * -60) * 1000 === period.offsetMs,
  );
  if (!intact) throw new Error(`${name} does not survive packing`);
  return packed;
}

const source = readFileSync(join(ZONEINFO, "tzdata.zi"), "utf8");
if (!/^# ddeps.*backzone/m.test(source)) throw new Error("This tzdata was built without backzone");
const lines = source.split("\n").map((line) => line.split(" "));

const zones = new Map(
  lines
    .filter(([kind, name]) => kind === "Z" && name !== "Factory")
    .map(([, name]) => [name, readPeriods(join(ZONEINFO, name))]),
);
const scratch = mkdtempSync(join(tmpdir(), "zones-"));
execFileSync("zic", ["-d", scratch, "-"], { input: HANOI });
zones.set("Asia/Hanoi", readPeriods(join(scratch, "Asia/Hanoi")));
rmSync(scratch, { recursive: true });

const links = Object.fromEntries(
  lines.filter(([kind]) => kind === "L").map(([, target, name]) => [name, target]),
);
const names = [...zones.keys(), ...Object.keys(links)];
const recentOf = (name: string): string => JSON.stringify(recentRows(zones.get(links[name] ?? name) ?? []));
const rules = [...new Set(names.map(recentOf))];
const coordinates = new Map(
  readFileSync(join(ZONEINFO, "zone.tab"), "utf8")
    .split("\n")
    .map((line) => line.split("\t"))
    .map(([, position, name]) => [name, position]),
);

writeData("zones.json", {
  version: lines[0][2],
  ...RECENT,
  rules: rules.map((rule): unknown => JSON.parse(rule)),
  ruleOf: Object.fromEntries(names.map((name) => [name, rules.indexOf(recentOf(name))])),
  southern: names.filter((name) => (coordinates.get(name) ?? coordinates.get(links[name]))?.startsWith("-")),
});

writeData("zoneHistory.json", {
  lastYear: LAST_YEAR,
  packed: Object.fromEntries([...zones].map(([name, periods]) => [name, packZone(name, periods)])),
  links,
});
