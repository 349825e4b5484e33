import * as fc from "fast-check";
import { dateText, parseDate } from "../date";

const RANGE = { first: "1583-01-01", last: "9999-12-31" };
const read = (day: string, month: string, year: string, range = RANGE) =>
  parseDate({ day, month, year }, range);

test.each([
  ["5", "3", "1988", "1988-03-05"],
  ["05.", " 03. ", "1988", "1988-03-05"],
  ["１５日", "７月", "１９８８年", "1988-07-15"],
  ["29", "2", "2000", "2000-02-29"],
  ["1", "1", "1583", "1583-01-01"],
  ["31", "12", "9999", "9999-12-31"],
])("%j %j %j is %s", (day, month, year, value) => {
  expect(read(day, month, year)).toEqual({ value });
});

test.each([
  ["30", "2", "2027", "noSuchDay"],
  ["29", "2", "1900", "noSuchDay"],
  ["31", "4", "2027", "noSuchDay"],
  ["0", "2", "2027", "day"],
  ["1.5", "2", "2027", "day"],
  ["3", "25", "2027", "month"],
  ["", "13", "", "month"],
  ["3", "2", "27", "year"],
  ["3", "2", "0027", "year"],
  ["3", "2", "10000", "year"],
  ["3", "", "2027", "empty"],
  ["31", "12", "1582", "tooEarly"],
])("%j %j %j is refused: %s", (day, month, year, cause) => {
  expect(read(day, month, year)).toEqual({ cause });
});

test("a range includes its last day", () => {
  const range = { first: "1900-01-01", last: "2027-03-10" };
  expect(read("10", "3", "2027", range)).toEqual({ value: "2027-03-10" });
  expect(read("11", "3", "2027", range)).toEqual({ cause: "tooLate" });
});

test("a date is accepted exactly when Date keeps it as typed", () => {
  fc.assert(
    fc.property(fc.nat(33), fc.nat(14), fc.integer({ min: 1583, max: 9999 }), (day, month, year) => {
      const date = new Date(Date.UTC(year, month - 1, day));
      const isReal = date.getUTCDate() === day && date.getUTCMonth() === month - 1;
      const text = { day: `${day}`, month: `${month}`, year: `${year}` };
      const { value } = parseDate(text, RANGE);
      expect(value).toBe(isReal ? date.toISOString().slice(0, 10) : undefined);
      if (value) expect(dateText(value)).toEqual(text);
    }),
    { numRuns: 2000 },
  );
});

test("a stray key never changes the date", () => {
  const stray = fc.string({ unit: fc.constantFrom(..."-+e,/x² .\n\u200b"), minLength: 1, maxLength: 2 });
  fc.assert(
    fc.property(fc.constantFrom(0, 1, 2), fc.nat(4), stray, (field, at, keys) => {
      const parts = ["15", "11", "1988"];
      parts[field] = parts[field].slice(0, at) + keys + parts[field].slice(at);
      const { value, cause } = read(parts[0], parts[1], parts[2]);
      expect(["1988-11-15", ["day", "month", "year"][field]]).toContain(value ?? cause);
    }),
    { numRuns: 1000 },
  );
});
