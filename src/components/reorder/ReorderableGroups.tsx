import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import {
  useDeferredValue,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { useWindowDimensions, View, type ScrollView } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { MenuRow } from "@/components/ui/MenuRow";
import { CARD_GAP } from "@/constants/scales";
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
  /** Roughly how tall the content is, until it has been drawn. */
  readonly estimatedHeight?: number;
}

export interface GroupsHandle {
  /** Brings a group to the top of the screen. */
  readonly scrollTo: (groupId: string) => void;
  readonly scrollToTop: () => void;
}

interface ReorderableGroupsProps {
  screen: OrderedScreen;
  /** In their default order. */
  groups: readonly Group[];
  /** Scrolls with the groups, above them. */
  header?: ReactNode;
  ref?: Ref<GroupsHandle>;
}

const NO_GROUPS: readonly Group[] = [];
/** One group for so many points of the window's height fills it, given the bars and the header. */
const HEIGHT_PER_GROUP = 280;

/** A screen's scroller, its groups in the user's order, and the way to the Arrange view. */
export function ReorderableGroups({ screen, groups, header, ref }: ReorderableGroupsProps): ReactElement {
  const t = useT();
  const scroller = useAnimatedRef<ScrollView>();
  const order = useGroupOrder(
    screen,
    groups.map(({ id }) => id),
  );

  const views = useRef<Record<string, View | null>>({});
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scroller.current?.scrollTo({ y: 0 }),
    scrollTo: (id) =>
      views.current[id]?.measureLayout(scroller.current?.getInnerViewNode(), (_, top) =>
        scroller.current?.scrollTo({ y: top - CARD_GAP }),
      ),
  }));

  // Groups below the fold follow in a second pass, so that the top of the screen paints sooner.
  const inView = Math.floor(useWindowDimensions().height / HEIGHT_PER_GROUP);
  const lagging = useDeferredValue(groups, NO_GROUPS);
  const contents = new Map(
    order.map((id, index) => [
      id,
      <View key={id} ref={(view) => void (views.current[id] = view)}>
        {(index < inView ? groups : lagging).find((group) => group.id === id)?.content}
      </View>,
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
