import * as fc from "fast-check";
import { SolarTerm } from "tyme4ts";
import type { TimeBasis } from "../../../../types/calendar";
import { civilDateOf, clockTimeOf, epochDayOf } from "../civil";
import { hourChoices, isSecondOccurrence, termsBetween } from "../dayChoices";
import { momentAt } from "../moment";
import { fourPillars } from "../sexagenary";

const BERLIN: TimeBasis = { timeZone: "Europe/Berlin", mode: "clock", longitude: null };

const termDates = (first: string, last: string, timeZone: string) =>
  termsBetween(epochDayOf(first), epochDayOf(last), timeZone).map(({ moment }) =>
    civilDateOf(moment.clock.epochDay),
  );

test("a year's term days in Beijing time are those of tyme4ts", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1930, max: 2026 }), (year) => {
      const expected = Array.from({ length: 24 }, (_, index) => {
        const day = SolarTerm.fromIndex(year, index + 1)
          .getJulianDay()
          .getSolarDay();
        return new Date(Date.UTC(day.getYear(), day.getMonth() - 1, day.getDay())).toISOString().slice(0, 10);
      });
      expect(termDates(`${year}-01-01`, `${year}-12-31`, "UTC+08:00")).toEqual(expected);
    }),
    { numRuns: 10 },
  );
});

test("a term's day is the local one: the equinox at 03:06 UTC on 20 March 2024", () => {
  expect(termDates("2024-03-15", "2024-03-31", "America/Los_Angeles")).toEqual(["2024-03-19"]);
  expect(termDates("2024-03-15", "2024-03-31", "Europe/Berlin")).toEqual(["2024-03-20"]);
});

const middles = (date: string, basis: TimeBasis) =>
  hourChoices(epochDayOf(date), basis).map(({ middleMs }) =>
    clockTimeOf(momentAt(middleMs, basis).clock.msOfDay),
  );

test("by the clock, the double hours are chosen at the even hours, and Zi after midnight", () => {
  expect(middles("2027-03-10", BERLIN).join(" ")).toBe(
    "00:30 02:00 04:00 06:00 08:00 10:00 12:00 14:00 16:00 18:00 20:00 22:00",
  );
});

test("the day that Samoa skipped has no hours", () => {
  expect(middles("2011-12-30", { ...BERLIN, timeZone: "Pacific/Apia" })).toEqual([]);
});

test("a chosen double hour has its branch and stays on its day, also when the clocks change", () => {
  const zone = fc.constantFrom("Europe/Madrid", "America/Santiago", "Asia/Shanghai", "Pacific/Kiritimati");
  const changes = fc.constantFrom(
    "2027-03-28",
    "2027-10-31",
    "2024-09-08",
    "2024-04-06",
    "1583-01-01",
    "9999-12-31",
  );
  const day = fc.oneof(changes.map(epochDayOf), fc.integer({ min: 10_000, max: 40_000 }));
  const longitude = fc.option(fc.integer({ min: -180, max: 180 }));
  fc.assert(
    fc.property(zone, day, longitude, (timeZone, epochDay, degrees) => {
      const basis: TimeBasis = { timeZone, mode: "solar", longitude: degrees };
      const moments = hourChoices(epochDay, basis).map(({ middleMs }) => momentAt(middleMs, basis));
      expect(moments.map((moment) => fourPillars(moment).hour.branch).join()).toBe(
        "0,1,2,3,4,5,6,7,8,9,10,11",
      );
      expect(new Set(moments.map(({ clock }) => clock.epochDay))).toEqual(new Set([epochDay]));
    }),
    { numRuns: 200 },
  );
});

test("only the hour after the clocks go back is a second occurrence", () => {
  const isSecond = (utc: string) => isSecondOccurrence(momentAt(Date.parse(`2027-10-31T${utc}Z`), BERLIN));
  expect(["00:59", "01:00", "01:59", "02:00"].map(isSecond)).toEqual([false, true, true, false]);
});
