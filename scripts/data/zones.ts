/**
 * Builds zones.json from the system's tzdata, in moment-timezone's packed format.
 * The source must include IANA's `backzone` history, as Debian's does.
 * Where moment keeps an abbreviation we keep "S" for summer time and "-" otherwise.
 */
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import moment from "moment-timezone/moment-timezone-utils";
import { MS_PER_DAY } from "../../src/lib/core/calendar/units";
import { writeData } from "./writeData";

/** Late enough that the final 28 years hold recurring rules only; later years reuse them. */
const LAST_YEAR = 2129;
const LONGEST_SUMMER_MS = 250 * MS_PER_DAY;

interface Period {
  readonly fromMs: number;
  readonly offsetMs: number;
  readonly isDst: boolean;
}

function parseSpanMs(text: string): number {
  const [hours, minutes = 0, seconds = 0] = (text.match(/\d\d/g) ?? []).map(Number);
  return (text.startsWith("-") ? -1 : 1) * ((hours * 60 + minutes) * 60 + seconds) * 1000;
}

function readPeriods(zone: string): Period[] {
  const dump = execFileSync("zdump", ["-i", "-c", `1800,${LAST_YEAR + 1}`, zone], { encoding: "utf8" });
  const rows = dump.split("\n").filter((line) => line.includes("\t"));
  return rows.map((row) => {
    const [date, time, offset, , dst] = row.split("\t");
    const offsetMs = parseSpanMs(offset);
    const fromMs = date === "-" ? -Infinity : Date.parse(date) + parseSpanMs(time) - offsetMs;
    return { fromMs, offsetMs, isDst: dst === "1" };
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

function packZone(name: string): string {
  const periods = readPeriods(name);
  const untils = periods.map((_, index) => periods[index + 1]?.fromMs ?? Infinity);
  const packed = moment.tz.pack({
    name,
    untils,
    abbrs: periods.map((_, index) => (isSummer(periods, index) ? "S" : "-")),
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

const source = readFileSync("/usr/share/zoneinfo/tzdata.zi", "utf8");
if (!/^# ddeps.*backzone/m.test(source)) throw new Error("This tzdata was built without backzone");
const lines = source.split("\n").map((line) => line.split(" "));

writeData("zones.json", {
  version: lines[0][2],
  lastYear: LAST_YEAR,
  zones: Object.fromEntries(
    lines
      .filter(([kind, name]) => kind === "Z" && name !== "Factory")
      .map(([, name]) => [name, packZone(name)]),
  ),
  links: Object.fromEntries(lines.filter(([kind]) => kind === "L").map(([, target, name]) => [name, target])),
});
