/** The right foot from above, toes down and the ankle at y = 0, and from below. */
import type { Frame, LandmarkId, Plate, Shape, Site, Spot } from "../../../../types/anatomy";
import {
  besideNail,
  betweenShafts,
  digitBones,
  digitMark,
  digitSkin,
  nailOf,
  shaftOf,
  type Digit,
} from "../digits";
import { between } from "../geometry";
import { artery, band, muscle, pin, trace } from "../shapes";

const joints = [0.5, 0.74];

const BIG: Digit = {
  base: [8.8, 28.7],
  knuckle: [11.6, 51.9],
  tip: [12.8, 73.9],
  halfWidth: 5.6,
  joints: [0.54],
};
const SECOND: Digit = { base: [1.8, 26.9], knuckle: [2.5, 53.7], tip: [2.4, 73.5], halfWidth: 3.5, joints };
const THIRD: Digit = { base: [-3.2, 27.8], knuckle: [-4, 52.4], tip: [-5.4, 70.8], halfWidth: 3.3, joints };
const FOURTH: Digit = {
  base: [-7.9, 26.9],
  knuckle: [-10, 49.7],
  tip: [-12.6, 66.9],
  halfWidth: 3.2,
  joints,
};
const FIFTH: Digit = {
  base: [-13, 24.3],
  knuckle: [-16.4, 45.8],
  tip: [-19.8, 61.2],
  halfWidth: 3.2,
  joints,
};
const TOES = [FIFTH, FOURTH, THIRD, SECOND, BIG];

/** From the big toe outwards. */
const WEBS = trace("6.3,60.3 -1.1,61.2 -7.9,58.5 -14.3,54.1");

/** From below the outer ankle bone, round the toes, to below the inner one. */
export const FOOT_SKIN: Shape = [
  ...trace("-14,7 -15.4,15 -18,25.5 -19.8,37 -21,46.6"),
  ...TOES.flatMap((toe, index) => [...digitSkin(toe), ...WEBS.slice(3 - index, 4 - index)]),
  ...trace("17.6,58.1 18.2,51 16.2,38.7 15,26.4 14.6,14.1"),
];

export const TOENAILS = TOES.map(nailOf);

export const TIBIA = trace(
  "-17,-157 -8,-158 0,-159.5 8,-158 18,-157 18,-149 13,-138 9.5,-120 8,-80 7,-40 8.4,-20 12,-10 12.8,-3 10.8,1.4 7.8,-1.6 0,-1.6 -6.4,-1.2 -7,-9 -4.2,-22 -2.6,-45 -2.4,-80 -3,-120 -7.5,-139 -15.5,-149",
);

export const FIBULA = band(
  "-17,-148,2 -17,-143,3.4 -16,-133,2 -14.5,-90,2 -11,-40,1.9 -9.8,-14,2.2 -10.8,-1,3 -10.8,4.4,1.6",
);

const TARSALS = [
  "-6,0.4 0,0 7,0.4 8.4,6.2 9.6,11.8 4,14.1 -2,12.3 -4.4,7",
  "-11.4,7 -6.4,6.2 -3.7,11.4 -4.5,15 -12,15",
  "-2.5,13.8 4,15.1 10.5,13.6 12.5,16.7 10,19.4 3,19.8 -2.5,18",
  "-12.5,16 -4.5,16 -5.6,20.2 -6,26.4 -10,25.9 -13.3,22.9",
  "5.4,20.6 11.6,20.1 12.6,23.8 12,28.2 5.2,28.3",
  "-0.2,20.4 4.2,20.7 4.2,26.4 -0.4,26.4",
  "-4.4,19.4 -1.3,19.9 -1.3,27.3 -5.1,27.3",
].map(trace);

const FOOT: Frame = { centre: [0, 31], size: 102 };
const FOREFOOT: Frame = { centre: [-4, 55], size: 70 };

const atNail = (toe: LandmarkId, place: Site["place"]): Site => ({
  frame: FOREFOOT,
  place,
  landmarks: [toe],
});
const behindWeb = ([x, y]: Spot, landmarks: LandmarkId[]): Site => ({
  frame: FOREFOOT,
  place: [x * 0.98, y - 2.6],
  landmarks,
});

