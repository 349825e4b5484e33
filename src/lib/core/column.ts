/** The geometry of a scrolling column whose items can be dragged. Lengths are in points. */
import { clamp } from "./arithmetic";

/** An item's place, measured from the top of the scrolled content. */
export interface Span {
  readonly id: string;
  readonly top: number;
  readonly height: number;
}

export const bottomOf = ({ top, height }: Span): number => top + height;

/** The items that reach into a stretch of the column. */
export function spansBetween(spans: readonly Span[], from: number, to: number): Span[] {
  return spans.filter((span) => span.top < to && bottomOf(span) > from);
}

/** The item that should stay still in a view: the first that is drawn or whose top shows. */
export function anchorOf(
  spans: readonly Span[],
  offset: number,
  viewHeight: number,
  drawnIds: readonly string[],
): Span | undefined {
  const inView = spansBetween(spans, offset + 1, offset + viewHeight);
  return inView.find(({ id, top }) => drawnIds.includes(id) || top > offset - 1) ?? inView.at(0);
}

/** An item's heading lies just under its neighbour, so the way up needs a margin. */
const MAX_UPWARD_MARGIN = 64;
const DOWNWARD_TOLERANCE = 4;

/** The item at `from` takes the place of the one that lay at `y` before the drag. */
export function dropIndex(spans: readonly Span[], from: number, y: number): number {
  const above = spans
    .slice(0, from)
    .filter((span) => y <= bottomOf(span) - Math.min(span.height / 3, MAX_UPWARD_MARGIN));
  const below = spans.slice(from + 1).filter(({ top }) => y >= top - DOWNWARD_TOLERANCE);
  return from - above.length + below.length;
}

/** How far each item moves when the one at `from` goes to `to`. */
export function shiftsOf(spans: readonly Span[], from: number, to: number): number[] {
  const moved = spans[from];
  return spans.map((_, index) => {
    if (index === from) return to > from ? bottomOf(spans[to]) - bottomOf(moved) : spans[to].top - moved.top;
    if (index > from && index <= to) return moved.top - spans[from + 1].top;
    if (index < from && index >= to) return bottomOf(moved) - bottomOf(spans[from - 1]);
    return 0;
  });
}

/** A finger this near to the top or bottom of the view scrolls it. */
export const EDGE = 64;
const MAX_POINTS_PER_MS = 1.8;
/** A finger that only drops something near an edge scrolls nothing. */
const EDGE_DELAY_MS = 250;
const EDGE_RAMP_MS = 700;

const share = (part: number, whole: number): number => clamp(part / whole, 0, 1);

/** From −1 at or above the view's top edge, through 0 clear of both edges, to 1 at or below its bottom. */
export function edgePull(y: number, viewHeight: number): number {
  return share(y - viewHeight + EDGE, EDGE) - share(EDGE - y, EDGE);
}

/** Points a millisecond, rising with the pull and with the time for which it has lasted. */
export function edgeSpeed(pull: number, pulledMs: number): number {
  return MAX_POINTS_PER_MS * pull * Math.abs(pull) * share(pulledMs - EDGE_DELAY_MS, EDGE_RAMP_MS);
}
