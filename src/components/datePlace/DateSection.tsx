import type { ReactElement } from "react";
import { View } from "react-native";
import { DateFields } from "@/components/fields/DateFields";
import { ExtrapolatedNotice } from "@/components/shell/ExtrapolatedNotice";
import { LockedRow } from "@/components/paywall/LockedRow";
import { civilDateOf, epochDayOf } from "@/lib/core/calendar/civil";
import { dateWindow, isWithin } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { openUpgrade } from "@/lib/navigation/openUpgrade";
import { useFormat } from "@/lib/hooks/useFormat";
import { DayPicker } from "./DayPicker";
import { ANY_DATE } from "./draft";
import type { SectionProps } from "./useSections";

/** The date, typed or from the calendar. */
export function DateSection({
  form,
  sections,
  withCalendar,
}: SectionProps & { withCalendar: boolean }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { date, today, changeWhen, pickDate } = form;
  const { firstDay, lastDay } = dateWindow(today);

  function pickDay(epochDay: number): void {
    if (isWithin(dateWindow(today), epochDay)) pickDate(civilDateOf(epochDay));
    else openUpgrade("anyDate");
  }

  return (
    <View ref={sections.mark("date")} className="gap-3">
      <DateFields
        text={form.when.date}
        range={ANY_DATE}
        submitted={form.submitted}
        onFocus={sections.enter.date}
        onChange={(text) => changeWhen({ date: text })}
      />
      {form.isDateLocked && (
        <LockedRow
          testID="date-locked"
          feature="anyDate"
          title={t("datePlace.freeWindow", {
            first: format.date(firstDay, "dayMonth"),
            last: format.date(lastDay, "dayMonth"),
          })}
        />
      )}
      {withCalendar && (
        <DayPicker
          // Now brings back today's month, also when today is chosen already.
          key={form.nowCount}
          selectedDay={date === undefined ? undefined : epochDayOf(date)}
          today={today}
          timeZone={form.basis.timeZone}
          onPick={pickDay}
        />
      )}
      {date !== undefined && !form.isDateLocked && <ExtrapolatedNotice epochDay={epochDayOf(date)} />}
    </View>
  );
}
