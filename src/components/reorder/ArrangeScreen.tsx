import type { ReactElement } from "react";
import { View, type ScrollView } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { moveTo } from "@/lib/core/order";
import { useT } from "@/lib/hooks/useT";
import type { OrderedScreen } from "@/types/settings";
import { ScreenFrame, SPACED_COLUMN } from "@/components/shell/ScreenFrame";
import { ArrangeRow } from "./ArrangeRow";
import type { GroupTitle } from "./arranging";
import { DragList } from "./DragList";
import { useArrangement } from "./useArrangement";

interface ArrangeScreenProps {
  screen: OrderedScreen;
  /** In their default order. */
  groups: readonly GroupTitle[];
}

const ROW_GAP = 6;

/** A screen's groups as a short list of titles. */
export function ArrangeScreen({ screen, groups }: ArrangeScreenProps): ReactElement {
  const t = useT();
  const scroller = useAnimatedRef<ScrollView>();
  const { order, report, canUndo, isDefault, titleOf, reorder, reset, undo } = useArrangement(screen, groups);
  const footer = (
    <View className={report ? "gap-2" : "gap-0"}>
      <Footnote role="status" testID="last-step">
        {report}
      </Footnote>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          className="grow"
          label={t("arrange.undo")}
          disabled={!canUndo}
          onPress={undo}
        />
        <Button
          variant="outline"
          className="grow"
          label={t("arrange.reset")}
          disabled={isDefault}
          onPress={reset}
        />
      </View>
    </View>
  );
  return (
    <ScreenFrame
      stacked
      scroll={false}
      title={t("arrange.title")}
      subtitle={t(`arrange.screen.${screen}`)}
      footer={footer}
    >
      <Animated.ScrollView ref={scroller} contentContainerStyle={SPACED_COLUMN}>
        <DragList
          byHandle
          ids={order}
          gap={ROW_GAP}
          scroller={scroller}
          onReorder={reorder}
          renderItem={({ item: id, index }) => (
            <ArrangeRow
              id={id}
              title={titleOf(id)}
              index={index}
              total={order.length}
              onMove={(toIndex) => reorder(moveTo(order, id, toIndex), id)}
            />
          )}
        />
        <Footnote>{t("arrange.hint")}</Footnote>
      </Animated.ScrollView>
    </ScreenFrame>
  );
}
