import type { ReactElement } from "react";
import { View } from "react-native";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { CardProps } from "./cardProps";
import { PointCell } from "@/components/points/PointCell";
import { SlotCard } from "./SlotCard";

/** The points to reduce and to tonify. */
const FULL_ROWS = 2;

export function NaZiCard({ results: { naZi }, clock }: CardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const labels = useChannelLabel();
  const { branch, channel, previousChannel } = naZi.rule;
  const working = t("daily.rules.branchHour", {
    branch: format.branch(branch),
    channel: labels.name(channel),
    previous: labels.name(previousChannel),
  });
  return (
    <SlotCard group="naZi" result={naZi} clock={clock} working={working} rows={FULL_ROWS}>
      <View className="flex-row">
        {naZi.points.slice(FULL_ROWS).map(({ code, use }) => (
          <PointCell key={use} code={code} caption={t(`daily.use.${use}`)} />
        ))}
      </View>
    </SlotCard>
  );
}
