import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, type ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { epochDayOf } from "@/lib/core/calendar/civil";
import { epochDayAt } from "@/lib/core/calendar/zones";
import { useT } from "@/lib/hooks/useT";
import { useBirths } from "@/lib/stores/births.store";
import { useClock } from "@/lib/moment/clock.store";
import { fillSide } from "@/lib/stores/chartSides.store";
import type { SideId } from "@/types/bazi";
import type { BirthData } from "@/types/birth";

const FIELDS = ["date", "time", "longitude", "timeZone", "secondOccurrence"] as const;

/** Opens a new record with an entered date, unless that lies ahead. Once it is saved, the side follows it. */
export function SaveAsRecord({ id, birth }: { id: SideId; birth: BirthData }): ReactElement | null {
  const t = useT();
  const isPast = useClock(({ nowMs }) => epochDayOf(birth.date) <= epochDayAt(birth.timeZone, nowMs));

  useEffect(
    () =>
      useBirths.subscribe(({ value }, before) => {
        const added = before.loaded && value.length === before.value.length + 1 ? value.at(-1) : undefined;
        if (added && FIELDS.every((field) => added[field] === birth[field])) {
          fillSide(id, { kind: "record", id: added.id });
        }
      }),
    [id, birth],
  );

  if (!isPast) return null;
  const params = Object.fromEntries(FIELDS.map((field) => [field, String(birth[field] ?? "")]));
  return (
    <Chip
      role="button"
      testID={`save-${id}`}
      icon={Plus}
      label={t("bazi.side.save")}
      spoken={t("bazi.side.named", { side: id, text: t("bazi.side.save") })}
      onPress={() => router.navigate({ pathname: "/records/new", params })}
    />
  );
}
