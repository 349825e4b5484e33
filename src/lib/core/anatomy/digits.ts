/** Fingers and toes: skin, bones, nails and points all follow from the same three joints. */
import type { Landmark, Placing, Shape, Spot } from "../../../types/anatomy";
import { across, between, distance, heading, plus } from "./geometry";
import { longBone, reversed, UNITS_PER_CUN } from "./shapes";

export interface Digit {
  /** Of its metacarpal or metatarsal. */
  readonly base: Spot;
  readonly knuckle: Spot;
  readonly tip: Spot;
  readonly halfWidth: number;
  /** Between its phalanges, as shares of the way from knuckle to tip. */
  readonly joints: readonly number[];
}

/** With the tip pointing down, −1 is the drawing's left. */
type Edge = -1 | 1;

/** A spot so far back from the tip and so far to the right, both in half-widths. */
function nearTip({ knuckle, tip, halfWidth }: Digit, back: number, aside: number): Spot {
  const direction = heading(knuckle, tip);
  return plus(plus(tip, direction, -back * halfWidth), across(direction), aside * halfWidth);
}

const lengthOf = ({ knuckle, tip, halfWidth }: Digit): number => distance(knuckle, tip) / halfWidth;

/** Down the left edge and up the right. */
function bothEdges(digit: Digit, profile: Shape): Shape {
  const edge = (side: Edge): Shape => profile.map(([back, aside]) => nearTip(digit, back, side * aside));
  return [...edge(-1), ...reversed(edge(1))];
}

export const digitSkin = (digit: Digit): Shape =>
  bothEdges(digit, [
    [lengthOf(digit) * 0.38, 0.97],
    [0.9, 0.88],
    [0.12, 0.42],
  ]);

const NAIL_CORNER = [1.6, 0.5] as const;

export const nailOf = (digit: Digit): Shape =>
  bothEdges(digit, [
    [1.62, 0.24],
    [1.3, 0.5],
    [0.6, 0.5],
    [0.3, 0.24],
  ]);

export function digitBones({ base, knuckle, tip, halfWidth, joints }: Digit): Shape[] {
  const ends = [base, knuckle, ...[...joints, 0.95].map((share) => between(knuckle, tip, share))];
  return ends.slice(1).map((head, index) => longBone(ends[index], head, halfWidth * (0.68 - 0.08 * index)));
}

export const jointCreases = (digit: Digit): Shape[] =>
  digit.joints.map((share) => bothEdges(digit, [[lengthOf(digit) * (1 - share), 0.7]]));

/** Places a point back and out from a corner of the nail's root. */
export function besideNail(digit: Digit, side: Edge): (cun: number) => Placing {
  return (cun) => {
    const gap = (cun * UNITS_PER_CUN) / digit.halfWidth;
    return { at: nearTip(digit, NAIL_CORNER[0] + gap, side * (NAIL_CORNER[1] + gap)) };
  };
}

/** On the digit's edge, just past the knuckle. */
export const pastKnuckle = (digit: Digit, side: Edge): Spot => nearTip(digit, lengthOf(digit) - 1.2, side);

/** Beside the metacarpal or metatarsal, a share of the way from its base. */
export const besideShaft = ({ base, knuckle }: Digit, share: number, aside: number): Spot =>
  plus(between(base, knuckle, share), across(heading(base, knuckle)), aside);

export const betweenShafts = (one: Digit, other: Digit, share: number): Spot =>
  between(besideShaft(one, share, 0), besideShaft(other, share, 0));

export const shaftOf = (digit: Digit): Landmark => ({
  bone: digitBones(digit)[0],
  pins: [0.25, 0.45, 0.65].map((share) => besideShaft(digit, share, 0)),
});

/** The finger or toe itself. */
export const digitMark = ({ knuckle, tip }: Digit): Landmark => ({
  pins: [0.3, 0.55, 0.88].map((share) => between(knuckle, tip, share)),
});
