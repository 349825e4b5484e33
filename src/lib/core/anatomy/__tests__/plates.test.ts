import { STANDARD_DISTANCES } from "@test/fixtures/pointDistances";
import { POINTS } from "../../channels/points";
import { FIGURE_SIZE } from "../callouts";
import { figureOf } from "../figure";
import { cross, distance, edgesAt, lengthInside } from "../geometry";
import { placeOn, siteOf } from "../sites";

const CODES = POINTS.map(({ code }) => code);
const plateOf = (code) => siteOf(code).plate;
const at = (code, plate = plateOf(code)) => placeOn(plate, code).at;
const level = (code, plate?) => at(code, plate)[1];
const pinOf = (code, id) => plateOf(code).landmarks[id].pins[0];
const lowest = (shape) => Math.max(...shape.map(([, y]) => y));
const holds = (shape, [x, y], slack = 0.01) =>
  [-slack, 0, slack].some((dy) => lengthInside(edgesAt(shape, y + dy), x - slack, x + slack) > 0);

/** A landmark's outline: its own, or that of the nearest bone under its pin. */
function outlineOf(code, id) {
  const { landmarks, bones } = plateOf(code);
  const { muscle, bone, artery, pins } = landmarks[id];
  return muscle ?? bone ?? artery ?? bones.flat().findLast((shape) => holds(shape, pins[0]));
}

describe("a measured point divides the drawn span as the standard does", () => {
  const spans = {
    aboveWrist: (code) => [pinOf(code, "wristCrease")[1], pinOf("LU5", "elbowCrease")[1], 12],
    belowAxillaryFold: (code) => [pinOf(code, "axillaryFold")[1], level("PC3"), 9],
    belowST35: (code) => [pinOf(code, "kneeHollow")[1], level("ST41", plateOf(code)), 16],
    belowSP9: (code) => [level("SP9"), pinOf(code, "medialMalleolus")[1], 13],
    aboveMedialMalleolus: (code) => [
      pinOf(code, "medialMalleolus")[1],
      lowest(outlineOf(code, "patella")),
      15,
    ],
    belowMedialMalleolus: (code) => [pinOf(code, "medialMalleolus")[1], lowest(plateOf(code).skin), 3],
    aboveLateralMalleolus: (code) =>
      code.startsWith("GB")
        ? [pinOf(code, "lateralMalleolus")[1], lowest(plateOf(code).lines[0]), 16]
        : [pinOf("ST40", "lateralMalleolus")[1], level("BL40"), 16],
  };

  test.each(
    Object.keys(spans).flatMap((span) =>
      Object.entries(STANDARD_DISTANCES[span]).map((row) => [...row, span]),
    ),
  )("%s, %d cun %s", (code, cun, span) => {
    const [from, to, whole] = spans[span](code);
    expect((whole * (level(code) - from)) / (to - from)).toBeCloseTo(cun, 1);
    expect([undefined, whole]).toContain(figureOf(code).ruler.end?.span);
  });

  test.each(Object.entries(STANDARD_DISTANCES.fromMidline))(
    "%s, %d cun where the nipple is 4",
    (code, cun) => {
      expect((4 * at(code)[0]) / pinOf(code, "nipple")[0]).toBeCloseTo(cun);
    },
  );

  test("KI1, a third of the way from web to heel", () => {
    const web = pinOf("KI1", "web")[1];
    expect((level("KI1") - web) / (lowest(plateOf("KI1").skin) - web)).toBeCloseTo(1 / 3);
  });
});

