/** Keeps the second half of a double tap from pressing what the first half put under the finger. */
import type { GestureResponderEvent, ViewProps } from "react-native";
import { DOUBLE_TAP } from "@/constants/doubleTap";

type Spot = Pick<GestureResponderEvent["nativeEvent"], "pageX" | "pageY">;

let lastTouch: Spot | "anywhere" | null = null;
let guard: { readonly spot: Spot | "anywhere"; readonly sinceMs: number } | null = null;

/**
 * Call it when a tap has changed the screen. Routes, sheets and dialogs already do.
 * "anywhere" is for a system dialog, whose touches the app does not see.
 */
export function guardSecondTap(where?: "anywhere"): void {
  lastTouch = where ?? lastTouch;
  guard = lastTouch && { spot: lastTouch, sinceMs: performance.now() };
}

function isSecondTap({ pageX, pageY }: Spot): boolean {
  if (!guard || performance.now() - guard.sinceMs > DOUBLE_TAP.withinMs) return false;
  const { spot } = guard;
  return spot === "anywhere" || Math.hypot(pageX - spot.pageX, pageY - spot.pageY) <= DOUBLE_TAP.reach;
}

/** For the root view, which is offered each touch before any control is. */
export const TAP_GUARD: ViewProps = {
  onStartShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY } }) => {
    lastTouch = { pageX, pageY };
    return isSecondTap(lastTouch);
  },
};
