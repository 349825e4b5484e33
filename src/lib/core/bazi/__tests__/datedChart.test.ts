import { pillarPinyin } from "@test/pillarPinyin";
import { PILLAR_UNITS } from "../../../../constants/bazi";
import type { BirthData } from "../../../../types/birth";
import type { DaySchool, TimeMode } from "../../../../types/calendar";
import { clockTimeOf } from "../../calendar/civil";
import { offsetName } from "../../calendar/zones";
import { chartOfBirth, type DatedChart } from "../datedChart";
import { settledPillars } from "../chart";

type Options = Partial<BirthData> & { mode?: TimeMode; school?: DaySchool };

function cast(when: string, { mode = "clock", school = "ziHour", ...birth }: Options = {}) {
  const [date, time = null] = when.split(" ");
  const place = { timeZone: "Asia/Shanghai", longitude: null, secondOccurrence: false };
  return chartOfBirth({ date, time, ...place, ...birth }, { mode }, school);
}

const names = ({ pillars }: DatedChart) =>
  PILLAR_UNITS.map((unit) => pillars[unit].map(pillarPinyin).join("/") || "?").join(" ");

const warnings = (chart: DatedChart) =>
  (chart.timed ? chart.boundaries : []).map(({ side, monthTerm, beyond }) =>
    [
      side,
      ...(monthTerm ? [clockTimeOf(monthTerm.start.clock.msOfDay)] : []),
      ...beyond.map(({ unit, pillar }) => `${unit} ${pillarPinyin(pillar)}`),
    ].join(", "),
  );

test.each<[string, Options, string]>([
  ["2000-01-01 12:00", {}, "Ji-Mao Bing-Zi Wu-Wu Wu-Wu"],
  ["2024-05-20 23:20", {}, "Jia-Chen Ji-Si Yi-You Bing-Zi"],
  ["2024-05-20 23:20", { school: "midnight" }, "Jia-Chen Ji-Si Jia-Shen Bing-Zi"],
  ["2024-05-20 11:30", { mode: "solar", longitude: 104.07 }, "Jia-Chen Ji-Si Jia-Shen Ji-Si"],
  ["2024-05-20 11:30", { mode: "solar" }, "Jia-Chen Ji-Si Jia-Shen Geng-Wu"],
  ["2010-07-07 06:00", {}, "Geng-Yin Ren-Wu Wu-Wu Yi-Mao"],
  ["1900-01-15 12:00", {}, "Ji-Hai Ding-Chou Wu-Zi Wu-Wu"],
  ["2100-12-31 12:00", {}, "Geng-Shen Wu-Zi Ding-Wei Bing-Wu"],
])("%s %j is %s", (when, options, expected) => {
  expect(names(cast(when, options))).toBe(expected);
});

test("the ten gods follow the day master of the chosen school", () => {
  expect(cast("2024-05-20 23:20").pillars.year[0].god).toBe("robWealth");
  expect(cast("2024-05-20 23:20", { school: "midnight" }).pillars.year[0].god).toBe("friend");
});

describe("a boundary within ten minutes", () => {
  test.each<[string, Options, string[]]>([
    ["2024-05-20 12:49", {}, []],
    ["2024-05-20 12:50", {}, ["later, hour Xin-Wei"]],
    ["2024-05-20 13:10", {}, ["earlier, hour Geng-Wu"]],
    ["2024-05-20 13:11", {}, []],
    ["2024-05-20 22:55", {}, ["later, day Yi-You, hour Bing-Zi"]],
    ["2024-05-20 22:55", { school: "midnight" }, ["later, hour Bing-Zi"]],
    ["2024-05-20 23:55", {}, []],
    ["2024-05-20 23:55", { school: "midnight" }, ["later, day Yi-You"]],
    // The sun is 60 minutes behind the clock here.
    ["2024-05-20 11:55", { mode: "solar", longitude: 104.07 }, ["later, hour Geng-Wu"]],
    ["2026-01-05 16:23", {}, ["later, 16:23, month Ji-Chou"]],
    ["2026-01-05 16:33", {}, ["earlier, 16:23, month Wu-Zi"]],
    ["2026-01-05 16:34", {}, []],
    ["2024-02-04 03:30", { timeZone: "America/New_York" }, ["earlier, 03:27, year Gui-Mao, month Yi-Chou"]],
    // Grain Buds, at 20:59, leaves the month alone.
    ["2024-05-20 20:55", {}, ["later, hour Yi-Hai"]],
  ])("%s %j", (when, options, expected) => {
    expect(warnings(cast(when, options))).toEqual(expected);
  });

  test("a term and a double hour are told apart when both are near", () => {
    expect(warnings(cast("2021-02-03 22:59"))).toEqual([
      "earlier, 22:58, year Geng-Zi, month Ji-Chou",
      "later, day Gui-Wei, hour Ren-Zi",
    ]);
  });
});

