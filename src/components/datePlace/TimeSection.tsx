import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AmbiguityNotice } from "@/components/fields/AmbiguityNotice";
import { TimeField } from "@/components/fields/TimeField";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { epochDayOf } from "@/lib/core/calendar/civil";
import { dayPillar, doubleHourOf, hourPillar, pillarDayOf } from "@/lib/core/calendar/sexagenary";
import { townOf } from "@/lib/core/input/place";
import { useFormat } from "@/lib/hooks/useFormat";
import { useSchool } from "@/lib/hooks/useSchool";
import { useT } from "@/lib/hooks/useT";
import type { Moment } from "@/types/calendar";
import { HourPicker } from "./HourPicker";
import type { SectionProps } from "./useSections";

/** Says why the day's pillar is not the one that the calendar shows. */
function DayTurnNotice({ moment }: { moment: Moment }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { daySchool } = useSchool();
  const epochDay = pillarDayOf(moment.effective, daySchool);
  if (epochDay === moment.clock.epochDay) return null;
  const day = { date: format.date(epochDay, "dayMonth"), pillar: format.pillar(dayPillar(epochDay)) };
  return <Notice text={t(daySchool === "midnight" ? "datePlace.midnightTurn" : "datePlace.dayTurn", day)} />;
}

/** The time by the clock, typed or as a double hour. */
export function TimeSection({ form, sections }: SectionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { when, date, time, basis, moment, changeWhen } = form;
  return (
    <View ref={sections.mark("time")} className="gap-3">
      <TimeField
        label={t("datePlace.clockTime", { zone: townOf(form.place)?.name ?? format.zone(basis.timeZone) })}
        text={when.time}
        submitted={form.submitted}
        onFocus={sections.enter.time}
        onChange={(text) => changeWhen({ time: text })}
        trailing={
          <Button
            testID="draft-now"
            variant="outline"
            icon={Clock}
            label={t("common.now")}
            onPress={form.followNow}
          />
        }
      />
      {date !== undefined && time !== undefined && (
        <AmbiguityNotice
          frame={sections.inView.ambiguity}
          date={date}
          time={time}
          timeZone={basis.timeZone}
          secondOccurrence={when.secondOccurrence}
          onChange={(secondOccurrence) => changeWhen({ secondOccurrence })}
        />
      )}
      {date !== undefined && !form.isDateLocked && (
        <HourPicker
          {...basis}
          epochDay={epochDayOf(date)}
          selectedBranch={moment ? hourPillar(doubleHourOf(moment.effective)).branch : undefined}
          onPick={changeWhen}
        />
      )}
      {moment && <DayTurnNotice moment={moment} />}
    </View>
  );
}
