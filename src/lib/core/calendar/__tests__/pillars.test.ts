import { pillarPinyin } from "@test/pillarPinyin";
import { execFileSync } from "node:child_process";
import oldZones from "@test/fixtures/old-zones.json";
import { cases } from "@test/fixtures/pillars.json";
import { fourPillars, resolveMoment } from "../..";
import { dialMs } from "../civil";
import { isLongitudeSuspect } from "../moment";

function expectMoment(moment, { utc, effective, ...pillars }) {
  const { year, month, day, hour } = fourPillars(moment);
  const midnight = fourPillars(moment, "midnight");
  const named = Object.entries({ year, month, day, hour, dayMidnightSchool: midnight.day }).map(
    ([name, pillar]) => [name, pillarPinyin(pillar)],
  );
  expect(moment.instantMs).toBe(Date.parse(utc));
  expect(Math.abs(dialMs(moment.effective) - Date.parse(`${effective}Z`))).toBeLessThanOrEqual(
    moment.solar ? 2000 : 0,
  );
  expect(Object.fromEntries(named)).toEqual(pillars);
  expect(midnight.hour).toBe(hour);
}

test.each(cases)("$zone $date $time, $mode: $why", ({ zone, expected, ambiguity, alternative, ...input }) => {
  const moment = resolveMoment({ ...input, timeZone: zone });
  expectMoment(moment, expected);
  expect(moment.ambiguity).toBe({ gap: "skipped", overlap: "repeated" }[ambiguity] ?? null);
  if (ambiguity === "overlap")
    expectMoment(resolveMoment({ ...input, timeZone: zone, secondOccurrence: true }), alternative);
});

test.each(oldZones.cases)("$zone keeps its history of $date", ({ zone, date, time, utc }) => {
  expect(resolveMoment({ date, time, timeZone: zone, mode: "clock", longitude: null }).instantMs).toBe(
    Date.parse(utc),
  );
});

test.each(["America/Los_Angeles", "Pacific/Kiritimati", "Asia/Kathmandu"])(
  "the core loads in plain Node, and gives the same with the host in %s",
  (TZ) => {
    const script = `
    const { resolveMoment, fourPillars } = require("./src/lib/core");
    const { pillarPinyin } = require("./test/pillarPinyin");
    const all = ["pillars", "old-zones"].flatMap((name) => require("./test/fixtures/" + name + ".json").cases);
    const moments = all.map((input) => resolveMoment({ mode: "clock", ...input, timeZone: input.zone }));
    console.log(JSON.stringify(moments.map((moment) => [moment.instantMs, ...Object.values(fourPillars(moment)).map(pillarPinyin)])));`;
    const rows = JSON.parse(
      execFileSync(process.execPath, ["--require", "tsx/cjs", "-e", script], {
        env: { ...process.env, TZ },
        encoding: "utf8",
      }),
    );
    expect(rows.slice(0, cases.length)).toEqual(
      cases.map(({ expected: { utc, year, month, day, hour } }) => [Date.parse(utc), year, month, day, hour]),
    );
    expect(rows.slice(cases.length).map(([instantMs]) => instantMs)).toEqual(
      oldZones.cases.map(({ utc }) => Date.parse(utc)),
    );
  },
);

const solar = (date, time, timeZone, longitude) =>
  resolveMoment({ date, time, timeZone, mode: "solar", longitude });

test.each([
  ["check 3, February", "2026-02-11", "12:00", "Etc/UTC", 120, "19:45:49"],
  ["check 3, November", "2026-11-03", "12:00", "Etc/UTC", 120, "20:16:27"],
  ["China's summer time", "1989-06-20", "11:30", "Asia/Shanghai", 120, "10:28:35"],
  ["Chengdu", "2024-05-20", "11:30", "Asia/Shanghai", 104.07, "10:29:44"],
  ["the equinox", "2023-03-21", "11:04", "Europe/London", 0, "10:56:46"],
])("solar time: %s", (_, date, time, zone, longitude, expected) => {
  expect(
    Math.abs(dialMs(solar(date, time, zone, longitude).effective) - Date.parse(`${date}T${expected}Z`)),
  ).toBeLessThan(1500);
});

test("solar mode without a longitude is the clock", () => {
  expect(solar("2027-03-10", "10:30", "Europe/Berlin", null)).toMatchObject({
    solar: null,
    effective: { msOfDay: 10.5 * 3_600_000 },
  });
});

test("New York east of Greenwich is suspect; Kashgar on Beijing time and Apia are not", () => {
  const places = [
    ["America/New_York", 73.99],
    ["Asia/Shanghai", 75.99],
    ["Pacific/Apia", -171.76],
  ];
  expect(
    places.map(([zone, longitude]) => isLongitudeSuspect(solar("2027-02-11", "12:00", zone, longitude))),
  ).toEqual([true, false, false]);
});

test.each([
  { date: "2027-02-30" },
  { date: "2027-2-3" },
  { time: "24:00" },
  { timeZone: "Mars/Olympus" },
  { timeZone: "constructor" },
  { longitude: 181 },
  { longitude: NaN },
])("%p is refused", (fault) => {
  expect(() =>
    resolveMoment({
      date: "2027-03-10",
      time: "10:30",
      timeZone: "Etc/UTC",
      mode: "solar",
      longitude: 0,
      ...fault,
    }),
  ).toThrow(RangeError);
});

test.each([
  ["Etc/UTC", 179],
  ["Etc/UTC", -179],
  ["Europe/London", -172],
])("in %s at %d°, noon's day pillar moves on by one every day of the year", (zone, longitude) => {
  const indices = Array.from({ length: 365 }, (_, day) => {
    const date = new Date(Date.UTC(2027, 0, 1 + day)).toISOString().slice(0, 10);
    return fourPillars(solar(date, "12:00", zone, longitude)).day.index;
  });
  expect(indices).toEqual(indices.map((_, day) => (indices[0] + day) % 60));
});

test("Kashgar on Shanghai's summer time is over four hours out, but a swap would not help", () => {
  expect(isLongitudeSuspect(solar("1988-07-15", "12:00", "Asia/Shanghai", 75.99))).toBe(false);
});
