import * as fc from "fast-check";
import najia from "@test/fixtures/najia.json";
import nazi from "@test/fixtures/nazi.json";
import { openPoints, resolveMoment } from "../..";
import { range } from "../../arithmetic";

const on = (date, time, school, timeZone = "Etc/UTC") =>
  openPoints(resolveMoment({ date, time, timeZone, mode: "clock", longitude: null }), school);

/** 7 January 2000 was a Jia-Zi day, and began at 23:00 on the 6th. */
function at(day, branch, school, minutes = 0) {
  const wall = new Date(
    Date.parse("2000-01-06T23:00Z") + ((day * 12 + branch) * 120 + minutes) * 60_000,
  ).toISOString();
  return on(wall.slice(0, 10), wall.slice(11, 16), school);
}

const codes = ({ points }) => points.map(({ code }) => code).join(" ");
const span = ({ window }) =>
  [window.startMs, window.endMs].map((ms) => new Date(ms).toISOString().slice(11, 16));
const CELLS = range(10).flatMap((day) => range(12).map((branch) => [day, branch]));

describe("Yan Mingguang", () => {
  const yan = { naJia: "yan" };
  const WHOLE = { SJ: "SJ1 SJ2 SJ3 SJ6 SJ10", PC: "PC9 PC8 PC7 PC5 PC3" };
  const GUI = 9;

  test("fills the Gui day's gap", () => {
    expect(range(10).map((branch) => codes(at(GUI, branch, yan).ebbFlow))).toEqual([
      WHOLE.SJ,
      "PC9",
      "SJ2",
      "PC8",
      "SJ3 SJ4",
      "PC7",
      "SJ6",
      "PC5",
      "SJ10",
      "PC3",
    ]);
  });

  test("elsewhere has Xu Feng's steps, a yang chain's own source alone, whole channels to close, and no fill", () => {
    for (const [day, branch] of CELLS.filter(([day, branch]) => day !== GUI || branch > 9)) {
      const open = najia.open[day][branch] ?? "";
      const sources = [najia.source[day][branch]].flat().filter((code) => /^(GB|SI|ST|LI|BL)/.test(code));
      const { ebbFlow } = at(day, branch, yan);
      expect(codes(ebbFlow)).toBe(WHOLE[open.slice(0, 2)] ?? [open, ...sources].join(" "));
      expect(ebbFlow.offered).toEqual(ebbFlow.points);
    }
  });

  test("leaves same clan and husband/wife on Xu Feng's table", () => {
    for (const [day, branch] of CELLS) {
      const { sameClan, husbandWife } = at(day, branch, {});
      expect(at(day, branch, yan)).toMatchObject({ sameClan, husbandWife });
    }
  });
});

test("the modern fill is offered, and comes next, only while it is on", () => {
  expect(on("2027-03-15", "07:30", {}).ebbFlow.offered).toEqual([{ code: "SI3", use: "fill" }]);
  const offers = najia.open.flat().map((open, hour) => open ?? najia.fill142530.flat()[hour]);
  CELLS.forEach(([day, branch], hour) => {
    expect(at(day, branch, {}).ebbFlow.upcoming.points[0].code).toBe(
      [...offers.slice(hour + 1), ...offers].find(Boolean),
    );
    const { offered, upcoming } = at(day, branch, { modernFill: "off" }).ebbFlow;
    expect([...offered, ...upcoming.points].map(({ use }) => use)).not.toContain("fill");
  });
});

test("Na Zi can tonify in the channel's own hour", () => {
  const own = (branch) =>
    at(0, branch, { naZiTonify: "ownHour" })
      .naZi.points.slice(0, 2)
      .map(({ code }) => code);
  expect(own(5)).toEqual(["SP5", "SP2"]);
  expect(range(12).map(own)).toEqual(nazi.hours.map(({ reduce, mother }) => [reduce, mother]));
});

