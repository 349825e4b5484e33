import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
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
  /** For the view around the notice, which exists only while there is one. */
  frame?: ComponentProps<typeof View>;
}

/** Explains a time that the clocks skipped, or offers both readings of one they repeated. Otherwise empty. */
export function AmbiguityNotice({
  secondOccurrence,
  onChange,
  frame,
  ...wallClock
}: AmbiguityNoticeProps): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const occurrence = (second: boolean): ResolvedMoment =>
    resolveMoment({ ...wallClock, mode: "clock", longitude: null, secondOccurrence: second });
  const { ambiguity, clock } = occurrence(false);
  const { time } = wallClock;
  if (ambiguity === null) return null;

  const isSkipped = ambiguity === "skipped";
  const text = isSkipped
    ? skippedWording(t, format, wallClock, clock)
    : t("fields.ambiguity.repeated", { time });
  return (
    <View {...frame}>
      <Notice testID="ambiguity" colour="caution" text={text}>
        {!isSkipped && (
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
        )}
      </Notice>
    </View>
  );
}
