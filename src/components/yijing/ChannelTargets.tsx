import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { Card } from "@/components/ui/Card";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { MenuRow } from "@/components/ui/MenuRow";
import { SecondPass } from "@/components/ui/SecondPass";
import { mod } from "@/lib/core/arithmetic";
import { monthPillar } from "@/lib/core/calendar/sexagenary";
import { hexagramOf, monthHexagram } from "@/lib/core/yijing/hexagrams";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { useSetting } from "@/lib/stores/settings.store";
import type { ChannelId } from "@/types/channel";
import { HexagramFigure } from "./HexagramFigure";
import { nameOf } from "./HexagramName";
import { TargetCard } from "./TargetCard";
import { useChannelHexagram } from "./useChannelHexagram";

interface ChannelTargetsProps {
  channel: ChannelId;
  /** The solar term in force (see `termAt`). */
  term: number;
}

const RULE_PARTS = ["lines", "targets", "caveat"] as const;

/** A channel's hexagram, its two targets and the rule. Nothing here follows the minute. */
export const ChannelTargets = memo(function ChannelTargets({
  channel,
  term,
}: ChannelTargetsProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { hexagram: own, isChosen } = useChannelHexagram(channel);
  const favourable = hexagramOf(useSetting("favourableHexagram"));
  const { branch } = monthPillar(term);
  const month = t("yijing.origin.seasonal", {
    branch: format.branch(branch),
    term: format.solarTerm(term - mod(term, 2)),
  });
  return (
    <>
      <MenuRow
        testID="yijing-own"
        leading={<HexagramFigure lines={own.lines} width={32} />}
        title={t("yijing.own", { hexagram: nameOf(own) })}
        subtitle={t(isChosen ? "yijing.origin.chosen" : "yijing.origin.convention")}
        onPress={() => router.navigate({ pathname: "/hexagram", params: { channel } })}
      />
      <TargetCard
        kind="favourable"
        origin={t("yijing.origin.favourable")}
        channel={channel}
        own={own}
        target={favourable}
      />
      <SecondPass>
        <TargetCard
          kind="seasonal"
          origin={month}
          channel={channel}
          own={own}
          target={monthHexagram(branch)}
        />
        <Card>
          <GroupHeading title={t("yijing.rule.title")} />
          {RULE_PARTS.map((part) => (
            <Label key={part}>{t(`yijing.rule.${part}`)}</Label>
          ))}
        </Card>
      </SecondPass>
    </>
  );
});
