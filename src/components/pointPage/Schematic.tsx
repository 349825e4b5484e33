import type { ReactElement } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { figureOf } from "@/lib/core/anatomy/figure";
import { locationOf } from "@/lib/core/anatomy/locations";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { PointCode } from "@/types/channel";
import { Drawing, LANDMARK_LETTERS } from "./Drawing";

/** A point's drawing with its view, sides and key. These are ordinary text, so that they wrap and grow. */
export function Schematic({ code }: { code: PointCode }): ReactElement {
  const t = useT();
  const format = useFormat();
  const labels = useChannelLabel();
  const figure = figureOf(code);
  const { measure } = locationOf(code);
  const distance = measure && t("point.cun", { count: measure.cun, figure: format.decimal(measure.cun, 1) });
  const view = t(`point.view.${figure.view}`);
  const [left, right] = figure.sides.map((side) => t(`point.side.${side}`));
  return (
    <View testID="point-schematic" className="w-full max-w-[420px] gap-1.5 self-center">
      <Label variant="captionStrong" colour="inkSoft">{`${t("point.schematic")} · ${view}`}</Label>
      <View className="overflow-hidden rounded-small border border-divider">
        <View
          accessible
          role="img"
          aria-label={t("point.figure", { point: labels.point(code), view })}
          className="aspect-square w-full"
        >
          <Drawing code={code} figure={figure} distance={distance} nameOf={labels.point} />
        </View>
        <View className="flex-row gap-2 bg-canvas px-2 py-1">
          <Footnote className="flex-1">{`←\u00a0${left}`}</Footnote>
          <Footnote className="flex-1 text-right">{`${right}\u00a0→`}</Footnote>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-0.5">
        {figure.landmarks.map(({ id }, index) => (
          <Label key={id} variant="caption" className="max-w-full">
            <Label variant="captionStrong">{LANDMARK_LETTERS[index]}</Label>
            {`\u00a0\u00a0${t(`point.landmark.${id}`)}`}
          </Label>
        ))}
      </View>
    </View>
  );
}
