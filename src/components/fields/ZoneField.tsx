import Globe from "lucide-react-native/icons/globe";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Label } from "@/components/ui/Label";
import { LabelledInput } from "@/components/ui/LabelledInput";
import { MenuRow } from "@/components/ui/MenuRow";
import { offsetName } from "@/lib/core/calendar/zones";
import { useFormat } from "@/lib/hooks/useFormat";
import type { Moment } from "@/types/calendar";
import { ZoneMatches } from "./ZoneMatches";

interface ZoneFieldProps {
  timeZone: string;
  query: string;
  onQuery: (query: string) => void;
  onPick: (timeZone: string) => void;
  /** The moment being entered, whose offset is shown. */
  moment?: Moment;
  /** The form was sent: a search that is still open is a fault. */
  submitted?: boolean;
}

/** Shows a time zone, and when tapped finds another by city, country or offset. */
export function ZoneField({
  timeZone,
  query,
  onQuery,
  onPick,
  moment,
  submitted,
}: ZoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [searching, setSearching] = useState(false);

  function choose(chosen: string): void {
    setSearching(false);
    onPick(chosen);
  }

  function describe({ offsetMs, summerTime }: Moment): string {
    const offset = offsetName(offsetMs);
    if (offset === timeZone) return t("records.zone.fixed");
    return t(summerTime ? "records.zone.summerThen" : "records.zone.offsetThen", { offset });
  }

  if (!searching) {
    return (
      <View className="gap-1">
        <Label variant="captionStrong">{t("records.zone.label")}</Label>
        <MenuRow
          testID="zone"
          icon={Globe}
          title={format.zone(timeZone)}
          subtitle={moment && describe(moment)}
          trailing={
            <Label variant="captionStrong" tone="brand">
              {t("records.zone.change")}
            </Label>
          }
          onPress={() => setSearching(true)}
        />
      </View>
    );
  }

  return (
    <View className="gap-2">
      <LabelledInput
        testID="zone-search"
        autoFocus
        label={t("records.zone.label")}
        hint={t("records.zone.hint")}
        error={submitted && query.trim() !== "" ? t("records.zone.unchosen") : null}
        value={query}
        maxLength={80}
        enterKeyHint="search"
        onChangeText={onQuery}
        trailing={
          <Button
            variant="outline"
            icon={X}
            iconOnly
            label={t("records.zone.keep", { zone: format.zone(timeZone) })}
            onPress={() => choose(timeZone)}
          />
        }
      />
      <ZoneMatches query={query} onPick={choose} />
    </View>
  );
}
