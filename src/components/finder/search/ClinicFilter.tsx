import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState, type ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Segments } from "@/components/ui/Segments";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { changeSettings, useSettings } from "@/lib/stores/settings.store";
import { useClinicWeek, USUAL_HOURS, WORK_WEEK, type DayHours } from "./clinicWeek";
import { HoursEditor } from "./HoursEditor";

function changeUsualDay(change: (day: DayHours) => DayHours): void {
  const { clinicHours, clinicBreak } = useSettings.getState().value;
  if (!clinicHours) return;
  const changed = change({ hours: clinicHours, break: clinicBreak });
  changeSettings({ clinicHours: changed.hours, clinicBreak: changed.break });
}

/** The hours and weekdays in which patients can be seen. They are kept. */
export function ClinicFilter(): ReactElement {
  const t = useT();
  const format = useFormat();
  const { weekdays, hours, break: pause } = useClinicWeek();
  const [lastHours, setLastHours] = useState(USUAL_HOURS);

  function toggle(weekday: number): void {
    changeSettings({
      clinicWeekdays: WORK_WEEK.filter((day) => weekdays.includes(day) !== (day === weekday)),
    });
  }

  function limit(to: "allDay" | "clinic"): void {
    if (hours) setLastHours(hours);
    changeSettings({ clinicHours: to === "clinic" ? (hours ?? lastHours) : null });
  }

  return (
    <>
      <GroupHeading minor title={t("finder.hours")} />
      <Segments
        label={t("finder.hours")}
        options={[
          { value: "allDay", label: t("finder.allDay"), testID: "all-day" },
          { value: "clinic", label: t("finder.clinicHours"), testID: "clinic-hours" },
        ]}
        selected={hours ? "clinic" : "allDay"}
        onSelect={limit}
      />
      {hours && (
        <HoursEditor day={{ hours, break: pause }} onChange={changeUsualDay}>
          <Chip
            role="button"
            icon={CalendarDays}
            label={t("finder.byWeekday")}
            testID="clinic-days"
            onPress={() => router.navigate("/clinic-days")}
          />
        </HoursEditor>
      )}
      <GroupHeading minor title={t("finder.weekdays")} />
      <ChipGroup role="group" label={t("finder.weekdays")}>
        {WORK_WEEK.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={format.shortWeekdays[day]}
            spoken={format.weekdays[day]}
            selected={weekdays.includes(day)}
            testID={`weekday-${day}`}
            onPress={() => toggle(day)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
