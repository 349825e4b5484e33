/** What the plates are drawn with. */
import type { Landmark, Placing, Shape, Spot } from "../../../types/anatomy";
import { across, between, compass, crossing, distance, heading, plus, tangent } from "./geometry";

export const UNITS_PER_CUN = 10;

const numbersIn = (text: string): number[][] =>
  text
    .trim()
    .split(/\s+/)
    .map((group) => group.split(",").map(Number));

/** From "x,y x,y …". */
export const trace = (text: string): Shape => numbersIn(text).map(([x, y]) => [x, y]);

export const reversed = (shape: Shape): Shape => [...shape].reverse();

const mirrored = (shape: Shape): Shape => shape.map(([x, y]) => [-x, y]);

/** Each shape on both sides of the midline. */
export const paired = (shapes: readonly Shape[]): Shape[] => [...shapes, ...shapes.map(mirrored)];

/** A whole outline from the half that starts and ends on the midline. */
export const symmetric = (half: Shape): Shape => [...half, ...reversed(mirrored(half.slice(1, -1)))];

/** The outline round a centre line, from "x,y,half-width …": a muscle, a rib or a vessel. */
export function band(text: string, usualHalfWidth = 1): Shape {
  const centre = trace(text);
  const halfWidths = numbersIn(text).map(([, , half = usualHalfWidth]) => half);
  const directions = centre.map((spot, index) =>
    tangent(centre[index - 1] ?? spot, spot, centre[index + 1] ?? spot),
  );
  const edge = (side: number): Shape =>
    centre.map((spot, index) => plus(spot, across(directions[index]), side * halfWidths[index]));
  const cap = (index: number, side: number): Spot =>
    plus(centre[index], directions[index], (side * halfWidths[index]) / 2);
  return [cap(0, -1), ...edge(-1), cap(centre.length - 1, 1), ...reversed(edge(1))];
}

export const oval = ([x, y]: Spot, halfWidth: number, halfHeight = halfWidth): Shape =>
  compass(8).map(([dx, dy]) => [x + dx * halfWidth, y + dy * halfHeight]);

/** A bone of the hand or foot between two joints: a flat base, a slim shaft and a round head. */
export function longBone(base: Spot, head: Spot, halfWidth: number): Shape {
  const direction = heading(base, head);
  const end = Math.min(halfWidth, distance(base, head) / 4);
  const edge = (side: number): Shape =>
    (
      [
        [plus(base, direction, 0.5), 0.85],
        [plus(base, direction, 0.5 + end * 0.6), 1],
        [between(base, head, 0.36), 0.62],
        [between(base, head, 0.64), 0.56],
        [plus(head, direction, -end), 0.9],
        [plus(head, direction, -end * 0.3), 0.68],
      ] as const
    ).map(([spot, share]) => plus(spot, across(direction), side * share * halfWidth));
  return [...edge(-1), ...reversed(edge(1))];
}

/** A landmark that the plate already shows. */
export const pin = (text: string): Landmark => ({ pins: trace(text) });

/** Spots all along a line, short of its ends. */
export const pinsAlong = (line: Shape): Shape =>
  line.slice(1).flatMap((spot, index) => [0.25, 0.75].map((share) => between(line[index], spot, share)));

/** Unless given pins, it may be pointed at anywhere along its length. */
export const muscle = (text: string, pins?: string): Landmark => ({
  muscle: band(text),
  pins: pins ? trace(pins) : pinsAlong(trace(text)),
});

export const artery = (text: string, halfWidth = 0.6): Landmark => ({
  artery: band(text, halfWidth),
  pins: pinsAlong(trace(text)),
});

export const dashed = (line: Shape): Landmark => ({ line, pins: pinsAlong(line) });

/**
 * Places a point by its distance in cun along a track that starts level with the landmark. Cun count
 * along the limb or across the trunk, not along a slanting track. `span` is the standard's number of
 * cun from that landmark to the next.
 */
export function measured(track: Shape, span?: number): (cun: number) => Placing {
  const origin = track[0];
  const [dx, dy] = heading(origin, track[track.length - 1]);
  const axis = Math.abs(dx) > Math.abs(dy) ? 0 : 1;
  const step: Spot = axis === 0 ? [Math.sign(dx) * UNITS_PER_CUN, 0] : [0, Math.sign(dy) * UNITS_PER_CUN];
  return (cun) => ({
    at: crossing(track, axis, plus(origin, step, cun)[axis]),
    ruler: { origin, step, span },
  });
}
