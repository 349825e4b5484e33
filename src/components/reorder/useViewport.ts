import { useContext, useLayoutEffect, useState, type RefObject } from "react";
import type { ScrollView } from "react-native";
import { GateContext } from "@/lib/exposure/gate";
import { useReadsOutOfView } from "./useReadsOutOfView";
import { createViewport, NOTHING_DRAWN, type Viewport } from "./viewport";

interface GroupsInView {
  readonly viewport: Viewport;
  readonly isDrawn: (id: string) => boolean;
  readonly heights: typeof NOTHING_DRAWN.heights;
}

/** Follows a scroller, and tells which of its groups to draw. */
export function useViewport(scroller: RefObject<ScrollView | null>): GroupsInView {
  const [drawing, setDrawing] = useState(NOTHING_DRAWN);
  const [viewport] = useState(() => createViewport(setDrawing));
  const drawsAll = useReadsOutOfView();
  const gate = useContext(GateContext);
  useLayoutEffect(() => {
    viewport.rendered(scroller.current, drawing);
    // Measuring forces a layout, which a screen out of sight can leave until it is shown.
    gate.tell(viewport.review);
  });
  useLayoutEffect(() => gate.onShow(viewport.review), [gate, viewport]);
  return { viewport, isDrawn: (id) => drawsAll || drawing.drawnIds.includes(id), heights: drawing.heights };
}
