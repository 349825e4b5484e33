import type { ReactElement } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { range } from "@/lib/core/arithmetic";
import { changingLines } from "@/lib/core/yijing/changingLines";
import { LINE_COUNT } from "@/lib/core/yijing/hexagrams";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import type { ChannelId } from "@/types/channel";
import type { Hexagram } from "@/types/hexagram";
import { HexagramFigure } from "./HexagramFigure";
import { useHexagramName } from "./useHexagramName";

export interface Comparison {
  kind: "favourable" | "seasonal";
  channel: ChannelId;
  own: Hexagram;
  target: Hexagram;
}

const FIGURE_WIDTH = 72;
const LINE_HEIGHT = 20;
const FROM_THE_TOP = range(LINE_COUNT).map((index) => LINE_COUNT - index);

/** The channel's hexagram beside a target. A band with its point joins each pair of lines that differ. */
export function LineComparison({ kind, channel, own, target }: Comparison): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  const nameOf = useHexagramName();
  const changes = changingLines(channel, own, target);
  const spoken = t("yijing.comparison", {
    own: nameOf(own),
    target: nameOf(target),
    lines: changes.map(({ line }) => line).join(", ") || 0,
  });
  return (
    <View accessible role="img" aria-label={spoken} className="w-full max-w-[340px] gap-1.5 self-center">
      <View className="flex-row items-end justify-between gap-3 pl-7 pr-2">
        <View className="flex-1">
          <Footnote>{labels.name(channel)}</Footnote>
          <Label variant="strong">{nameOf(own)}</Label>
        </View>
        <View className="max-w-[55%]">
          <Footnote className="text-right">{t(`yijing.${kind}`)}</Footnote>
          <Label variant="strong" className="text-right">
            {nameOf(target)}
          </Label>
        </View>
      </View>
      <View>
        {FROM_THE_TOP.map((line) => {
          const change = changes.find((candidate) => candidate.line === line);
          return (
            <View
              key={line}
              className={`flex-row items-center overflow-hidden rounded-tag border-y border-panel ${change ? "bg-wash" : "bg-transparent"}`}
              style={{ height: LINE_HEIGHT }}
            >
              <Label variant="tab" colour="inkSoft" allowFontScaling={false} className="w-7 text-center">
                {line}
              </Label>
              <Label
                variant="tab"
                colour="brand"
                allowFontScaling={false}
                className="flex-1 pr-2 text-center"
              >
                {change && labels.point(change.point)}
              </Label>
            </View>
          );
        })}
        <View className="absolute left-7 right-2 flex-row justify-between">
          <HexagramFigure lines={own.lines} width={FIGURE_WIDTH} lineHeight={LINE_HEIGHT} />
          <HexagramFigure lines={target.lines} width={FIGURE_WIDTH} lineHeight={LINE_HEIGHT} colour="brand" />
        </View>
      </View>
    </View>
  );
}
