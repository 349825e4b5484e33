import type { ReactElement } from "react";
import { View, type ScrollView } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { ScreenFrame, SPACED_COLUMN } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { useT } from "@/lib/hooks/useT";
import type { OrderedScreen } from "@/types/settings";
import { ArrangeRow } from "./ArrangeRow";
import { DragList } from "./DragList";
import type { GroupTitle } from "./group";
import { useArrangement } from "./useArrangement";

interface ArrangeScreenProps {
  screen: OrderedScreen;
  /** In their default order. */
  groups: readonly GroupTitle[];
}

/** A screen's groups as a short list of titles. */
export function ArrangeScreen({ screen, groups }: ArrangeScreenProps): ReactElement {
  const t = useT();
  const scroller = useAnimatedRef<ScrollView>();
  const { order, hiddenIds, report, canUndo, isDefault, titleOf, move, tapArrow, toggle, reset, undo } =
    useArrangement(screen, groups);
  const canHide = screen === "daily";
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        className="grow"
        label={t("arrange.undo")}
        testID="undo-step"
        disabled={!canUndo}
        onPress={undo}
      />
      <Button
        variant="outline"
        className="grow"
        label={t("arrange.reset")}
        testID="reset-groups"
        disabled={isDefault}
        onPress={reset}
      />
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
      <GestureHandlerRootView>
        <Animated.ScrollView ref={scroller} contentContainerStyle={SPACED_COLUMN}>
          <View testID="arranging-hint" className="gap-1">
            <Footnote>{t("arrange.hint")}</Footnote>
            {canHide && <Footnote>{t("arrange.hideHint")}</Footnote>}
          </View>
          <DragList
            ids={order}
            scroller={scroller}
            onDrop={move}
            renderItem={({ item: id, index }) => (
              <ArrangeRow
                id={id}
                title={titleOf(id)}
                index={index}
                total={order.length}
                hidden={hiddenIds.includes(id)}
                onMove={move}
                onArrow={tapArrow}
                onToggle={canHide ? toggle : undefined}
              />
            )}
          />
          <Footnote role="status" testID="last-step">
            {report}
          </Footnote>
        </Animated.ScrollView>
      </GestureHandlerRootView>
    </ScreenFrame>
  );
}
