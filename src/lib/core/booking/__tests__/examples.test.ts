/**
 * Worked by hand. Wednesday 10 March 2027 is a Wu day, and Fei Teng opens LU7 in Ji hours: that day at 13:00,
 * on the next days at 09:00, at 05:00, at 01:00 and 21:00, at 17:00, and so on every five days.
 */
import { DAY, MINUTE } from "@test/fixtures/searches";
import { momentAt } from "../..";
import { civilDateOf, clockTimeOf, epochDayOf } from "../../calendar/civil";
import { ALWAYS_OPEN } from "../../methods/clinicHours";
import { SLOT_METHOD_IDS } from "../../methods/slotMethods";
import { schoolOf } from "../../school";
import { fittingDayBeside, gapBefore, proposeCourse, swapsFor, withRhythm, withVisit } from "../course";
import { agreeingMethods, codesOf, findFits, fitsOnDays } from "../fits";
import { parseLinkedPoints } from "../linkedPoints";
import { obstacleOn } from "../obstacle";
import { calendarIdOf } from "../visit";
import { chartDays } from "../week";

const basis = { timeZone: "Europe/Berlin", mode: "clock", longitude: null };
const startMs = Date.parse("2027-03-10T00:00+01:00");
const TODAY = epochDayOf("2027-03-10");
const points = (...ids) => ids.map((id) => ({ kind: "point", id }));
const hours = (from, to) => ({ from, to });
const clinic = { weekdays: [1, 2, 3, 4, 5], hours: hours("09:00", "17:00") };
const search = {
  targets: points("LU7"),
  together: false,
  methods: ["feiTeng"],
  withPaired: false,
  visitMinutes: 45,
  clinic,
  basis,
  period: { startMs, endMs: startMs + 365 * DAY },
};

const time = (ms) => clockTimeOf(momentAt(ms, basis).clock.msOfDay);
const span = (window) => `${time(window.startMs)}-${time(window.endMs)}`;
const dated = (visit) => `${civilDateOf(visit.fit.day).slice(5)} ${time(visit.startMs)}`;
const today = (changes) => [...fitsOnDays({ ...search, ...changes }, TODAY, TODAY)];

test.each([
  ["the whole window", {}, ["13:00-15:00"]],
  ["what a break leaves", { break: hours("13:50", "14:10") }, ["13:00-13:50", "14:10-15:00"]],
  ["exactly one visit", { hours: hours("09:00", "13:45") }, ["13:00-13:45"]],
  ["nothing, a minute short", { hours: hours("09:00", "13:44") }, []],
  [
    "a weekday's own hours",
    { break: hours("14:00", "15:00"), days: [{ weekday: 3, hours: hours("14:00", "00:00"), break: null }] },
    ["14:00-15:00"],
  ],
])("the room for a visit is %s", (_, changes, rooms) => {
  expect(today({ clinic: { ...clinic, ...changes } }).map(({ room }) => span(room))).toEqual(rooms);
});

test("a 24-minute opening need only lie within the visit", () => {
  // The Ji hour runs through the Spleen's chain, whose first point is SP1.
  const [fit] = today({ targets: points("SP1"), methods: ["interGeneration"] });
  expect([span(fit.window), span(fit.room)]).toEqual(["13:00-13:24", "12:39-13:45"]);
});

test("a confluent point with a source point: any of them, or both at once", () => {
  const methods = ["naZi", "feiTeng"];
  const found = (changes) =>
    today({ methods, ...changes }).map((fit) => `${span(fit.window)} ${codesOf(fit)}`);
  expect(found({ targets: points("LU7", "HT7") })).toEqual(["11:00-13:00 HT7", "13:00-15:00 LU7"]);
  expect(found({ targets: points("LU7", "HT7"), together: true })).toEqual([]);
  expect(found({ targets: points("LU7", "SI4"), together: true })).toEqual(["13:00-15:00 SI4,LU7"]);
});

test("an opening that two methods share is one fit", () => {
  const on = (...methods) => [
    ...findFits({ ...search, methods, targets: points("SP4"), clinic: ALWAYS_OPEN }),
  ];
  const byFeiTeng = new Set(on("feiTeng").map(({ window }) => window.startMs));
  const byBoth = on("lingGui")
    .map(({ window }) => window.startMs)
    .filter((ms) => byFeiTeng.has(ms));
  expect(byBoth.length).toBeGreaterThan(0);
  expect(
    on("lingGui", "feiTeng")
      .filter((fit) => agreeingMethods(fit) === 2)
      .map(({ window }) => window.startMs),
  ).toEqual(byBoth);
});

