/** Draws the other tabs while the app is idle, so that a first visit only has to uncover them. */
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useDeferredValue, useEffect, type ReactNode } from "react";

/** Leaves the first screen to finish, and each tab time before the next. */
const PAUSE_MS = 400;

export function useTabsAhead(navigation: BottomTabBarProps["navigation"], routes: readonly string[]): void {
  useEffect(() => {
    const waiting = [...routes];
    const timer = setInterval(() => {
      const route = waiting.shift();
      if (route === undefined) clearInterval(timer);
      else navigation.preload(route);
    }, PAUSE_MS);
    return () => clearInterval(timer);
  }, [navigation, routes]);
}

/** A tab that nobody looks at is drawn in slices, between which touches are answered. */
export function TabScene({ focused, children }: { focused: boolean; children: ReactNode }): ReactNode {
  const isDrawn = useDeferredValue(true, focused);
  return (isDrawn || focused) && children;
}
