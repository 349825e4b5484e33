import { assert, constantFrom, integer, option, property, record, subarray } from "fast-check";
import linggui from "@test/fixtures/linggui.json";
import { findOpenings, momentAt, openPoints, resolveMoment } from "../..";
import { range } from "../../arithmetic";
import { clockTimeOf } from "../../calendar/civil";
import { findablePoints, methodsOpening } from "../finder";
import { SLOT_METHOD_IDS } from "../slotMethods";

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const EVERY_DAY = { weekdays: range(7), hours: null };

/** Each shortly before its clocks change: by an hour, half an hour, two hours, at midnight, or by a whole day. */
const CHANGES = [
  ["Europe/Berlin", 13.4, "2027-03-27T12:00Z"],
  ["Europe/Berlin", 13.4, "2027-10-30T12:00Z"],
  ["America/Los_Angeles", -118.24, "2027-03-13T22:00Z"],
  ["America/Los_Angeles", -118.24, "2027-11-06T22:00Z"],
  ["Australia/Lord_Howe", 159.08, "2027-04-03T03:00Z"],
  ["Pacific/Chatham", -176.56, "2027-04-03T03:00Z"],
  ["Antarctica/Troll", 2.53, "2027-03-27T12:00Z"],
  ["America/Sao_Paulo", -46.63, "2018-02-17T12:00Z"],
  ["Pacific/Apia", -171.76, "2011-12-29T20:00Z"],
  ["Europe/London", -0.13, "9999-10-30T12:00Z"],
] as const;

const shownOnDaily = (result) =>
  result.rule.fill ? [result.rule.fill] : result.points.map(({ code }) => code);

function isClinicTime({ epochDay, msOfDay }, { weekdays, hours }) {
  const opensOn = (day) => weekdays.includes(new Date(day * DAY).getUTCDay());
  const time = clockTimeOf(msOfDay);
  if (!hours) return opensOn(epochDay);
  if (hours.from < hours.to) return opensOn(epochDay) && time >= hours.from && time < hours.to;
  return (opensOn(epochDay) && time >= hours.from) || (opensOn(epochDay - 1) && time < hours.to);
}

const anyTime = integer({ min: 0, max: 143 }).map((tens) => clockTimeOf(tens * 10 * MINUTE));
const anyClinic = record({
  weekdays: subarray(range(7), { minLength: 4 }),
  hours: option(record({ from: anyTime, to: anyTime }), { freq: 3 }),
});
const anyTarget = constantFrom(
  ...["LU7", "KI6", "GB41", "SP3", "PC7", "SI3", "LI5"].map((id) => ({ kind: "point", id })),
  ...["LU", "ST", "SJ", "GB", "KI", "BL"].map((id) => ({ kind: "channel", id })),
);

describe.each(["clock", "solar"])("in %s time", (mode) => {
  test.each(CHANGES)(
    "%s (%d°) from %s: the finder's minutes are exactly Daily's",
    (timeZone, longitude, from) => {
      const basis = { timeZone, mode, longitude };
      const startMs = Date.parse(from);
      const minutes = range(1500).map((minute) => {
        const moment = momentAt(startMs + minute * MINUTE, basis);
        return { moment, daily: openPoints(moment) };
      });

      // A window holds its minute, and is the same window from each of its minutes.
      const brokenWindows = minutes.flatMap(({ moment, daily }, index) =>
        Object.entries(daily).filter(([method, { window }]) => {
          const before = minutes[index - 1]?.daily[method].window ?? window;
          const joins =
            window.startMs === before.startMs
              ? window.endMs === before.endMs
              : window.startMs === before.endMs;
          return !joins || moment.instantMs < window.startMs || moment.instantMs >= window.endMs;
        }),
      );
      expect(brokenWindows).toEqual([]);

      assert(
        property(anyTarget, anyClinic, (target, clinic) => {
          const isWanted = (code) =>
            target.kind === "point" ? code === target.id : code.startsWith(target.id);
          const period = { startMs, endMs: startMs + minutes.length * MINUTE };
          const openings = [
            ...findOpenings({ target, methods: SLOT_METHOD_IDS, withPaired: true, clinic, basis, period }),
          ];
          const found = openings.flatMap(({ method, points, window }) =>
            range((window.endMs - window.startMs) / MINUTE).flatMap((minute) =>
              points.map(({ code }) => `${window.startMs + minute * MINUTE} ${method} ${code}`),
            ),
          );
          const wanted = minutes
            .filter(({ moment }) => isClinicTime(moment.clock, clinic))
            .flatMap(({ moment, daily }) =>
              SLOT_METHOD_IDS.flatMap((method) =>
                shownOnDaily(daily[method])
                  .filter(isWanted)
                  .map((code) => `${moment.instantMs} ${method} ${code}`),
              ),
            );
          expect(found.sort().join()).toBe(wanted.sort().join());
          const starts = openings.map(({ window }) => window.startMs);
          expect(starts).toEqual([...starts].sort((a, b) => a - b));
        }),
        { numRuns: 8 },
      );
    },
  );
});

describe("over one cycle of sixty days", () => {
  const basis = { timeZone: "Etc/UTC", mode: "clock", longitude: null };
  const startMs = resolveMoment({ ...basis, date: "2000-01-06", time: "23:00" }).instantMs;
  const search = {
    methods: ["lingGui"],
    withPaired: false,
    clinic: EVERY_DAY,
    basis,
    period: { startMs, endMs: startMs + 60 * DAY },
  };
  const hoursOf = (openings) =>
    [...openings].map(({ window }) => (window.startMs - startMs) / (120 * MINUTE));
  const tabled = (...codes) =>
    linggui.point.flat().flatMap((code, hour) => (codes.includes(code) ? [hour] : []));

  test("the Ren Mai opens when Ling Gui's table has LU7, and as the pair when it has KI6", () => {
    const target = { kind: "vessel", id: "ren" };
    expect(hoursOf(findOpenings({ ...search, target }))).toEqual(tabled("LU7"));
    expect(hoursOf(findOpenings({ ...search, target, withPaired: true }))).toEqual(tabled("LU7", "KI6"));
  });

  test("GB41 as a stream point does not open the Dai Mai", () => {
    expect(methodsOpening({ kind: "vessel", id: "dai" })).toEqual(["lingGui", "feiTeng"]);
  });

  test("only points that some method opens are offered", () => {
    expect(findablePoints("LU")).toEqual(["LU5", "LU7", "LU8", "LU9", "LU10", "LU11"]);
  });
});
