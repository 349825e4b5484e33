/** Finds room on a figure for its labels. */
import type { Shape, Spot } from "../../../types/anatomy";
import { range } from "../arithmetic";
import { cached } from "../cached";
import { between, compass, cross, distance, edgesAt, lengthInside, plus } from "./geometry";

/** The side of a figure's square. */
export const FIGURE_SIZE = 320;

export interface Callout {
  readonly pin: Spot;
  /** The middle of the label. */
  readonly at: Spot;
}

/** A label's reach from its middle. */
export type Extent = readonly [halfWidth: number, halfHeight: number];

const LEADER_LENGTHS = [22, 44, 70, 100];
const HALF_LINE = 11;
const MARGIN = 4;
/** More room than this, round a label and round its leader, is no gain. */
const LABEL_ROOM = 26;
const LEADER_ROOM = 9;
/** In units of leader: a label wholly over the body; a unit of leader over it; a unit of missing room; a tangle. */
const COSTS = { covering: 110, overBody: 0.4, crowding: 14, tangle: 160 };
/** Within this distance of the point, covering the body costs more. */
const NEIGHBOURHOOD = 90;
const DOT_GAP = 14;

/** Spots along a straight line, close enough for no label or leader to pass between them. */
export function dotted(from: Spot, to: Spot): Spot[] {
  const steps = Math.ceil(distance(from, to) / DOT_GAP) || 1;
  return range(steps + 1).map((step) => between(from, to, step / steps));
}

/** The middles of line-high discs that together cover a label. */
export function covered(at: Spot, [halfWidth, halfHeight]: Extent): Shape {
  const offsets = (half: number): number[] => (half > HALF_LINE ? [HALF_LINE - half, half - HALF_LINE] : [0]);
  return offsets(halfWidth).flatMap((x) => offsets(halfHeight).map((y) => plus(at, [x, y])));
}

/** By how much the nearest taken spot is nearer than wanted. */
function crowding(spots: Shape, taken: Shape, wanted: number): number {
  let least = wanted ** 2;
  for (const [x, y] of spots)
    for (const other of taken) {
      const squared = (x - other[0]) ** 2 + (y - other[1]) ** 2;
      if (squared < least) least = squared;
    }
  return wanted - Math.sqrt(least);
}

/**
 * Gives a function that places one label after another: clear of the obstacles and of earlier labels,
 * off the body where that is near, and on a short leader.
 */
export function calloutPlacer(
  skin: Shape,
  point: Spot,
  obstacles: Shape,
): (pin: Spot, extent: Extent) => Callout {
  const taken = [point, ...obstacles];
  const drawn: Shape[] = [];
  const edgesOfRow = cached((row: number) => edgesAt(skin, row * MARGIN));
  const onBody = ([x, y]: Spot, halfWidth: number): number =>
    lengthInside(edgesOfRow(Math.round(y / MARGIN)), x - halfWidth, x + halfWidth) / (2 * halfWidth);

  return (pin, extent) => {
    const [halfWidth, halfHeight] = extent.map((half) => half + MARGIN);
    const covering = (at: Spot): number =>
      Math.max(1, 3 - (2 * distance(at, point)) / NEIGHBOURHOOD) *
      Math.sqrt(Math.max(...[-1, 0, 1].map((row) => onBody([at[0], at[1] + row * halfHeight], halfWidth))));
    const directions = compass(16);
    const candidates = LEADER_LENGTHS.flatMap((length) =>
      directions
        .map(([dx, dy]) => plus(pin, [dx * (length + extent[0]), dy * (length + extent[1])]))
        .filter(
          ([x, y]) => Math.min(x, FIGURE_SIZE - x) > halfWidth && Math.min(y, FIGURE_SIZE - y) > halfHeight,
        )
        // Of two equal places, the one on a level leader wins.
        .map((at) => ({ at, cost: length + Math.abs(at[1] - pin[1]) / 8 + COSTS.covering * covering(at) })),
    ).sort((a, b) => a.cost - b.cost);

    let best = { at: pin, cost: Infinity };
    for (const { at, cost: least } of candidates) {
      if (least >= best.cost) break;
      const leader = dotted(pin, at).slice(1);
      const overBody = leader.reduce((sum, spot) => sum + DOT_GAP * onBody(spot, 1), 0);
      const crowded = crowding(covered(at, extent), taken, LABEL_ROOM) + crowding(leader, taken, LEADER_ROOM);
      const tangles = drawn.filter((line) => cross(line, [pin, at])).length;
      const cost = least + COSTS.overBody * overBody + COSTS.crowding * crowded + COSTS.tangle * tangles;
      if (cost < best.cost) best = { at, cost };
    }
    taken.push(...covered(best.at, extent), ...dotted(pin, best.at));
    const diagonals = [-halfHeight, halfHeight].map((rise) =>
      [-1, 1].map((end) => plus(best.at, [halfWidth, rise], end)),
    );
    drawn.push([pin, best.at], ...diagonals);
    return { pin, at: best.at };
  };
}
