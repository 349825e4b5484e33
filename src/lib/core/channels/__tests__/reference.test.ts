import expected from "@test/fixtures/channels.json";
import formulas from "@test/fixtures/saam.json";
import { CHANNELS, SHU_RANKS } from "@/constants/tradition";
import type { PointCode } from "@/types/channel";
import { channelOf } from "../channels";
import { fiveSystems } from "../fiveSystems";
import { childPoint, confluenceOf, findPoint, horaryPoint, motherPoint, pointOf, POINTS } from "../points";
import { saAmFormula } from "../saAm";
import { organPair } from "../sixChannels";

const CONDITIONS = ["deficiency", "excess", "cold", "heat"] as const;

describe.each(CHANNELS)("%s", (id) => {
  test("has the table's points and partners", () => {
    const { element, polarity, limb, division } = channelOf(id);
    const transporting = SHU_RANKS.map((rank) => findPoint(id, rank));
    expect({
      element,
      polarity,
      limb,
      division,
      source: findPoint(id, "source"),
      connecting: findPoint(id, "connecting"),
      cleft: findPoint(id, "cleft"),
      transporting,
      mother: motherPoint(id),
      child: childPoint(id),
      own: horaryPoint(id),
      entry: findPoint(id, "entry"),
      exit: findPoint(id, "exit"),
      fiveSystems: fiveSystems(id).map(({ partner }) => partner),
      organPair: organPair(id),
    }).toEqual(expected.channels[id]);
    expect(transporting.map((code) => pointOf(code).element)).toEqual(
      expected.transportingElements[polarity],
    );
    expect(fiveSystems(id).map(({ side }) => side)).toEqual(expected.fiveSystemsSide);
  });

  test.each(CONDITIONS)("has the table's four needles for %s", (condition) => {
    expect(saAmFormula(id, condition)).toEqual(formulas[id][condition]);
  });

  test("is balanced by the channels that it balances", () => {
    const back = fiveSystems(id).map(({ partner }, system) => fiveSystems(partner)[system].partner);
    expect(back).toEqual(Array(5).fill(id));
  });
});

test("every point has the table's names", () => {
  const names = Object.fromEntries(POINTS.map(({ code, hanzi, pinyin }) => [code, [hanzi, pinyin]]));
  expect(names).toEqual(expected.points);
});

test.each(Object.entries(expected.confluent))("%s has the table's vessel and partner", (code, confluence) => {
  const { vessel, partner } = confluenceOf(code as PointCode);
  expect({ vessel: vessel.toLowerCase(), partner }).toEqual(confluence);
});

// As printed at choffert.substack.com/p/korean-4-needle-acupuncture-saamsa.
test.each([
  ["SP", "deficiency", ["HT8", "SP2"], ["LR1", "SP1"]],
  ["LR", "excess", ["LR4", "LU8"], ["HT8", "LR2"]],
  ["ST", "heat", ["BL66", "ST44"], ["SI5", "ST41"]],
  ["KI", "cold", ["HT8", "KI2"], ["HT3", "KI10"]],
] as const)("the published Sa-Am example for %s %s", (id, condition, tonify, sedate) => {
  const formula = saAmFormula(id, condition);
  expect([[...formula.tonify].sort(), [...formula.sedate].sort()]).toEqual([tonify, sedate]);
});
