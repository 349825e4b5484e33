import { assert, constantFrom, integer, property } from "fast-check";
import { isTimeZone, offsetName, zonePeriodAt } from "../zones";

test("offsets agree with Node's ICU from 1970 to 9999 in zones whose rules are settled", () => {
  const zones = constantFrom(
    "Europe/Berlin",
    "Europe/Dublin",
    "America/New_York",
    "Australia/Sydney",
    "Australia/Lord_Howe",
    "Asia/Kolkata",
    "Pacific/Chatham",
  );
  assert(
    property(
      zones,
      integer({ min: 1970, max: 9998 }),
      integer({ min: 0, max: 365 * 48 }),
      (timeZone, year, halfHours) => {
        const instantMs = Date.UTC(year, 0, 1) + halfHours * 1_800_000;
        const theirs = new Intl.DateTimeFormat("en", { timeZone, timeZoneName: "longOffset" })
          .format(instantMs)
          .split("GMT")[1];
        expect(offsetName(zonePeriodAt(timeZone, instantMs).offsetMs)).toBe(`UTC${theirs || "+00:00"}`);
      },
    ),
    { numRuns: 1000 },
  );
});

test.each([
  ["Asia/Shanghai", "1988-07-15", true],
  ["Asia/Shanghai", "1992-07-15", false],
  ["Europe/Dublin", "2026-07-15", true],
  ["Europe/Dublin", "2026-01-15", false],
  ["Australia/Sydney", "2026-01-15", true],
  ["Europe/Berlin", "5000-07-15", true],
])("%s on %s: summer time is %s", (zone, date, summerTime) => {
  expect(zonePeriodAt(zone, Date.parse(date)).savingMs).toBe(summerTime ? 3_600_000 : 0);
});

test("a zone is an IANA name, old or new, or a fixed offset", () => {
  expect(["Europe/Kyiv", "Europe/Kiev", "Asia/Calcutta", "UTC", "UTC-03:30"].filter(isTimeZone)).toHaveLength(
    5,
  );
  expect(["GMT+1", "UTC+15:00", "", "__proto__", null].filter(isTimeZone)).toEqual([]);
  expect(zonePeriodAt("UTC-03:30", 0).offsetMs).toBe(-3.5 * 3_600_000);
});

test.each([
  ["1947-03-15", 7],
  ["1950-06-15", 8],
  ["1954-11-15", 7],
])("Hanoi on %s was %i hours ahead", (date, hours) => {
  expect(zonePeriodAt("Asia/Hanoi", Date.parse(date)).offsetMs).toBe(hours * 3_600_000);
});
