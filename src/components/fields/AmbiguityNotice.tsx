import type { ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Notice } from "@/components/ui/Notice";
import { resolveMoment } from "@/lib/core/calendar/moment";
import { offsetName } from "@/lib/core/calendar/zones";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { CivilDate, ClockTime, ResolvedMoment } from "@/types/calendar";
import { skippedWording } from "./skippedWording";

interface AmbiguityNoticeProps {
  date: CivilDate;
  time: ClockTime;
  timeZone: string;
  secondOccurrence: boolean;
  onChange: (secondOccurrence: boolean) => void;
}

/** Explains a time that the clocks skipped, or offers both readings of one they repeated. Otherwise empty. */
export function AmbiguityNotice({
  secondOccurrence,
  onChange,
  ...wallClock
}: AmbiguityNoticeProps): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const occurrence = (second: boolean): ResolvedMoment =>
    resolveMoment({ ...wallClock, mode: "clock", longitude: null, secondOccurrence: second });
  const { ambiguity, clock } = occurrence(false);
  const { time } = wallClock;
  if (ambiguity === null) return null;

  if (ambiguity === "skipped") {
    return <Notice testID="ambiguity" colour="caution" text={skippedWording(t, format, wallClock, clock)} />;
  }

  return (
    <Notice testID="ambiguity" colour="caution" text={t("fields.ambiguity.repeated", { time })}>
      <ChipGroup label={time}>
        {[false, true].map((second) => (
          <Chip
            key={String(second)}
            label={t(second ? "fields.ambiguity.second" : "fields.ambiguity.first", {
              offset: offsetName(occurrence(second).offsetMs),
            })}
            selected={second === secondOccurrence}
            onPress={() => onChange(second)}
          />
        ))}
      </ChipGroup>
    </Notice>
  );
}
