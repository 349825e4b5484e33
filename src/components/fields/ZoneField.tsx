import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { MenuRow } from "@/components/ui/MenuRow";
import { offsetName } from "@/lib/core/calendar/zones";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { Moment } from "@/types/calendar";
import { SearchPage } from "./SearchPage";
import { ZoneSearch } from "./ZoneSearch";

interface ZoneFieldProps {
  timeZone: string;
  onChange: (timeZone: string) => void;
  /** The moment being entered, whose offset is shown. */
  moment?: Moment;
}

/** Shows a time zone, and when tapped finds another by town, country or offset. */
export function ZoneField({ timeZone, onChange, moment }: ZoneFieldProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const [searching, setSearching] = useState(false);

  function choose(chosen: string): void {
    setSearching(false);
    onChange(chosen);
  }

  function describe({ offsetMs, summerTime }: Moment): string {
    const offset = offsetName(offsetMs);
    if (offset === timeZone) return t("records.zone.fixed");
    return t(summerTime ? "records.zone.summerThen" : "records.zone.offsetThen", { offset });
  }

  return (
    <View className="gap-1">
      <Label variant="captionStrong">{t("records.zone.label")}</Label>
      <MenuRow
        testID="zone"
        title={format.zone(timeZone)}
        subtitle={moment && describe(moment)}
        accessibilityHint={t("records.zone.hint")}
        onPress={() => setSearching(true)}
      />
      <Footnote aria-hidden>{t("records.zone.hint")}</Footnote>
      {searching && (
        <SearchPage title={t("records.zone.label")} onClose={() => setSearching(false)}>
          <ZoneSearch onPick={choose} />
        </SearchPage>
      )}
    </View>
  );
}
