import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { AppState, Platform } from "react-native";

interface DragLifetime {
  /** A key for the sortable list. Each new one starts it afresh from the kept order. */
  readonly generation: number;
  readonly begin: () => void;
  /** Tells whether the drag was still under way, and so counts. */
  readonly end: () => boolean;
}

/** Calls off a drag when its screen or the app is left, since the finger's release may never arrive. */
export function useDragLifetime(onCalledOff: () => void): DragLifetime {
  const [generation, setGeneration] = useState(0);
  const underWay = useRef(false);
  // A tab that is drawn ahead starts out detached.
  const beenAway = useRef(!useNavigation().isFocused());

  const begin = useCallback(() => {
    underWay.current = true;
  }, []);

  const end = useCallback(() => {
    const counts = underWay.current;
    underWay.current = false;
    return counts;
  }, []);

  useFocusEffect(
    useCallback(() => {
      const renew = (): void => setGeneration((count) => count + 1);
      function callOff(): void {
        if (!end()) return;
        renew();
        onCalledOff();
      }
      // On iOS with gesture-handler 2, drags stick once their screen has been detached (sortables#349).
      if (beenAway.current && Platform.OS === "ios") renew();
      const subscription = AppState.addEventListener("change", (state) => state !== "active" && callOff());
      return () => {
        beenAway.current = true;
        subscription.remove();
        callOff();
      };
    }, [end, onCalledOff]),
  );

  return { generation, begin, end };
}
