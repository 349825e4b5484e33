import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { Glyph } from "./Glyph";
import { Label } from "./Label";

type FlashColour = "good" | "alarm";

function FlashCard({ colour, text }: { colour: FlashColour; text?: string }): ReactElement {
  return (
    <View
      role="alert"
      pointerEvents="none"
      className={`w-[92%] max-w-[480px] flex-row items-center gap-2.5 rounded-card p-3.5 bg-${colour}`}
    >
      <Glyph icon={colour === "good" ? CircleCheck : TriangleAlert} colour="onBrand" />
      <Label variant="strong" colour="onBrand" className="flex-1">
        {text}
      </Label>
    </View>
  );
}

const CARDS: ToastConfig = {
  good: ({ text1, isVisible }) => isVisible && <FlashCard colour="good" text={text1} />,
  alarm: ({ text1, isVisible }) => isVisible && <FlashCard colour="alarm" text={text1} />,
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
export function flash(text: string, colour: FlashColour = "good"): void {
  Toast.show({ type: colour, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}
