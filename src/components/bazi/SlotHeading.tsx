import ChevronDown from "lucide-react-native/icons/chevron-down";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { SlotId } from "@/types/bazi";
import { openSlotSheet } from "./slotActions";
import type { FilledSlot } from "./useFilledSlot";
import { slotName } from "./wording";

/** Whose chart stands below, on the hero's ground. Opens the sheet that fills the slot. */
export const SlotHeading = memo(function SlotHeading({
  id,
  slot,
}: {
  id: SlotId;
  slot: FilledSlot | null;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const chart = t("bazi.slot.title", { slot: id });
  const name = slot ? slotName(t, slot) : chart;

  function when({ casting }: FilledSlot): string[] {
    if (!casting.timed) return [format.date(casting.epochDay, "long")];
    const { epochDay, msOfDay } = casting.moment.clock;
    return [format.date(epochDay, "long"), clockTimeOf(msOfDay)];
  }

  return (
    <Pressable
      role="button"
      testID={`slot-${id}`}
      aria-label={[chart, ...(slot ? [name, ...when(slot)] : []), t("bazi.slot.change")].join(". ")}
      className="min-h-11 flex-1 gap-0.5 px-2 py-2 active:opacity-70"
      onPress={() => openSlotSheet(id, slot?.source.kind === "record" ? "record" : "date")}
    >
      <View className="flex-row items-center gap-1.5">
        <View className="min-w-5 items-center rounded-tag bg-onHero/20 px-1">
          <Label variant="strong" colour="onHero">
            {id}
          </Label>
        </View>
        <Label variant="strong" colour="onHero" numberOfLines={1} className="flex-1">
          {name}
        </Label>
        <Glyph icon={ChevronDown} colour="onHero" size="small" />
      </View>
      {slot && (
        <View className="flex-row flex-wrap gap-x-1.5">
          {when(slot).map((part, index) => (
            <Label
              key={index}
              variant={index === 0 ? "caption" : "captionStrong"}
              colour="onHero"
              className="shrink"
            >
              {part}
            </Label>
          ))}
        </View>
      )}
    </Pressable>
  );
});
