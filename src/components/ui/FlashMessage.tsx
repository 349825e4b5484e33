import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { Glyph } from "./Glyph";
import { Label } from "./Label";

type FlashTone = "good" | "alarm";

function FlashCard({ tone, text }: { tone: FlashTone; text?: string }): ReactElement {
  return (
    <View
      role="alert"
      pointerEvents="none"
      className={`w-[92%] max-w-[480px] flex-row items-center gap-2.5 rounded-card p-3.5 bg-${tone}`}
    >
      <Glyph icon={tone === "good" ? CircleCheck : TriangleAlert} tone="onBrand" />
      <Label variant="strong" tone="onBrand" className="flex-1">
        {text}
      </Label>
    </View>
  );
}

const CARDS: ToastConfig = {
  good: ({ text1, isVisible }) => isVisible && <FlashCard tone="good" text={text1} />,
  alarm: ({ text1, isVisible }) => isVisible && <FlashCard tone="alarm" text={text1} />,
};

/** Clears the top bar, and its back button. */
const TOP_OFFSET = 64;

/** Mounted once, above everything. */
export function FlashMessage(): ReactElement {
  return (
    <Toast
      type="good"
      config={CARDS}
      topOffset={useSafeAreaInsets().top + TOP_OFFSET}
      visibilityTime={3000}
    />
  );
}

/** A toast for three seconds. What the user must act on belongs in a `Notice`. */
export function flash(text: string, tone: FlashTone = "good"): void {
  Toast.show({ type: tone, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}
