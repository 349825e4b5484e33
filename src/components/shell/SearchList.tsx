import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { FlashListProps } from "@shopify/flash-list";
import { useContext, useDeferredValue, useMemo, type ReactElement } from "react";
import { View, type ViewStyle } from "react-native";
import { Label } from "@/components/ui/Label";
import { LabelledInput } from "@/components/ui/LabelledInput";
import { RowList } from "@/components/ui/RowList";
import { InSheetContext } from "@/components/ui/Sheet";
import { COLUMN } from "./ScreenFrame";

type ListProps<Item> = FlashListProps<Item>;

interface SearchListProps<Item> extends Pick<ListProps<Item>, "data" | "renderItem" | "keyExtractor"> {
  label: string;
  query: string;
  onQuery: (query: string) => void;
  /** Shown when there are no rows. */
  emptyText: string;
}

const ROWS: ViewStyle = { ...COLUMN, paddingTop: 0 };
/** New results start at their top. */
const NO_ANCHOR = { disabled: true };

/** A search field over a long list, which fills a screen or a sheet. */
export function SearchList<Item>({
  label,
  query,
  onQuery,
  emptyText,
  data,
  renderItem,
  keyExtractor,
}: SearchListProps<Item>): ReactElement {
  const inSheet = useContext(InSheetContext);
  const rows = useMemo(
    () => (
      <RowList
        data={data}
        renderItem={renderItem}
        keyExtractor={keyExtractor}
        renderScrollComponent={
          inSheet ? (BottomSheetScrollView as ListProps<Item>["renderScrollComponent"]) : undefined
        }
        contentContainerStyle={ROWS}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_ANCHOR}
        ListEmptyComponent={
          <Label colour="inkSoft" role="status">
            {emptyText}
          </Label>
        }
      />
    ),
    [data, renderItem, keyExtractor, inSheet, emptyText],
  );
  // New rows follow the key or the save that caused them. A sheet starts off screen, and needs none at first.
  const laggingRows = useDeferredValue(rows, inSheet ? null : rows);
  return (
    <View className="flex-1">
      <View style={COLUMN}>
        <LabelledInput
          label={label}
          value={query}
          onChangeText={onQuery}
          autoCapitalize="none"
          enterKeyHint="search"
          clearButtonMode="while-editing"
          maxLength={80}
        />
      </View>
      {laggingRows}
    </View>
  );
}
