import { useEffect, useEffectEvent } from "react";
import { Alert } from "react-native";
import { guardSecondTap } from "@/lib/navigation/tapGuard";

export interface ConfirmDialogProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Confirming loses nothing, and so is not drawn as a danger. */
  harmless?: boolean;
}

/**
 * Asks before something is lost. Render it while the question stands.
 * Phones show the system's alert: a `Modal` that closes as its screen is left can freeze iOS.
 */
export function ConfirmDialog(props: ConfirmDialogProps): null {
  const { title, text, confirmLabel, cancelLabel, onConfirm, onCancel, harmless } = props;
  const answer = useEffectEvent((choice: "confirm" | "cancel") => {
    guardSecondTap("anywhere");
    (choice === "confirm" ? onConfirm : onCancel)();
  });
  const ask = useEffectEvent(() =>
    Alert.alert(
      title,
      text,
      [
        { text: cancelLabel, style: "cancel", onPress: () => answer("cancel") },
        { text: confirmLabel, style: harmless ? "default" : "destructive", onPress: () => answer("confirm") },
      ],
      { cancelable: true, onDismiss: () => answer("cancel") },
    ),
  );
  useEffect(() => {
    ask();
  }, []);
  return null;
}
