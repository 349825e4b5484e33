import { useDeferredValue, type ReactNode } from "react";
import { Dimensions } from "react-native";

interface BelowFoldProps {
  /** The least distance from the top of the window at which the content can lie when its screen opens. */
  top: number;
  children: ReactNode;
}

/** Mounts what is out of view right after a screen's first frame. From then on it never lags. */
export function BelowFold({ top, children }: BelowFoldProps): ReactNode {
  return useDeferredValue(true, top < Dimensions.get("window").height) && children;
}