test("by sex, both points count, but never for one patient", () => {
  const bySex = {
    ...search,
    methods: ["lingGui"],
    targets: points("KI6", "PC6"),
    school: schoolOf({ lingGuiFive: "bySex" }),
  };
  const named = (changes) =>
    new Set(
      [...findFits({ ...bySex, ...changes })]
        .flatMap(({ openings }) => openings[0].points)
        .filter(({ sex }) => sex)
        .map(({ code, sex }) => `${code} ${sex}`),
    );
  expect(named({})).toEqual(new Set(["KI6 male", "PC6 female"]));
  expect(named({ sex: "female" })).toEqual(new Set(["PC6 female"]));
  expect([...findFits({ ...bySex, together: true })]).toEqual([]);
});

test.each([
  ["closed", { targets: points("LU1") }],
  ["together", { targets: points("LU7", "KI6"), together: true }],
  ["method", { methods: ["naZi"] }],
  ["weekdays", { clinic: { ...clinic, weekdays: [1] } }],
  ["hours", { clinic: { ...clinic, hours: hours("08:00", "12:00") } }],
  ["break", { clinic: { ...clinic, break: hours("13:00", "15:00") } }],
  ["length", { visitMinutes: 125 }],
])("what is in the way: %s", (obstacle, changes) => {
  expect(today(changes)).toEqual([]);
  expect(obstacleOn({ ...search, ...changes }, ["naZi", "feiTeng"], TODAY, TODAY)).toBe(obstacle);
});

describe("once a week for six weeks", () => {
  const rhythm = { visits: 6, daysApart: 7 };
  const plan = { search, rhythm, course: proposeCourse(search, rhythm, TODAY) };
  const causes = (edited) =>
    edited.course.map((_, index) => gapBefore(edited, index, ["feiTeng"])?.cause ?? "");

  test("takes the nearest days, keeps near the first visit's time, and explains the long gaps", () => {
    expect(plan.course.map(dated)).toEqual([
      "03-10 13:00",
      "03-16 10:15",
      "03-25 13:00",
      "03-31 10:15",
      "04-09 13:00",
      "04-15 10:15",
    ]);
    expect(causes(plan)).toEqual(["", "", "hours", "", "hours", ""]);
  });

  test("a swap stays between its neighbours, and a drop leaves the others alone", () => {
    const swaps = swapsFor(plan, 1);
    expect(swaps.map(dated)).toEqual(["03-11 10:15", "03-15 13:00"]);
    expect(causes(withVisit(plan, 1, { ...plan.course[1], ...swaps[1] }))[2]).toBe("swapped");
    const dropped = withVisit(plan, 1, { ...plan.course[1], dropped: true });
    expect(gapBefore(dropped, 2, SLOT_METHOD_IDS)).toMatchObject({ days: 15, cause: "dropped" });
    const longer = withRhythm(dropped, { ...rhythm, visits: 7 }).course;
    expect([longer.slice(0, 6), dated(longer[6])]).toEqual([dropped.course, "04-20 10:15"]);
  });

  test("the first visit steps over the days without a fit", () => {
    expect([1, -1].map((direction) => fittingDayBeside(search, TODAY + 5, direction) - TODAY)).toEqual([
      6, 1,
    ]);
    expect(fittingDayBeside(search, TODAY, -1)).toBeNull();
  });

  test("a visit's calendar id is the same each time, and another for another visit or title", () => {
    const ids = (title) => proposeCourse(search, rhythm, TODAY).map((visit) => calendarIdOf(visit, title));
    expect(ids("Mei")).toEqual(ids("Mei"));
    expect(new Set([...ids("Mei"), ...ids("Mie"), ...ids("")]).size).toBe(18);
    expect(ids("Mei").join()).not.toContain("Mei");
  });
});

test("the week shades clinic hours, draws every opening, and splits one at midnight", () => {
  const face = ({ fromMs, toMs }) => [fromMs / (60 * MINUTE), toMs / (60 * MINUTE)];
  const [day] = chartDays({ ...search, clinic: { ...clinic, break: hours("12:00", "14:00") } }, TODAY, TODAY);
  expect(day.shifts.map(face)).toEqual([
    [9, 12],
    [14, 17],
  ]);
  expect(day.bars.map((bar) => `${face(bar)} ${bar.usable}`)).toEqual(["13,15 false", "14,15 true"]);
  const ziHour = {
    ...search,
    targets: points("GB40"),
    methods: ["naZi"],
    clinic: ALWAYS_OPEN,
    visitMinutes: 90,
  };
  const summerTimeBegins = epochDayOf("2027-03-28");
  const [{ bars }] = chartDays(ziHour, summerTimeBegins, summerTimeBegins);
  expect(bars.filter(({ usable }) => usable).map((bar) => `${face(bar)}`)).toEqual(["0,1", "23,24"]);
});

test.each([
  ["LU7", ["LU7"]],
  ["lu 7, Ki-6,ＬＵ７", ["LU7", "KI6"]],
  ["LU7,XX1", null],
  ["LU5,LU7,LU8,LU9,LU10,LU11,LI1", null],
  [" ".repeat(60) + "LU7", null],
])("the link %j names %j", (link, codes) => {
  expect(parseLinkedPoints(link)).toEqual(codes && points(...codes));
});
