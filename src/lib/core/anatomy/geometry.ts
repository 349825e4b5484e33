import type { Shape, Spot } from "../../../types/anatomy";
import { cyclic, range } from "../arithmetic";

export const plus = (a: Spot, b: Spot, times = 1): Spot => [a[0] + b[0] * times, a[1] + b[1] * times];

export const distance = (a: Spot, b: Spot): number => Math.hypot(b[0] - a[0], b[1] - a[1]);

export const between = (a: Spot, b: Spot, share = 0.5): Spot => plus(a, plus(b, a, -1), share);

/** The direction from one spot to another, of length 1; or 0 if they coincide. */
export function heading(from: Spot, to: Spot): Spot {
  const length = distance(from, to) || 1;
  return [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
}

/** A quarter turn: from down to right. */
export const across = ([x, y]: Spot): Spot => [y, -x];

/** The direction in which a smooth curve passes a spot. */
export const tangent = (before: Spot, spot: Spot, after: Spot): Spot =>
  heading(heading(spot, before), heading(spot, after));

/** Evenly spread directions. */
export const compass = (count: number): Spot[] =>
  range(count).map((index) => [
    Math.cos((2 * Math.PI * index) / count),
    Math.sin((2 * Math.PI * index) / count),
  ]);

/** Where straight lines through the spots reach an x (axis 0) or a y (axis 1). */
export function crossing(track: Shape, axis: 0 | 1, level: number): Spot {
  const index = track.findIndex(
    (spot, at) => at > 0 && (spot[axis] - level) * (track[at - 1][axis] - level) <= 0,
  );
  if (index < 0) throw new RangeError(`The track does not reach ${level}`);
  const [from, to] = [track[index - 1], track[index]];
  return between(from, to, (level - from[axis]) / (to[axis] - from[axis]));
}

const written = (spots: Shape): string => spots.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(" ");

/** SVG path data for straight lines through the spots. */
export const straightPath = (spots: Shape): string => `M${written(spots)}`;

/** SVG path data for a smooth curve through the spots. */
export function smoothPath(spots: Shape, closed: boolean): string {
  const at = (index: number): Spot =>
    closed ? cyclic(spots, index) : spots[Math.max(0, Math.min(index, spots.length - 1))];
  const tangents = spots.map((spot, index) => tangent(at(index - 1), spot, at(index + 1)));
  const curves = range(spots.length - (closed ? 0 : 1)).map((index) => {
    const [from, to] = [at(index), at(index + 1)];
    // A long stretch after a short one would otherwise bulge.
    const reach = (beside: number): number => Math.min(distance(from, to) / 3, beside);
    return `C${written([
      plus(from, tangents[index], reach(distance(at(index - 1), from))),
      plus(to, cyclic(tangents, index + 1), -reach(distance(to, at(index + 2)))),
      to,
    ])}`;
  });
  return `M${written([spots[0]])}${curves.join("")}${closed ? "Z" : ""}`;
}

/** The x at which the straight-sided outline through a shape's spots meets a level. */
export function edgesAt(outline: Shape, y: number): number[] {
  const edges: number[] = [];
  let from = outline[outline.length - 1];
  for (const to of outline) {
    if (from[1] > y !== to[1] > y) edges.push(crossing([from, to], 1, y)[0]);
    from = to;
  }
  return edges.sort((a, b) => a - b);
}

/** How much of a level, from one x to a greater one, lies inside the outline with these edges. */
export function lengthInside(edges: readonly number[], left: number, right: number): number {
  return edges.reduce((sum, x, index) => sum + (index % 2 ? 1 : -1) * Math.max(left, Math.min(x, right)), 0);
}

/** Whether two straight lines, each given by its ends, cross. */
export function cross([a, b]: Shape, [c, d]: Shape): boolean {
  const side = (from: Spot, to: Spot, spot: Spot): number =>
    (to[0] - from[0]) * (spot[1] - from[1]) - (to[1] - from[1]) * (spot[0] - from[0]);
  return side(a, b, c) * side(a, b, d) < 0 && side(c, d, a) * side(c, d, b) < 0;
}
