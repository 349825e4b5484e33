import { router } from "expo-router";
import type { ReactElement } from "react";
import { BelowFold } from "@/components/shell/BelowFold";
import { Card } from "@/components/ui/Card";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { MenuRow } from "@/components/ui/MenuRow";
import { cyclic, mod } from "@/lib/core/arithmetic";
import { monthPillar } from "@/lib/core/calendar/sexagenary";
import { hexagramOf, monthHexagram } from "@/lib/core/yijing/hexagrams";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { useSetting } from "@/lib/stores/settings.store";
import type { ChannelId } from "@/types/channel";
import { HexagramFigure } from "./HexagramFigure";
import { LineComparison } from "./LineComparison";
import { TargetCard } from "./TargetCard";
import { useChannelHexagram } from "./useChannelHexagram";
import { useHexagramName } from "./useHexagramName";

interface ChannelTargetsProps {
  channel: ChannelId;
  /** As `seasonTermAt` gives it. */
  term: number;
  southern: boolean;
}

const RULE_PARTS = ["lines", "targets", "caveat"] as const;

/** With five changing lines or more, the bars and the targets fill this. */
const WORKING_TOP = 850;

/** A channel's points for its two targets, then the working. Nothing here follows the minute. */
export function ChannelTargets({ channel, term, southern }: ChannelTargetsProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { hexagram: own, isChosen } = useChannelHexagram(channel);
  const nameOf = useHexagramName();
  const { branch } = monthPillar(term);
  const favourable = {
    kind: "favourable",
    channel,
    own,
    target: hexagramOf(useSetting("favourableHexagram")),
  } as const;
  const seasonal = { kind: "seasonal", channel, own, target: monthHexagram(branch) } as const;
  const season = southern
    ? t("yijing.origin.southern", { season: cyclic(t("yijing.seasons").split("|"), Math.floor(term / 2)) })
    : t("yijing.origin.seasonal", {
        branch: format.branch(branch),
        term: format.solarTerm(term - mod(term, 2)),
      });
  return (
    <>
      <TargetCard {...favourable} origin={t("yijing.origin.favourable")} />
      <TargetCard {...seasonal} origin={season} />
      <MenuRow
        testID="yijing-own"
        leading={<HexagramFigure lines={own.lines} width={32} />}
        title={t("yijing.own", { hexagram: nameOf(own) })}
        subtitle={t(isChosen ? "yijing.origin.chosen" : "yijing.origin.convention")}
        onPress={() => router.navigate({ pathname: "/hexagram", params: { channel } })}
      />
      <BelowFold top={WORKING_TOP}>
        <Card>
          <GroupHeading title={t("yijing.rule.title")} />
          <LineComparison {...favourable} />
          <LineComparison {...seasonal} />
          {RULE_PARTS.map((part) => (
            <Label key={part}>{t(`yijing.rule.${part}`)}</Label>
          ))}
        </Card>
      </BelowFold>
    </>
  );
}
