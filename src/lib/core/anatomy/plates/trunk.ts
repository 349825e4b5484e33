import type { Frame, Landmark, Plate, Shape, Spot } from "../../../../types/anatomy";
import { range } from "../../arithmetic";
import { between, crossing } from "../geometry";
import { artery, band, measured, oval, paired, pin, pinsAlong, symmetric, trace } from "../shapes";

const RIB_HALF_WIDTH = 3;

/** Centre lines from the breastbone outwards, the first rib first. */
const RIBS = [
  "8,9 17,9 26,5 31,-1",
  "6,21 20,21.5 36,18 47,9",
  "6,33 20,34 40,31 50,25 54,19",
  "6,44 20,46.5 40,45 51,39 57,31",
  "6,54 20,59 40,59 52,53 59,44",
  "5,62 20,71.5 40,73 53,67 60,58",
  "4,68 19,82 38,87 53,81 60,72",
  "19,87 28,96 42,100 54,94 59.5,86",
  "29,101 37,109 47,111.5 55,106 58.5,99",
];

const ribLine = (rib: number): Shape => trace(RIBS[rib - 1]);
const ribMark = (rib: number): Landmark => ({
  bone: band(RIBS[rib - 1], RIB_HALF_WIDTH),
  pins: pinsAlong(ribLine(rib)),
});

/** From the midline along the intercostal space under a rib. */
function spaceUnder(rib: number): Shape {
  const space = [10, 20, 40, 50].map((x) =>
    between(crossing(ribLine(rib), 0, x), crossing(ribLine(rib + 1), 0, x)),
  );
  return [[0, space[0][1]], ...space];
}

/** The nipples are 8 cun apart, in the fourth space. */
const NIPPLE = crossing(spaceUnder(4), 0, 40);
const FRONT: Frame = { centre: [24, 42], size: 176, rulerAt: 115 };

/** The notch above the breastbone is the origin. Cun count across only: levels go by the ribs. */
export const CHEST: Plate = {
  view: "chest",
  sides: ["right", "left"],
  skin: symmetric(
    trace(
      "0,-70 22,-70 22,-36 29,-25 52,-17 74,-13 89,-4 97,14 98,40 101,70 106,150 76,150 71,85 67,44 67,44 65,72 63,100 60,130 61,170 0,170",
    ),
  ),
  bones: [
    paired(RIBS.map((rib) => band(rib, RIB_HALF_WIDTH))),
    [
      symmetric(trace("0,2 5,0.6 10.5,5 9.5,13 6,21 6.6,34 7.6,50 6,64 2.6,69 2,76 0,80")),
      ...paired([
        band("8,0,3 21,-1,2.4 40,-3,2.2 58,-8,2.3 75,-8,2.6"),
        trace("72,4 79,-2 88,2 90,13 88,26 96,150 86,150 79,28 73,16"),
      ]),
    ],
  ],
  lines: paired([trace("67,44 68,37 71,30")]),
  shaded: paired([oval(NIPPLE, 2.6)]),
  landmarks: {
    midline: { line: trace("0,-20 0,118"), pins: trace("0,96") },
    clavicle: pin("44,-4"),
    nipple: { pins: [NIPPLE] },
    rib1: ribMark(1),
    rib2: ribMark(2),
    rib4: ribMark(4),
    rib5: ribMark(5),
    rib6: ribMark(6),
    rib7: ribMark(7),
  },
  sites: {
    LU1: {
      frame: FRONT,
      place: measured(trace("0,15 80,15")),
      landmarks: ["clavicle", "rib1", "rib2", "midline"],
      line: trace("12,15 60,15"),
    },
    KI22: { frame: FRONT, place: measured(spaceUnder(5)), landmarks: ["rib5", "rib6", "midline"] },
    PC1: { frame: FRONT, place: measured(spaceUnder(4)), landmarks: ["rib4", "rib5", "nipple", "midline"] },
    LR14: { frame: FRONT, place: measured(spaceUnder(6)), landmarks: ["nipple", "rib6", "rib7", "midline"] },
  },
};

/** Where a rib crosses the mid-axillary line. */
const ribAtSide = (rib: number): Spot => [0, 13 * rib - 22];

function sideRib(rib: number): Shape {
  const [, y] = ribAtSide(rib);
  const front = -40 + Math.abs(rib - 6) ** 2;
  return band(
    `${37 - Math.abs(rib - 6) * 2},${y - 19} 22,${y - 10} 0,${y} -18,${y + 7} ${front},${y + 10}`,
    RIB_HALF_WIDTH,
  );
}

const SIDE: Frame = { centre: [-4, 8], size: 236 };

/** Facing left with the arm raised. The middle of the armpit is the origin. */
export const CHEST_SIDE: Plate = {
  view: "chestSide",
  sides: ["anterior", "posterior"],
  skin: trace(
    `-8,-140 -12,-104 -12,-104 -30,-104 -44,-96 -50,-82 -50,-73 -56,-61 -56,-61 -51,-58 -52,-52 -50,-47 -49,-39 -42,-37 -31,-38 -27,-30 -29,-16
    -39,6 -47,30 -49,46 -45,62 -43,90 -40,125 -41,160 34,160 32,125 38,90 44,50 45,20 39,-8 28,-32 25,-52 25,-52 32,-68 31,-86 24,-98 24,-98 23,-140`,
  ),
  bones: [range(8).map((index) => sideRib(index + 3))],
  lines: [
    "-12,-104 -17,-72 -17,-42 -15,-18 -19,2 -28,20",
    "24,-98 25,-75 25,-52",
    "12,-34 13,-14 17,6 21,26",
  ].map(trace),
  shaded: [
    oval([-47.4, 46], 1.6, 2.6),
    oval([-44, -73], 1.6, 1.1),
    trace("-12,-106 -12,-106 -31,-106 -46,-96 -37,-91 -30,-80 -23,-70 -17,-68 -17,-68 -15,-88"),
    trace("24,-100 24,-100 33,-87 34,-68 25,-50 25,-50 25,-75"),
  ],
  landmarks: {
    midaxillaryLine: { line: trace("0,0 0,124"), pins: trace("0,8") },
    axillaryFold: pin("-19,2"),
    axillaryArtery: artery("0,-60 -1,-30 -0.6,-10 0,0 -3,8", 1),
    rib6: { bone: sideRib(6), pins: trace("-26,64.6") },
    rib7: { bone: sideRib(7), pins: trace("-26,77.6") },
  },
  sites: {
    SP21: {
      frame: SIDE,
      place: between(ribAtSide(6), ribAtSide(7)),
      landmarks: ["midaxillaryLine", "rib6", "rib7"],
    },
    HT1: {
      frame: { centre: [-4, -18], size: 190 },
      place: [0, 0],
      landmarks: ["axillaryArtery", "axillaryFold"],
    },
  },
};
