import {
  anything,
  assert,
  boolean,
  constantFrom,
  double,
  integer,
  oneof,
  option,
  property,
  record,
  string,
  subarray,
  uniqueArray,
} from "fast-check";
import {
  anyClinic,
  anySchool,
  anyTarget,
  CHANGES,
  DAY,
  isClinicTime,
  isOf,
  MINUTE,
  shownOnDaily,
} from "@test/fixtures/searches";
import { momentAt, openPoints } from "../..";
import { range } from "../../arithmetic";
import { SLOT_METHOD_IDS } from "../../methods/slotMethods";
import { proposeCourse, swapsFor } from "../course";
import { stagesOf } from "../during";
import { daysOf, findFits, fitsOnDays } from "../fits";
import { parseLinkedPoints } from "../linkedPoints";
import { steppedVisit } from "../visit";

const anySearch = (days, fixed = {}) =>
  record({
    targets: uniqueArray(anyTarget, { minLength: 1, maxLength: 2 }),
    together: boolean(),
    methods: subarray([...SLOT_METHOD_IDS], { minLength: 4 }),
    withPaired: boolean(),
    visitMinutes: option(oneof(constantFrom(20, 45, 60), integer({ min: 5, max: 240 }))),
    clinic: anyClinic,
    school: anySchool,
    mode: constantFrom("clock", "solar"),
    place: constantFrom(...CHANGES),
    ...fixed,
  }).map(({ mode, place: [timeZone, longitude, from], ...search }) => ({
    ...search,
    basis: { timeZone, mode, longitude },
    period: { startMs: Date.parse(from), endMs: Date.parse(from) + days * DAY },
  }));

const anyRhythm = record({
  visits: integer({ min: 2, max: 24 }),
  daysApart: oneof(integer({ min: 1, max: 7 }), integer({ min: 1, max: 60 })),
});

const minutesOf = ({ startMs, endMs }) =>
  range((endMs - startMs) / MINUTE).map((minute) => startMs + minute * MINUTE);

function dailyGives({ targets, together, methods, withPaired, basis, school }, instantMs) {
  const daily = openPoints(momentAt(instantMs, basis), school);
  const points = methods
    .flatMap((method) => shownOnDaily(daily[method]))
    .filter(({ use }) => withPaired || use !== "paired");
  return ["male", "female"].some((patient) =>
    targets[together ? "every" : "some"]((target) =>
      points.some(({ code, sex = patient }) => sex === patient && isOf(target, code)),
    ),
  );
}

describe.each(["clock", "solar"])("in %s time, over random schools", (mode) => {
  const inMode = { mode: constantFrom(mode) };

  test("every visit proposed, swapped or moved lies in clinic hours, and Daily gives its points during it", () => {
    let checked = 0;
    assert(
      property(anySearch(20, inMode), anyRhythm, (search, rhythm) => {
        const course = proposeCourse(search, rhythm, daysOf(search)[0]);
        const changed = course
          .slice(1, 2)
          .flatMap((visit) => [
            swapsFor({ search, rhythm, course }, 1)[0],
            steppedVisit(visit, 1),
            steppedVisit(visit, -1),
          ]);
        for (const visit of [...course, ...changed.filter(Boolean)]) {
          const minutes = minutesOf(visit);
          expect(minutes).toHaveLength(search.visitMinutes ?? Math.max(1, minutes.length));
          expect(visit.startMs).toBeGreaterThanOrEqual(search.period.startMs);
          expect(visit.endMs).toBeLessThanOrEqual(search.period.endMs);
          expect(
            minutes.filter((ms) => !isClinicTime(momentAt(ms, search.basis).clock, search.clinic)),
          ).toEqual([]);
          const opening = minutesOf(visit.fit.window);
          const liesWithin =
            opening.length < minutes.length &&
            visit.fit.openings.some(({ method }) => method === "interGeneration");
          const open = liesWithin ? opening : minutes;
          for (const ms of [open[0], open[open.length >> 1], open.at(-1)]) {
            expect(minutes).toContain(ms);
            expect(dailyGives(search, ms)).toBe(true);
          }
          checked++;
        }
      }),
      { numRuns: 60 },
    );
    expect(checked).toBeGreaterThan(150);
  });

  test("the starts offered are exactly those from which Daily and the clinic hold for a whole visit", () => {
    const oneHourlyMethod = {
      ...inMode,
      targets: constantFrom("LU7", "GB41", "SJ5", "PC6").map((id) => [{ kind: "point", id }]),
      methods: constantFrom(["feiTeng"]),
      withPaired: constantFrom(false),
      visitMinutes: integer({ min: 5, max: 130 }),
    };
    assert(
      property(anySearch(1, oneHourlyMethod), (search) => {
        const { period, basis, clinic, visitMinutes } = search;
        const usable = minutesOf(period).filter(
          (ms) => isClinicTime(momentAt(ms, basis).clock, clinic) && dailyGives(search, ms),
        );
        const wanted = usable.filter(
          (ms, index) => usable[index + visitMinutes - 1] === ms + (visitMinutes - 1) * MINUTE,
        );
        const offered = [...findFits(search)].flatMap(({ room }) =>
          minutesOf(room).slice(0, 1 - visitMinutes),
        );
        expect(offered).toEqual(wanted);
      }),
      { numRuns: 8 },
    );
  });

  test("a visit's stages tell what Daily shows in each of its minutes", () => {
    assert(
      property(anySearch(1, inMode), integer({ min: 0, max: 1200 }), (search, minute) => {
        const startMs = search.period.startMs + minute * MINUTE;
        const period = { startMs, endMs: startMs + (search.visitMinutes ?? 60) * MINUTE };
        const stages = stagesOf({ ...search, period, withPaired: true });
        const told = {};
        for (const ms of minutesOf(period)) {
          for (const { method, points, closing } of stages.find(({ atMs }) => atMs === ms)?.turns ?? []) {
            const codes = points.map(({ code }) => code);
            expect(closing).toEqual([...new Set(told[method])].filter((code) => !codes.includes(code)));
            told[method] = codes;
          }
          const daily = openPoints(momentAt(ms, search.basis), search.school);
          expect(search.methods.map((method) => told[method] ?? [])).toEqual(
            search.methods.map((method) => shownOnDaily(daily[method]).map(({ code }) => code)),
          );
        }
      }),
      { numRuns: 15 },
    );
  });
});