describe("an unknown time", () => {
  test.each<[string, Options, string]>([
    ["2000-01-01", {}, "Ji-Mao Bing-Zi Wu-Wu ?"],
    ["2000-01-01", { mode: "solar", longitude: -60 }, "Ji-Mao Bing-Zi Wu-Wu ?"],
    ["2010-07-07", {}, "Geng-Yin Ren-Wu/Gui-Wei Wu-Wu ?"],
    ["2024-02-04", {}, "Gui-Mao/Jia-Chen Yi-Chou/Bing-Yin Wu-Xu ?"],
    // There the same term fell at 22:27 the evening before.
    ["2024-02-04", { timeZone: "Pacific/Honolulu" }, "Jia-Chen Bing-Yin Wu-Xu ?"],
    ["2024-02-03", { timeZone: "Pacific/Honolulu" }, "Gui-Mao/Jia-Chen Yi-Chou/Bing-Yin Ding-You ?"],
  ])("%s %j is %s", (date, options, expected) => {
    expect(names(cast(date, options))).toBe(expected);
  });

  test("names the next day's pillar for a late birth, in the 23:00 school only", () => {
    expect(cast("2024-05-20")).toMatchObject({ lateDay: { stem: 1, branch: 9 } });
    expect(cast("2024-05-20", { school: "midnight" })).toMatchObject({ lateDay: null });
  });

  test("keeps undecided pillars out of the other charts", () => {
    const units = settledPillars(cast("2010-07-07").pillars).map(({ unit }) => unit);
    expect(units).toEqual(["year", "day"]);
  });
});

describe("before standard time", () => {
  test.each([
    ["1900-06-15 12:00", "Asia/Shanghai", null, "mainCity", "UTC+08:05:43"],
    ["1900-06-15 12:00", "Asia/Shanghai", 104.07, "own", "UTC+06:56:17"],
    ["1910-06-15 12:00", "America/Sao_Paulo", -43.2, "own", "UTC-02:52:48"],
    ["1945-06-15 12:00", "Asia/Riyadh", 39.2, "own", "UTC+02:36:48"],
    // Uelen lies west of 180° and keeps Asia's date.
    ["1910-06-15 12:00", "Asia/Anadyr", -169.8, "own", "UTC+12:40:48"],
    // East and west are swapped.
    ["1900-06-15 12:00", "Asia/Shanghai", -104.07, "mainCity", "UTC+08:05:43"],
    ["1901-06-15 12:00", "Asia/Shanghai", 104.07, null, "UTC+08:00"],
  ])("%s in %s at %s has %s mean time, %s", (when, timeZone, longitude, meanTime, offset) => {
    const chart = cast(when, { timeZone, longitude });
    expect([chart.meanTime, offsetName(chart.moment.offsetMs)]).toEqual([meanTime, offset]);
  });

  test("a town's solar time differs from its clock only by the equation of time", () => {
    const { moment } = cast("1900-11-03 11:30", { mode: "solar", longitude: 104.07 });
    expect(clockTimeOf(moment.effective.msOfDay)).toBe("11:46");
  });

  test("every longitude gives a chart at the stated clock time", () => {
    for (const timeZone of ["Asia/Anadyr", "Pacific/Apia", "Asia/Shanghai"]) {
      for (let longitude = -180; longitude <= 180; longitude += 7.5) {
        const { moment } = cast("1900-06-15 12:00", { timeZone, longitude, mode: "solar" });
        expect(clockTimeOf(moment.clock.msOfDay)).toBe("12:00");
      }
    }
  });
});
