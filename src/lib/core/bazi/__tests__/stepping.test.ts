import * as fc from "fast-check";
import { momentAt } from "../../calendar/moment";
import { fourPillars } from "../../calendar/sexagenary";
import { chartOfBirth } from "../datedChart";
import { stepBirth, stepMoment } from "../stepping";

function step(when, unit, direction) {
  const [date, time = null] = when.split(" ");
  const birth = {
    date,
    time,
    timeZone: "Europe/Berlin",
    longitude: 13.4,
    secondOccurrence: false,
    sex: "male",
  };
  return stepBirth(birth, chartOfBirth(birth, { mode: "clock" }, "ziHour"), unit, direction);
}

test.each([
  ["2027-03-10 22:30", "hour", 1, "2027-03-11 00:30"],
  // 02:30 was skipped, and 03:30 would leave out the Chou hour.
  ["2027-03-28 00:30", "hour", 1, "2027-03-28 01:59"],
  ["2027-03-27 10:30", "day", 1, "2027-03-28 10:30"],
  ["2027-01-31 10:30", "month", 1, "2027-02-28 10:30"],
  ["2027-01-15 10:30", "month", -1, "2026-12-15 10:30"],
  ["2024-02-29 10:30", "year", -1, "2023-02-28 10:30"],
  ["1999-12-31", "day", 1, "2000-01-01"],
])("%s by %s %i is %s", (from, unit, direction, expected) => {
  const [date, time = null] = expected.split(" ");
  expect(step(from, unit, direction)).toMatchObject({ date, time, longitude: 13.4, sex: "male" });
});

test("a step back into a repeated hour takes its second pass", () => {
  expect(step("2027-10-31 04:30", "hour", -1)).toMatchObject({ time: "02:30", secondOccurrence: true });
});

test.each([
  ["1900-01-01 00:30", "hour", -1],
  ["2100-12-31", "day", 1],
  ["2100-06-01 12:00", "year", 1],
  ["2000-01-01", "hour", 1],
])("%s cannot be stepped by %s %i", (from, unit, direction) => {
  expect(step(from, unit, direction)).toBeNull();
});

test("an hour step gives the neighbouring hour pillar, in both time modes", () => {
  const minutes = fc.noBias(fc.integer({ min: 0, max: Date.UTC(2100, 0, 1) / 60_000 }));
  fc.assert(
    fc.property(
      minutes,
      fc.constantFrom("clock", "solar"),
      fc.constantFrom(1, -1),
      (minute, mode, direction) => {
        const from = momentAt(minute * 60_000, { timeZone: "Europe/Madrid", longitude: -3.7, mode });
        const { index } = fourPillars(stepMoment(from, "hour", direction)).hour;
        expect(index).toBe((fourPillars(from).hour.index + 60 + direction) % 60);
      },
    ),
    { numRuns: 500, seed: 60 },
  );
});
