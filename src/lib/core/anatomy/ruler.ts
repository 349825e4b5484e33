import type { Ruler, Shape, Spot } from "../../../types/anatomy";
import { range } from "../arithmetic";
import { covered, dotted, FIGURE_SIZE } from "./callouts";
import { between, distance, plus, straightPath } from "./geometry";

export interface DrawnRuler {
  /** Path data: the whole scale with its ticks, the measured part, and the lines out to it from the body. */
  readonly scale: string;
  readonly measured: string;
  readonly extensions: string;
  /** The middle of the distance's label. */
  readonly labelAt: Spot;
  /** The number at the scale's far end, where that is in view. */
  readonly end: { readonly span: number; readonly at: Spot } | null;
  /** What labels must keep clear of. */
  readonly occupied: Shape;
}

const LABEL_HALF_WIDTH = 30;

/** Lays a ruler beside the body, from the landmark's level to the point's. All in the figure's units. */
export function drawRuler({ origin, step, span }: Ruler, point: Spot, lane: Spot): DrawnRuler {
  const upright = step[0] === 0;
  const onLane = ([x, y]: Spot): Spot => (upright ? [lane[0], y] : [x, lane[1]]);
  const outward: Spot = upright ? [Math.sign(lane[0] - point[0]), 0] : [0, Math.sign(lane[1] - point[1])];
  const tick = (at: Spot, reach: number): Shape => [plus(at, outward, -reach), plus(at, outward, reach)];
  const [start, stop] = [onLane(origin), onLane(point)];

  const far = plus(start, step, span ?? 0);
  const whole = span !== undefined && far.every((value) => value > 0 && value < FIGURE_SIZE);
  const steps = whole ? span : Math.floor(distance(start, stop) / Math.hypot(...step));
  const ticks = range(steps + 1).map((index) => plus(start, step, index));
  const labelAt = plus(between(start, stop), outward, upright ? LABEL_HALF_WIDTH + 6 : 13);
  const path = (lines: readonly Shape[]): string => lines.map(straightPath).join("");
  return {
    scale: path([[start, ticks[steps]], ...ticks.map((at) => tick(at, 3))]),
    measured: path([[start, stop], tick(start, 4), tick(stop, 4)]),
    extensions: path([
      [origin, start],
      [point, stop],
    ]),
    labelAt,
    end: whole ? { span, at: plus(far, outward, 15) } : null,
    occupied: [
      ...dotted(origin, start),
      ...dotted(point, stop),
      ...dotted(start, ticks[steps]),
      ...covered(labelAt, [LABEL_HALF_WIDTH, 0]),
    ],
  };
}
