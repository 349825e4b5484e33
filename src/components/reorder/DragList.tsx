import { useState, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import { Extrapolation, type AnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";
import { nudge } from "@/lib/device/haptics";

interface DragListProps {
  ids: string[];
  renderItem: SortableGridRenderItem<string>;
  scroller: AnimatedRef<ScrollView>;
  onDrop: (id: string, toIndex: number) => void;
}

const ROW_GAP = 6;
/** Less than a row, so that lifting the first or last one in view scrolls little. */
const EDGE = 32;
const MAX_POINTS_PER_SECOND = 500;
const SETTLE_MS = 160;

/** Rows that lift at once by their `Sortable.Handle`. Reanimated drops its glides under reduced motion. */
export function DragList({ ids, renderItem, scroller, onDrop }: DragListProps): ReactElement {
  const [hasLifted, setHasLifted] = useState(false);
  return (
    <Sortable.Grid
      data={ids}
      renderItem={renderItem}
      rowGap={ROW_GAP}
      customHandle
      dragActivationDelay={0}
      dragActivationFailOffset={Infinity}
      enableActiveItemSnap={false}
      overDrag="vertical"
      activeItemScale={1}
      activeItemShadowOpacity={0}
      inactiveItemOpacity={1}
      activationAnimationDuration={SETTLE_MS}
      dropAnimationDuration={SETTLE_MS}
      itemEntering={null}
      itemExiting={null}
      // A second tap on an arrow would fall between two gliding rows, so only a drag makes them glide.
      itemsLayoutTransitionMode="reorder"
      scrollableRef={scroller}
      // Once enabled, the library asks for every frame until a drag has ended.
      autoScrollEnabled={hasLifted}
      autoScrollActivationOffset={EDGE}
      autoScrollMaxVelocity={MAX_POINTS_PER_SECOND}
      autoScrollExtrapolation={Extrapolation.CLAMP}
      onDragStart={() => {
        setHasLifted(true);
        nudge("medium");
      }}
      onOrderChange={() => nudge("light")}
      onDragEnd={({ key, toIndex }) => onDrop(key, toIndex)}
    />
  );
}
