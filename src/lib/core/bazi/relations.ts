/** Relationships among stems and among branches. A combination names its element; whether it transforms is not judged. */
import type { Pillar } from "../../../types/calendar";
import type { Element } from "../../../types/channel";
import { readBranches, readStems } from "./notation";

export type Layer = "stem" | "branch";

/** The kinds under the broad names by which they are summed up. */
const FAMILIES = {
  combination: ["stemCombination", "combination"],
  harmony: ["harmony", "directional", "halfHarmony"],
  clash: ["stemClash", "clash"],
  punishment: ["ungratefulPunishment", "bullyingPunishment", "uncivilPunishment", "selfPunishment"],
  harm: ["harm"],
  destruction: ["destruction"],
} as const;

type RelationFamily = keyof typeof FAMILIES;
type RelationKind = (typeof FAMILIES)[RelationFamily][number];

/** A pillar with whatever says where it stands. */
interface Holder {
  readonly pillar: Pillar;
}

interface Rule {
  readonly kind: RelationKind;
  readonly layer: Layer;
  readonly signs: readonly number[];
  /** What the signs join in. Null for the relationships of conflict. */
  readonly element: Element | null;
}

export interface Relation<Member extends Holder = Holder> extends Omit<Rule, "signs"> {
  /** In the order in which tradition names their signs. */
  readonly members: readonly Member[];
}

function rule(kind: RelationKind, layer: Layer, text: string, element: Element | null): Rule {
  return { kind, layer, signs: layer === "stem" ? readStems(text) : readBranches(text), element };
}

const unions = (kind: RelationKind, layer: Layer, sets: Readonly<Record<string, Element>>): Rule[] =>
  Object.entries(sets).map(([text, element]) => rule(kind, layer, text, element));

const conflicts = (kind: RelationKind, layer: Layer, pairs: string): Rule[] =>
  pairs.split(" ").map((text) => rule(kind, layer, text, null));

const HARMONIES = unions("harmony", "branch", {
  申子辰: "water",
  亥卯未: "wood",
  寅午戌: "fire",
  巳酉丑: "metal",
});

/** Two of a harmony's three count only with its middle branch. */
const HALF_HARMONIES = HARMONIES.flatMap((whole) =>
  [whole.signs.slice(0, 2), whole.signs.slice(1)].map((signs): Rule => ({
    ...whole,
    kind: "halfHarmony",
    signs,
  })),
);

const RULES: readonly Rule[] = [
  ...unions("stemCombination", "stem", {
    甲己: "earth",
    乙庚: "metal",
    丙辛: "water",
    丁壬: "wood",
    戊癸: "fire",
  }),
  ...conflicts("stemClash", "stem", "甲庚 乙辛 丙壬 丁癸"),
  ...unions("directional", "branch", { 寅卯辰: "wood", 巳午未: "fire", 申酉戌: "metal", 亥子丑: "water" }),
  ...HARMONIES,
  ...HALF_HARMONIES,
  ...unions("combination", "branch", {
    子丑: "earth",
    寅亥: "wood",
    卯戌: "fire",
    辰酉: "metal",
    巳申: "water",
    午未: "earth",
  }),
  ...conflicts("clash", "branch", "子午 丑未 寅申 卯酉 辰戌 巳亥"),
  ...conflicts("ungratefulPunishment", "branch", "寅巳 巳申 申寅"),
  ...conflicts("bullyingPunishment", "branch", "丑戌 戌未 未丑"),
  ...conflicts("uncivilPunishment", "branch", "子卯"),
  ...conflicts("selfPunishment", "branch", "辰辰 午午 酉酉 亥亥"),
  ...conflicts("harm", "branch", "子未 丑午 寅巳 卯辰 申亥 酉戌"),
  ...conflicts("destruction", "branch", "子酉 丑辰 寅亥 卯午 巳申 未戌"),
];

/** Every way to give each sign a pillar of its own. A sign that repeats takes its pillars in order, to count once. */
function matches<Member extends Holder>({ layer, signs }: Rule, pillars: readonly Member[]): Member[][] {
  return signs.reduce<Member[][]>(
    (partials, sign, at) =>
      partials.flatMap((chosen) =>
        pillars
          .slice(sign === signs[at - 1] ? pillars.indexOf(chosen[at - 1]) + 1 : 0)
          .filter(({ pillar }) => pillar[layer] === sign)
          .map((next) => [...chosen, next]),
      ),
    [[]],
  );
}

/** Among the pillars of one chart. A half harmony is left out where the whole one stands. */
export function relationsWithin<Member extends Holder>(pillars: readonly Member[]): Relation<Member>[] {
  const found = RULES.flatMap((candidate) => {
    const { kind, layer, element } = candidate;
    return matches(candidate, pillars).map((members) => ({ kind, layer, element, members }));
  });
  const complete = found.filter(({ kind }) => kind === "harmony").map(({ element }) => element);
  return found.filter(({ kind, element }) => kind !== "halfHarmony" || !complete.includes(element));
}

/** Those that need pillars of both sets. */
export function relationsBetween<Member extends Holder>(
  a: readonly Member[],
  b: readonly Member[],
): Relation<Member>[] {
  return relationsWithin([...a, ...b]).filter(({ members }) =>
    [a, b].every((set) => members.some((member) => set.includes(member))),
  );
}

export interface RelationCount {
  readonly family: RelationFamily;
  readonly joins: boolean;
  readonly count: number;
}

/** How many there are of each family that has any, those that join first. */
export function countRelations(relations: readonly Relation[]): RelationCount[] {
  return (Object.keys(FAMILIES) as RelationFamily[]).flatMap((family) => {
    const found = relations.filter(({ kind }) => FAMILIES[family].some((member) => member === kind));
    return found.length > 0 ? [{ family, joins: found[0].element !== null, count: found.length }] : [];
  });
}
