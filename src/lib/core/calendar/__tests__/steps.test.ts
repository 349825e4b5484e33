import { assert, constantFrom, integer, property } from "fast-check";
import { civilDateOf, clockTimeOf, epochDayOf } from "../civil";
import { dayHolding, hoursOfDay } from "../dayHours";
import { momentAt, resolveMoment } from "../moment";
import { fourPillars } from "../sexagenary";
import { holds } from "../spans";
import { dayBeside, hourBeside } from "../steps";

const CLOCK = { timeZone: "Europe/Berlin", mode: "clock", longitude: 13.4 };
const SOLAR = { ...CLOCK, mode: "solar" };
const MADRID = { timeZone: "Europe/Madrid", mode: "solar", longitude: -3.7 };
const APIA = { ...CLOCK, timeZone: "Pacific/Apia" };

const at = (text, basis) => resolveMoment({ ...basis, date: text.slice(0, 10), time: text.slice(11) });
const written = (reading) => reading && `${civilDateOf(reading.epochDay)} ${clockTimeOf(reading.msOfDay)}`;

test.each([
  ["2027-03-10 10:30", CLOCK, 1, "2027-03-11 10:30", null],
  ["2027-03-27 10:30", CLOCK, 1, "2027-03-28 10:30", null],
  ["2027-01-10 11:14", SOLAR, 1, "2027-01-11 11:15", null],
  ["2027-03-27 11:30", SOLAR, 1, "2027-03-28 12:30", null],
  ["2027-03-28 13:30", SOLAR, -1, "2027-03-27 12:30", null],
  ["2027-03-27 02:30", CLOCK, 1, "2027-03-28 01:59", "2027-03-28 02:30"],
  ["2011-12-29 10:00", APIA, 1, "2011-12-31 10:00", "2011-12-30 10:00"],
  ["2011-12-31 10:00", APIA, -1, "2011-12-29 10:00", "2011-12-30 10:00"],
])("a day step from %s (%j, %i) reaches %s", (from, basis, direction, to, skipped) => {
  const step = dayBeside(at(from, basis), direction);
  expect([written(step.moment.clock), written(step.skipped)]).toEqual([to, skipped]);
});

/** Minutes around both changes of the clocks, and on days when the sun drifts fastest. */
const moments = constantFrom("2027-01-06", "2027-03-28", "2027-09-21", "2027-10-31").chain((date) =>
  constantFrom(CLOCK, SOLAR, MADRID, { ...CLOCK, standardTime: true }).chain((basis) =>
    integer({ min: -2000, max: 2000 }).map((minutes) => momentAt(Date.parse(date) + minutes * 60_000, basis)),
  ),
);
const schools = constantFrom("ziHour", "midnight");

test("a day step moves the day pillar by one and keeps the hour's branch, also from an hour's first minute", () => {
  assert(
    property(moments, constantFrom(1, -1), schools, (moment, direction, school) => {
      for (const from of [moment, momentAt(hourBeside(moment, direction).startMs, moment.basis)]) {
        const before = fourPillars(from, school);
        const after = fourPillars(dayBeside(from, direction).moment, school);
        expect(after.hour.branch).toBe(before.hour.branch);
        expect(after.day.index).toBe((before.day.index + direction + 60) % 60);
      }
    }),
    { seed: 11, numRuns: 500 },
  );
});

test("a day's hours follow without a gap, and one of them holds the moment", () => {
  assert(
    property(moments, schools, (moment, school) => {
      const hours = hoursOfDay(dayHolding(moment, school), moment.basis, school);
      expect(hours).toHaveLength(school === "midnight" ? 13 : 12);
      expect(hours.slice(1).map(({ startMs }) => startMs)).toEqual(
        hours.slice(0, -1).map(({ endMs }) => endMs),
      );
      expect(hours.filter((hour) => holds(hour, moment.instantMs))).toHaveLength(1);
    }),
    { seed: 12, numRuns: 200 },
  );
});

test.each([
  ["9999-12-31 23:30", CLOCK],
  ["1583-01-01 00:00", { timeZone: "UTC+02:00", mode: "solar", longitude: 0 }],
])("%s stays within the calendar's days", (text, basis) => {
  const moment = at(text, basis);
  const day = dayHolding(moment, "ziHour");
  expect(day).toBe(epochDayOf(text.slice(0, 10)));
  expect(hoursOfDay(day, basis, "ziHour").some((hour) => holds(hour, moment.instantMs))).toBe(true);
});
