import { useEffect, useRef, type ComponentPropsWithRef } from "react";
import type { View } from "react-native";
import type { LongPress } from "./longPress";

function listen(area: HTMLElement, press: LongPress, signal: AbortSignal): void {
  const options = { signal, capture: true, passive: false };
  function holdStill(event: Event): void {
    if (press.isCarrying() && event.cancelable) event.preventDefault();
  }
  function refuseTouchMenu(event: Event): void {
    if ((event as PointerEvent).pointerType === "touch") event.preventDefault();
    else press.cancel();
  }
  // A browser lets a touch be kept from scrolling only where a listener waited before the touch began.
  area.addEventListener("touchmove", holdStill, options);
  area.addEventListener("contextmenu", refuseTouchMenu, options);
  document.addEventListener("pointermove", press.move, options);
  document.addEventListener("pointerup", press.release, options);
  // A tap is followed by a made-up press of the mouse, which has no pointer events.
  document.addEventListener("mouseup", press.release, options);
  document.addEventListener("pointerdown", press.cancel, options);
  document.addEventListener("pointercancel", press.cancel, options);
  document.addEventListener("keydown", ({ key }) => key === "Escape" && press.cancel(), options);
  window.addEventListener("blur", press.cancel, { signal });
}

/** Props for the view around the scroller, which report the finger or the mouse to a long press. */
export function usePointer(press: LongPress): ComponentPropsWithRef<typeof View> {
  const ref = useRef<View>(null);
  useEffect(() => {
    const watch = new AbortController();
    listen(ref.current as unknown as HTMLElement, press, watch.signal);
    return () => watch.abort();
  }, [press]);
  return { ref };
}
