import * as fc from "fast-check";
import { EarthBranch, HeavenStem, SixtyCycle } from "tyme4ts";
import { PILLAR_UNITS } from "@/constants/bazi";
import { BRANCHES, STEMS } from "@/constants/tradition";
import type { SideId } from "@/types/bazi";
import { range } from "../../arithmetic";
import { cycleSeenBy } from "../chart";
import { countRelations, relationsBetween, relationsWithin, type Relation } from "../relations";

const ELEMENTS = { wood: "木", fire: "火", earth: "土", metal: "金", water: "水" };

const placed = (indexes: number[], side: SideId = "A") =>
  indexes.map((index, at) => ({ side, unit: PILLAR_UNITS[at], pillar: cycleSeenBy(0)[index] }));

const chart = (names: string, side?: SideId) =>
  placed(
    names.split(" ").map((name) => SixtyCycle.fromName(name).getIndex()),
    side,
  );

const signsOf = ({ layer, members }: Relation) =>
  members.map(({ pillar }) => (layer === "stem" ? STEMS : BRANCHES)[pillar[layer]].hanzi).join("");

const words = (relations: Relation[]) => relations.map((one) => `${one.kind} ${signsOf(one)}`);

/** Pillar n has stem n and branch n, so pairs of the first twelve cover every pair of signs. */
const PAIRS = range(12).flatMap((first) => range(12).map((second) => [first, second]));
const find = (indexes: number[], kind: string) =>
  relationsWithin(placed(indexes)).find((relation) => relation.kind === kind);
const elementOf = (relation?: Relation) => (relation?.element ? ELEMENTS[relation.element] : undefined);

test("combinations, clashes and harms agree with tyme4ts on every pair", () => {
  for (const pair of PAIRS) {
    const [stem, otherStem] = pair.map((index) => HeavenStem.fromIndex(index));
    const [branch, other] = pair.map((index) => EarthBranch.fromIndex(index));
    expect(elementOf(find(pair, "stemCombination"))).toBe(stem.combine(otherStem)?.getName());
    expect(elementOf(find(pair, "combination"))).toBe(branch.combine(other)?.getName());
    expect(find(pair, "clash") !== undefined).toBe(branch.getOpposite().equals(other));
    expect(find(pair, "harm") !== undefined).toBe(branch.getHarm().equals(other));
  }
});

test("the other pairs follow their geometry", () => {
  for (const [first, second] of PAIRS) {
    const has = (kind: string) => find([first, second], kind) !== undefined;
    const [yang, yin] = first % 2 === 0 ? [first, second] : [second, first];
    const apart = (first - second + 12) % 12;
    // A yang branch destroys the one three behind it; stems clash six apart, which leaves out earth.
    expect(has("destruction")).toBe(yang % 2 === 0 && (yang + 9) % 12 === yin);
    expect(has("stemClash")).toBe(Math.abs((first % 10) - (second % 10)) === 6);
    expect(has("halfHarmony")).toBe((apart === 4 || apart === 8) && (first % 3 === 0 || second % 3 === 0));
  }
});

test("each branch punishes the one that the classical list gives it", () => {
  const punished = "卯戌巳子辰申午丑寅酉未亥";
  for (const [first, second] of PAIRS) {
    const expected = punished[first] === BRANCHES[second].hanzi || punished[second] === BRANCHES[first].hanzi;
    const found = relationsWithin(placed([first, second])).filter(({ kind }) => kind.endsWith("Punishment"));
    expect(found).toHaveLength(expected ? 1 : 0);
  }
});

test.each([0, 3, 6, 9])(
  "cardinal branch %i gives its element to a harmony and a directional set",
  (middle) => {
    const around = (step: number) => [middle + step, middle, (middle + 12 - step) % 12];
    const element = EarthBranch.fromIndex(middle).getElement().getName();
    expect(elementOf(find(around(4), "harmony"))).toBe(element);
    expect(find(around(4), "halfHarmony")).toBeUndefined();
    expect(elementOf(find(around(1), "directional"))).toBe(element);
    expect(find(around(1).slice(1), "directional")).toBeUndefined();
  },
);

test("every relationship of a pair is listed, once for each pair of pillars", () => {
  expect(words(relationsWithin(chart("己卯 丙子 戊午 戊午")))).toEqual([
    "clash 子午",
    "clash 子午",
    "uncivilPunishment 子卯",
    "selfPunishment 午午",
    "destruction 卯午",
    "destruction 卯午",
  ]);
  expect(words(relationsWithin(chart("己巳 甲申")))).toEqual([
    "stemCombination 甲己",
    "combination 巳申",
    "ungratefulPunishment 巳申",
    "destruction 巳申",
  ]);
});

test("one chart can complete the other's half harmony", () => {
  const [a, b] = [chart("甲申 甲子"), chart("甲辰", "B")];
  expect(words(relationsWithin(a))).toEqual(["halfHarmony 申子"]);
  expect(words(relationsBetween(a, b))).toEqual(["harmony 申子辰"]);
});

test("relationships between charts use both, and survive a swap", () => {
  const indexes = fc.array(fc.nat(59), { minLength: 3, maxLength: 4 });
  fc.assert(
    fc.property(indexes, indexes, (a, b) => {
      const found = relationsBetween(placed(a), placed(b, "B"));
      expect(found.filter(({ members }) => new Set(members.map(({ side }) => side)).size !== 2)).toEqual([]);
      expect(words(relationsBetween(placed(b), placed(a, "B")))).toEqual(words(found));
    }),
  );
});

test("relationships are summed up by family, those that join first", () => {
  expect(countRelations(relationsWithin(chart("己巳 甲申")))).toEqual([
    { family: "combination", joins: true, count: 2 },
    { family: "punishment", joins: false, count: 1 },
    { family: "destruction", joins: false, count: 1 },
  ]);
});
