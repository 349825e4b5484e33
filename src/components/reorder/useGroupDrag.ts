import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { AppState, type GestureResponderEvent } from "react-native";
import { isLocked } from "@/lib/edition";
import { openUpgrade } from "@/lib/navigation/openUpgrade";
import { liftGroup, type Drag } from "./liftGroup";
import { createLongPress } from "./longPress";
import { usePointer } from "./usePointer";
import type { Viewport } from "./viewport";

interface GroupDrag {
  readonly drag: Drag | null;
  /** For the view around the scroller. */
  readonly areaProps: ReturnType<typeof usePointer>;
  /** A finger has come down on a part by which a group can be lifted. */
  readonly grip: (id: string, event: GestureResponderEvent) => void;
}

/** Long press and drag. Where reordering is locked, the long press opens the Upgrade sheet. */
export function useGroupDrag(viewport: Viewport, onDrop: (id: string, placeOfId: string) => void): GroupDrag {
  const [press] = useState(createLongPress);
  const [drag, show] = useState<Drag | null>(null);

  // Once the screen or the app is left, the finger's release may never arrive.
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener("change", press.cancel);
      return () => {
        subscription.remove();
        press.cancel();
      };
    }, [press]),
  );

  function grip(id: string, event: GestureResponderEvent): void {
    press.begin(event, (pageY) => {
      if (isLocked("reorder")) {
        openUpgrade("reorder");
        return null;
      }
      return liftGroup({ id, pageY, viewport, show, onDrop: (placeOfId) => onDrop(id, placeOfId) });
    });
  }

  return { drag, areaProps: usePointer(press), grip };
}
