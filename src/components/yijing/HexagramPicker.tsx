import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { COLUMN } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { range } from "@/lib/core/arithmetic";
import { HEXAGRAMS, isBalanced } from "@/lib/core/yijing/hexagrams";
import { useT } from "@/lib/hooks/useT";
import { goBack } from "@/lib/navigation/goBack";
import type { Hexagram } from "@/types/hexagram";
import { HexagramFigure } from "./HexagramFigure";
import { nameOf } from "./HexagramName";

interface HexagramPickerProps {
  title: string;
  selected: Hexagram;
  /** What a reset returns to. */
  standard: Hexagram;
  /** Lists the twenty with three yang lines before the rest. */
  balancedFirst?: boolean;
  /** Null is a reset. */
  onPick: (hexagram: Hexagram | null) => void;
}

interface Row {
  readonly heading?: "balanced" | "others" | "all";
  readonly hexagrams: readonly Hexagram[];
}

const COLUMNS = 4;

function rowsOf(heading: Row["heading"], hexagrams: readonly Hexagram[]): Row[] {
  return range(hexagrams.length / COLUMNS).map((row) => ({
    heading: row === 0 ? heading : undefined,
    hexagrams: hexagrams.slice(row * COLUMNS, (row + 1) * COLUMNS),
  }));
}

const IN_ORDER = rowsOf("all", HEXAGRAMS);
const BALANCED_FIRST = [
  ...rowsOf("balanced", HEXAGRAMS.filter(isBalanced)),
  ...rowsOf(
    "others",
    HEXAGRAMS.filter((hexagram) => !isBalanced(hexagram)),
  ),
];

function Tile(props: { hexagram: Hexagram; selected: boolean; onPress: () => void }): ReactElement {
  const { hexagram, selected, onPress } = props;
  const colour = selected ? "onBrand" : "ink";
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      aria-label={nameOf(hexagram)}
      className={`flex-1 items-center rounded-card border pb-1.5 pt-2.5 active:opacity-70 ${selected ? "border-brand bg-brand" : "border-divider bg-panel"}`}
      onPress={onPress}
    >
      <HexagramFigure lines={hexagram.lines} width={36} colour={colour} />
      <Label variant="strong" colour={colour} maxFontSizeMultiplier={1.2} className="pt-1 text-center">
        {hexagram.number}{" "}
        <Label hanzi colour={colour} maxFontSizeMultiplier={1.2}>
          {hexagram.hanzi}
        </Label>
      </Label>
      <Label variant="caption" colour={colour} maxFontSizeMultiplier={1.2} className="max-w-full text-center">
        {hexagram.pinyin}
      </Label>
    </Pressable>
  );
}

/** A sheet of all 64 hexagrams. Picking one closes it. */
export function HexagramPicker({
  title,
  selected,
  standard,
  balancedFirst,
  onPick,
}: HexagramPickerProps): ReactElement {
  const t = useT();
  function pick(hexagram: Hexagram | null): void {
    onPick(hexagram);
    goBack();
  }
  const renderRow = ({ item: { heading, hexagrams } }: { item: Row }): ReactElement => (
    <View className="gap-2 pb-2">
      {heading && <GroupHeading minor title={t(`yijing.picker.${heading}`)} />}
      <View className="flex-row gap-2">
        {hexagrams.map((hexagram) => (
          <Tile
            key={hexagram.number}
            hexagram={hexagram}
            selected={hexagram === selected}
            onPress={() => pick(hexagram)}
          />
        ))}
      </View>
    </View>
  );
  return (
    <RouteSheet
      testID="hexagram-picker"
      title={title}
      scroll={false}
      footer={
        <Button
          variant="outline"
          icon={RotateCcw}
          label={t("yijing.picker.reset", { hexagram: nameOf(standard) })}
          onPress={() => pick(null)}
        />
      }
    >
      <View role="radiogroup" aria-label={title} className="flex-1">
        <BottomSheetFlatList
          data={balancedFirst ? BALANCED_FIRST : IN_ORDER}
          renderItem={renderRow}
          initialNumToRender={3}
          maxToRenderPerBatch={2}
          contentContainerStyle={COLUMN}
        />
      </View>
    </RouteSheet>
  );
}
