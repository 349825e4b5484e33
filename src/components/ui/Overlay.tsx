import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { Modal } from "react-native";
import { guardSecondTap } from "@/lib/navigation/tapGuard";
import { ThemeScope } from "./ThemeScope";

interface OverlayProps {
  /** Spoken, not shown. */
  title: string;
  /** Android's back key, or Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole window, sheets and system bars included. Render it while it is wanted. */
export function Overlay({ title, onClose, children }: OverlayProps): ReactElement {
  useLayoutEffect(() => {
    guardSecondTap();
    return guardSecondTap;
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
}
