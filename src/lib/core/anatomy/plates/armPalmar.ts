import type { Plate, Site, Spot } from "../../../../types/anatomy";
import { besideShaft, betweenShafts, jointCreases } from "../digits";
import { artery, band, measured, muscle, oval, pin, trace } from "../shapes";
import {
  ARM_BONES,
  ARM_LANDMARKS,
  ARM_SKIN,
  ELBOW,
  FINGERS,
  FOREARM,
  HAND,
  HUMERUS,
  LITTLE,
  MIDDLE,
  RING,
  THUMB,
  ULNA_SHAFT,
  WRIST,
  WRIST_CREASE,
} from "./arm";

const LU5: Spot = [-6.5, -120];
const LU9: Spot = [-9.2, 0];
const PC3: Spot = [4, -120];
const PC7: Spot = [-0.5, 0];

const HEART: Site = {
  frame: WRIST,
  place: measured(trace("7.6,0 8.2,-20")),
  landmarks: ["flexorCarpiUlnaris", "wristCrease"],
};

const PERICARDIUM: Site = {
  frame: WRIST,
  place: measured([PC7, PC3], 12),
  landmarks: ["flexorCarpiRadialis", "palmarisLongus", "wristCrease"],
};

export const ARM_PALMAR: Plate = {
  view: "armPalmar",
  sides: ["radial", "ulnar"],
  skin: ARM_SKIN,
  bones: [[HUMERUS, [...trace("-1.5,-113 5,-112 12,-113"), ...ULNA_SHAFT], ...ARM_BONES]],
  lines: [
    WRIST_CREASE,
    ...[
      "-17,-120.6 0,-119.8 15,-120.6",
      "20.4,29.5 11,31 1,34.5 -6,41",
      "-17.6,33.5 -8,31 3,27 12,22",
      "-17.4,32.6 -10,26 -4,15 -2.5,4",
    ].map(trace),
    ...FINGERS.flatMap(jointCreases),
  ],
  landmarks: {
    ...ARM_LANDMARKS,
    elbowCrease: pin("-14,-120.4 7,-120"),
    scaphoid: pin("-5,3.4"),
    pisiform: { bone: oval([10, 4], 2.4, 2.8), pins: trace("10.4,5") },
    radialArtery: artery("-10,3 -8.8,0 -7.2,-9 -7.2,-28 -8.4,-56"),
    bicepsTendon: muscle(
      "-4,-100,1 -2,-112,1.5 -1.2,-122,1.9 -1,-132,3.6 -0.5,-148,10.5 0,-170,13 0,-190,12",
      "-1,-130",
    ),
    flexorCarpiRadialis: muscle(
      "-4,5,.8 -3.5,0,.9 -2.6,-25,1 -2.2,-52,1.3 2,-78,3.4 10,-102,3.2 17,-120,1",
      "-2.4,-40 -2.9,-16",
    ),
    palmarisLongus: muscle(
      "2,5,.7 2.3,0,.7 3.3,-25,.7 5,-52,.9 10,-80,2 15.5,-102,1.8 18.5,-120,.7",
      "4.2,-40 2.9,-16 7,-64",
    ),
    flexorCarpiUlnaris: muscle(
      "10.4,2,1.1 10.8,-8,1.1 11.6,-25,1.5 14.4,-55,2.8 18,-90,2.8 19.5,-119,1",
      "12.2,-32",
    ),
    abductorPollicisLongus: muscle("-14.5,9.5,.7 -12.6,2,.7 -11.6,-8,.7 -11.2,-17,.8 -12.6,-28,1 -15,-38,.6"),
  },
  sites: {
    LU5: { frame: ELBOW, place: LU5, landmarks: ["bicepsTendon", "elbowCrease"] },
    LU6: {
      frame: FOREARM,
      place: measured([LU9, LU5], 12),
      landmarks: ["wristCrease"],
      guides: ["LU9", "LU5"],
    },
    LU7: {
      frame: WRIST,
      place: measured(trace("-13.4,0 -13.6,-20")),
      landmarks: ["abductorPollicisLongus", "radialStyloid", "wristCrease"],
    },
    LU8: {
      frame: WRIST,
      place: measured([LU9, [-9.6, -20]]),
      landmarks: ["radialArtery", "radialStyloid", "wristCrease"],
    },
    LU9: { frame: WRIST, place: LU9, landmarks: ["radialArtery", "abductorPollicisLongus", "scaphoid"] },
    LU10: { frame: HAND, place: besideShaft(THUMB, 0.5, -4.2), landmarks: ["metacarpal1"] },
    HT3: { frame: ELBOW, place: [16.5, -120], landmarks: ["medialEpicondyle", "elbowCrease"] },
    HT4: HEART,
    HT5: HEART,
    HT6: HEART,
    HT7: { frame: WRIST, place: [7.6, 0], landmarks: ["flexorCarpiUlnaris", "pisiform", "wristCrease"] },
    HT8: { frame: HAND, place: betweenShafts(RING, LITTLE, 0.7), landmarks: ["metacarpal4", "metacarpal5"] },
    PC3: { frame: ELBOW, place: PC3, landmarks: ["bicepsTendon", "elbowCrease"] },
    PC4: {
      ...PERICARDIUM,
      frame: FOREARM,
      landmarks: ["flexorCarpiRadialis", "palmarisLongus"],
      guides: ["PC7", "PC3"],
    },
    PC5: PERICARDIUM,
    PC6: PERICARDIUM,
    PC7: { ...PERICARDIUM, place: PC7 },
    PC8: { frame: HAND, place: besideShaft(MIDDLE, 0.66, -3.8), landmarks: ["metacarpal2", "metacarpal3"] },
    PC9: { frame: HAND, place: MIDDLE.tip, landmarks: ["finger3"] },
  },
};

/** The same arm with its shoulder and the side of the chest. The armpit's fold is 9 cun above the elbow crease. */
export const UPPER_ARM: Plate = {
  ...ARM_PALMAR,
  sides: ["lateral", "medial"],
  skin: [
    ...trace("130,-300 62,-300 60,-282 50,-272 30,-265 4,-259 -14,-250 -25,-230 -26,-208"),
    ...ARM_SKIN,
    ...trace("25.5,-210 25.5,-210 30,-186 34,-150 37,-120 36,-80 130,-80"),
  ],
  bones: [[...ARM_PALMAR.bones[0], band("2,-253.5,2.6 20,-255,2.4 45,-250,2.4 70,-247,2.6 84,-245,3.2")]],
  lines: [
    ...ARM_PALMAR.lines,
    ...["25.5,-210 24,-217 20,-224", "30,-192 40,-178 60,-173 80,-178"].map(trace),
  ],
  landmarks: {
    axillaryFold: pin("25.5,-210"),
    bicepsLongHead: muscle(
      "-2,-116,1 -2,-130,1.6 -5,-146,4.8 -6.8,-168,6.6 -5.6,-190,5.6 -3,-212,2.6 -2,-238,1",
    ),
    bicepsShortHead: muscle(
      "0,-116,1 1,-130,1.6 4.8,-146,4.6 7,-168,6.6 7.6,-190,5.8 10,-212,3.4 17,-242,1.2",
    ),
  },
  sites: {
    PC2: {
      frame: { centre: [2, -188], size: 176, rulerAt: -36 },
      place: measured(trace("25.5,-210 1,-209 1,-120"), 9),
      landmarks: ["axillaryFold", "bicepsLongHead", "bicepsShortHead"],
    },
  },
};
