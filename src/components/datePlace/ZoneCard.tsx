import MapPin from "lucide-react-native/icons/map-pin";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { IconTile } from "@/components/ui/IconTile";
import { Label } from "@/components/ui/Label";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";

interface ZoneCardProps {
  name?: string | null;
  timeZone: string;
  /** Otherwise the zone follows the device. */
  isChosen: boolean;
  onReturn: () => void;
}

/** Whose clock the date and time are read by. */
export function ZoneCard({ name, timeZone, isChosen, onReturn }: ZoneCardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <View testID="zone-card" className="gap-2.5 rounded-card bg-canvas p-3">
      <View aria-live="polite" className="flex-row items-center gap-3">
        <IconTile icon={isChosen ? MapPin : Smartphone} />
        <View className="flex-1">
          <Label variant="strong">
            {name ?? t(isChosen ? "datePlace.zone.chosen" : "datePlace.zone.device")}
          </Label>
          <Footnote>{format.zone(timeZone)}</Footnote>
        </View>
      </View>
      {isChosen && (
        <Button
          testID="use-device-zone"
          variant="outline"
          label={t("datePlace.zone.back")}
          onPress={onReturn}
        />
      )}
    </View>
  );
}
