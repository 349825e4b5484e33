import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import Link from "lucide-react-native/icons/link";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Label } from "@/components/ui/Label";
import { useT } from "@/lib/hooks/useT";
import { fillSide } from "@/lib/stores/chartSides.store";
import type { SideId } from "@/types/bazi";
import { openSideSheet } from "./sideActions";

export function EmptySide({ id }: { id: SideId }): ReactElement {
  const t = useT();
  const ways = [
    {
      way: "record",
      label: t("bazi.side.record"),
      icon: UserRound,
      onPress: () => openSideSheet(id, "record"),
    },
    { way: "date", label: t("bazi.side.date"), icon: CalendarDays, onPress: () => openSideSheet(id, "date") },
    { way: "now", label: t("common.now"), icon: Clock, onPress: () => fillSide(id, { kind: "now" }) },
    { way: "daily", label: t("bazi.side.daily"), icon: Link, onPress: () => fillSide(id, { kind: "daily" }) },
  ];
  return (
    <View className="gap-2 px-2 py-4">
      <Label colour="inkSoft" className="pb-1 text-center">
        {t("bazi.side.empty")}
      </Label>
      {ways.map(({ way, ...button }) => (
        <Button
          key={way}
          variant="outline"
          testID={`fill-${id}-${way}`}
          spoken={t("bazi.side.named", { side: id, text: button.label })}
          {...button}
        />
      ))}
    </View>
  );
}
