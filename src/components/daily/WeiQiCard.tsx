import type { ReactElement } from "react";
import { View } from "react-native";
import { Label } from "@/components/ui/Label";
import type { WeiQiRule } from "@/lib/core/methods/weiQi";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import type { CardProps } from "./cardProps";
import { OpenPointCard } from "./OpenPointCard";

export function WeiQiCard({ results: { weiQi }, clock }: CardProps): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  const stationName = ({ station }: WeiQiRule): string =>
    t(station === "yin" ? "daily.yinDivision" : `terms.division.${station}`);
  const { mark, channels } = weiQi.rule;
  return (
    <OpenPointCard
      group="weiQi"
      until={clock.at(weiQi.window.endMs)}
      working={t("daily.rules.waterClock", { mark })}
      next={t("daily.next", {
        what: stationName(weiQi.next.rule),
        time: clock.at(weiQi.next.window.startMs),
      })}
    >
      <View>
        <Label variant="figure">{stationName(weiQi.rule)}</Label>
        <Label colour="inkSoft">
          {channels.map((channel) => `${labels.name(channel)} (${labels.abbr(channel)})`).join(" · ")}
        </Label>
      </View>
    </OpenPointCard>
  );
}
