import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { PointRow } from "@/components/points/PointRow";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { SHU_RANKS } from "@/constants/tradition";
import { polarityOf } from "@/lib/core/calendar/sexagenary";
import { channelOfStem } from "@/lib/core/channels/channels";
import { CLOSING_STEP } from "@/lib/core/methods/chain";
import type { EbbFlowRule } from "@/lib/core/methods/ziWuLiuZhu";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { Format } from "@/lib/i18n/format";
import type { CardProps } from "./cardProps";
import { OpeningStrip, type StripCell } from "./OpeningStrip";
import { SlotCard } from "./SlotCard";

function describe(t: TFunction, format: Format, rule: EbbFlowRule): string {
  if (rule.id === "closed") return t(rule.fill ? "daily.rules.closedWithFill" : "daily.rules.closed");
  if (rule.id === "guiGap") return t(`terms.role.${rule.rank}`);
  const stem = format.stem(rule.stem);
  if (rule.step === CLOSING_STEP) return t(`daily.rules.closing.${polarityOf(rule.stem)}`, { stem });
  return t("daily.rules.chainStep", {
    stem,
    step: rule.step + 1,
    rank: t(`terms.role.${SHU_RANKS[rule.step]}`),
  });
}

export function ZiWuLiuZhuCard({ results: { ebbFlow, adoptingStems }, clock }: CardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const labels = useChannelLabel();
  const chain = adoptingStems.rule;
  const mark = adoptingStems.points.length > 0 ? "now" : "next";
  const cells = chain.openings.map(({ points, window }, step): StripCell => ({
    points,
    when: window ? clock.at(window.startMs) : "–",
    ...(step === chain.marked && { mark, codeTestID: mark === "now" ? "open-adoptingStems" : undefined }),
  }));
  const fill = ebbFlow.rule.id === "closed" ? ebbFlow.rule.fill : null;
  return (
    <SlotCard
      group="ziWuLiuZhu"
      result={ebbFlow}
      clock={clock}
      working={describe(t, format, ebbFlow.rule)}
      lead={<GroupHeading minor title={t("daily.ebbFlow")} />}
    >
      {fill && (
        <PointRow code={fill} tag={t("daily.use.fill")} tagColour="caution" codeTestID="fill-ebbFlow" />
      )}
      <GroupHeading minor title={t("daily.adoptingStems")} />
      <Label variant="strong">
        {t(`daily.rules.${chain.id}`, {
          stem: format.stem(chain.stem),
          channel: labels.name(channelOfStem(chain.stem)),
        })}
      </Label>
      <OpeningStrip cells={cells} />
    </SlotCard>
  );
}
