import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { birthDateRange, paramsOfBirth } from "@/lib/core/input/birth";
import { useT } from "@/lib/hooks/useT";
import { useClock } from "@/lib/moment/clock.store";
import type { SideId } from "@/types/bazi";
import type { BirthData } from "@/types/birth";

/** Opens a new record with an entered date, unless that lies ahead. Once it is saved, this side holds it. */
export function SaveAsRecord({ id, birth }: { id: SideId; birth: BirthData }): ReactElement | null {
  const t = useT();
  const isPast = useClock(({ nowMs }) => birth.date <= birthDateRange(birth.timeZone, nowMs).last);
  if (!isPast) return null;
  return (
    <Chip
      role="button"
      testID={`save-${id}`}
      icon={Plus}
      label={t("bazi.side.save")}
      spoken={t("bazi.side.named", { side: id, text: t("bazi.side.save") })}
      onPress={() =>
        router.navigate({ pathname: "/records/new", params: { ...paramsOfBirth(birth), slot: id } })
      }
    />
  );
}
