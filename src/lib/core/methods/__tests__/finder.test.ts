import { assert, property, sample } from "fast-check";
import linggui from "@test/fixtures/linggui.json";
import {
  anyClinic,
  anySchool,
  anyTarget,
  CHANGES,
  DAY,
  isClinicTime,
  isOf,
  MINUTE,
  shownOnDaily,
} from "@test/fixtures/searches";
import { findOpenings, momentAt, openPoints, resolveMoment } from "../..";
import { range } from "../../arithmetic";
import { ALWAYS_OPEN } from "../clinicHours";
import { nextOpenings } from "../nextOpenings";
import { SLOT_METHOD_IDS } from "../slotMethods";
import { findablePoints, methodsOpening } from "../targets";

describe.each(["clock", "solar"])("in %s time", (mode) => {
  const schools = sample(anySchool, { numRuns: CHANGES.length, seed: mode === "clock" ? 1 : 2 });

  test.each(CHANGES.map((change, index) => [...change, schools[index]]))(
    "%s (%d°) from %s: the finder's minutes are exactly Daily's, in a random school",
    (timeZone, longitude, from, school) => {
      const basis = { timeZone, mode, longitude };
      const startMs = Date.parse(from);
      const minutes = range(1500).map((minute) => {
        const moment = momentAt(startMs + minute * MINUTE, basis);
        return { moment, daily: openPoints(moment, school) };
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
          const period = { startMs, endMs: startMs + minutes.length * MINUTE };
          const openings = [
            ...findOpenings({
              target,
              methods: SLOT_METHOD_IDS,
              withPaired: true,
              clinic,
              basis,
              period,
              school,
            }),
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
                  .filter(({ code }) => isOf(target, code))
                  .map(({ code }) => `${moment.instantMs} ${method} ${code}`),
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
    clinic: ALWAYS_OPEN,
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

  test("a point's next three openings are the table's first three", () => {
    expect(hoursOf(nextOpenings({ ...search, point: "LU7", count: 3 }))).toEqual(tabled("LU7").slice(0, 3));
  });

  test("GB41 as a stream point does not open the Dai Mai", () => {
    expect(methodsOpening({ kind: "vessel", id: "dai" })).toEqual(["lingGui", "feiTeng"]);
  });

  test("only points that some method opens are offered", () => {
    expect(findablePoints("LU")).toEqual(["LU5", "LU7", "LU8", "LU9", "LU10", "LU11"]);
  });
});