test.each(
  `LU5 radial bicepsTendon, PC3 ulnar bicepsTendon, LU8 radial radialArtery, LU9 ulnar abductorPollicisLongus,
  LU10 radial metacarpal1, LI3 radial metacarpal2, LI4 radial metacarpal2, LI4 ulnar metacarpal1,
  LI5 radial extensorPollicisLongus, LI5 ulnar extensorPollicisBrevis, HT4 radial flexorCarpiUlnaris,
  HT7 radial flexorCarpiUlnaris, HT8 ulnar metacarpal4, HT8 radial metacarpal5, SI3 ulnar metacarpal5, SI7 ulnar ulna,
  SI7 radial flexorCarpiUlnaris, PC4 ulnar flexorCarpiRadialis, PC4 radial palmarisLongus, PC6 ulnar flexorCarpiRadialis,
  PC6 radial palmarisLongus, PC8 ulnar metacarpal2, PC8 radial metacarpal3, SJ4 ulnar extensorDigitorum,
  SJ5 ulnar radius, SJ5 radial ulna, SJ7 radial ulna, ST34 lateral rectusFemoris, ST34 medial vastusLateralis,
  ST40 lateral tibialisAnterior, ST41 lateral extensorHallucisLongus, ST41 medial extensorDigitorumLongus,
  ST43 lateral metatarsal2, ST43 medial metatarsal3, GB41 lateral extensorDigitorumLongus, GB41 medial metatarsal5,
  LR3 lateral metatarsal1, LR3 medial metatarsal2, SP8 posterior tibia, SP9 posterior tibia,
  KI3 posterior medialMalleolus, KI3 anterior achillesTendon, KI7 anterior achillesTendon, KI10 lateral semitendinosus,
  BL60 posterior lateralMalleolus, BL60 anterior achillesTendon, GB34 anterior fibula, GB36 anterior fibula,
  GB38 anterior fibula, LR4 posterior tibialisAnterior, LR8 anterior semitendinosus`
    .split(",")
    .map((fact) => fact.trim().split(" ")),
)("%s is drawn %s to the %s, by the plate's own sides", (code, side, id) => {
  const [x, y] = at(code);
  const edges = edgesAt(outlineOf(code, id), y);
  const [left, right] = plateOf(code).sides;
  expect([...new Set(edges.map((edge) => (x < edge ? left : right)))]).toEqual([side]);
});

test.each([
  ["ST36", "tibialisAnterior"],
  ["LR5", "tibia"],
  ["LR6", "tibia"],
  ["LU9", "radialArtery"],
  ["ST42", "dorsalisPedis"],
  ["HT1", "axillaryArtery"],
])("%s is drawn on the %s", (code, id) => expect(holds(outlineOf(code, id), at(code))).toBe(true));

test.each([
  ["PC1", 4],
  ["KI22", 5],
  ["LR14", 6],
  ["SP21", 6],
])("%s is drawn in intercostal space %d", (code, space) => {
  const [x, y] = at(code);
  const levels = (rib) =>
    edgesAt(
      outlineOf(code, `rib${rib}`).map(([a, b]) => [b, a]),
      x,
    );
  expect(levels(space).at(-1)).toBeLessThan(y);
  expect(levels(space + 1)[0]).toBeGreaterThan(y);
});

test.each(
  "LU11 finger1 radial,LI1 finger2 radial,SJ1 finger4 ulnar,HT9 finger5 radial,SI1 finger5 ulnar,SP1 toe1 medial,LR1 toe1 lateral,ST45 toe2 lateral,GB44 toe4 lateral,BL67 toe5 lateral"
    .split(",")
    .map((fact) => fact.split(" ")),
)("%s is drawn by the nail of %s, on its %s side", (code, digit, side) => {
  const { landmarks, sides } = plateOf(code);
  const [from, , nail] = landmarks[digit].pins;
  const [x, y] = at(code);
  const axis = from[0] + ((nail[0] - from[0]) * (y - from[1])) / (nail[1] - from[1]);
  expect(sides[x < axis ? 0 : 1]).toBe(side);
  expect(distance([x, y], nail)).toBeLessThan(9);
});

test("every point lies on the skin", () => {
  expect(CODES.filter((code) => !holds(plateOf(code).skin, at(code), 1))).toEqual([]);
});

test.each(CODES)("%s shows its point and a landmark, with labels in view, apart and untangled", (code) => {
  const { point, guides, landmarks, layers } = figureOf(code);
  const callouts = [point, ...guides, ...landmarks];
  const pairs = callouts.flatMap((one, index) => callouts.slice(index + 1).map((other) => [one, other]));
  expect(landmarks.length).toBeGreaterThan(0);
  expect(layers.join()).not.toContain("NaN");
  expect(
    callouts.flatMap(({ pin, at }) => [...pin, ...at]).filter((value) => !(value > 0 && value < FIGURE_SIZE)),
  ).toEqual([]);
  expect(pairs.filter(([a, b]) => distance(a.at, b.at) < 21 || cross([a.pin, a.at], [b.pin, b.at]))).toEqual(
    [],
  );
});
