import * as fc from "fast-check";
import { SolarDay } from "tyme4ts";
import { dateText, inCalendar, parseDate } from "../date";

const RANGE = { first: "1583-01-01", last: "9999-12-31" };
const read = (year, month, day, leap = false) => parseDate({ year, month, day, lunar: true, leap }, RANGE);

test.each([
  ["2027", "1", "1", "2027-02-06"],
  ["二〇二七年", "正月", "初一", "2027-02-06"],
  ["２０２７", "１月", "廿三", "2027-02-28"],
  ["2027", "正", "二十", "2027-02-25"],
  ["2027", "一月", "初十", "2027-02-15"],
  ["2020", "闰四月", "初1", "2020-05-23"],
  ["2014", "閏9月", "1日", "2014-10-24"],
  ["2033", "闰冬月", "初一", "2033-12-22"],
  ["2023", "腊月", "三十", "2024-02-09"],
  ["2023", "十二月", "卅", "2024-02-09"],
])("%j %j %j is %s", (year, month, day, value) => {
  expect(read(year, month, day)).toEqual({ value });
});

test.each([
  ["2021", "闰4", "1", "noSuchLeapMonth"],
  ["2020", "闰五月", "1", "noSuchLeapMonth"],
  ["2022", "2", "30", "noSuchDay"],
  ["2101", "1", "1", "noSuchLunarYear"],
  ["1850", "1", "1", "noSuchLunarYear"],
  ["2027", "十三", "1", "month"],
  ["2027", "正1", "1", "month"],
  ["2027", "1", "初十五", "day"],
  ["2027", "1", "正", "day"],
  ["2027", "1", "一".repeat(100_000), "day"],
])("case %# is refused", (year, month, day, cause) => {
  expect(read(year, month, day)).toEqual({ cause });
});

test("the leap switch counts only in the month that the year repeats", () => {
  expect(read("1987", "6", "1", true)).toEqual({ value: "1987-07-26" });
  expect(read("2027", "1", "1", true)).toEqual({ value: "2027-02-06" });
});

test("lunar words are never read as a civil date, and stay when the calendar is switched", () => {
  const text = { year: "2027", month: "正月", day: "廿三" };
  expect(parseDate(text, RANGE)).toEqual({ cause: "lunarWord" });
  expect(parseDate(inCalendar(text, true), RANGE)).toEqual({ value: "2027-02-28" });
});

test("any day is read back as tyme4ts words it", () => {
  fc.assert(
    fc.property(fc.noBias(fc.nat(73_400)), (days) => {
      const lunar = SolarDay.fromYmd(1900, 1, 1).next(days).getLunarDay();
      const month = lunar.getLunarMonth();
      const value = new Date(Date.UTC(1900, 0, 1 + days)).toISOString().slice(0, 10);
      expect(read(`${month.getYear()}`, month.getName(), lunar.getName())).toEqual({ value });
    }),
    { numRuns: 200 },
  );
});

test("switching the calendar there and back never changes the date", () => {
  fc.assert(
    fc.property(fc.noBias(fc.nat(110_000)), (days) => {
      const text = dateText(new Date(Date.UTC(1850, 0, 1 + days)).toISOString().slice(0, 10));
      expect(inCalendar(inCalendar(text, true), false)).toEqual(text);
    }),
    { numRuns: 1000 },
  );
});

test("mashed keys give a day of the typed lunar year, or a cause", () => {
  const mash = fc.string({ unit: fc.constantFrom(..."0123４正冬腊闰初十廿一三四月日 .x"), maxLength: 3 });
  fc.assert(
    fc.property(mash, mash, fc.boolean(), (month, day, leap) => {
      const { value, cause } = read("2020", month, day, leap);
      expect(value ? value >= "2020-01-25" && value < "2021-02-12" : cause).toBeTruthy();
      if (value) expect(month + day).not.toContain("x");
    }),
    { numRuns: 3000 },
  );
});
