import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import { Label } from "@/components/ui/Label";
import { cyclic, range } from "@/lib/core/arithmetic";
import { civilDateOf, clockTimeOf } from "@/lib/core/calendar/civil";
import { termsBetween } from "@/lib/core/calendar/dayChoices";
import { dayPillar, pillarPinyin } from "@/lib/core/calendar/sexagenary";
import { deviceWeekStart } from "@/lib/device/locale";
import { dateWindow, isWithin } from "@/lib/edition";
import { useFormat } from "@/lib/hooks/useFormat";
import { DayCell, PickDayContext, type DayMarking } from "./DayCell";
import { daysOf } from "./months";

export interface MonthGridProps {
  month: number;
  selectedDay?: number;
  today: number;
  timeZone: string;
  /** Also for a locked day. */
  onPick: (epochDay: number) => void;
}

const DAYS_PER_WEEK = 7;
const THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const FLUSH = { paddingLeft: 0, paddingRight: 0 };

function Weekdays({ firstDay }: { firstDay: number }): ReactElement {
  const { shortWeekdays } = useFormat();
  return (
    <View aria-hidden className="flex-row pb-1">
      {range(DAYS_PER_WEEK).map((column) => (
        <Label key={column} variant="captionStrong" tone="inkSoft" className="flex-1 text-center">
          {cyclic(shortWeekdays, firstDay + column)}
        </Label>
      ))}
    </View>
  );
}

/** One month's days, and under them its solar terms. */
export function MonthGrid({ month, selectedDay, today, timeZone, onPick }: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { firstDay, lastDay } = useMemo(() => daysOf(month), [month]);
  const terms = useMemo(() => termsBetween(firstDay, lastDay, timeZone), [firstDay, lastDay, timeZone]);

  function markingOf(epochDay: number): DayMarking {
    const locked = !isWithin(dateWindow(today), epochDay);
    const selected = epochDay === selectedDay && !locked;
    const term = terms.find(({ moment }) => moment.clock.epochDay === epochDay)?.term;
    const date = format.date(epochDay, "long");
    const spoken = [
      locked ? t("common.lockedItem", { name: date }) : `${date}, ${pillarPinyin(dayPillar(epochDay))}`,
      term !== undefined && format.solarTerm(term),
      epochDay === today && t("datePlace.today"),
      selected && t("datePlace.selected"),
    ];
    const accessibilityLabel = spoken.filter(Boolean).join(", ");
    return {
      epochDay,
      locked,
      selected,
      today: epochDay === today,
      marked: term !== undefined,
      accessibilityLabel,
    };
  }

  const days = range(lastDay - firstDay + 1).map((index) => firstDay + index);
  return (
    <View className="gap-1.5">
      {/* Into the gutter, so that seven days are each 44 wide on the narrowest phone. */}
      <View className="-mx-2">
        <PickDayContext value={onPick}>
          <Calendar
            // A new calendar for each month: the library would announce a change in English.
            key={month}
            testID="calendar"
            current={civilDateOf(firstDay)}
            firstDay={deviceWeekStart()}
            hideExtraDays
            customHeader={Weekdays}
            dayComponent={DayCell}
            markedDates={Object.fromEntries(days.map((day) => [civilDateOf(day), markingOf(day)]))}
            theme={THEME}
            style={FLUSH}
          />
        </PickDayContext>
      </View>
      <View testID="month-terms" className="flex-row flex-wrap gap-x-4">
        {terms.map(({ term, moment: { clock } }) => (
          <View key={term} className="max-w-full flex-row items-center gap-1.5">
            <View className="h-1.5 w-1.5 rounded-full bg-caution" />
            <Label variant="caption" tone="inkSoft" className="shrink">
              {`${format.solarTerm(term)} · ${format.date(clock.epochDay, "dayMonth")} ${clockTimeOf(clock.msOfDay)}`}
            </Label>
          </View>
        ))}
      </View>
    </View>
  );
}
