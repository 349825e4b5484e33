import type { ReactElement, Ref } from "react";
import { Pressable, View } from "react-native";
import { Label } from "@/components/ui/Label";
import { isEnding, mainPoints } from "@/lib/core/methods/glance";
import type { PointCode } from "@/types/channel";
import { PointMention } from "../PointMention";
import { useReckoning } from "../Reckoning";
import { useTextWidth } from "../useTextWidth";
import { nextText } from "../wording";
import type { Line } from "./useLines";

export const LINE =
  "min-h-11 flex-row flex-wrap content-center items-center gap-x-1.5 border-t border-divider px-3 py-1 active:opacity-70";

const MAX_SCALE = 1.3;
/** Where large text leaves no room for both, the points move under the method. */
const [METHOD_WIDTH, POINTS_WIDTH] = [102, 136];

interface GlanceLineProps {
  line: Line;
  /** The points that more than one method gives. */
  shared: readonly PointCode[];
  onPress: () => void;
  ref?: Ref<View>;
}

/** One method: its name and until when, beside its points or, if it is closed, its next one. */
export function GlanceLine({
  line: { method, points, booked },
  shared,
  onPress,
  ref,
}: GlanceLineProps): ReactElement {
  const reckoning = useReckoning();
  const { t, clock, moment, results } = reckoning;
  const textWidth = useTextWidth(MAX_SCALE);
  const result = results[method];
  const isOpen = points.length > 0;
  const main = mainPoints(points);
  return (
    <Pressable
      ref={ref}
      role="button"
      testID={`glance-${method}`}
      className={`${LINE} ${booked.length > 0 ? "bg-wash" : "bg-panel"}`}
      onPress={onPress}
    >
      <Label
        variant="caption"
        colour="inkSoft"
        style={{ minWidth: textWidth(METHOD_WIDTH) }}
        maxFontSizeMultiplier={MAX_SCALE}
      >
        <Label
          variant="captionStrong"
          colour={isOpen ? "brand" : "inkSoft"}
          maxFontSizeMultiplier={MAX_SCALE}
        >
          {t(`daily.methods.${method}`)}
        </Label>
        {`\n${isOpen ? t("daily.until", { time: clock.at(result.window.endMs) }) : t("daily.closed")}`}
      </Label>
      <View className="flex-1 flex-row flex-wrap gap-x-2" style={{ minWidth: textWidth(POINTS_WIDTH) }}>
        {points.map((point, index) => (
          <PointMention
            key={index}
            point={point}
            large={main.includes(point)}
            named={main.includes(point)}
            mark={booked.includes(point.code) ? "booked" : shared.includes(point.code) ? "shared" : undefined}
          />
        ))}
        {booked.length > 0 && (
          <Label variant="captionStrong" colour="brand" className="w-full" testID={`booked-${method}`}>
            {t("daily.glance.booked", { points: booked.map(reckoning.labels.point).join(", ") })}
          </Label>
        )}
        {(!isOpen || isEnding(result.window, moment.instantMs)) && (
          <Label variant="caption" colour={isOpen ? "caution" : "inkSoft"} className="w-full">
            {nextText(reckoning, clock, isOpen ? { upcoming: result.upcoming } : result)}
          </Label>
        )}
      </View>
    </Pressable>
  );
}
