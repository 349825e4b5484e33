import * as fc from "fast-check";
import type { BirthRecord } from "@/types/birth";
import { isTimeZone } from "../../calendar/zones";
import { birthDateRange, birthFromParams, birthText, parseBirth } from "../birth";
import { isName, parseLabel } from "../label";
import { parseOffset } from "../offset";
import { searchBirths } from "../searchBirths";

const RANGE = { first: "1900-01-01", last: "2027-03-10" };

describe("a typed offset", () => {
  test.each([
    ["+5:30", ["UTC+05:30"]],
    ["UTC-3", ["UTC-03:00"]],
    ["GMT+8", ["UTC+08:00"]],
    ["(utc + 05:45)", ["UTC+05:45"]],
    ["−0330", ["UTC-03:30"]],
    ["+530", ["UTC+05:30"]],
    ["+100", ["UTC+01:00"]],
    ["＋９", ["UTC+09:00"]],
    ["+5,5", ["UTC+05:30"]],
    ["+5.30", ["UTC+05:30"]],
    ["+5.75", ["UTC+05:45"]],
    ["+2h", ["UTC+02:00"]],
    ["+14", ["UTC+14:00"]],
    ["UTC", ["UTC+00:00"]],
    ["-0", ["UTC+00:00"]],
    ["8", ["UTC+08:00", "UTC-08:00"]],
  ])("%s is %j", (typed, value) => expect(parseOffset(typed)).toEqual({ value }));

  test.each([
    ["+15", "range"],
    ["+14:01", "range"],
    ["+5:3", "unreadable"],
    ["+5.3", "unreadable"],
    ["+5:75", "unreadable"],
    ["UTC+", "unreadable"],
  ])("%s is refused as %s", (typed, cause) => expect(parseOffset(typed)).toEqual({ cause }));

  test.each(["Utrecht", "Gmunden", "中国", ""])("%s is left to the town search", (typed) =>
    expect(parseOffset(typed)).toBeNull(),
  );

  test("whatever is read is a zone that can be stored", () => {
    const unit = fc.constantFrom("utc", "+", "-", ":", ".", "h", " ", ..."0123456789");
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 6 }), (typed) =>
        (parseOffset(typed)?.value ?? []).every(isTimeZone),
      ),
      { numRuns: 3000 },
    );
  });
});

describe("a label", () => {
  test.each([
    ["  Anna\tMüller\r\n", "Anna Müller"],
    ["Mu\u0308ller", "Müller"],
    ["山田　太郎", "山田　太郎"],
    ["𠮷".repeat(40), "𠮷".repeat(40)],
    ["<b>{{x}}</b> $t(a)", "<b>{{x}}</b> $t(a)"],
  ])("%j is kept as %j", (typed, value) => expect(parseLabel(typed)).toEqual({ value }));

  test.each([
    [" 　\u200b", "empty"],
    ["я".repeat(41), "tooLong"],
  ])("%j is refused as %s", (typed, cause) => expect(parseLabel(typed)).toEqual({ cause }));

  test("is refused unread past 1,000 characters", () => {
    expect(parseLabel("Mei".padEnd(1000))).toEqual({ value: "Mei" });
    expect(parseLabel("Mei".padEnd(1001))).toEqual({ cause: "tooLong" });
  });

  test("whatever the form accepts, storage reads back", () => {
    const unit = fc.oneof(fc.constantFrom(0, 9, 32, 0x7f, 0xd83d, 0xde00), fc.nat(0xffff));
    fc.assert(
      fc.property(fc.array(unit, { maxLength: 45 }), (units) => {
        const { value } = parseLabel(String.fromCharCode(...units));
        return value === undefined || isName(value, 40);
      }),
      { numRuns: 1000 },
    );
  });
});

describe("a birth", () => {
  const BERLIN = {
    date: "2021-10-31",
    time: "02:30",
    longitude: 13.4,
    timeZone: "Europe/Berlin",
    secondOccurrence: true,
  };

  test("may be dated up to today in its own zone", () => {
    const nowMs = Date.parse("2027-03-10T10:30:00Z");
    const lastDates = ["Pacific/Pago_Pago", "Europe/Berlin", "Pacific/Kiritimati"].map(
      (zone) => birthDateRange(zone, nowMs).last,
    );
    expect(lastDates).toEqual(["2027-03-09", "2027-03-10", "2027-03-11"]);
  });

  test("comes back from its form unchanged", () => {
    expect(parseBirth(birthText(BERLIN, ","), RANGE)).toEqual(BERLIN);
  });

  test("keeps the second occurrence only for a time that was repeated", () => {
    expect(parseBirth({ ...birthText(BERLIN), time: "03:30" }, RANGE)?.secondOccurrence).toBe(false);
  });

  test("takes only the sound parameters of a link", () => {
    const params = { date: "1988-02-30", time: ["11:30"], longitude: "-73.99", timeZone: "constructor" };
    expect(birthFromParams(params)).toEqual({ longitude: -73.99, secondOccurrence: false });
  });
});

describe("a search of the records", () => {
  const RECORDS = [
    ["José Müller", "1988-07-15"],
    ["Пётр Ильин", "1961-04-12"],
    ["ヤマダ 花子", "1988-01-02"],
  ].map(([label, date]) => ({ label, date }) as BirthRecord);

  test.each([
    ["", ["ヤマダ 花子", "Пётр Ильин", "José Müller"]],
    ["muller JOSE", ["José Müller"]],
    ["петр", ["Пётр Ильин"]],
    ["やまだ", ["ヤマダ 花子"]],
    ["１９８８", ["ヤマダ 花子", "José Müller"]],
    ["jose 1961", []],
  ])("%j finds %j", (query, labels) => {
    expect(searchBirths(RECORDS, query).map(({ label }) => label)).toEqual(labels);
  });
});
