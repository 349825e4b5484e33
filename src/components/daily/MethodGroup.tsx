import { memo, type ComponentType, type ReactElement } from "react";
import { LockedRow } from "@/components/paywall/LockedRow";
import { isMethodLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import type { TimeBasis } from "@/types/calendar";
import type { CardProps } from "./cardProps";
import { FeiTengCard, LingGuiCard } from "./EightMethodsCards";
import { DAILY_GROUPS, type DailyGroupId } from "./groups";
import { InterGenerationCard } from "./InterGenerationCard";
import { NaZiCard } from "./NaZiCard";
import { HusbandWifeCard, SameClanCard } from "./PartnerCards";
import { PhasesCard } from "./PhasesCard";
import { SeasonalCard } from "./SeasonalCard";
import { WeiQiCard } from "./WeiQiCard";
import { ZiWuLiuZhuCard } from "./ZiWuLiuZhuCard";

const CARDS: Readonly<Record<DailyGroupId, ComponentType<CardProps>>> = {
  naZi: NaZiCard,
  ziWuLiuZhu: ZiWuLiuZhuCard,
  sameClan: SameClanCard,
  husbandWife: HusbandWifeCard,
  interGeneration: InterGenerationCard,
  weiQi: WeiQiCard,
  lingGui: LingGuiCard,
  feiTeng: FeiTengCard,
  seasonal: SeasonalCard,
  phases: PhasesCard,
};

interface MethodGroupProps extends CardProps {
  id: DailyGroupId;
  basis: TimeBasis;
}

/** A result holds for its whole window, so most minute ticks redraw no card. */
function showsTheSame(before: MethodGroupProps, after: MethodGroupProps): boolean {
  const { method } = DAILY_GROUPS[after.id];
  return (
    before.id === after.id &&
    (isMethodLocked(method) ||
      (before.basis === after.basis &&
        before.clock === after.clock &&
        before.results[method].window.startMs === after.results[method].window.startMs))
  );
}

/** A method's card, or the lock that stands in for it. */
export const MethodGroup = memo(function MethodGroup({ id, results, clock }: MethodGroupProps): ReactElement {
  const t = useT();
  const MethodCard = CARDS[id];
  return isMethodLocked(DAILY_GROUPS[id].method) ? (
    <LockedRow
      feature="methods"
      title={t(`daily.methods.${DAILY_GROUPS[id].method}`)}
      testID={`locked-${id}`}
    />
  ) : (
    <MethodCard results={results} clock={clock} />
  );
}, showsTheSame);
