import { useDeferredValue, useEffect, type ReactNode } from "react";
import { TABS } from "./TabBar";

/** Lets a tab finish its own second pass first. */
const PAUSE_MS = 600;

interface TabSceneProps {
  route: { name: string };
  navigation: { isFocused: () => boolean; preload: (route: string) => void };
  children: ReactNode;
}

/**
 * Once a tab is drawn it has the next one drawn, so that a first visit only uncovers it.
 * A tab that is out of sight is drawn in slices, between which touches are answered.
 */
export function TabScene({ route: { name }, navigation, children }: TabSceneProps): ReactNode {
  const isFocused = navigation.isFocused();
  const isDrawn = useDeferredValue(true, isFocused);
  const next = TABS.at(TABS.findIndex(({ route }) => route === name) + 1)?.route;
  useEffect(() => {
    if (!isDrawn || !next) return;
    const timer = setTimeout(() => navigation.preload(next), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isDrawn, next, navigation]);
  return (isDrawn || isFocused) && children;
}
