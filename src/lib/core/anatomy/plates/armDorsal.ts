import type { Frame, LandmarkId, Plate, Site, Spot } from "../../../../types/anatomy";
import { besideNail, besideShaft, betweenShafts, nailOf, pastKnuckle } from "../digits";
import { between } from "../geometry";
import { band, measured, muscle, pin, trace } from "../shapes";
import {
  ARM_BONES,
  ARM_LANDMARKS,
  ARM_SKIN,
  ELBOW,
  FINGERS,
  FOREARM,
  HAND,
  HUMERUS,
  INDEX,
  LITTLE,
  RING,
  THUMB,
  ULNA_SHAFT,
  WRIST,
  WRIST_CREASE,
} from "./arm";

const FINGERTIPS: Frame = { centre: [-5, 55], size: 92 };

const LI5: Spot = [-11.2, 0];
const LI11: Spot = [-18.5, -120];
const SI5: Spot = [12.6, 0];
const SI8: Spot = [13, -122.5];
const OLECRANON: Spot = [3.5, -123];

const LARGE_INTESTINE: Site = {
  frame: FOREARM,
  place: measured([LI5, LI11], 12),
  landmarks: ["wristCrease"],
  guides: ["LI5", "LI11"],
};

const BETWEEN_BONES: Site = {
  frame: WRIST,
  place: measured(trace("3,0 1.6,-20 0.7,-30")),
  landmarks: ["radius", "ulna", "wristCrease"],
};

const atNail = (finger: LandmarkId, place: Site["place"]): Site => ({
  frame: FINGERTIPS,
  place,
  landmarks: [finger],
});

export const ARM_DORSAL: Plate = {
  view: "armDorsal",
  sides: ["radial", "ulnar"],
  skin: ARM_SKIN,
  bones: [
    [HUMERUS, ...ARM_BONES],
    [[...trace("-2.5,-113 -1.5,-120.5"), OLECRANON, ...trace("8.6,-121 10.4,-113"), ...ULNA_SHAFT.slice(1)]],
  ],
  lines: [WRIST_CREASE],
  pale: FINGERS.map(nailOf),
  landmarks: {
    ...ARM_LANDMARKS,
    olecranon: pin("3.5,-119.5"),
    ulnarHead: pin("9.4,-7"),
    triquetrum: pin("8,3.2"),
    mcpJoint: { pins: [INDEX.knuckle, LITTLE.knuckle] },
    web: pin("14.7,43.6"),
    extensorPollicisLongus: muscle("-1,-24,1.4 -4.6,-9,.8 -8,3,.8 -15,14.5,.8 -25,26,.7 -33,36,.7"),
    extensorPollicisBrevis: muscle("-6,-30,1.6 -11.6,-14,.9 -13.6,-2,.6 -15.4,6,.6 -21,16,.6 -27,25,.6"),
    extensorDigitorum: muscle("-2,-56,4.6 -1.4,-30,3 -1,-10,2 -1,2,2 -1,12,2.8"),
    flexorCarpiUlnaris: muscle("13.4,-8,.5 14,-25,.7 16.6,-52,1.6 18.4,-85,3 19.4,-118,1.2"),
  },
  visitors: { LI11 },
  sites: {
    LU11: atNail("finger1", besideNail(THUMB, -1)),
    LI1: atNail("finger2", besideNail(INDEX, -1)),
    LI2: { frame: HAND, place: pastKnuckle(INDEX, -1), landmarks: ["mcpJoint"] },
    LI3: { frame: HAND, place: besideShaft(INDEX, 0.76, -3.8), landmarks: ["metacarpal2", "mcpJoint"] },
    LI4: { frame: HAND, place: besideShaft(INDEX, 0.5, -3.7), landmarks: ["metacarpal1", "metacarpal2"] },
    LI5: { frame: WRIST, place: LI5, landmarks: ["extensorPollicisBrevis", "extensorPollicisLongus"] },
    LI6: LARGE_INTESTINE,
    LI7: LARGE_INTESTINE,
    HT9: atNail("finger5", besideNail(LITTLE, -1)),
    SI1: atNail("finger5", besideNail(LITTLE, 1)),
    SI2: { frame: HAND, place: pastKnuckle(LITTLE, 1), landmarks: ["mcpJoint"] },
    SI3: { frame: HAND, place: besideShaft(LITTLE, 0.78, 4.4), landmarks: ["metacarpal5", "mcpJoint"] },
    SI4: { frame: HAND, place: [14.4, 8.6], landmarks: ["triquetrum", "metacarpal5"] },
    SI5: { frame: WRIST, place: SI5, landmarks: ["ulnarHead", "triquetrum"] },
    SI6: { frame: WRIST, place: measured(trace("4.8,0 4.8,-20")), landmarks: ["ulnarHead", "wristCrease"] },
    SI7: {
      frame: { ...FOREARM, rulerAt: -36 },
      place: measured([SI5, SI8], 12),
      landmarks: ["ulna", "flexorCarpiUlnaris"],
      guides: ["SI5", "SI8"],
    },
    SI8: { frame: ELBOW, place: SI8, landmarks: ["olecranon", "medialEpicondyle"] },
    SJ1: atNail("finger4", besideNail(RING, 1)),
    SJ2: { frame: HAND, place: [13.8, 40.4], landmarks: ["web"] },
    SJ3: { frame: HAND, place: betweenShafts(RING, LITTLE, 0.7), landmarks: ["metacarpal4", "metacarpal5"] },
    SJ4: { frame: WRIST, place: [3.2, 0], landmarks: ["extensorDigitorum", "wristCrease"] },
    SJ5: BETWEEN_BONES,
    SJ6: BETWEEN_BONES,
    SJ7: {
      frame: WRIST,
      place: measured(trace("5,0 4.6,-30")),
      landmarks: ["ulna", "wristCrease"],
      guides: ["SJ6"],
    },
    SJ10: { frame: ELBOW, place: measured([OLECRANON, [2.5, -143]]), landmarks: ["olecranon"] },
  },
};

const EPICONDYLE: Spot = [0, 0];
const LU5: Spot = [-22, -22];

/** The lateral epicondyle is at the origin, and the hand lies to the left. */
export const ELBOW_BENT: Plate = {
  view: "elbowBent",
  sides: ["anterior", "posterior"],
  skin: trace(
    "-26,-120 -31,-72 -28,-42 -23,-23 -23,-23 -42,-23 -70,-17 -105,-10 -140,-9 -140,15 -100,17 -60,21 -25,21 0,19 12,15 16,4 15.5,-15 19,-55 20,-120",
  ),
  bones: [
    [
      trace("8,-4 12.5,3 10,12.5 -4,15 -40,14.5 -130,12 -130,8 -40,8 -14,6 -2,6"),
      band("-11,0,4.6 -15,0,4.4 -20,0,2.7 -60,-1,3 -130,-1,5"),
    ],
    [band("-4,-120,5 -3,-50,4.6 -1.5,-22,5.2 -1,-8,6.6 -1.5,0,7.6 -2,6,5")],
  ],
  lines: [trace("-23,-23 -18,-17 -12,-12")],
  landmarks: { lateralEpicondyle: { pins: [EPICONDYLE] } },
  visitors: { LU5 },
  sites: {
    LI11: {
      frame: { centre: [-26, -26], size: 136 },
      place: between(LU5, EPICONDYLE),
      landmarks: ["lateralEpicondyle"],
      guides: ["LU5"],
      line: [LU5, EPICONDYLE],
    },
  },
};