export const FOOT_DORSAL: Plate = {
  view: "footDorsal",
  sides: ["lateral", "medial"],
  skin: [
    ...trace("-18,-60 -13.4,-22 -13.8,-9 -15.4,0"),
    ...FOOT_SKIN,
    ...trace("14,5 15,-4 12.8,-15 12.4,-30 16,-60"),
  ],
  bones: [[TIBIA, FIBULA, ...TARSALS, ...TOES.flatMap(digitBones)]],
  lines: [],
  pale: TOENAILS,
  landmarks: {
    toe1: digitMark(BIG),
    toe2: digitMark(SECOND),
    toe3: digitMark(THIRD),
    toe4: digitMark(FOURTH),
    toe5: digitMark(FIFTH),
    metatarsal1: shaftOf(BIG),
    metatarsal2: shaftOf(SECOND),
    metatarsal3: shaftOf(THIRD),
    metatarsal4: shaftOf(FOURTH),
    metatarsal5: shaftOf(FIFTH),
    cuneiform: pin("3,22"),
    dorsalisPedis: artery("0,-6 0.2,8.8 0.8,19.4 1.9,26.8 4.6,33.4", 0.5),
    extensorHallucisLongus: muscle("1.4,-40,1.4 2.8,-16,.9 3.4,-2,.9 6,17.6,.9 10,39.6,.9 12,61.6,.8"),
    extensorDigitorumLongus: muscle(
      "-5,-40,2.2 -3.8,-16,1.4 -3.8,-2,1.4 -4.4,12.3,1.3 -8.2,30.8,.6 -15,44,.6 -18,54.6,.5",
      "-4.4,12.3",
    ),
  },
  sites: {
    ST41: {
      frame: { centre: [0, 23], size: 114 },
      place: between([-15, 0], [15, -4]),
      landmarks: ["extensorDigitorumLongus", "extensorHallucisLongus"],
    },
    ST42: { frame: FOOT, place: SECOND.base, landmarks: ["dorsalisPedis", "cuneiform", "metatarsal2"] },
    ST43: {
      frame: FOOT,
      place: betweenShafts(SECOND, THIRD, 0.76),
      landmarks: ["metatarsal2", "metatarsal3"],
    },
    ST44: behindWeb(WEBS[1], ["toe2", "toe3"]),
    ST45: atNail("toe2", besideNail(SECOND, -1)),
    SP1: atNail("toe1", besideNail(BIG, 1)),
    BL67: atNail("toe5", besideNail(FIFTH, -1)),
    GB41: {
      frame: FOOT,
      place: betweenShafts(FOURTH, FIFTH, 0.3),
      landmarks: ["metatarsal5", "metatarsal4", "extensorDigitorumLongus"],
    },
    GB43: behindWeb(WEBS[3], ["toe4", "toe5"]),
    GB44: atNail("toe4", besideNail(FOURTH, -1)),
    LR1: atNail("toe1", besideNail(BIG, -1)),
    LR2: behindWeb(WEBS[0], ["toe1", "toe2"]),
    LR3: { frame: FOOT, place: betweenShafts(BIG, SECOND, 0.36), landmarks: ["metatarsal1", "metatarsal2"] },
  },
};

const toesUp = (shape: Shape): Shape => shape.map(([x, y]) => [x, -y]);

const [WEB] = toesUp([WEBS[1]]);
const HEEL: Spot = [0, 22];

export const SOLE: Plate = {
  view: "sole",
  sides: ["lateral", "medial"],
  skin: [
    ...toesUp(FOOT_SKIN.slice(0, -2)),
    ...trace("12.6,-24.6 11.4,-10.6 12.4,4 9.4,17"),
    HEEL,
    ...trace("-9.6,17 -13,5"),
  ],
  bones: [],
  lines: [
    "16,-39.6 10,-36.5 3.6,-37.8 -0.8,-43.1",
    "-18.6,-34.3 -11,-33.9 -4.6,-37.4 -0.8,-43.1",
    "11,-32.6 4,-24.6 2.6,-13.2 8,-4",
    "7.6,-59.8 12,-58.6 16.4,-59.5",
    "-0.2,-61.6 2.4,-62.1 5.2,-61.4",
    "-7,-59.3 -4.6,-60.5 -2,-60.7",
    "-13.4,-55.1 -11,-57 -8.6,-57.7",
    "-20,-51 -17.6,-52.8 -15,-53.3",
  ].map(trace),
  landmarks: { web: { pins: [WEB] }, heel: { pins: [HEEL] } },
  sites: {
    KI1: {
      frame: { centre: [0, -27], size: 118, rulerAt: 28 },
      place: () => ({
        at: between(WEB, HEEL, 1 / 3),
        ruler: { origin: WEB, step: [0, (HEEL[1] - WEB[1]) / 3], span: 3 },
      }),
      landmarks: ["web", "heel"],
      line: [WEB, HEEL],
    },
  },
};
