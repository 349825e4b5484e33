import type { ReactElement, ReactNode } from "react";
import { PointRow } from "@/components/points/PointRow";
import { Label } from "@/components/ui/Label";
import type { ColourName } from "@/constants/palette";
import { confluenceOf } from "@/lib/core/channels/points";
import type { SlotResult } from "@/lib/core/methods/openPoints";
import { unlockedPoints } from "@/lib/edition";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import type { ClockText } from "@/lib/i18n/clockText";
import type { PointUse } from "@/types/method";
import { DAILY_GROUPS, type DailyGroupId } from "./groups";
import { OpenPointCard } from "./OpenPointCard";

const USE_COLOURS: Partial<Record<PointUse, ColourName>> = { reduce: "alarm", tonify: "good" };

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
  const t = useT();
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
        <Label variant="title" colour="inkSoft" testID={`next-${group}`}>
          {next}
        </Label>
      )}
      {points.map(({ code, use }, index) => (
        <PointRow
          key={index}
          code={code}
          prominent={index === 0}
          tag={use === "open" ? undefined : t(`daily.use.${use}`)}
          tagColour={USE_COLOURS[use]}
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
