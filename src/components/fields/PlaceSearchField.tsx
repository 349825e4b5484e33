import Search from "lucide-react-native/icons/search";
import { useState, type ReactElement } from "react";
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
import { guardSecondTap } from "@/lib/navigation/tapGuard";
import { MAX_QUERY_LENGTH } from "@/lib/places/address";
import { bundledPlaceSearch, prepareCities } from "@/lib/places/placeSearch";
import { townWording } from "@/lib/places/townWording";
import { useSetting } from "@/lib/stores/settings.store";
import type { PlaceResult, PlaceSearch } from "@/types/place";

interface PlaceSearchFieldProps {
  /** By a tap, or by Enter for the first match. The field then empties; the form shows what was taken over. */
  onPick: (place: PlaceResult) => void;
  onQuery?: (query: string) => void;
  onFocus?: () => void;
  autoFocus?: boolean;
  /** The bundled list unless given. */
  source?: PlaceSearch;
}

function TownSearch({ onPick, onQuery, onFocus, autoFocus, source }: PlaceSearchFieldProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { brand } = usePalette();
  const language = useSetting("language");
  const [query, setQuery] = useState("");
  const { status, places } = usePlaceQuery(source ?? bundledPlaceSearch(language), query);
  const isOffline = useIsOffline() && query.trim() !== "";
  const isTooLong = query.length > MAX_QUERY_LENGTH;

  function type(typed: string): void {
    setQuery(typed);
    onQuery?.(typed);
  }

  function pick(place: PlaceResult): void {
    Keyboard.dismiss();
    guardSecondTap();
    setQuery("");
    onPick(place);
  }

  function prepare(): void {
    onFocus?.();
    prepareCities();
  }

  return (
    <View className="gap-2">
      <LabelledInput
        testID="place-search"
        label={t("fields.place.label")}
        placeholder={t("fields.place.placeholder")}
        value={query}
        error={isTooLong ? t("fields.place.tooLong", { limit: MAX_QUERY_LENGTH }) : undefined}
        returnKeyType="search"
        autoFocus={autoFocus}
        onFocus={prepare}
        onChangeText={type}
        onSubmitEditing={() => places.length > 0 && pick(places[0])}
        trailing={
          status === "slow" && <ActivityIndicator color={brand} aria-label={t("fields.place.busy")} />
        }
      />
      {(isOffline || status === "failed") && <Notice colour="caution" text={t("fields.place.offline")} />}
      {status === "found" && places.length === 0 && !isTooLong && (
        <Notice title={t("fields.place.none")} text={t("fields.place.noneHelp")} />
      )}
      {isOffline && places.length > 0 && <GroupHeading minor title={t("fields.place.builtIn")} />}
      {places.map((place, rank) => (
        <MenuRow
          key={rank}
          testID="place-result"
          title={townWording(place)}
          subtitle={[place.country, format.longitude(place.lng), format.zone(place.timezone)].join(" · ")}
          trailing={null}
          onPress={() => pick(place)}
        />
      ))}
      {places.length > 0 && <Footnote>{t("fields.place.credit")}</Footnote>}
    </View>
  );
}

/** Town search with its matches below it, or its lock in the free edition. */
export function PlaceSearchField(props: PlaceSearchFieldProps): ReactElement {
  const t = useT();
  if (!isLocked("places")) return <TownSearch {...props} />;
  return <LockedRow feature="places" testID="locked-search" icon={Search} title={t("fields.place.label")} />;
}
