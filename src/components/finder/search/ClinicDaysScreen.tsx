import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactElement } from "react";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { Card } from "@/components/ui/Card";
import { Segments } from "@/components/ui/Segments";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { changeSettings, useSettings } from "@/lib/stores/settings.store";
import { dayTexts, useClinicWeek, USUAL_HOURS, WORK_WEEK, type DayHours } from "./clinicWeek";
import { Disclosure } from "./Disclosure";
import { HoursEditor } from "./HoursEditor";

const DAY_KINDS = ["usual", "own", "closed"] as const;

function changeOwnDay(weekday: number, change: (day: DayHours) => DayHours): void {
  const { clinicDays } = useSettings.getState().value;
  changeSettings({
    clinicDays: clinicDays.map((day) => (day.weekday === weekday ? { ...change(day), weekday } : day)),
  });
}

/** Each weekday has the usual hours or its own, or is closed. */
export function ClinicDaysScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const { weekdays, hours, break: pause, days } = useClinicWeek();
  const [unfolded, setUnfolded] = useState<number | null>(null);
  const usual = { hours: hours ?? USUAL_HOURS, break: pause };

  function make(weekday: number, kind: (typeof DAY_KINDS)[number]): void {
    const own = days.find((day) => day.weekday === weekday) ?? { weekday, ...usual };
    const others = days.filter((day) => day.weekday !== weekday);
    changeSettings({
      clinicWeekdays: WORK_WEEK.filter((day) =>
        day === weekday ? kind !== "closed" : weekdays.includes(day),
      ),
      clinicDays: { usual: others, own: [...others, own], closed: days }[kind],
      clinicHours: kind === "own" ? usual.hours : hours,
    });
  }

  return (
    <ScreenFrame stacked title={t("finder.byWeekday")}>
      <Card flush>
        {WORK_WEEK.map((weekday, place) => {
          const own = hours && days.find((day) => day.weekday === weekday);
          const kind = !weekdays.includes(weekday) ? "closed" : own ? "own" : "usual";
          const times = hours ? dayTexts(own ?? usual, t).join("\n") : t("finder.allDay");
          return (
            <Disclosure
              key={weekday}
              divided={place > 0}
              icon={{ usual: Clock, own: CalendarClock, closed: CalendarX }[kind]}
              title={format.weekdays[weekday]}
              summary={kind === "closed" ? t("finder.day.closed") : times}
              open={unfolded === weekday}
              testID={`clinic-day-${weekday}`}
              onUnfold={(open) => setUnfolded(open ? weekday : null)}
            >
              <Segments
                label={format.weekdays[weekday]}
                options={DAY_KINDS.map((value) => ({
                  value,
                  label: t(`finder.day.${value}`),
                  testID: `day-${value}`,
                }))}
                selected={kind}
                onSelect={(picked) => make(weekday, picked)}
              />
              {own && kind === "own" && (
                <HoursEditor day={own} onChange={(change) => changeOwnDay(weekday, change)} />
              )}
            </Disclosure>
          );
        })}
      </Card>
    </ScreenFrame>
  );
}
