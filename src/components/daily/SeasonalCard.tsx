import type { ReactElement } from "react";
import { View } from "react-native";
import { Label } from "@/components/ui/Label";
import { pointOf } from "@/lib/core/channels/points";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { CardProps } from "./cardProps";
import { OpenPointCard } from "./OpenPointCard";
import { PointCell } from "@/components/points/PointCell";

export function SeasonalCard({ results: { seasonal }, clock }: CardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const labels = useChannelLabel();
  const { season, rank, nextRank, firstTerm, endTerm } = seasonal.rule;
  const until = clock.at(seasonal.window.endMs);
  return (
    <OpenPointCard
      group="seasonal"
      until={until}
      working={t("daily.rules.nanJing74", {
        from: format.solarTerm(firstTerm),
        to: format.solarTerm(endTerm),
      })}
      next={t("daily.next", { what: t(`daily.rankPoints.${nextRank}`), time: until })}
    >
      <Label variant="strong">{`${t(`daily.seasons.${season}`)} · ${t(`daily.rankPoints.${rank}`)}`}</Label>
      <View className="flex-row flex-wrap">
        {seasonal.points.map(({ code }, index) => (
          <PointCell
            key={index}
            code={code}
            caption={labels.name(pointOf(code).channelId)}
            codeTestID={index === 0 ? "open-seasonal" : undefined}
          />
        ))}
      </View>
    </OpenPointCard>
  );
}
