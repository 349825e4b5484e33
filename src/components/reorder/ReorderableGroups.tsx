import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from "react";
import { AccessibilityInfo, Platform, ScrollView, View } from "react-native";
import { LockedRow } from "@/components/paywall/LockedRow";
import { SPACED_COLUMN } from "@/components/shell/ScreenFrame";
import { flash } from "@/components/ui/FlashMessage";
import { MenuRow } from "@/components/ui/MenuRow";
import { moveTo } from "@/lib/core/order";
import { isLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { keepGroups, useGroupOrder, useHiddenGroups } from "@/lib/stores/groupOrder.store";
import type { OrderedScreen } from "@/types/settings";
import { openArrange } from "./arranging";
import { CarriedTitle } from "./CarriedTitle";
import type { Group } from "./group";
import { GroupFrame } from "./GroupFrame";
import { useGroupDrag } from "./useGroupDrag";
import { useViewport } from "./useViewport";

export type { Group };

export interface GroupsHandle {
  /** Brings a group to the top of the screen. */
  readonly scrollTo: (groupId: string) => void;
  /** Goes as near to the top as keeps a part of the header in view. */
  readonly scrollToHeader: (part: View | null) => void;
}

interface ReorderableGroupsProps {
  screen: OrderedScreen;
  /** In their default order, hidden ones too. */
  groups: readonly Group[];
  /** Scrolls with the groups, above them. */
  header?: ReactNode;
  ref?: Ref<GroupsHandle>;
}

/** A screen's scroller, its groups in the user's order, and the way to the Arrange view. */
export function ReorderableGroups({ screen, groups, header, ref }: ReorderableGroupsProps): ReactElement {
  const t = useT();
  const defaultIds = groups.map(({ id }) => id);
  const groupOf = (id: string): Group => groups[defaultIds.indexOf(id)];
  const order = useGroupOrder(screen, defaultIds);
  const hiddenIds = useHiddenGroups(screen);
  const shown = order.filter((id) => !hiddenIds.includes(id));

  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const { viewport, isDrawn, heights } = useViewport(scroller);
  useImperativeHandle(ref, () => ({
    scrollToHeader(part) {
      const seen = viewport.survey();
      if (!seen || !part || !content.current) return viewport.jumpTo(0);
      // Not from the last known offset: a scroller that has just followed its anchor tells of it only later.
      const bottom = part.getBoundingClientRect().bottom - content.current.getBoundingClientRect().top;
      viewport.jumpTo(Math.max(0, bottom - seen.height));
    },
    scrollTo: (id) =>
      void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => viewport.travelTo(id, !reduced)),
  }));

  const { drag, areaProps, grip } = useGroupDrag(viewport, (id, placeOfId) => {
    keepGroups(screen, { groupIds: moveTo(order, id, order.indexOf(placeOfId)) });
    const place = { name: groupOf(id).title, position: shown.indexOf(placeOfId) + 1, total: shown.length };
    flash(t("arrange.position", place), "good", {
      label: t("arrange.undo"),
      onPress: () => keepGroups(screen, { groupIds: order }),
    });
  });

  // A browser would drop its scroll bar and reflow; there the touch itself is kept from scrolling.
  const scrolls = !drag || Platform.OS === "web";
  const entry = { icon: ArrowUpDown, title: t("arrange.title"), testID: `arrange-${screen}` };
  const hiddenCount = order.length - shown.length;
  return (
    <View className="flex-1" {...areaProps}>
      <ScrollView
        ref={scroller}
        testID={`groups-${screen}`}
        contentContainerStyle={SPACED_COLUMN}
        scrollEnabled={scrolls}
        scrollEventThrottle={16}
        maintainVisibleContentPosition={{ minIndexForVisible: drag ? 0 : 1 }}
        onScroll={({ nativeEvent }) => scrolls && viewport.scrolled(nativeEvent.contentOffset.y)}
        onTouchStart={viewport.stopTravelling}
        onLayout={viewport.review}
        onContentSizeChange={viewport.review}
      >
        {/* A phone's scroll anchor in a drag. Turned off and on instead, iOS would reuse a stale one. */}
        <View ref={content} collapsable={false} className="absolute inset-y-0" />
        {header && <View className="gap-3">{header}</View>}
        {shown.map((id, index) => (
          <GroupFrame
            key={id}
            {...groupOf(id)}
            viewport={viewport}
            drawn={isDrawn(id)}
            lastHeight={heights[id]}
            shift={drag?.shifts[index]}
            held={drag?.id === id}
            onGrip={grip}
          />
        ))}
        {isLocked("reorder") ? (
          <LockedRow feature="reorder" {...entry} />
        ) : (
          <MenuRow
            {...entry}
            subtitle={
              hiddenCount > 0 ? t("arrange.hiddenTotal", { total: hiddenCount }) : t("arrange.orDrag")
            }
            onPress={() => openArrange(screen, groups)}
          />
        )}
      </ScrollView>
      {drag && <CarriedTitle drag={drag} title={groupOf(drag.id).title} total={shown.length} />}
    </View>
  );
}
