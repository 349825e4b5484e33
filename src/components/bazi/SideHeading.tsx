import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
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

interface SideHeadingProps {
  id: SideId;
  side: FilledSide | null;
  /** The other chart's day master, when this one is read against it. */
  borrowedMaster: number | null;
}

/** A longer name is set smaller. It is never cut: two patients may differ only in its end. */
const SHORT_NAME = 11;

/** Whose chart stands below, on the hero's ground. Opens the sheet that fills the side. */
export function SideHeading({ id, side, borrowedMaster }: SideHeadingProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const title = t("bazi.side.title", { side: id });
  const name = side ? sideName(t, format, side) : title;
  const reading =
    side && borrowedMaster !== null ? t("bazi.against.note", { stem: format.stem(borrowedMaster) }) : null;

  function when({ chart }: FilledSide): string[] {
    if (!chart.timed) return [format.date(chart.epochDay, "long")];
    const { epochDay, msOfDay } = chart.moment.clock;
    return [format.date(epochDay, "long"), clockTimeOf(msOfDay)];
  }

  return (
    <Pressable
      role="button"
      testID={`slot-${id}`}
      aria-label={[title, ...(side ? [name, ...when(side)] : []), reading, t("bazi.side.change")]
        .filter(Boolean)
        .join(". ")}
      className="min-h-11 flex-1 gap-0.5 px-2 py-2 active:opacity-70"
      onPress={() => openSideSheet(id, side?.source.kind === "record" ? "record" : "date")}
    >
      <View className="flex-row items-center gap-1">
        <View className="min-w-5 items-center rounded-tag bg-onHero/20 px-1">
          <Label variant="strong" colour="onHero">
            {id}
          </Label>
        </View>
        <Label
          variant={name.length > SHORT_NAME ? "captionStrong" : "strong"}
          colour="onHero"
          className="flex-1"
        >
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
      {reading !== null && (
        <Label
          variant="captionStrong"
          colour="onHero"
          testID="against-note"
          className="self-start rounded-tag bg-scrim/45 px-1.5 py-0.5"
        >
          {reading}
        </Label>
      )}
    </Pressable>
  );
}
