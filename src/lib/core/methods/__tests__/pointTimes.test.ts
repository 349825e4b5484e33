import * as fc from "fast-check";
import { SCHOOL_CHOICES } from "@/constants/choices";
import { momentAt } from "../../calendar/moment";
import { MS_PER_DAY } from "../../calendar/units";
import { schoolOf } from "../../school";
import { openPoints } from "../openPoints";
import { pointTimes } from "../pointTimes";
import { SLOT_METHOD_IDS } from "../slotMethods";

const CLOCK = { timeZone: "UTC", mode: "clock", longitude: null };
const iso = ({ window }) =>
  [window.startMs, window.endMs].map((ms) => new Date(ms).toISOString().slice(5, 16)).join(" ");

test("the current opening is whole and not among the next, and the last is not cut short", () => {
  // GB38 is reduced in the Gallbladder's hour, from 23:00 to 01:00.
  const { current, findLater } = pointTimes({
    point: "GB38",
    moment: momentAt(Date.parse("2027-03-10T00:30Z"), CLOCK),
    endMs: Date.parse("2027-03-11T00:00Z"),
    methods: ["naZi"],
    withPaired: false,
    count: 3,
  });
  expect(current.map(iso)).toEqual(["03-09T23:00 03-10T01:00"]);
  expect(findLater().map(iso)).toEqual(["03-10T23:00 03-11T01:00"]);
});

test("a point that Daily shows is open, and Daily shows it in each of its next openings", () => {
  const schools = fc.record(
    Object.fromEntries(
      Object.entries(SCHOOL_CHOICES).map(([choice, values]) => [choice, fc.constantFrom(...values)]),
    ),
  );
  const bases = fc.constantFrom(CLOCK, { timeZone: "Europe/Madrid", mode: "solar", longitude: -3.7 });
  const minutes = fc.integer({ min: 29_000_000, max: 31_000_000 });
  fc.assert(
    fc.property(
      minutes,
      bases,
      schools,
      fc.constantFrom(...SLOT_METHOD_IDS),
      (minute, basis, choices, method) => {
        const [moment, school] = [momentAt(minute * 60_000, basis), schoolOf(choices)];
        const point = openPoints(moment, school)[method].offered.at(-1)?.code;
        fc.pre(point !== undefined);
        const endMs = moment.instantMs + 365 * MS_PER_DAY;
        const { current, findLater } = pointTimes({
          point,
          moment,
          school,
          endMs,
          methods: SLOT_METHOD_IDS,
          withPaired: true,
          count: 3,
        });
        expect(current.map((opening) => opening.method)).toContain(method);
        const later = findLater();
        expect(later).toHaveLength(3);
        for (const { method: by, window } of later) {
          expect(window.startMs).toBeGreaterThan(moment.instantMs);
          expect(
            openPoints(momentAt(window.startMs, basis), school)[by].offered.map(({ code }) => code),
          ).toContain(point);
        }
      },
    ),
    { seed: 12, numRuns: 60 },
  );
});
