import ChevronDown from "lucide-react-native/icons/chevron-down";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { SideId } from "@/types/bazi";
import { openSideSheet } from "./sideActions";
import type { FilledSide } from "./useFilledSide";
import { sideName } from "./wording";

/** Whose chart stands below, on the hero's ground. Opens the sheet that fills the side. */
export const SideHeading = memo(function SideHeading({
  id,
  side,
}: {
  id: SideId;
  side: FilledSide | null;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const chart = t("bazi.side.title", { side: id });
  const name = side ? sideName(t, side) : chart;

  function when({ chart }: FilledSide): string[] {
    if (!chart.timed) return [format.date(chart.epochDay, "long")];
    const { epochDay, msOfDay } = chart.moment.clock;
    return [format.date(epochDay, "long"), clockTimeOf(msOfDay)];
  }

  return (
    <Pressable
      role="button"
      testID={`slot-${id}`}
      aria-label={[chart, ...(side ? [name, ...when(side)] : []), t("bazi.side.change")].join(". ")}
      className="min-h-11 flex-1 gap-0.5 px-2 py-2 active:opacity-70"
      onPress={() => openSideSheet(id, side?.source.kind === "record" ? "record" : "date")}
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
      {side && (
        <View className="flex-row flex-wrap gap-x-1.5">
          {when(side).map((part, index) => (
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