test("a search day by day finds what the whole search does", () => {
  assert(
    property(anySearch(4), (search) => {
      const [first, last] = daysOf(search);
      const byDay = range(last - first + 1).flatMap((step) => [
        ...fitsOnDays(search, first + step, first + step),
      ]);
      expect(byDay).toEqual([...findFits(search)].sort((a, b) => a.day - b.day));
    }),
    { numRuns: 60 },
  );
});

test("each visit of a course is on the fitting day nearest to its due day", () => {
  assert(
    property(anySearch(70), anyRhythm, (search, { visits, daysApart }) => {
      const [first, last] = daysOf(search);
      const fitting = [...new Set([...findFits(search)].map(({ day }) => day))].sort((a, b) => b - a);
      const wanted = fitting.slice(-1);
      while (wanted.length > 0 && wanted.length < visits) {
        const due = wanted.at(-1) + daysApart;
        const [nearest] = fitting
          .filter((day) => day >= due - daysApart / 2)
          .sort((a, b) => Math.abs(a - due) - Math.abs(b - due));
        if (due > last || nearest === undefined) break;
        wanted.push(nearest);
      }
      expect(proposeCourse(search, { visits, daysApart }, first).map(({ fit }) => fit.day)).toEqual(wanted);
    }),
    { numRuns: 25 },
  );
});

test("a course's size outside its limits is refused", () => {
  const findable = {
    targets: constantFrom([{ kind: "channel", id: "LU" }]),
    methods: constantFrom(["naZi"]),
    visitMinutes: constantFrom(null),
    clinic: constantFrom({ weekdays: range(7), hours: null }),
  };
  const bad = oneof(integer({ max: 0 }), integer({ min: 61 }), double({ noInteger: true }));
  assert(
    property(anySearch(3, findable), constantFrom("visits", "daysApart"), bad, (search, field, value) => {
      expect(() =>
        proposeCourse(search, { visits: 6, daysApart: 7, [field]: value }, daysOf(search)[0]),
      ).toThrow(RangeError);
    }),
    { numRuns: 30 },
  );
});

test("any link gives one to six different points, or none", () => {
  const pieces = constantFrom("LU7,", "ki6,", "LU7", "SP3", "LU99", ",", " ", "-", "%", "__proto__", "列缺");
  assert(
    property(oneof(anything(), string({ unit: pieces, maxLength: 4 })), (link) => {
      const codes = parseLinkedPoints(link)?.map(({ id }) => id);
      if (codes) expect(codes.sort().join()).toMatch(/^(?=.)(KI6,?)?(LU7,?)?(SP3)?$/);
    }),
    { numRuns: 500 },
  );
});
