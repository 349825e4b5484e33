import * as fc from "fast-check";
import { HeavenStem, SixtyCycle, SolarTerm, SolarTime } from "tyme4ts";
import { LIFE_STAGES, PILLAR_UNITS } from "@/constants/bazi";
import { BRANCHES, STEMS } from "@/constants/tradition";
import { range } from "../../arithmetic";
import { momentAt } from "../../calendar/moment";
import { pillarAt, pillarHanzi } from "../../calendar/sexagenary";
import { lifeStageOf, naYinOf, voidBranchesOf } from "../attributes";
import { elementBalance } from "../balance";
import { baziChart } from "../chart";
import { tenGodOf } from "../tenGods";

const GODS = {
  dayMaster: "比肩",
  friend: "比肩",
  robWealth: "劫财",
  eatingGod: "食神",
  hurtingOfficer: "伤官",
  indirectWealth: "偏财",
  directWealth: "正财",
  sevenKillings: "七杀",
  directOfficer: "正官",
  indirectResource: "偏印",
  directResource: "正印",
};
const ELEMENTS = { wood: "木", fire: "火", earth: "土", metal: "金", water: "水" };

/** tyme4ts reads every time as UTC+8. */
const chartAt = (wallMs: number) =>
  baziChart(momentAt(wallMs - 8 * 3_600_000, { timeZone: "UTC+08:00", mode: "clock", longitude: null }));

function ours(wallMs: number) {
  const chart = chartAt(wallMs);
  return PILLAR_UNITS.flatMap((unit) => chart[unit]).map((pillar) => [
    pillarHanzi(pillar) + GODS[pillar.god],
    ...pillar.hidden.map(({ stem, god }) => STEMS[stem].hanzi + GODS[god]),
  ]);
}

function theirs(wallMs: number) {
  const [year, month, day, hour, minute, second] = new Date(wallMs).toISOString().split(/\D/).map(Number);
  const chart = SolarTime.fromYmdHms(year, month, day, hour, minute, second).getLunarHour().getEightChar();
  const god = (stem: HeavenStem) => chart.getDay().getHeavenStem().getTenStar(stem).getName();
  return [chart.getYear(), chart.getMonth(), chart.getDay(), chart.getHour()].map((pillar) => [
    pillar.getName() + god(pillar.getHeavenStem()),
    ...pillar
      .getEarthBranch()
      .getHideHeavenStems()
      .map((hidden) => hidden.getName() + god(hidden.getHeavenStem())),
  ]);
}

const termWallMs = (year: number, index: number) =>
  Math.round((SolarTerm.fromIndex(year, index).getJulianDay().getDay() - 2_440_587.5) * 86_400) * 1000;

/** tyme4ts forecasts the Earth's slowing and we hold TT − UTC, so terms drift minutes apart by 2100. */
const marginMs = (year: number) => (10 + 2 * Math.max(0, year - 2026)) * 1000;

describe("against tyme4ts", () => {
  test("pillars, hidden stems and ten gods agree on 4,000 dates of 1900–2100", () => {
    const minutes = fc.integer({
      min: Date.UTC(1900, 0, 1) / 60_000,
      max: Date.UTC(2101, 0, 1) / 60_000 - 1,
    });
    fc.assert(
      fc.property(fc.noBias(minutes), (minute) => {
        const wallMs = minute * 60_000;
        const [year, month] = [new Date(wallMs).getUTCFullYear(), new Date(wallMs).getUTCMonth()];
        fc.pre(Math.abs(wallMs - termWallMs(year, 2 * month + 1)) > marginMs(year));
        expect(ours(wallMs)).toEqual(theirs(wallMs));
      }),
      { numRuns: 4000 },
    );
  });

  test("they agree just before and just after the terms that change the month", () => {
    const years = fc.noBias(fc.integer({ min: 1900, max: 2100 }));
    fc.assert(
      fc.property(years, fc.nat(11), fc.constantFrom(-1, 1), (year, month, side) => {
        const wallMs = termWallMs(year, 2 * month + 1) + side * marginMs(year);
        expect(ours(wallMs)).toEqual(theirs(wallMs));
      }),
      { numRuns: 600 },
    );
  });

  test.each(range(10))("stem %i has the same ten gods and life stages", (stem) => {
    const master = HeavenStem.fromIndex(stem);
    expect(range(10).map((other) => GODS[tenGodOf(stem, other)])).toEqual(
      range(10).map((other) => master.getTenStar(HeavenStem.fromIndex(other)).getName()),
    );
    expect(LIFE_STAGES.map((_, branch) => lifeStageOf(stem, branch).hanzi)).toEqual(
      range(12).map((branch) => master.getTerrain(SixtyCycle.fromIndex(branch).getEarthBranch()).getName()),
    );
  });

  test("all sixty pillars have the same Na Yin and void branches", () => {
    for (const index of range(60)) {
      const expected = SixtyCycle.fromIndex(index);
      const { hanzi, element } = naYinOf(pillarAt(index));
      expect(hanzi).toBe(expected.getSound().getName());
      expect(ELEMENTS[element]).toBe(expected.getSound().getName().at(-1));
      expect(voidBranchesOf(pillarAt(index)).map((branch) => BRANCHES[branch].hanzi)).toEqual(
        expected.getExtraEarthBranches().map((branch) => branch.getName()),
      );
    }
  });
});

test("only the day pillar's stem is the day master, though the hour repeats it", () => {
  const { day, hour } = chartAt(Date.UTC(2000, 0, 1, 12));
  expect([day[0].god, hour[0].god]).toEqual(["dayMaster", "friend"]);
});

describe("the element balance", () => {
  const balanceOf = (names: string) =>
    elementBalance(names.split(" ").map((name) => pillarAt(SixtyCycle.fromName(name).getIndex())));

  test.each([
    ["己卯 丙子 戊午 戊午", { wood: 1, fire: 2.4, earth: 3.6, metal: 0, water: 1 }],
    ["甲申", { wood: 1, fire: 0, earth: 0.1, metal: 0.6, water: 0.3 }],
  ])("of %s", (names, expected) => {
    expect(balanceOf(names)).toEqual(expected);
  });

  test("sums to two for each pillar", () => {
    fc.assert(
      fc.property(fc.array(fc.nat(59), { maxLength: 4 }), (indexes) => {
        const total = Object.values(elementBalance(indexes.map(pillarAt))).reduce((sum, part) => sum + part);
        expect(total).toBeCloseTo(2 * indexes.length, 9);
      }),
    );
  });
});
