import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Sortable from "react-native-sortables";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { useT } from "@/lib/hooks/useT";
import { Tray } from "./Tray";

interface ArrangeRowProps {
  id: string;
  title: string;
  index: number;
  total: number;
  hidden: boolean;
  onMove: (id: string, toIndex: number) => void;
  onArrow: (id: string, by: number) => void;
  /** Absent where groups cannot be hidden. */
  onToggle?: (id: string) => void;
}

const MOVES = [
  { name: "moveUp", by: -1, icon: ArrowUp },
  { name: "moveDown", by: 1, icon: ArrowDown },
] as const;

/** In a narrower window, a long word would not fit beside three buttons. */
const ROOMY_WIDTH = 350;

const styles = StyleSheet.create({
  // It lies over the start of the title, which needs the room.
  handle: {
    width: 44,
    marginRight: -8,
    zIndex: 1,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
});

/** A group's title, moved by its handle, by its buttons or by a screen reader's actions. */
export function ArrangeRow({
  id,
  title,
  index,
  total,
  hidden,
  onMove,
  onArrow,
  onToggle,
}: ArrangeRowProps): ReactElement {
  const t = useT();
  const isTight = useWindowDimensions().width < ROOMY_WIDTH && onToggle !== undefined;
  const possible = MOVES.filter(({ by }) => index + by >= 0 && index + by < total);
  return (
    <>
      <Tray />
      <Card flush testID={`row-${id}`} className="min-h-12 flex-row items-center">
        <Sortable.Handle style={styles.handle}>
          <View testID={`handle-${id}`}>
            <Glyph icon={GripVertical} colour="inkSoft" size="large" />
          </View>
        </Sortable.Handle>
        <View
          accessible
          className="flex-1 py-1"
          accessibilityHint={t("arrange.place", { position: index + 1, total })}
          accessibilityActions={possible.map(({ name }) => ({ name, label: t(`arrange.${name}`) }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const move = possible.find(({ name }) => name === nativeEvent.actionName);
            if (move) onMove(id, index + move.by);
          }}
        >
          <Label
            variant={isTight ? "captionStrong" : "strong"}
            colour={hidden ? "inkSoft" : "ink"}
            className={hidden ? "line-through" : "no-underline"}
          >
            {title}
          </Label>
        </View>
        {onToggle && (
          <Button
            variant="bare"
            iconOnly
            icon={hidden ? EyeOff : Eye}
            label={t("arrange.action", { action: t(hidden ? "arrange.show" : "arrange.hide"), name: title })}
            testID={`hide-${id}`}
            onPress={() => onToggle(id)}
          />
        )}
        {MOVES.map((move) => (
          <Button
            key={move.name}
            variant="bare"
            iconOnly
            icon={move.icon}
            label={t("arrange.action", { action: t(`arrange.${move.name}`), name: title })}
            disabled={!possible.includes(move)}
            className={possible.includes(move) ? "opacity-100" : "opacity-30"}
            onPress={() => onArrow(id, move.by)}
          />
        ))}
      </Card>
    </>
  );
}
