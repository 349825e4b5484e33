import { AccessibilityInfo, Animated, LayoutAnimation } from "react-native";
import { dropIndex, shiftsOf } from "@/lib/core/column";
import { nudge } from "@/lib/device/haptics";
import { createEdgeScroll } from "./edgeScroll";
import type { Load } from "./longPress";
import type { Viewport } from "./viewport";

/** A drag under way, as it is drawn. */
export interface Drag {
  readonly id: string;
  /** Where the group would land. */
  readonly index: number;
  /** By how much each group, from top to bottom, is moved to show that. */
  readonly shifts: readonly number[];
  /** The finger's distance from the top of the view. */
  readonly fingerY: Animated.Value;
  readonly viewHeight: number;
}

interface Lift {
  readonly id: string;
  readonly pageY: number;
  readonly viewport: Viewport;
  readonly show: (drag: Drag | null) => void;
  /** Called only if the group has taken another's place. */
  readonly onDrop: (placeOfId: string) => void;
}

/** A finger that trembles on a boundary does not throw the groups to and fro. */
const TREMBLE = 8;
const GLIDE = { duration: 150, update: { type: "easeInEaseOut" } } as const;

/** Starts a drag. The views keep their order until the drop, since moving one would cancel its touch. */
export function liftGroup({ id, pageY, viewport, show, onDrop }: Lift): Load | null {
  const seen = viewport.survey();
  const from = seen?.spans.findIndex((span) => span.id === id) ?? -1;
  if (!seen || from < 0) return null;

  let y = pageY - seen.top;
  let decidedAt = y + viewport.offset();
  let drag: Drag = {
    id,
    index: from,
    shifts: seen.spans.map(() => 0),
    fingerY: new Animated.Value(y),
    viewHeight: seen.height,
  };
  let glides = false;
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => (glides = !reduced));

  function aim(): void {
    // Heights change as groups are drawn, and at the turn of the hour.
    const spans = viewport.survey()?.spans;
    if (!spans) return;
    const at = y + viewport.offset();
    const index = Math.abs(at - decidedAt) < TREMBLE ? drag.index : dropIndex(spans, from, at);
    const shifts = shiftsOf(spans, from, index);
    if (shifts.every((shift, place) => shift === drag.shifts[place])) return;
    if (index !== drag.index) {
      decidedAt = at;
      nudge("light");
      if (glides) LayoutAnimation.configureNext(GLIDE);
    }
    drag = { ...drag, index, shifts };
    show(drag);
  }

  const edges = createEdgeScroll(viewport, aim);

  function putBack(): void {
    edges.stop();
    viewport.keepDrawn(false);
    show(null);
  }

  viewport.keepDrawn(true);
  edges.follow(y);
  nudge("medium");
  show(drag);
  return {
    putBack,
    move(toPageY) {
      y = toPageY - seen.top;
      drag.fingerY.setValue(y);
      edges.follow(y);
      aim();
    },
    drop() {
      putBack();
      if (drag.index !== from) onDrop(seen.spans[drag.index].id);
    },
  };
}
