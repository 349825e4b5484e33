import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { View } from "react-native";

/** The default of two rows at a time lays the screen out again for each pair. */
const FIRST_BATCH = { initialDrawBatchSize: 12 };
/** The phones' default. The browser's would draw more rows out of sight than in it. */
const DRAW_DISTANCE = 250;

function Gap(): ReactElement {
  return <View className="h-2" />;
}

/** A scrolling list of `MenuRow`s. */
export function RowList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  return (
    <FlashList
      overrideProps={FIRST_BATCH}
      drawDistance={DRAW_DISTANCE}
      ItemSeparatorComponent={Gap}
      {...props}
    />
  );
}
