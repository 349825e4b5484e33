import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { View } from "react-native";
import { PointCell } from "@/components/points/PointCell";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { channelOf } from "@/lib/core/channels/channels";
import { pointOf } from "@/lib/core/channels/points";
import { changingLines } from "@/lib/core/yijing/changingLines";
import { useT } from "@/lib/hooks/useT";
import { HexagramFigure } from "./HexagramFigure";
import type { Comparison } from "./LineComparison";
import { useHexagramName } from "./useHexagramName";

const COLUMNS = [
  { name: "main", field: "point" },
  { name: "additional", field: "partnerPoint" },
] as const;

/** A target hexagram, where it comes from, and the points that lead to it from the channel's own. */
export function TargetCard({
  kind,
  origin,
  channel,
  own,
  target,
}: Comparison & { origin: string }): ReactElement {
  const t = useT();
  const nameOf = useHexagramName();
  const changes = changingLines(channel, own, target);
  return (
    <Card flush rail={channelOf(channel).element} className="gap-1.5 px-3.5 py-2.5" testID={`yijing-${kind}`}>
      <View className="flex-row items-center gap-2.5">
        <HexagramFigure lines={target.lines} width={40} colour="brand" />
        <View className="flex-1">
          <Label variant="title" level={2}>
            {t(`yijing.${kind}`)}
          </Label>
          <Footnote>{`${nameOf(target)} · ${origin}`}</Footnote>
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
      {changes.length === 0 ? (
        <Label colour="inkSoft">{t("yijing.noPoints")}</Label>
      ) : (
        <View className="border-t border-divider pt-1.5">
          <View className="flex-row">
            {COLUMNS.map(({ name }) => (
              <Label key={name} variant="captionStrong" colour="brand" className="w-1/2 pr-1.5">
                {t(`yijing.points.${name}`)}
              </Label>
            ))}
          </View>
          {changes.map((change, row) => (
            <View key={row} className="flex-row">
              {COLUMNS.map(({ name, field }) => (
                <PointCell
                  key={name}
                  code={change[field]}
                  caption={`${t("yijing.line", { line: change.line })} · ${t(`terms.role.${pointOf(change[field]).roles[0]}`)}`}
                  codeTestID={`${kind}-${name}`}
                />
              ))}
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
