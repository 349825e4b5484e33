/** The two cards that borrow from the combining stem. */
import type { ReactElement } from "react";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { CardProps } from "./cardProps";
import { SlotCard } from "./SlotCard";

export function SameClanCard({ results: { sameClan }, clock }: CardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { dayStem, combinedStem } = sameClan.rule;
  const working = t(
    sameClan.points.length > 0 ? "daily.rules.combinedDay" : "daily.rules.combinedDayClosed",
    {
      stem: format.stem(dayStem),
      other: format.stem(combinedStem),
    },
  );
  return <SlotCard group="sameClan" result={sameClan} clock={clock} working={working} />;
}

export function HusbandWifeCard({ results: { husbandWife }, clock }: CardProps): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  const { rule } = husbandWife;
  const working =
    rule.id === "closed"
      ? t("daily.rules.nothingToPair")
      : t(`daily.rules.${rule.id}`, { point: labels.point(rule.open) });
  return <SlotCard group="husbandWife" result={husbandWife} clock={clock} working={working} />;
}