test("by sex, remainder 5 and no other gives KI6 to men and PC6 to women", () => {
  const results = CELLS.map(([day, branch]) => at(day, branch, { lingGuiFive: "bySex" }).lingGui);
  const worded = (isFive) =>
    new Set(
      results
        .filter(({ rule }) => (rule.palace === 5) === isFive)
        .map(({ points }) =>
          points
            .filter(({ sex }) => sex)
            .map(({ code, use, sex }) => `${sex} ${use} ${code}`)
            .join(),
        ),
    );
  expect(worded(true)).toEqual(new Set(["male open KI6,male paired LU7,female open PC6,female paired SP4"]));
  expect(worded(false)).toEqual(new Set([""]));
});

describe("the midnight school", () => {
  const midnight = { daySchool: "midnight" };

  test("counts a Jia-Zi day until midnight: 10 + 7 + 7 + 9 = 33, SP4", () => {
    const { lingGui } = on("2000-01-07", "23:30", midnight);
    expect([lingGui.rule.numbers, lingGui.points[0].code]).toEqual([[10, 7, 7, 9], "SP4"]);
    expect([span(lingGui), span(lingGui.next)]).toEqual([
      ["23:00", "00:00"],
      ["00:00", "01:00"],
    ]);
  });

  test("changes nothing but Ling Gui, and that only before midnight", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -40_000, max: 40_000 }),
        fc.nat(11),
        fc.nat(119),
        (day, branch, minutes) => {
          const [usual, other] = [{}, midnight].map((school) => at(day, branch, school, minutes));
          const changed = Object.keys(usual).filter(
            (method) => codes(usual[method]) !== codes(other[method]),
          );
          expect(
            branch === 0 && minutes < 60 ? changed.filter((method) => method !== "lingGui") : changed,
          ).toEqual([]);
        },
      ),
      { numRuns: 300 },
    );
  });
});

describe("seasonal points", () => {
  const DATES = ["2027-03-10", "2027-06-01", "2027-07-25", "2027-09-20", "2027-01-25"];
  const ranks = (school, timeZone?) =>
    DATES.map((date) => on(date, "12:00", school, timeZone).seasonal.rule.rank).join(" ");

  test.each([
    [{}, "Europe/Berlin", "well spring stream river sea"],
    [{ seasonClassic: "lingShu" }, "Europe/Berlin", "spring stream river sea well"],
    [{}, "Australia/Sydney", "river sea sea well stream"],
    [{}, "Australia/NSW", "river sea sea well stream"],
    [{ hemisphere: "south" }, "Europe/Berlin", "river sea sea well stream"],
    [{ hemisphere: "north" }, "America/Sao_Paulo", "well spring stream river sea"],
    [{}, "UTC+10:00", "well spring stream river sea"],
  ])("%j in %s", (school, timeZone, expected) => {
    expect(ranks(school, timeZone)).toBe(expected);
  });

  test("Sydney's late summer runs from 5 January to 4 February", () => {
    const { window, rule, points } = on("2027-01-25", "12:00", {}, "Australia/Sydney").seasonal;
    const days = [window.startMs, window.endMs].map((ms) => new Date(ms).toISOString().slice(0, 10));
    expect([rule.season, points[0].code, ...days]).toEqual(["lateSummer", "LU9", "2027-01-05", "2027-02-04"]);
  });
});

test.each([
  ["Europe/Berlin", "2027-07-01", "kept", "SP", "07:00", "09:00"],
  ["Europe/Berlin", "2027-07-01", "removed", "ST", "06:00", "08:00"],
  ["Europe/Berlin", "2027-01-10", "removed", "SP", "08:00", "10:00"],
  ["Australia/Lord_Howe", "2027-01-10", "removed", "ST", "20:30", "22:30"],
  ["Europe/London", "1944-07-01", "removed", "ST", "07:00", "09:00"],
])(
  "09:15 in %s on %s with summer time %s is the hour of %s, %s to %s UTC",
  (zone, date, summerTime, ...expected) => {
    const { naZi } = on(date, "09:15", { summerTime }, zone);
    expect([naZi.rule.channel, ...span(naZi)]).toEqual(expected);
  },
);
