import { memo, useCallback, useState, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import { Extrapolation, type AnimatedRef } from "react-native-reanimated";
import Sortable, {
  type DragStartParams,
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from "react-native-sortables";
import { nudge } from "@/lib/device/haptics";
import { swallowTap } from "@/lib/device/swallowTap";
import { LONG_PRESS } from "./longPress";
import { useDragLifetime } from "./useDragLifetime";
import { useEdgeSpeeds } from "./useEdgeSpeeds";

export type Scroller = AnimatedRef<ScrollView>;

interface DragListProps {
  ids: string[];
  renderItem: SortableGridRenderItem<string>;
  gap: number;
  scroller: Scroller;
  /** Items lift at once by their `Sortable.Handle`, rather than by a long press anywhere. */
  byHandle?: boolean;
  onHold?: (holding: boolean) => void;
  /** Called only when the order has changed. */
  onReorder: (ids: string[], movedId: string) => void;
}

/** How near to the scroller's top and bottom the finger makes it scroll. */
const EDGES: [number, number] = [96, 72];
const SETTLE_MS = 160;

const tick = (): void => nudge("light");

/** A column whose items can be dragged into another order. Reanimated drops its glides under reduced motion. */
export const DragList = memo(function DragList({
  ids,
  renderItem,
  gap,
  scroller,
  byHandle = false,
  onHold,
  onReorder,
}: DragListProps): ReactElement {
  const { speeds, follow, rest } = useEdgeSpeeds();
  const release = useCallback(() => {
    rest();
    onHold?.(false);
  }, [rest, onHold]);
  const { generation, begin, end } = useDragLifetime(release);
  const [draggedGeneration, setDraggedGeneration] = useState<number>();

  const lift = useCallback(
    ({ fromIndex }: DragStartParams) => {
      // The start is reported a frame late, and without an index if the drag has ended by then.
      if (fromIndex < 0) return;
      begin();
      setDraggedGeneration(generation);
      swallowTap();
      nudge("medium");
      onHold?.(true);
    },
    [begin, generation, onHold],
  );

  const drop = useCallback(
    ({ indexToKey, key, fromIndex, toIndex }: SortableGridDragEndParams<string>) => {
      if (end() && fromIndex !== toIndex) onReorder([...indexToKey], key);
      release();
    },
    [end, onReorder, release],
  );

  return (
    <Sortable.Grid
      key={generation}
      data={ids}
      renderItem={renderItem}
      rowGap={gap}
      customHandle={byHandle}
      dragActivationDelay={byHandle ? 0 : LONG_PRESS.durationMs}
      dragActivationFailOffset={byHandle ? Infinity : LONG_PRESS.maxDistance}
      // Snapping would centre a tall group on the finger, and throw its heading off the screen.
      enableActiveItemSnap={false}
      overDrag="vertical"
      activeItemScale={1}
      activeItemShadowOpacity={0}
      inactiveItemOpacity={1}
      activationAnimationDuration={SETTLE_MS}
      dropAnimationDuration={SETTLE_MS}
      itemEntering={null}
      itemExiting={null}
      // Groups grow and shrink with the date; only a drag makes them glide.
      itemsLayoutTransitionMode="reorder"
      scrollableRef={scroller}
      // Once enabled, the library asks for every frame until a drag has ended.
      autoScrollEnabled={draggedGeneration === generation}
      autoScrollActivationOffset={EDGES}
      autoScrollMaxVelocity={speeds}
      autoScrollExtrapolation={Extrapolation.CLAMP}
      onDragStart={lift}
      onDragMove={follow}
      onOrderChange={tick}
      onDragEnd={drop}
    />
  );
});
