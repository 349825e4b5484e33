import Search from "lucide-react-native/icons/search";
import { memo, useCallback, useMemo, useState, type ReactElement } from "react";
import { ActivityIndicator, Keyboard, View } from "react-native";
import { LockedRow } from "@/components/paywall/LockedRow";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { LabelledInput } from "@/components/ui/LabelledInput";
import { MenuRow } from "@/components/ui/MenuRow";
import { Notice } from "@/components/ui/Notice";
import { useIsOffline } from "@/lib/device/network";
import { isLocked } from "@/lib/edition";
import { useFormat } from "@/lib/hooks/useFormat";
import { usePalette } from "@/lib/hooks/usePalette";
import { usePlaceQuery } from "@/lib/hooks/usePlaceQuery";
import { useT } from "@/lib/hooks/useT";
import { bundledPlaceSearch } from "@/lib/places/placeSearch";
import { useSetting } from "@/lib/stores/settings.store";
import type { PlaceResult, PlaceSearch } from "@/types/place";

interface PlaceSearchFieldProps {
  /** The field then empties; the form shows what was taken over. */
  onPick: (place: PlaceResult) => void;
  onFocus?: () => void;
  autoFocus?: boolean;
  /** The bundled list unless given. */
  source?: PlaceSearch;
}

interface PlaceListProps {
  places: readonly PlaceResult[];
  onPick: (place: PlaceResult) => void;
}

const PlaceList = memo(function PlaceList({ places, onPick }: PlaceListProps): ReactElement {
  const format = useFormat();
  return (
    <>
      {places.map((place, rank) => (
        <MenuRow
          key={rank}
          testID="place-result"
          title={place.region && place.region !== place.name ? `${place.name}, ${place.region}` : place.name}
          subtitle={[place.country, format.longitude(place.lng), format.zone(place.timezone)].join(" · ")}
          trailing={null}
          onPress={() => onPick(place)}
        />
      ))}
    </>
  );
});

function TownSearch({ onPick, onFocus, autoFocus, source }: PlaceSearchFieldProps): ReactElement {
  const t = useT();
  const { brand } = usePalette();
  const language = useSetting("language");
  const towns = useMemo(() => source ?? bundledPlaceSearch(language), [source, language]);
  const [query, setQuery] = useState("");
  const { status, places } = usePlaceQuery(towns, query);
  const isOffline = useIsOffline() && query.trim() !== "";

  const pick = useCallback(
    (place: PlaceResult) => {
      Keyboard.dismiss();
      setQuery("");
      onPick(place);
    },
    [onPick],
  );

  function prepare(): void {
    onFocus?.();
    // Opens the list while the keyboard slides in. A failure shows with the first real query.
    towns.search("").catch(() => undefined);
  }

  return (
    <View className="gap-2">
      <LabelledInput
        testID="place-search"
        label={t("fields.place.label")}
        placeholder={t("fields.place.placeholder")}
        value={query}
        returnKeyType="search"
        autoFocus={autoFocus}
        onFocus={prepare}
        onChangeText={setQuery}
        trailing={
          status === "slow" && <ActivityIndicator color={brand} aria-label={t("fields.place.busy")} />
        }
      />
      {(isOffline || status === "failed") && <Notice colour="caution" text={t("fields.place.offline")} />}
      {status === "found" && places.length === 0 && (
        <Notice title={t("fields.place.none")} text={t("fields.place.noneHelp")} />
      )}
      {isOffline && places.length > 0 && <GroupHeading minor title={t("fields.place.builtIn")} />}
      <PlaceList places={places} onPick={pick} />
      {places.length > 0 && <Footnote>{t("fields.place.credit")}</Footnote>}
    </View>
  );
}

/** Town search with its matches below it, or its lock in the free edition. */
export const PlaceSearchField = memo(function PlaceSearchField(props: PlaceSearchFieldProps): ReactElement {
  const t = useT();
  if (!isLocked("places")) return <TownSearch {...props} />;
  return <LockedRow feature="places" testID="locked-search" icon={Search} title={t("fields.place.label")} />;
});
