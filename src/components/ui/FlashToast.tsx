import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, type ReactElement } from "react";
import { Platform, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import Toast from "react-native-toast-message";
import { guardSecondTap } from "@/lib/navigation/tapGuard";
import { Glyph } from "./Glyph";
import { Label } from "./Label";

export interface Flash {
  text: string;
  colour: "good" | "alarm";
  /** A button, such as Undo, which also closes the message. */
  action?: { label: string; onPress: () => void };
}

interface FlashToastProps extends Flash {
  onHide: () => void;
}

/** Clears the top bar, and its back button. */
const TOP_OFFSET = 64;
const SHOWN_MS = { plain: 3000, withAction: 6000 };

/** Only its button takes touches; the screen under the rest stays in use. */
function FlashCard({ text, colour, action, onHide }: FlashToastProps): ReactElement {
  return (
    <View
      role="alert"
      testID="flash"
      pointerEvents="box-none"
      className={`w-[92%] max-w-[480px] flex-row rounded-card bg-${colour}`}
    >
      <View pointerEvents="none" className="flex-1 flex-row items-center gap-2.5 p-3.5">
        <Glyph icon={colour === "good" ? CircleCheck : TriangleAlert} colour="onBrand" />
        <Label variant="strong" colour="onBrand" className="flex-1">
          {text}
        </Label>
      </View>
      {action && (
        <Pressable
          role="button"
          testID="flash-action"
          className="min-h-11 min-w-11 max-w-[50%] justify-center border-l border-onBrand/25 px-3.5 active:opacity-70"
          onPress={() => {
            guardSecondTap();
            onHide();
            action.onPress();
          }}
        >
          <Label variant="strong" colour="onBrand">
            {action.label}
          </Label>
        </Pressable>
      )}
    </View>
  );
}

/** Shows one message, from when it is mounted. */
export function FlashToast(props: FlashToastProps): ReactElement {
  const { top } = useSafeAreaInsets();
  useEffect(() => Toast.show({}), []);
  const toast = (
    <Toast
      type="flash"
      config={{ flash: () => <FlashCard {...props} /> }}
      swipeable={false}
      topOffset={top + TOP_OFFSET}
      visibilityTime={props.action ? SHOWN_MS.withAction : SHOWN_MS.plain}
      onHide={props.onHide}
    />
  );
  if (Platform.OS !== "ios") return toast;
  // iOS presents sheets above the app's root view.
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>;
}
