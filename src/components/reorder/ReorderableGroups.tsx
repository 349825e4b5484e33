import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { useDeferredValue, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, type ScrollView } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { MenuRow } from "@/components/ui/MenuRow";
import { isLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { useGroupOrder } from "@/lib/stores/groupOrder.store";
import type { OrderedScreen } from "@/types/settings";
import { LockedRow } from "@/components/paywall/LockedRow";
import { openArrange } from "./arranging";
import { DraggableGroups } from "./DraggableGroups";
import { FixedGroups } from "./FixedGroups";
import { SPACED_COLUMN } from "@/components/shell/ScreenFrame";

export interface Group {
  readonly id: string;
  /** Names the group in the Arrange view and to screen readers. The content shows its own heading. */
  readonly title: string;
  readonly content: ReactNode;
}

interface ReorderableGroupsProps {
  screen: OrderedScreen;
  /** In their default order. */
  groups: readonly Group[];
  /** Scrolls with the groups, above them. */
  header?: ReactNode;
}

const NO_GROUPS: readonly Group[] = [];
/** One group for so many points of the window's height fills it, given the bars and the header. */
const HEIGHT_PER_GROUP = 280;

/** A screen's scroller, its groups in the user's order, and the way to the Arrange view. */
export function ReorderableGroups({ screen, groups, header }: ReorderableGroupsProps): ReactElement {
  const t = useT();
  const scroller = useAnimatedRef<ScrollView>();
  const order = useGroupOrder(
    screen,
    groups.map(({ id }) => id),
  );

  // Groups below the fold follow in a second pass, so that the top of the screen paints sooner.
  const inView = Math.floor(useWindowDimensions().height / HEIGHT_PER_GROUP);
  const lagging = useDeferredValue(groups, NO_GROUPS);
  const contents = new Map(
    order.map((id, index) => [
      id,
      (index < inView ? groups : lagging).find((group) => group.id === id)?.content,
    ]),
  );

  const locked = isLocked("reorder");
  const entry = { icon: ArrowUpDown, title: t("arrange.title"), testID: `arrange-${screen}` };
  return (
    <Animated.ScrollView ref={scroller} testID={`groups-${screen}`} contentContainerStyle={SPACED_COLUMN}>
      {header}
      {locked ? (
        <FixedGroups contents={contents} />
      ) : (
        <DraggableGroups screen={screen} order={order} contents={contents} scroller={scroller} />
      )}
      {lagging !== NO_GROUPS &&
        (locked ? (
          <LockedRow feature="reorder" {...entry} />
        ) : (
          <MenuRow {...entry} subtitle={t("arrange.orDrag")} onPress={() => openArrange(screen, groups)} />
        ))}
    </Animated.ScrollView>
  );
}
