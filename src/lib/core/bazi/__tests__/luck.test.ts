import * as fc from "fast-check";
import { ChildLimit, Gender, SolarTime } from "tyme4ts";
import { luckPillars, momentAt, resolveMoment } from "../..";
import { range } from "../../arithmetic";
import { civilDateOf, epochDayOf } from "../../calendar/civil";
import { pillarHanzi } from "../../calendar/sexagenary";
import { chartOfBirth } from "../datedChart";
import { luckOfChart, presenceOn } from "../luck";

const PLACE = { timeZone: "UTC+08:00", longitude: null, mode: "clock", secondOccurrence: false };
const luckOf = (date, time, sex) => luckOfChart(chartOfBirth({ ...PLACE, date, time }, PLACE, "ziHour"), sex);
const inDays = ({ years, months, days }) => (years * 12 + months) * 30 + days;

test.each([
  ["1988-07-15", "10:30", "male", true, { years: 7, months: 8, days: 24 }, "庚申 辛酉 壬戌"],
  ["1988-07-15", "10:30", "female", false, { years: 2, months: 8, days: 24 }, "戊午 丁巳 丙辰"],
  ["1975-12-30", "22:10", "male", false, { years: 7, months: 7, days: 11 }, "丁亥 丙戌 乙酉"],
])("%s %s, %s", (date, time, sex, forward, startAge, first) => {
  const luck = luckPillars(resolveMoment({ ...PLACE, date, time }), sex);
  expect(luck).toMatchObject({ forward, startAge });
  expect(luck.pillars.slice(0, 3).map(pillarHanzi).join(" ")).toBe(first);
});

test("no sex is assumed", () => {
  expect(() => luckPillars(momentAt(0, PLACE), undefined)).toThrow(RangeError);
});

test("births in any zone agree with tyme4ts at the same instant", () => {
  const minutes = fc.integer({ min: Date.UTC(1900, 0, 1) / 60_000, max: Date.UTC(2027, 0, 1) / 60_000 });
  const zones = fc.constantFrom("UTC+08:00", "America/New_York", "Europe/Berlin", "Pacific/Auckland");
  fc.assert(
    fc.property(fc.noBias(minutes), zones, fc.constantFrom("male", "female"), (minute, timeZone, sex) => {
      const beijing = new Date((minute + 480) * 60_000).toISOString().split(/\D/).map(Number);
      const theirs = ChildLimit.fromSolarTime(
        SolarTime.fromYmdHms(...beijing),
        sex === "male" ? Gender.MAN : Gender.WOMAN,
      );
      const ours = luckPillars(momentAt(minute * 60_000, { ...PLACE, timeZone }), sex);
      // The two suns are seconds apart, which can tip a day of age.
      fc.pre((ours.distanceMs + 10_000) % 720_000 > 20_000);
      expect(ours).toMatchObject({
        forward: theirs.isForward(),
        startAge: {
          years: theirs.getYearCount(),
          months: theirs.getMonthCount(),
          days: theirs.getDayCount(),
        },
        pillars: range(8).map((step) => ({
          index: theirs.getStartDecadeFortune().next(step).getSixtyCycle().getIndex(),
        })),
      });
    }),
    { numRuns: 400, seed: 1988 },
  );
});

test("a decade has its ages and years, and is the present one from its first day", () => {
  const { decades } = luckOf("1988-07-15", "10:30", "male");
  expect(decades[0].startDay.map(civilDateOf)).toEqual(["1996-04-08", "1996-04-08"]);
  expect(decades[3]).toMatchObject({ ages: [37, 46], years: range(10).map((year) => 2026 + year) });
  const presentOn = (date) =>
    decades.flatMap((decade, at) => (presenceOn(decade, epochDayOf(date)) ? at : []));
  expect(["1996-04-07", "2026-04-07", "2026-04-08", "2076-04-08"].map(presentOn)).toEqual([[], [2], [3], []]);
});

describe("an unknown time", () => {
  test.each(["male", "female"])("gives a %s four months that hold every hour's starting age", (sex) => {
    const [least, most] = luckOf("1988-07-15", null, sex).counts.map(({ startAge }) => inDays(startAge));
    expect(most - least).toBe(120);
    for (const time of ["00:00", "10:30", "23:59"]) {
      const days = inDays(luckOf("1988-07-15", time, sex).counts[0].startAge);
      expect(days >= least && days <= most).toBe(true);
    }
  });

  test("leaves two decades possible while one gives way to the next", () => {
    const { decades } = luckOf("1988-07-15", null, "male");
    const presence = decades.slice(1, 5).map((decade) => presenceOn(decade, epochDayOf("2026-04-08")));
    expect(presence).toEqual([null, "possible", "possible", null]);
  });

  test("gives none on the day of a term", () => {
    expect(luckOf("2024-02-04", null, "female")).toBeNull();
  });
});
