import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";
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
