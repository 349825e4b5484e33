import { useLayoutEffect, useRef, type ReactNode, type RefObject } from "react";
import type { View } from "react-native";
import { useCommonValuesContext } from "react-native-sortables";

/**
 * Tells the sortable list an item's height as soon as its content changes. Its own measuring takes
 * several frames, in which a card that has grown would cover the next.
 */
export function usePromptHeight(id: string, content: ReactNode): RefObject<View | null> {
  const view = useRef<View>(null);
  const { itemHeights, usesAbsoluteLayout } = useCommonValuesContext();
  useLayoutEffect(() => {
    // Until the list places its items itself, they flow, and its first measuring must not be forestalled.
    if (!usesAbsoluteLayout.get()) return;
    const height = Math.round(view.current?.getBoundingClientRect?.().height ?? 0);
    // A hidden screen measures zero.
    if (height === 0) return;
    itemHeights.modify((heights) => {
      "worklet";
      return typeof heights === "object" ? { ...heights, [id]: height } : heights;
    });
  }, [id, content, itemHeights, usesAbsoluteLayout]);
  return view;
}
