import { Platform, type ScrollView, type View } from "react-native";
import { anchorOf, bottomOf, spansBetween, type Span } from "@/lib/core/column";

export interface Survey {
  /** The scroller's place on the screen. */
  readonly top: number;
  readonly height: number;
  /** The groups from top to bottom, without the shifts of a drag. */
  readonly spans: readonly Span[];
}

interface Drawing {
  readonly drawnIds: readonly string[];
  /** How tall each group was when it was last put away. */
  readonly heights: Readonly<Partial<Record<string, number>>>;
}

export const NOTHING_DRAWN: Drawing = { drawnIds: [], heights: {} };

export interface Viewport {
  /** To be called after every render. A review before its paint keeps undrawn groups out of sight. */
  readonly rendered: (view: ScrollView | null, drawing: Drawing) => void;
  readonly attachGroup: (id: string, view: View | null) => void;
  readonly survey: () => Survey | null;
  readonly offset: () => number;
  /** Draws what has come near. To be called whenever the layout may have changed. */
  readonly review: () => void;
  readonly scrolled: (offset: number) => void;
  readonly jumpTo: (offset: number) => void;
  readonly travelTo: (id: string, animated: boolean) => void;
  readonly stopTravelling: () => void;
  /** Nothing is put away meanwhile, since a touch is lost with the view on which it began. */
  readonly keepDrawn: (keep: boolean) => void;
}

/** How far beyond the view groups are drawn, in view heights. */
const REACH = { atRest: 0.1, ahead: 1.25 };
const REST_AFTER_MS = 400;
/** Less than the gap between groups, so that the scroller anchors on the group that was asked for. */
const LANDING_MARGIN = 8;

const endOf = ({ spans }: Survey): number => Math.max(...spans.map(bottomOf));

/** Follows a scroller, and decides which of its groups are near enough to be drawn. */
export function createViewport(render: (drawing: Drawing) => void): Viewport {
  let wanted = NOTHING_DRAWN;
  let onScreen = NOTHING_DRAWN;
  const views = new Map<string, View>();
  let scroller: ScrollView | null = null;
  let offset = 0;
  let direction = 0;
  /** The goal is set once the destination is drawn, and so has its true place. */
  let journey: { id: string; animated: boolean; goal?: number } | null = null;
  let keeping = false;
  /** A group in view, as it lay before the drawing that is on its way. */
  let anchor: Span | undefined;
  /** Where the last group ended before that drawing, if its end was in view. */
  let end: number | undefined;
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  function survey(): Survey | null {
    const node = scroller?.getNativeScrollRef();
    // On a covered screen, a browser gives old places, and zero for whatever has moved.
    if ((node as Partial<Element> | null)?.checkVisibility?.() === false) return null;
    const frame = node?.getBoundingClientRect();
    if (!frame?.height) return null;
    const spans = [...views].map(([id, view]) => ({ id, top: view.offsetTop, height: view.offsetHeight }));
    return { top: frame.top, height: frame.height, spans: spans.sort((a, b) => a.top - b.top) };
  }

  function ask(drawing: Drawing): void {
    const seen = survey();
    anchor = seen ? anchorOf(seen.spans, offset, seen.height, onScreen.drawnIds) : undefined;
    const showsEnd = seen && offset > 0 && !journey && !keeping && endOf(seen) < offset + seen.height;
    end = showsEnd ? endOf(seen) : undefined;
    wanted = drawing;
    render(drawing);
  }

  /**
   * Keeps the view still when groups above it have got their true heights. The platforms do that
   * themselves, but not in a drag, and a browser not when the group in view is drawn along with them.
   */
  function holdAnchor({ id, top }: Span): void {
    const moved = (views.get(id)?.offsetTop ?? top) - top;
    if (moved === 0 || (Platform.OS !== "web" && !keeping)) return;
    const isLeftToUs = keeping || Math.abs((scroller?.getNativeScrollRef()?.scrollTop ?? 0) - offset) < 1;
    offset += moved;
    if (isLeftToUs) scroller?.scrollTo({ y: offset, animated: false });
  }

  /** A browser can leap to the end. What lies under the groups stays under the finger. */
  function holdEnd(before: number): void {
    const seen = survey();
    if (!seen || endOf(seen) === before) return;
    offset += endOf(seen) - before;
    scroller?.scrollTo({ y: offset, animated: false });
  }

  function draw(ids: readonly string[]): void {
    const { drawnIds, heights } = wanted;
    const added = ids.filter((id) => !drawnIds.includes(id));
    if (added.length > 0) ask({ drawnIds: [...drawnIds, ...added], heights });
  }

  function idsNear(seen: Survey, at: number): string[] {
    const { spans, height } = seen;
    const reach = (side: number): number => height * (direction === side ? REACH.ahead : REACH.atRest);
    const lastScreen = endOf(seen) - height;
    return spansBetween(spans, Math.min(at, lastScreen) - reach(-1), at + height + reach(1)).map(
      ({ id }) => id,
    );
  }

  function review(): void {
    // Without a layout, as in a test renderer, nothing is out of view.
    if (scroller && !scroller.getNativeScrollRef()) draw([...views.keys()]);
    const seen = survey();
    // Drawing the groups on the way would move the destination.
    if (!seen || journey?.goal !== undefined) return;
    const destination = seen.spans.find(({ id }) => id === journey?.id);
    const at = destination ? Math.max(0, destination.top - LANDING_MARGIN) : offset;
    draw(idsNear(seen, at));
    if (!journey || wanted !== onScreen) return;
    journey.goal = at;
    scroller?.scrollTo({ y: at, animated: journey.animated });
    awaitRest();
  }

  function rest(): void {
    journey = null;
    direction = 0;
    const seen = survey();
    if (!seen || keeping) return;
    const { drawnIds, heights } = wanted;
    const near = idsNear(seen, offset);
    const left = seen.spans.filter(({ id }) => drawnIds.includes(id) && !near.includes(id));
    if (left.length === 0) return void draw(near);
    const measured = Object.fromEntries(left.map(({ id, height }) => [id, height]));
    ask({ drawnIds: near, heights: { ...heights, ...measured } });
  }

  function awaitRest(): void {
    clearTimeout(restTimer);
    restTimer = setTimeout(rest, REST_AFTER_MS);
  }

  function scrolled(to: number): void {
    if (to === offset) return;
    direction = Math.sign(to - offset);
    offset = to;
    awaitRest();
    if (journey?.goal === undefined) review();
    else if (Math.abs(journey.goal - to) < 1) journey = null;
  }

  return {
    survey,
    review,
    scrolled,
    offset: () => offset,
    rendered(view, drawing) {
      scroller = view;
      if (drawing === wanted && drawing !== onScreen) {
        if (end !== undefined && Platform.OS === "web") holdEnd(end);
        else if (anchor) holdAnchor(anchor);
      }
      onScreen = drawing;
    },
    attachGroup: (id, view) => void (view ? views.set(id, view) : views.delete(id)),
    stopTravelling: () => void (journey = null),
    keepDrawn(keep) {
      keeping = keep;
      awaitRest();
    },
    travelTo(id, animated) {
      journey = { id, animated };
      review();
    },
    jumpTo(to) {
      journey = null;
      direction = 0;
      offset = to;
      if (!keeping) anchor = undefined;
      scroller?.scrollTo({ y: to, animated: false });
      awaitRest();
      review();
    },
  };
}
