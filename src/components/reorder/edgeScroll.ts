import { clamp } from "@/lib/core/arithmetic";
import { bottomOf, EDGE, edgePull, edgeSpeed } from "@/lib/core/column";
import type { Survey, Viewport } from "./viewport";

export interface EdgeScroll {
  /** Takes the finger's distance from the top of the view. */
  readonly follow: (y: number) => void;
  readonly stop: () => void;
}

/** An edge pulls only once the finger has come this far towards it, so a group lifted near one stays put. */
const MIN_APPROACH = 12;
/** A slow frame does not become a leap. */
const MAX_FRAME_MS = 50;

/** Scrolls while a dragging finger is near an edge, as far as the first and the last group. */
export function createEdgeScroll(viewport: Viewport, onScrolled: () => void): EdgeScroll {
  let finger = 0;
  let highest = Infinity;
  let lowest = -Infinity;
  let frame: number | null = null;

  function pullOn({ height }: Survey): number {
    const pull = edgePull(finger, height);
    return (pull < 0 ? lowest - finger : finger - highest) >= MIN_APPROACH ? pull : 0;
  }

  function run(pulledMs: number): void {
    const askedAt = performance.now();
    frame = requestAnimationFrame(() => {
      frame = null;
      const seen = viewport.survey();
      if (!seen || pullOn(seen) === 0) return;
      const offset = viewport.offset();
      const frameMs = Math.min(performance.now() - askedAt, MAX_FRAME_MS);
      const least = Math.min(offset, Math.max(0, seen.spans[0].top - EDGE));
      const most = Math.max(offset, Math.max(...seen.spans.map(bottomOf)) + EDGE - seen.height);
      const next = clamp(offset + edgeSpeed(pullOn(seen), pulledMs) * frameMs, least, most);
      if (next !== offset) {
        viewport.jumpTo(next);
        onScrolled();
      }
      run(pulledMs + frameMs);
    });
  }

  return {
    follow(y) {
      finger = y;
      highest = Math.min(highest, y);
      lowest = Math.max(lowest, y);
      if (frame === null) run(0);
    },
    stop() {
      if (frame !== null) cancelAnimationFrame(frame);
    },
  };
}
