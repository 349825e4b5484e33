import type { FlashListRef } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import { useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import { ChannelRow } from "@/components/points/ChannelRow";
import { PointRow } from "@/components/points/PointRow";
import { COLUMN } from "@/components/shell/ScreenFrame";
import { BlankSlate } from "@/components/ui/BlankSlate";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { LabelledInput } from "@/components/ui/LabelledInput";
import { RowList } from "@/components/ui/RowList";
import { CHANNELS } from "@/constants/tradition";
import { isPointCode, POINTS } from "@/lib/core/channels/points";
import { POINT_QUERY_LIMIT, searchPoints } from "@/lib/core/channels/searchPoints";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import { openPoint } from "@/lib/navigation/openPoint";
import type { ChannelId, PointCode } from "@/types/channel";

const UNDER_FIELD = {
  keyExtractor: String,
  contentContainerStyle: { ...COLUMN, paddingTop: 0 },
  keyboardShouldPersistTaps: "handled",
  maintainVisibleContentPosition: { disabled: true },
} as const;

interface ChannelListProps {
  current: ChannelId | null;
  onOpen: (channel: ChannelId) => void;
}

/** The twelve channels in their order of flow, or the points that the search above them finds. */
export function ChannelList({ current, onOpen }: ChannelListProps): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  const [query, setQuery] = useState("");
  const found = searchPoints(query, labels);
  const list = useRef<FlashListRef<ChannelId | PointCode>>(null);

  function search(typed: string): void {
    setQuery(typed);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={COLUMN}>
        <LabelledInput
          testID="point-search"
          label={t("reference.search.label")}
          placeholder={t("reference.search.example", { code: labels.words("LU7").code })}
          error={found?.cause && t("reference.search.tooLong", { limit: POINT_QUERY_LIMIT })}
          value={query}
          onChangeText={search}
          onSubmitEditing={() => found?.value?.length === 1 && openPoint(found.value[0])}
          autoCapitalize="none"
          enterKeyHint="search"
          trailing={
            query !== "" && (
              <Button
                variant="outline"
                icon={X}
                iconOnly
                label={t("reference.search.clear")}
                testID="clear-point-search"
                onPress={() => setQuery("")}
              />
            )
          }
        />
      </View>
      {!found?.cause && (
        <RowList
          {...UNDER_FIELD}
          ref={list}
          data={found?.value ?? CHANNELS}
          renderItem={({ item }) =>
            isPointCode(item) ? (
              <Card flush testID={`found-${item}`} className="px-3.5 py-1.5">
                <PointRow code={item} />
              </Card>
            ) : (
              <ChannelRow
                channel={item}
                current={item === current}
                testID={`channel-${item}`}
                onPress={onOpen}
              />
            )
          }
          ListEmptyComponent={
            <BlankSlate
              icon={SearchX}
              title={t("reference.search.none")}
              text={t("reference.search.scope", { total: POINTS.length })}
            />
          }
        />
      )}
    </>
  );
}
