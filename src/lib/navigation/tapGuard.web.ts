/** A browser presses by its click, whoever took the touch. So here a clear disc covers the spot instead. */
import type { ViewProps } from "react-native";
import { DOUBLE_TAP } from "@/constants/doubleTap";

let lastTouch: { readonly clientX: number; readonly clientY: number } | null = null;

export function guardSecondTap(): void {
  if (!lastTouch) return;
  const { reach, withinMs } = DOUBLE_TAP;
  const disc = document.createElement("div");
  disc.dataset.testid = "tap-guard";
  disc.style.cssText = `position: fixed; z-index: 10000; border-radius: 50%;
    left: ${lastTouch.clientX - reach}px; top: ${lastTouch.clientY - reach}px;
    width: ${2 * reach}px; height: ${2 * reach}px`;
  // A finger that outstays the disc must not click, and a field must keep its focus.
  for (const type of ["touchstart", "mousedown"]) {
    disc.addEventListener(type, (event) => event.preventDefault());
  }
  document.body.append(disc);
  // Unlike a timer, an animation starts with the frame that shows the change.
  disc.animate(null, { delay: withinMs }).onfinish = () => disc.remove();
}

export const TAP_GUARD: ViewProps = {
  onPointerDown: ({ nativeEvent: { clientX, clientY } }) => {
    lastTouch = { clientX, clientY };
  },
};
