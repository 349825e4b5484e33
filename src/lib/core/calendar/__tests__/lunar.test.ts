import * as fc from "fast-check";
import { SolarDay } from "tyme4ts";
import { civilDateOfLunar, lunarDateOf } from "../..";

test.each([
  [2027, 1, false, "2027-02-06"],
  [2020, 4, true, "2020-05-23"],
  [2014, 9, true, "2014-10-24"],
  [1987, 6, true, "1987-07-26"],
  [2033, 11, true, "2033-12-22"],
])("%i, month %i (leap: %s) begins on %s", (year, month, leap, date) => {
  expect(civilDateOfLunar({ year, month, leap, day: 1 })).toBe(date);
  expect(lunarDateOf(date)).toEqual({ year, month, leap, day: 1 });
});

test.each([
  [2021, 4, true, 1],
  [2022, 2, false, 30],
  [2022, 13, false, 1],
  [2022, 0, true, 1],
  [2022, 1, false, 0],
  [2022, 1, false, 1.5],
  [2101, 1, false, 1],
])("%i, month %i (leap: %s), day %d does not exist", (year, month, leap, day) => {
  expect(civilDateOfLunar({ year, month, leap, day })).toBeNull();
});

test("days beyond the table have no lunar date", () => {
  expect(["1583-01-01", "1899-01-01", "2101-06-01", "9999-12-31"].map(lunarDateOf)).toEqual([
    null,
    null,
    null,
    null,
  ]);
});

test("any day of 1900–2100 has tyme4ts's lunar date, and converts back", () => {
  const [first, last] = ["1900-01-01", "2100-12-31"].map((date) => Date.parse(date) / 86_400_000);
  fc.assert(
    fc.property(fc.noBias(fc.integer({ min: first, max: last })), (epochDay) => {
      const date = new Date(epochDay * 86_400_000).toISOString().slice(0, 10);
      const theirs = SolarDay.fromYmd(...date.split("-").map(Number)).getLunarDay();
      const lunar = {
        year: theirs.getYear(),
        month: Math.abs(theirs.getMonth()),
        leap: theirs.getMonth() < 0,
        day: theirs.getDay(),
      };
      expect([lunarDateOf(date), civilDateOfLunar(lunar)]).toEqual([lunar, date]);
    }),
    { numRuns: 1000, examples: [[first], [last]] },
  );
});
