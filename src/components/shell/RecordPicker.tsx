import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import UserRound from "lucide-react-native/icons/user-round";
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { BlankSlate } from "@/components/ui/BlankSlate";
import { Button } from "@/components/ui/Button";
import { MenuRow } from "@/components/ui/MenuRow";
import { epochDayOf } from "@/lib/core/calendar/civil";
import { searchBirths } from "@/lib/core/input/searchBirths";
import { useFormat } from "@/lib/hooks/useFormat";
import { usePalette } from "@/lib/hooks/usePalette";
import { useT } from "@/lib/hooks/useT";
import { useBirths } from "@/lib/stores/births.store";
import type { BirthRecord } from "@/types/birth";
import { COLUMN } from "./ScreenFrame";
import { SearchList } from "./SearchList";

interface RecordPickerProps {
  /** The record in use, which is marked. */
  currentId?: string;
  onPick: (record: BirthRecord) => void;
}

const idOf = (record: BirthRecord): string => record.id;

const RecordRow = memo(function RecordRow({
  record,
  onPick,
}: RecordPickerProps & { record: BirthRecord }): ReactElement {
  const t = useT();
  const format = useFormat();
  const time = record.time ?? t("records.timeUnknown");
  return (
    <MenuRow
      testID="record-row"
      icon={UserRound}
      title={record.label}
      subtitle={[format.date(epochDayOf(record.date), "long"), time, format.zone(record.timeZone)].join(
        " · ",
      )}
      onPress={() => onPick(record)}
    />
  );
});

/** The birth records, newest first, under a search field. It fills a screen or sheet that does not scroll. */
export function RecordPicker({ onPick }: RecordPickerProps): ReactElement {
  const t = useT();
  const { brand } = usePalette();
  const records = useBirths(({ value }) => value);
  const loaded = useBirths((state) => state.loaded);
  const [query, setQuery] = useState("");
  const sought = useDeferredValue(query);
  const found = useMemo(() => searchBirths(records, sought), [records, sought]);
  const renderRow = useCallback(
    ({ item }: { item: BirthRecord }) => <RecordRow record={item} onPick={onPick} />,
    [onPick],
  );

  if (!loaded) return <ActivityIndicator className="p-8" color={brand} aria-label={t("records.loading")} />;
  if (records.length === 0) {
    return (
      <View style={COLUMN}>
        <BlankSlate icon={UserRound} title={t("records.empty.title")} text={t("records.empty.text")}>
          <Button
            icon={Plus}
            testID="add-record"
            label={t("records.add")}
            onPress={() => router.navigate("/records/new")}
          />
        </BlankSlate>
      </View>
    );
  }
  return (
    <SearchList
      label={t("records.search")}
      query={query}
      onQuery={setQuery}
      emptyText={t("records.noMatch")}
      data={found}
      keyExtractor={idOf}
      renderItem={renderRow}
    />
  );
}
