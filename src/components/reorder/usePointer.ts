import type { ComponentPropsWithRef } from "react";
import type { View } from "react-native";
import type { LongPress } from "./longPress";

/** Props for the view around the scroller, which report the finger to a long press. */
export function usePointer(press: LongPress): ComponentPropsWithRef<typeof View> {
  return {
    // A second finger ends the press, and so does a new touch after one whose end never arrived.
    onStartShouldSetResponderCapture() {
      press.cancel();
      return false;
    },
    onResponderStart: press.cancel,
    // These arrive whichever view is the responder. The scroller and the system take over by cancelling.
    onTouchMove: ({ nativeEvent }) => press.move(nativeEvent),
    onTouchEnd: press.release,
    onTouchCancel: press.cancel,
    // Taking the touch lets go of the button under it. Its end then arrives even if that button has gone.
    onMoveShouldSetResponderCapture: press.isCarrying,
    onResponderTerminationRequest: () => !press.isCarrying(),
    onResponderRelease: press.release,
  };
}
