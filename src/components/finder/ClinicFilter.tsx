import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { TimeField } from "@/components/fields/TimeField";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { parseTime } from "@/lib/core/input/time";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { changeSettings, useSetting } from "@/lib/stores/settings.store";

/** A working week starts on Monday. */
export const WORK_WEEK = [1, 2, 3, 4, 5, 6, 0];

const USUAL_HOURS = { from: "09:00", to: "17:00" };

/** The weekdays and hours in which patients can be seen. They are kept. */
export function ClinicFilter(): ReactElement {
  const t = useT();
  const format = useFormat();
  const weekdays = useSetting("clinicWeekdays");
  const hours = useSetting("clinicHours");
  const [texts, setTexts] = useState(hours ?? USUAL_HOURS);

  function toggle(weekday: number): void {
    changeSettings({
      clinicWeekdays: WORK_WEEK.filter((day) => weekdays.includes(day) !== (day === weekday)),
    });
  }

  /** Until both fields can be read, the last good hours stay in force. */
  function type(typed: typeof texts): void {
    setTexts(typed);
    const [from, to] = [parseTime(typed.from).value, parseTime(typed.to).value];
    changeSettings({ clinicHours: from && to ? { from, to } : (hours ?? USUAL_HOURS) });
  }

  return (
    <>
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
      <GroupHeading minor title={t("finder.hours")} />
      <ChipGroup label={t("finder.hours")}>
        <Chip
          label={t("finder.allDay")}
          selected={!hours}
          onPress={() => changeSettings({ clinicHours: null })}
        />
        <Chip
          label={t("finder.clinicHours")}
          selected={Boolean(hours)}
          testID="clinic-hours"
          onPress={() => type(texts)}
        />
      </ChipGroup>
      {hours && (
        <View className="flex-row gap-2.5">
          {(["from", "to"] as const).map((end) => (
            <TimeField
              key={end}
              className="flex-1"
              label={t(`finder.${end}`)}
              text={texts[end]}
              testID={`clinic-${end}`}
              onChange={(text) => type({ ...texts, [end]: text })}
            />
          ))}
        </View>
      )}
      {hours && hours.to <= hours.from && (
        <Label variant="caption" colour="caution">
          {t("finder.overnight", { ...hours })}
        </Label>
      )}
    </>
  );
}
