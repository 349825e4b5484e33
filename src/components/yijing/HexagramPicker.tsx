import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { COLUMN } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { GUTTER } from "@/constants/scales";
import { range } from "@/lib/core/arithmetic";
import { HEXAGRAMS, isBalanced } from "@/lib/core/yijing/hexagrams";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { goBack } from "@/lib/navigation/goBack";
import type { Hexagram } from "@/types/hexagram";
import { HexagramFigure } from "./HexagramFigure";
import { useHexagramName } from "./useHexagramName";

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

interface TileRow {
  readonly heading?: "balanced" | "others" | "all";
  readonly hexagrams: readonly Hexagram[];
}

const COLUMNS = 4;
/** Fixed, with room for large text, so that the list can open at any row without drawing those above. */
const HEIGHTS = { tiles: 104, heading: 48 };

const heightOf = ({ heading }: TileRow): number => HEIGHTS.tiles + (heading ? HEIGHTS.heading : 0);

function rowsOf(heading: TileRow["heading"], hexagrams: readonly Hexagram[]): TileRow[] {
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
  const nameOf = useHexagramName();
  const { characters, sound } = useFormat().hexagram(hexagram);
  const colour = selected ? "onBrand" : "ink";
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      aria-label={nameOf(hexagram)}
      className={`flex-1 items-center justify-center rounded-card border active:opacity-70 ${selected ? "border-brand bg-brand" : "border-divider bg-panel"}`}
      onPress={onPress}
    >
      <HexagramFigure lines={hexagram.lines} width={36} colour={colour} />
      <Label variant="strong" colour={colour} maxFontSizeMultiplier={1.2} className="pt-1 text-center">
        {hexagram.number}{" "}
        <Label hanzi colour={colour} maxFontSizeMultiplier={1.2}>
          {characters}
        </Label>
      </Label>
      <Label variant="tab" colour={colour} allowFontScaling={false}>
        {sound}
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
  const nameOf = useHexagramName();
  const rows = balancedFirst ? BALANCED_FIRST : IN_ORDER;
  const selectedRow = rows.findIndex(({ hexagrams }) => hexagrams.includes(selected));
  function pick(hexagram: Hexagram | null): void {
    onPick(hexagram);
    goBack();
  }
  const renderRow = ({ item: row }: { item: TileRow }): ReactElement => (
    <View className="justify-end" style={{ height: heightOf(row) }}>
      {row.heading && <GroupHeading minor title={t(`yijing.picker.${row.heading}`)} />}
      <View className="flex-row gap-2 pt-2" style={{ height: HEIGHTS.tiles }}>
        {row.hexagrams.map((hexagram) => (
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
          data={rows}
          renderItem={renderRow}
          initialScrollIndex={Math.max(0, selectedRow - 1)}
          getItemLayout={(_: unknown, index: number) => ({
            index,
            length: heightOf(rows[index]),
            offset: rows.slice(0, index).reduce((sum, row) => sum + heightOf(row), GUTTER),
          })}
          initialNumToRender={3}
          maxToRenderPerBatch={2}
          contentContainerStyle={COLUMN}
        />
      </View>
    </RouteSheet>
  );
}
