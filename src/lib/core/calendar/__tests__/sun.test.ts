import { assert, integer, property } from "fast-check";
import { SolarTerm } from "tyme4ts";
import { solarTermMs } from "../..";
import { range } from "../../arithmetic";
import { termAt, termStartMs } from "../solarTerms";
import { roughErrorDeg, roughSunLongitudeDeg, signedAngleDeg, sunLongitudeDeg } from "../sun";

test("every term of 1900–2026 is within 6 s of tyme4ts, itself within 3.4 s of JPL's ephemeris", () => {
  const errorsMs = range(127).flatMap((offset) =>
    range(24).map((index) => {
      // Its terms count from the winter solstice, in Julian days of UTC+8.
      const theirsMs =
        (SolarTerm.fromIndex(1900 + offset, index + 1)
          .getJulianDay()
          .getDay() -
          2_440_587.5 -
          1 / 3) *
        86_400_000;
      return Math.abs(solarTermMs(1900 + offset, (285 + 15 * index) % 360) - theirsMs);
    }),
  );
  expect(Math.max(...errorsMs)).toBeLessThan(6000);
});

test("Minor Cold 2026 is at 16:23:09 in Beijing, not on the almanac's minute", () => {
  expect(Math.abs(solarTermMs(2026, 285) - Date.parse("2026-01-05T16:23:09+08:00"))).toBeLessThan(5000);
});

test("from 1583 to 9999 a term is in force from its start, and not a second sooner", () => {
  assert(
    property(integer({ min: 1583 * 24, max: 10_000 * 24 }), (term) => {
      const startMs = termStartMs(term);
      expect([-1000, 1000, 7 * 86_400_000].map((offsetMs) => termAt(startMs + offsetMs))).toEqual([
        term - 1,
        term,
        term,
      ]);
    }),
    { numRuns: 500 },
  );
});

test("the rough longitude keeps within its stated error", () => {
  assert(
    property(integer({ min: Date.UTC(1582, 0), max: Date.UTC(10_001, 0) }), (instantMs) => {
      expect(
        Math.abs(signedAngleDeg(roughSunLongitudeDeg(instantMs) - sunLongitudeDeg(instantMs))),
      ).toBeLessThan(roughErrorDeg(instantMs));
    }),
    { numRuns: 2000 },
  );
});
