import { useEffect, useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { Label } from "@/components/ui/Label";
import { LabelledInput } from "@/components/ui/LabelledInput";
import { MenuRow } from "@/components/ui/MenuRow";
import { parseOffset } from "@/lib/core/input/offset";
import { useFormat } from "@/lib/hooks/useFormat";
import { usePalette } from "@/lib/hooks/usePalette";
import { usePlaceQuery } from "@/lib/hooks/usePlaceQuery";
import { useT } from "@/lib/hooks/useT";
import { dotted } from "@/lib/i18n/dotted";
import { MAX_QUERY_LENGTH } from "@/lib/places/address";
import { bundledZoneSearch, prepareCities } from "@/lib/places/placeSearch";
import { useSetting } from "@/lib/stores/settings.store";

/** A field, and the zones that its text can mean. In both editions: a match gives a zone, never a longitude. */
export function ZoneSearch({ onPick }: { onPick: (timeZone: string) => void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { brand } = usePalette();
  const language = useSetting("language");
  const [query, setQuery] = useState("");
  const offset = parseOffset(query);
  const { status, places } = usePlaceQuery(bundledZoneSearch(language), offset ? "" : query);

  useEffect(() => prepareCities(), []);

  function explain(): string | undefined {
    if (offset?.cause) return t(`records.zone.error.${offset.cause}`);
    if (status === "failed") return t("fields.place.offline");
    return status === "found" && places.length === 0 ? t("records.zone.error.noMatch") : undefined;
  }

  const message = explain();
  const rows = offset?.value
    ? offset.value.map((timeZone) => ({ timeZone, title: timeZone, subtitle: t("records.zone.fixed") }))
    : places.map(({ timeZone, name, country }) => ({
        timeZone,
        title: name,
        subtitle: dotted(country, format.zone(timeZone)),
      }));
  return (
    <>
      <LabelledInput
        testID="zone-search"
        autoFocus
        label={t("records.zone.search")}
        hint={t("records.zone.examples")}
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        onChangeText={setQuery}
        trailing={
          status === "slow" && <ActivityIndicator color={brand} aria-label={t("fields.place.busy")} />
        }
      />
      {message !== undefined && <Label role="status">{message}</Label>}
      {rows.map(({ timeZone, ...row }, rank) => (
        <MenuRow key={rank} {...row} testID="zone-result" trailing={null} onPress={() => onPick(timeZone)} />
      ))}
    </>
  );
}
