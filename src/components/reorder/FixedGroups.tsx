import { useMemo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { swallowTap } from "@/lib/device/swallowTap";
import { openUpgrade } from "@/lib/navigation/openUpgrade";
import { LONG_PRESS } from "./longPress";

function offerReordering(): void {
  swallowTap();
  openUpgrade("reorder");
}

/** The free edition's groups. A long press opens the Upgrade sheet. */
export function FixedGroups({ contents }: { contents: ReadonlyMap<string, ReactNode> }): ReactElement {
  const longPress = useMemo(
    () =>
      Gesture.LongPress()
        .minDuration(LONG_PRESS.durationMs)
        .maxDistance(LONG_PRESS.maxDistance)
        .runOnJS(true)
        .onStart(offerReordering),
    [],
  );
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false} className="gap-3">
        {[...contents].map(([id, content]) => (
          <View key={id} testID={`group-${id}`}>
            {content}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}
