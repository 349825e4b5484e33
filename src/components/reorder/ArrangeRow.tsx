import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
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
  onMove: (toIndex: number) => void;
}

const MOVES = [
  { name: "moveUp", by: -1, icon: ArrowUp },
  { name: "moveDown", by: 1, icon: ArrowDown },
] as const;

const styles = StyleSheet.create({
  handle: { width: 48, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
});

/** A group's title, moved by its handle, by its buttons or by a screen reader's actions. */
export function ArrangeRow({ id, title, index, total, onMove }: ArrangeRowProps): ReactElement {
  const t = useT();
  const possible = MOVES.filter(({ by }) => index + by >= 0 && index + by < total);
  return (
    <>
      <Tray />
      <Card flush testID={`row-${id}`} className="min-h-13 flex-row items-center gap-0.5 pr-1">
        <Sortable.Handle style={styles.handle}>
          <View testID={`handle-${id}`}>
            <Glyph icon={GripVertical} colour="inkSoft" size="large" />
          </View>
        </Sortable.Handle>
        <View
          accessible
          className="flex-1 py-2"
          accessibilityHint={t("arrange.place", { position: index + 1, total })}
          accessibilityActions={possible.map(({ name }) => ({ name, label: t(`arrange.${name}`) }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const move = possible.find(({ name }) => name === nativeEvent.actionName);
            if (move) onMove(index + move.by);
          }}
        >
          <Label variant="strong">{title}</Label>
        </View>
        {MOVES.map((move) => (
          <Button
            key={move.name}
            variant="bare"
            iconOnly
            icon={move.icon}
            label={t("arrange.action", { action: t(`arrange.${move.name}`), name: title })}
            disabled={!possible.includes(move)}
            className={possible.includes(move) ? "opacity-100" : "opacity-30"}
            onPress={() => onMove(index + move.by)}
          />
        ))}
      </Card>
    </>
  );
}
