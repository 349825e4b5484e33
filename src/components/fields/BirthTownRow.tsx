import MapPin from "lucide-react-native/icons/map-pin";
import Search from "lucide-react-native/icons/search";
import { useState, type ReactElement } from "react";
import { LockedRow } from "@/components/paywall/LockedRow";
import { MenuRow } from "@/components/ui/MenuRow";
import { isLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import type { PlaceResult } from "@/types/place";
import { PlaceSearchField } from "./PlaceSearchField";
import { SearchPage } from "./SearchPage";

interface BirthTownRowProps {
  /** Of the town that the zone and the longitude came from. */
  townName?: string | null;
  onPick: (place: PlaceResult) => void;
}

/** Names the chosen town and opens town search, or its lock in the free edition. */
export function BirthTownRow({ townName, onPick }: BirthTownRowProps): ReactElement {
  const t = useT();
  const [searching, setSearching] = useState(false);
  const row = {
    title: townName ?? t("fields.place.label"),
    subtitle: t(townName ? "bazi.form.townGives" : "upgrade.features.places.text"),
    testID: "birth-town",
  };
  if (isLocked("places")) return <LockedRow feature="places" {...row} />;

  function choose(place: PlaceResult): void {
    setSearching(false);
    onPick(place);
  }

  return (
    <>
      <MenuRow
        {...row}
        icon={townName ? MapPin : Search}
        trailing={null}
        onPress={() => setSearching(true)}
      />
      {searching && (
        <SearchPage title={t("records.form.where")} onClose={() => setSearching(false)}>
          <PlaceSearchField autoFocus onPick={choose} />
        </SearchPage>
      )}
    </>
  );
}
