import { useIsFocused } from "expo-router";
import { useDeferredValue } from "react";

/**
 * The value itself on the focused screen. A covered screen gets it a moment later, and so does not
 * hold up a tap on the one in front. Pass the result to a memoised component.
 */
export function useLaggingWhileHidden<Value>(value: Value): Value {
  const lagging = useDeferredValue(value);
  return useIsFocused() ? value : lagging;
}
