import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Whether the user reaches things without scrolling to them first, as with a screen reader. */
export function useReadsOutOfView(): boolean {
  const [isOn, setOn] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then((enabled) => enabled && setOn(true));
    const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", setOn);
    return () => subscription.remove();
  }, []);
  return isOn;
}
