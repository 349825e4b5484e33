import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader speak a text when it appears or changes, as the alert role does in a browser. */
export function Announcement({ text }: { text: string }): null {
  useEffect(() => {
    if (text !== "") AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return null;
}
