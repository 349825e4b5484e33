import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BlankSlate } from "@/components/ui/BlankSlate";
import { Button } from "@/components/ui/Button";
import { prepareSearch } from "@/lib/core/input/searchBirths";
import { useRecordSearch } from "@/lib/hooks/useRecordSearch";
import { useT } from "@/lib/hooks/useT";
import { useBirths } from "@/lib/stores/births.store";
import type { BirthRecord } from "@/types/birth";
import { OnceLoaded } from "./OnceLoaded";
import { RecordRow } from "./RecordRow";
import { COLUMN } from "./ScreenFrame";
import { SearchList } from "./SearchList";

interface RecordPickerProps {
  /** The record in use, which is marked. */
  currentId?: string;
  /** Without it, a row opens its record's form. */
  onPick?: (record: BirthRecord) => void;
}

const idOf = (record: BirthRecord): string => record.id;

function Records({ currentId, onPick }: RecordPickerProps): ReactElement {
  const t = useT();
  const records = useBirths(({ value }) => value);
  const { query, setQuery, found } = useRecordSearch(records);
  const add = (
    <Button
      icon={Plus}
      iconOnly={records.length > 0}
      testID="add-record"
      label={t("records.add")}
      onPress={() => router.navigate("/records/new")}
    />
  );
  if (records.length === 0) {
    return (
      <View style={COLUMN}>
        <BlankSlate icon={UserRound} title={t("records.empty.title")} text={t("records.empty.text")}>
          {add}
        </BlankSlate>
      </View>
    );
  }
  return (
    <SearchList
      label={t("records.search")}
      query={query}
      onQuery={setQuery}
      onFocus={() => prepareSearch(records)}
      trailing={add}
      emptyText={t("records.noMatch")}
      data={found}
      keyExtractor={idOf}
      renderItem={({ item }) => <RecordRow record={item} isCurrent={item.id === currentId} onPick={onPick} />}
    />
  );
}

/** The birth records, newest first, under a search field. It fills a screen or sheet that does not scroll. */
export function RecordPicker(props: RecordPickerProps): ReactElement {
  return (
    <OnceLoaded>
      <Records {...props} />
    </OnceLoaded>
  );
}
