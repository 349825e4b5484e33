import type { ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import { createStore, useStore } from "zustand";
import { FlashToast, type Flash } from "./FlashToast";

const flashes = createStore<{ shown: Flash | null; count: number }>(() => ({ shown: null, count: 0 }));

export const clearFlash = (): void => flashes.setState({ shown: null });

/** Mounted once, above everything. It draws and loads nothing until there is a message. */
export function FlashMessage(): ReactElement | null {
  const { shown, count } = useStore(flashes);
  return shown && <FlashToast key={count} {...shown} onHide={clearFlash} />;
}

/** A toast for a few seconds. What the user must act on belongs in a `Notice`. */
export function flash(text: string, colour: Flash["colour"] = "good", action?: Flash["action"]): void {
  flashes.setState(({ count }) => ({ shown: { text, colour, action }, count: count + 1 }));
  AccessibilityInfo.announceForAccessibility(text);
}
