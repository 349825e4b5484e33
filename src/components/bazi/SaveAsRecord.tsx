import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, type ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { epochDayOf } from "@/lib/core/calendar/civil";
import { epochDayAt } from "@/lib/core/calendar/zones";
import { useT } from "@/lib/hooks/useT";
import { useBirths } from "@/lib/stores/births.store";
import { useClock } from "@/lib/moment/clock.store";
import { fillSlot } from "@/lib/stores/slots.store";
import type { SlotId } from "@/types/bazi";
import type { BirthData } from "@/types/birth";

const FIELDS = ["date", "time", "longitude", "timeZone", "secondOccurrence"] as const;

/** Opens a new record with an entered date, unless that lies ahead. Once it is saved, the slot follows it. */
export function SaveAsRecord({ id, birth }: { id: SlotId; birth: BirthData }): ReactElement | null {
  const t = useT();
  const isPast = useClock(({ nowMs }) => epochDayOf(birth.date) <= epochDayAt(birth.timeZone, nowMs));

  useEffect(
    () =>
      useBirths.subscribe(({ value }, before) => {
        const added = before.loaded && value.length === before.value.length + 1 ? value.at(-1) : undefined;
        if (added && FIELDS.every((field) => added[field] === birth[field])) {
          fillSlot(id, { kind: "record", id: added.id });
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
      label={t("bazi.slot.save")}
      spoken={t("bazi.slot.named", { slot: id, text: t("bazi.slot.save") })}
      onPress={() => router.navigate({ pathname: "/records/new", params })}
    />
  );
}
