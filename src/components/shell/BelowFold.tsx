import { useDeferredValue, type ReactNode } from "react";
import { Dimensions } from "react-native";

interface BelowFoldProps {
  /** How far below the top of the window the content lies when its screen opens, estimated low. */
  top: number;
  children: ReactNode;
}

/** Mounts what is out of view right after a screen's first frame. From then on it never lags. */
export function BelowFold({ top, children }: BelowFoldProps): ReactNode {
  return useDeferredValue(true, top < Dimensions.get("window").height) && children;
}
