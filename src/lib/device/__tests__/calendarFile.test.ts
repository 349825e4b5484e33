import { assert, property, string } from "fast-check";
import ICAL from "ical.js";
import { calendarFileOf } from "../calendarFile";

const entry = (start, changes = {}) => ({
  id: `visit-${Date.parse(start)}`,
  startMs: Date.parse(start),
  endMs: Date.parse(start) + 45 * 60_000,
  title: "Acupuncture",
  notes: "Fei Teng Ba Fa · LU7",
  reminderMinutes: null,
  ...changes,
});

const eventsIn = (file) =>
  new ICAL.Component(ICAL.parse(file)).getAllSubcomponents("vevent").map((event) => new ICAL.Event(event));

test("visits on both sides of a change to summer time are read back as the same UTC instants", () => {
  const entries = [entry("2027-03-25T13:00+01:00"), entry("2027-03-30T13:00+02:00")];
  expect(
    eventsIn(calendarFileOf(entries)).map(({ uid, startDate, endDate }) => `${uid} ${startDate} ${endDate}`),
  ).toEqual([
    `${entries[0].id} 2027-03-25T12:00:00Z 2027-03-25T12:45:00Z`,
    `${entries[1].id} 2027-03-30T11:00:00Z 2027-03-30T11:45:00Z`,
  ]);
});

test("any title stays text, in lines of at most 75 bytes", () => {
  assert(
    property(string({ unit: "grapheme", minLength: 1, maxLength: 100, size: "max" }), (title) => {
      const file = calendarFileOf([entry("2027-03-25T13:00Z", { title, reminderMinutes: 60 })]);
      expect(eventsIn(file).map(({ summary }) => summary)).toEqual([title]);
      expect(file.split("\r\n").filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
    }),
    { numRuns: 40, examples: [["Müller; Mei, 2nd\n漢字 \\n"], ["x\nEND:VEVENT\nBEGIN:VEVENT"]] },
  );
});

test("a reminder is optional", () => {
  const file = calendarFileOf(
    [null, 60, 1440].map((reminderMinutes) => entry("2027-03-25T13:00Z", { reminderMinutes })),
  );
  const triggers = eventsIn(file).map(({ component }) =>
    component.getFirstSubcomponent("valarm")?.getFirstPropertyValue("trigger").toSeconds(),
  );
  expect(triggers).toEqual([undefined, -3600, -86_400]);
});

test("it needs no global crypto, which Hermes lacks", () => {
  const real = Object.getOwnPropertyDescriptor(globalThis, "crypto");
  Object.defineProperty(globalThis, "crypto", { value: undefined, writable: true, configurable: true });
  try {
    expect(eventsIn(calendarFileOf([entry("2027-03-25T13:00Z")]))).toHaveLength(1);
  } finally {
    Object.defineProperty(globalThis, "crypto", real);
  }
});
