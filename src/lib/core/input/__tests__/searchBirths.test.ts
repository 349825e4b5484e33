import * as fc from "fast-check";
import { LANGUAGES } from "@/constants/choices";
import { textsIn } from "@/lib/i18n";
import { formatIn } from "@/lib/i18n/format";
import { civilDateOf } from "../../calendar/civil";
import { searchBirths } from "../searchBirths";

const RECORDS = [
  ["Room 88", "2001-03-07"],
  ["Li Wei", "1988-07-15"],
  ["José Müller", "1961-04-12"],
  ["Jan Schroeder", "2019-07-07"],
].map(([label, date]) => ({ label, date }));

const find = (query) => searchBirths(RECORDS, query).map(({ label }) => label);

test.each([
  "liwei",
  "wei li",
  "15 July 1988",
  "Jul 15th, 1988",
  "15.7.1988",
  "7/15/88",
  "1988-07-15",
  "1988年7月15日",
  "li 198",
])("%j finds Li Wei alone", (query) => expect(find(query)).toEqual(["Li Wei"]));

test.each([
  ["19", ["Jan Schroeder", "José Müller", "Li Wei"]],
  ["88", ["Room 88", "Li Wei"]],
  ["Mueller", ["José Müller"]],
  ["josemuller", ["José Müller"]],
  ["Schröder", ["Jan Schroeder"]],
  ["7.7.", ["Jan Schroeder"]],
  ["july", ["Jan Schroeder", "Li Wei"]],
  ["mar", []],
  ["iw", []],
  ["16 July 1988", []],
])("%j finds %j", (query, labels) => expect(find(query)).toEqual(labels));

test.each(LANGUAGES)(
  "a date typed as the list shows it in %s finds that birth, and not the next day's",
  (language) => {
    const months = [textsIn(language)("calendar.monthsInDate").split("|")];
    fc.assert(
      fc.property(fc.integer({ min: -25_567, max: 21_000 }), (day) => {
        const [born, next] = [day, day + 1].map((epochDay) => ({ label: "X", date: civilDateOf(epochDay) }));
        expect(searchBirths([born, next], formatIn(language).date(day, "long"), months)).toEqual([born]);
      }),
    );
  },
);

test("any label finds its own record", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 40 }), (label) => {
      expect(searchBirths([{ label, date: "1988-07-15" }], label)).toHaveLength(1);
    }),
    { numRuns: 500 },
  );
});
