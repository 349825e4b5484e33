/** The arm that its palmar and dorsal plates share: hanging, thumb to the left, wrist crease at y = 0. */
import type { Frame, Plate, Shape } from "../../../../types/anatomy";
import { digitBones, digitMark, digitSkin, shaftOf, type Digit } from "../digits";
import { pin, trace } from "../shapes";

const joints = [0.46, 0.75];

export const THUMB: Digit = {
  base: [-11.5, 10],
  knuckle: [-26, 26],
  tip: [-42, 48],
  halfWidth: 5,
  joints: [0.54],
};
export const INDEX: Digit = {
  base: [-5.8, 12.6],
  knuckle: [-12, 39],
  tip: [-20, 79],
  halfWidth: 4.5,
  joints,
};
export const MIDDLE: Digit = { base: [0, 13], knuckle: [-1.5, 40], tip: [-1.5, 85], halfWidth: 4.5, joints };
export const RING: Digit = { base: [5.3, 13], knuckle: [8, 37.5], tip: [15, 80], halfWidth: 4.2, joints };
export const LITTLE: Digit = {
  base: [10.2, 12],
  knuckle: [16.5, 34],
  tip: [29, 66.5],
  halfWidth: 3.9,
  joints,
};
export const FINGERS = [THUMB, INDEX, MIDDLE, RING, LITTLE];

/** From the outer side of the upper arm, round the hand, to its inner side. */
export const ARM_SKIN: Shape = [
  ...trace(
    "-23,-188 -22,-165 -20,-142 -21,-124 -23.5,-104 -22.5,-82 -18,-50 -15,-22 -14.4,-8 -14.6,0 -18,7 -24.5,15 -30.6,22.7",
  ),
  ...digitSkin(THUMB),
  ...trace("-25.5,34.5 -21,32 -18.2,34.5 -17.6,41"),
  ...digitSkin(INDEX),
  ...trace("-9.3,50.5 -7.7,48.3 -6.3,50.5"),
  ...digitSkin(MIDDLE),
  ...trace("3.2,50 4.2,47.8 5.6,49.7"),
  ...digitSkin(RING),
  ...trace("13.8,45.8 14.6,43.3 16.4,44.8"),
  ...digitSkin(LITTLE),
  ...trace(
    "21.4,33 19.6,22 16.8,10 14.4,1 14.5,-8 15,-22 18.5,-50 22,-82 23,-104 23,-122 21,-140 21.5,-165 23,-190",
  ),
];

export const HUMERUS = trace(
  "-5,-225 -5,-170 -6,-148 -11,-134 -16,-124 -14.5,-117 -9,-114.3 -3,-116 4,-115 11,-114.4 13.5,-118 19.5,-120.5 19.5,-125 12,-134 6,-148 4.5,-170 5,-222 11,-232 10,-245 0,-249 -9,-243",
);

/** Below the elbow, where both views agree. */
export const ULNA_SHAFT = trace(
  "12.5,-106 11.5,-92 11,-65 10.5,-40 10.5,-18 12,-9 12.2,-3.4 11,-1.8 9.5,-4 5,-4.2 4.6,-8.5 6,-17 5.2,-40 3.8,-65 2.5,-90 -1,-104",
);

const RADIUS = trace(
  "-13.5,-113 -8.5,-112.5 -3.5,-113 -3.5,-109 -5.5,-105 -4,-98 -6,-88 -6.5,-65 -5,-40 -2.4,-18 2.5,-8 2.8,-3.4 -4,-2.7 -9,-1.6 -11.8,-0.6 -12.6,-5 -11,-16 -11,-40 -12.8,-65 -12,-90 -11.5,-104 -13.5,-109",
);

const CARPALS = [
  "-3.5,-1.2 -2.6,2 -5,5.4 -9,5.6 -9.8,3 -7.5,0.4",
  "-1.8,-1.8 3.4,-2 4.6,1.4 2.6,3.4 -1.4,2.4",
  "5.4,0 9,1 11.6,4.6 10.4,7 7,5 4.8,3",
  "-12,6.4 -8.4,6.6 -7.8,10 -9.4,11.6 -13.2,8.6",
  "-7,7 -3.8,6.6 -3,11.6 -7,11.8",
  "-2,4 1.8,4.2 2.8,8 2.6,12.2 -2,12.2 -2.8,8",
  "3.6,4.6 7,6.4 11,9 10.4,11.2 4,12.2",
].map(trace);

export const ARM_BONES = [RADIUS, ...CARPALS, ...FINGERS.flatMap(digitBones)];

export const WRIST_CREASE = trace("-13.5,-0.3 0,0.3 13.5,-0.3");

export const ARM_LANDMARKS: Plate["landmarks"] = {
  wristCrease: pin("-6,0.1 6,0.1"),
  radius: pin("-7.5,-32 -8.5,-48"),
  ulna: pin("8,-22 8,-38 7.5,-66"),
  radialStyloid: pin("-11.3,-3.5"),
  medialEpicondyle: pin("18,-124.5"),
  finger1: digitMark(THUMB),
  finger2: digitMark(INDEX),
  finger3: digitMark(MIDDLE),
  finger4: digitMark(RING),
  finger5: digitMark(LITTLE),
  metacarpal1: shaftOf(THUMB),
  metacarpal2: shaftOf(INDEX),
  metacarpal3: shaftOf(MIDDLE),
  metacarpal4: shaftOf(RING),
  metacarpal5: shaftOf(LITTLE),
};

export const ELBOW: Frame = { centre: [0, -116], size: 124, rulerAt: 29 };
export const FOREARM: Frame = { centre: [0, -44], size: 196, rulerAt: 36 };
export const WRIST: Frame = { centre: [5, 4], size: 108, rulerAt: 33 };
export const HAND: Frame = { centre: [-5, 37], size: 110 };
