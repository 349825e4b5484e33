import MapPin from "lucide-react-native/icons/map-pin";
import Smartphone from "lucide-react-native/icons/smartphone";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { IconTile } from "@/components/ui/IconTile";
import { Label } from "@/components/ui/Label";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { PlaceDraft } from "./draft";

interface ZoneCardProps {
  place: PlaceDraft;
  timeZone: string;
  onReturn: (place: PlaceDraft) => void;
}

/** Whose clock the date and time are read by. */
export const ZoneCard = memo(function ZoneCard({ place, timeZone, onReturn }: ZoneCardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const isChosen = place.timeZone !== null;
  return (
    <View testID="zone-card" className="gap-2.5 rounded-card bg-canvas p-3">
      <View aria-live="polite" className="flex-row items-center gap-3">
        <IconTile icon={isChosen ? MapPin : Smartphone} />
        <View className="flex-1">
          <Label variant="strong">
            {place.placeName ?? t(isChosen ? "datePlace.zone.chosen" : "datePlace.zone.device")}
          </Label>
          <Footnote>{format.zone(timeZone)}</Footnote>
        </View>
      </View>
      {isChosen && (
        <Button
          testID="use-device-zone"
          variant="outline"
          label={t("datePlace.zone.back")}
          onPress={() => onReturn(place)}
        />
      )}
    </View>
  );
});
