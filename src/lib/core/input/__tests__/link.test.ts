import { anything, assert, constantFrom, oneof, property } from "fast-check";
import { parseLink } from "../link";

const TODAY = Date.UTC(2027, 2, 10) / 86_400_000;
const read = (link) => {
  const reading = parseLink(link, TODAY);
  return reading && new Date(reading.epochDay * 86_400_000 + reading.msOfDay).toISOString().slice(0, 16);
};

test.each([
  [{ date: "2027-04-01", time: "14:00" }, "2027-04-01T14:00"],
  [{ date: "2027-04-01" }, "2027-04-01T12:00"],
  [{ time: "9:30" }, "2027-03-10T09:30"],
  [{ date: "2027-02-30" }, null],
  [{ date: "1582-12-31" }, null],
  [{ time: "25:00" }, null],
  [{ time: ["9:30", "10:30"] }, null],
  [{ time: "9:30".padEnd(21) }, null],
])("%j gives %s", (link, expected) => expect(read(link)).toBe(expected));

test("any link gives a whole date and time, or nothing", () => {
  const values = oneof(anything(), constantFrom("2027-03-10", "9:30", undefined));
  assert(
    property(values, values, (date, time) => /^(null|\d{4}-\d\d-\d\dT\d\d:\d\d)$/.test(read({ date, time }))),
    { seed: 3, numRuns: 500 },
  );
});
