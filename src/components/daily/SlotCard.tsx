import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PointRow } from "@/components/shell/PointRow";
import { Label } from "@/components/ui/Label";
import type { Tone } from "@/constants/palette";
import { confluenceOf } from "@/lib/core/channels/points";
import type { SlotResult } from "@/lib/core/methods/openPoints";
import { unlockedPoints } from "@/lib/edition";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import type { ClockText } from "@/lib/i18n/clockText";
import type { PointUse } from "@/types/method";
import { DAILY_GROUPS, type DailyGroupId } from "./groups";
import { OpenPointCard } from "./OpenPointCard";

const USE_TONES: Partial<Record<PointUse, Tone>> = { reduce: "alarm", tonify: "good" };

interface SlotCardProps {
  group: DailyGroupId;
  result: SlotResult;
  clock: ClockText;
  working: string;
  /** How many points get a full row; the card's children show the rest. */
  rows?: number;
  /** The points open vessels, and are described by those. */
  vessels?: boolean;
  /** Above the points. */
  lead?: ReactNode;
  children?: ReactNode;
}

/** The card of a method that opens points slot by slot: its points or "closed", and what opens next. */
export function SlotCard({
  group,
  result,
  clock,
  working,
  rows,
  vessels,
  lead,
  children,
}: SlotCardProps): ReactElement {
  const { t } = useTranslation();
  const labels = useChannelLabel();
  const points = unlockedPoints(result.points).slice(0, rows);
  const [upcoming] = result.next.points;
  const nextPoint = labels.point(upcoming.code);
  const next = t("daily.next", {
    what: upcoming.use === "open" ? nextPoint : `${nextPoint} (${t(`daily.use.${upcoming.use}`)})`,
    time: clock.at(result.next.window.startMs),
  });
  const isOpen = points.length > 0;
  return (
    <OpenPointCard
      group={group}
      mainPoint={points[0]?.code}
      until={isOpen ? clock.at(result.window.endMs) : null}
      working={working}
      next={isOpen ? next : undefined}
    >
      {lead}
      {!isOpen && (
        <Label variant="title" tone="inkSoft" testID={`next-${group}`}>
          {next}
        </Label>
      )}
      {points.map(({ code, use }, index) => (
        <PointRow
          key={index}
          code={code}
          prominent={index === 0}
          tag={use === "open" ? undefined : t(`daily.use.${use}`)}
          tagTone={USE_TONES[use]}
          detail={
            vessels
              ? t("daily.opensVessel", { vessel: t(`terms.vessel.${confluenceOf(code).vessel}`) })
              : undefined
          }
          codeTestID={index === 0 ? `open-${DAILY_GROUPS[group].method}` : undefined}
        />
      ))}
      {children}
    </OpenPointCard>
  );
}
