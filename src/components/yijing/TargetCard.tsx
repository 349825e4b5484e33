import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { PointRow } from "@/components/points/PointRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { channelOf } from "@/lib/core/channels/channels";
import { changingLines } from "@/lib/core/yijing/changingLines";
import { useT } from "@/lib/hooks/useT";
import type { ChannelId } from "@/types/channel";
import type { Hexagram } from "@/types/hexagram";
import { LineComparison } from "./LineComparison";

interface TargetCardProps {
  kind: "favourable" | "seasonal";
  /** Says where the target comes from. */
  origin: string;
  channel: ChannelId;
  own: Hexagram;
  target: Hexagram;
}

const POINT_LISTS = [
  { name: "main", field: "point" },
  { name: "additional", field: "partnerPoint" },
] as const;

/** A target hexagram, and the points that lead to it from the channel's own. */
export const TargetCard = memo(function TargetCard({ kind, origin, ...pair }: TargetCardProps): ReactElement {
  const t = useT();
  const changes = changingLines(pair.channel, pair.own, pair.target);
  return (
    <Card rail={channelOf(pair.channel).element} testID={`yijing-${kind}`}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <GroupHeading title={t(`yijing.${kind}`)} />
          <Footnote>{origin}</Footnote>
        </View>
        {kind === "favourable" && (
          <Button
            variant="outline"
            icon={Pencil}
            iconOnly
            label={t("yijing.chooseFavourable")}
            onPress={() => router.navigate("/hexagram")}
          />
        )}
      </View>
      <LineComparison {...pair} changes={changes} />
      {changes.length === 0 ? (
        <Label colour="inkSoft">{t("yijing.noPoints")}</Label>
      ) : (
        POINT_LISTS.map(({ name, field }) => (
          <View key={name} className="gap-1.5">
            <GroupHeading minor title={t(`yijing.points.${name}`)} />
            {changes.map((change, index) => (
              <PointRow
                key={index}
                code={change[field]}
                tag={t("yijing.line", { line: change.line })}
                tagColour={name === "main" ? "brand" : "inkSoft"}
                codeTestID={`${kind}-${name}`}
              />
            ))}
          </View>
        ))
      )}
    </Card>
  );
});
