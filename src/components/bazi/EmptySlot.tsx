import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Label } from "@/components/ui/Label";
import { useT } from "@/lib/hooks/useT";
import { fillSlot } from "@/lib/stores/slots.store";
import type { SlotId } from "@/types/bazi";
import { openSlotSheet } from "./slotActions";

export function EmptySlot({ id }: { id: SlotId }): ReactElement {
  const t = useT();
  const ways = [
    {
      way: "record",
      label: t("bazi.slot.record"),
      icon: UserRound,
      onPress: () => openSlotSheet(id, "record"),
    },
    { way: "date", label: t("bazi.slot.date"), icon: CalendarDays, onPress: () => openSlotSheet(id, "date") },
    { way: "now", label: t("common.now"), icon: Clock, onPress: () => fillSlot(id, { kind: "now" }) },
  ];
  return (
    <View className="gap-2 px-2 py-4">
      <Label colour="inkSoft" className="pb-1 text-center">
        {t("bazi.slot.empty")}
      </Label>
      {ways.map(({ way, ...button }) => (
        <Button
          key={way}
          variant="outline"
          testID={`fill-${id}-${way}`}
          spoken={t("bazi.slot.named", { slot: id, text: button.label })}
          {...button}
        />
      ))}
    </View>
  );
}
