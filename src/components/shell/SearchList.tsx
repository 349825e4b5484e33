import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useContext, useLayoutEffect, useRef, useState, type ReactElement } from "react";
import { View, type ViewStyle } from "react-native";
import { Label } from "@/components/ui/Label";
import { LabelledInput, type LabelledInputProps } from "@/components/ui/LabelledInput";
import { RowList } from "@/components/ui/RowList";
import { InSheetContext } from "@/components/ui/Sheet";
import { COLUMN } from "./ScreenFrame";

interface SearchListProps<Item> extends Pick<LabelledInputProps, "label" | "trailing" | "onFocus"> {
  query: string;
  onQuery: (query: string) => void;
  /** Shown when there are no rows. */
  emptyText: string;
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  renderItem: FlashListProps<Item>["renderItem"];
}

const ROWS: ViewStyle = { ...COLUMN, paddingTop: 0 };
const NO_ANCHOR = { disabled: true };
/** The list finds a place for every row that it is given, so it gets the rest only once it nears these rows' end. */
const FIRST_ROWS = 100;

/** A search field over a long list, which fills a screen or a sheet. */
export function SearchList<Item>({
  query,
  onQuery,
  emptyText,
  data,
  renderItem,
  keyExtractor,
  ...field
}: SearchListProps<Item>): ReactElement {
  const inSheet = useContext(InSheetContext);
  const list = useRef<FlashListRef<Item>>(null);
  const [wholeFor, setWholeFor] = useState<string>();
  const firstKey = data.length > 0 ? keyExtractor(data[0]) : null;

  // New results, and a new first row, are seen from the top.
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, firstKey]);

  return (
    <View className="flex-1">
      <View style={COLUMN}>
        <LabelledInput
          {...field}
          testID="list-search"
          value={query}
          onChangeText={onQuery}
          autoCapitalize="none"
          enterKeyHint="search"
          clearButtonMode="while-editing"
          maxLength={80}
        />
      </View>
      <RowList
        ref={list}
        data={wholeFor === query ? data : data.slice(0, FIRST_ROWS)}
        onEndReached={() => data.length > FIRST_ROWS && setWholeFor(query)}
        onEndReachedThreshold={4}
        renderItem={renderItem}
        keyExtractor={keyExtractor}
        renderScrollComponent={
          inSheet ? (BottomSheetScrollView as FlashListProps<Item>["renderScrollComponent"]) : undefined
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
    </View>
  );
}
