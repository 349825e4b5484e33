import * as fc from "fast-check";
import {
  crossesBeforeNextDay,
  crossingsOn,
  CYCLES,
  cycleTrend,
  cycleValue,
  nextCriticalDays,
} from "../cycles";

const PERIODS = { physical: 23, emotional: 28, intellectual: 33 };
const days = fc.integer({ min: -400, max: 80_000 });

test("10,000 days after birth the cycles stand at days 18, 4 and 1", () => {
  // sin 281.74°, sin 51.43° and sin 10.91°.
  expect(CYCLES.map((cycle) => cycleValue(cycle, 10_000).toFixed(3))).toEqual(["-0.979", "0.782", "0.189"]);
});

test("all three rise through zero at birth and 21,252 days later", () => {
  const allRising = CYCLES.map((cycle) => ({ cycle, trend: "rising" }));
  expect([crossingsOn(0), crossingsOn(21_252)]).toEqual([allRising, allRising]);
});

test("the first critical days after birth are 11, 14, 16, 23 and 28", () => {
  const found = nextCriticalDays(1, 5).map(({ daysAhead, crossings }) => [1 + daysAhead, ...crossings]);
  expect(found).toEqual([
    [11, { cycle: "physical", trend: "falling" }],
    [14, { cycle: "emotional", trend: "falling" }],
    [16, { cycle: "intellectual", trend: "falling" }],
    [23, { cycle: "physical", trend: "rising" }],
    [28, { cycle: "emotional", trend: "rising" }],
  ]);
});

test("values, trends and critical days agree with the sine curve on any day", () => {
  fc.assert(
    fc.property(days, fc.constantFrom(...CYCLES), (day, cycle) => {
      const curve = (offset: number) => Math.sin((2 * Math.PI * (day + offset)) / PERIODS[cycle]);
      expect(cycleValue(cycle, day)).toBeCloseTo(curve(0), 9);

      const [rose, willRise] = [curve(0) > curve(-1), curve(1) > curve(0)];
      const trend = rose ? (willRise ? "rising" : "peak") : willRise ? "trough" : "falling";
      expect(cycleTrend(cycle, day)).toBe(trend);

      expect(crossesBeforeNextDay(cycle, day)).toBe(curve(0) * curve(1) < -1e-6);
      const crosses = curve(-0.01) * curve(0.99) < 0;
      expect(crossingsOn(day).filter((crossing) => crossing.cycle === cycle)).toEqual(
        crosses ? [{ cycle, trend }] : [],
      );
    }),
    { numRuns: 1000 },
  );
});
