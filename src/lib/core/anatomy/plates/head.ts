/** The pupils are at y = 0. */
import type { Frame, Plate, Spot } from "../../../../types/anatomy";
import { plus } from "../geometry";
import {
  artery,
  band,
  dashed,
  measured,
  oval,
  paired,
  pin,
  symmetric,
  trace,
  UNITS_PER_CUN,
} from "../shapes";

const PUPIL: Spot = [20, 0];
const INNER_CANTHUS: Spot = [10.5, 1];
const OUTER_CANTHUS: Spot = [29.5, 0];

const EYE: Frame = { centre: [17, 2], size: 104, rulerAt: 21 };

export const FACE: Plate = {
  view: "face",
  sides: ["right", "left"],
  skin: symmetric(
    trace(
      "0,-74 24,-70 41,-55 48,-30 47,-10 46.4,-6 46.4,-6 49,-8 52.5,-3 52,10 48,22 44.6,27 42,25 42,25 39,39 31,55 31,55 31,80 40,96 0,110",
    ),
  ),
  bones: [],
  lines: [
    ...paired(
      [
        "31,55 23,64 11,71 0,72.5",
        "46.4,-6 44.4,10 42,25",
        "46.6,-1 49.4,-3.6 50,4 47,16",
        "11.6,-2.6 16,-6 22,-6.6 28,-3.8",
        "6.4,-5 4.8,4 5.4,13 7,19",
        "7.6,20 10.8,23 11.2,27.2 8,29.2",
        "7.6,27.8 4.6,27.6 2.4,29.4 0,30",
        "10.6,19.6 14.4,25 17.8,32 19.4,39",
        "0,40 3.6,38.8 9,41 15,44",
        "0,44.4 4,43.8 9,44.2 15,44",
        "0,50.4 6,49.8 11,47.4 15,44",
      ].map(trace),
    ),
  ],
  pale: paired([
    [
      INNER_CANTHUS,
      INNER_CANTHUS,
      ...trace("15,-2.8 21,-3.9 26,-2.4"),
      OUTER_CANTHUS,
      OUTER_CANTHUS,
      ...trace("25,3 20,3.8 14.5,2.8"),
    ],
  ]),
  shaded: [
    symmetric(trace("0,-74 24,-70 41,-55 48,-30 47,-10 44.4,-2 42.4,-14 39.6,-28 35,-42 18,-46 0,-45")),
    ...paired([oval(PUPIL, 3.8), band("8.6,-11,1.2 14,-12.6,1.6 24,-13.8,1.4 30,-12.2,1 34,-9.7,.3")]),
  ],
  keepClear: paired([trace("14,0 20,0 26,0 12,-12 20,-13 28,-13")]).flat(),
  landmarks: {
    pupil: { pins: [PUPIL] },
    innerCanthus: { pins: [INNER_CANTHUS] },
    outerCanthus: { pins: [OUTER_CANTHUS] },
    eyebrow: pin("24,-13.8"),
    ala: pin("8.6,24.6"),
    nasolabialGroove: pin("18.8,36"),
    orbitalRim: dashed(trace("9,5 13,9 20,10.6 28,9 32.4,3.4 32.6,-4 30,-9")),
  },
  sites: {
    LI20: {
      frame: { centre: [4, 20], size: 122 },
      place: [14.4, 25],
      landmarks: ["ala", "nasolabialGroove"],
    },
    ST1: { frame: EYE, place: [PUPIL[0], 7.6], landmarks: ["pupil", "orbitalRim"] },
    BL1: {
      frame: EYE,
      place: (cun) => ({ at: plus(INNER_CANTHUS, [-1, -1], cun * UNITS_PER_CUN) }),
      landmarks: ["innerCanthus"],
    },
    SJ23: { frame: EYE, place: [34.6, -9.6], landmarks: ["eyebrow"], guides: ["GB1"] },
    GB1: { frame: EYE, place: measured([OUTER_CANTHUS, [45, 0]]), landmarks: ["outerCanthus", "orbitalRim"] },
  },
};

const EAR: Frame = { centre: [1, 4], size: 150 };

export const HEAD_SIDE: Plate = {
  view: "headSide",
  sides: ["anterior", "posterior"],
  skin: trace(
    "5,-73.5 -23,-69 -44,-52 -50,-32 -52.5,-14 -50.5,-4 -54,8 -62,21 -61,26 -54,29.5 -53.5,34 -56,40 -52.5,44 -52.5,44 -54.5,48 -50.5,54 -51,63 -47,71 -36,72 -22,70 -15,78 -13,110 45,110 42,75 42.4,54 45,43 56,28 67,2 67,-27 56,-55 33,-69",
  ),
  bones: [
    [
      trace(
        "-1.6,7.6 1.4,10 0.8,17 0.4,32 -2,48 -11,56.5 -30,65 -43,68 -47,62 -45,53 -30,49 -20,43 -18.4,29 -18,16 -13,20.6 -8,20.6 -4.8,15 -5,9.6",
      ),
    ],
  ],
  lines: [
    "7,1 9,-6 16,-10 23,-7 26,2 24,13 19,22 14,29 9,28 7,22",
    "10,2 12,-4 17,-6.5 22,-3 22.5,6 19,16",
    "10,2 15.6,4.6 17.6,10 15,16.6 11.4,19 9.4,17",
    "7.4,6.6 10,9.6 10.6,13 8.2,16.6",
    "-52.5,44 -47,44.2 -43,45.2",
    "-56,26.4 -51,27.4 -47.4,25 -49,20.6",
  ].map(trace),
  pale: [trace("-44,-3 -39,-2.8 -33.4,0.6 -33.4,0.6 -39,3 -43.6,3")],
  shaded: [
    trace(
      "-44,-52 -33,-45 -25,-35 -22,-23 -13,-13 -8,-2 -6.6,5 -1.4,5 1.6,-3 6,-11 16,-14 27,-10 31,6 35,26 45,43 56,28 67,2 67,-27 56,-55 33,-69 5,-73.5 -23,-69",
    ),
    band("-49,-11.6,1.3 -42,-13.4,1.5 -35,-12.4,1 -30,-9.6,.3"),
    oval([-42.4, 0], 1.5, 2.9),
  ],
  keepClear: trace("-40,0 -42,-13 16,-4 18,4 12,26"),
  landmarks: {
    tragus: pin("9.6,12"),
    earRoot: pin("8.6,-4.6"),
    mandibularCondyle: pin("-2,11.4"),
    temporalArtery: artery("3.4,20 3,9 1.2,-1 0,-12 -4,-22 -14,-32"),
  },
  sites: {
    SI19: { frame: EAR, place: [4.6, 12], landmarks: ["mandibularCondyle", "tragus"] },
    SJ22: { frame: EAR, place: [4.2, -3], landmarks: ["temporalArtery", "earRoot"] },
  },
};
