import type { ReactElement } from "react";
import { View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { cyclic, mod, range } from "@/lib/core/arithmetic";
import { civilDateOf, clockTimeOf, weekdayOf } from "@/lib/core/calendar/civil";
import { termsBetween } from "@/lib/core/calendar/dayChoices";
import { lunarDateOf } from "@/lib/core/calendar/lunar";
import { dayPillar } from "@/lib/core/calendar/sexagenary";
import { DAYS_PER_WEEK } from "@/lib/core/calendar/units";
import { deviceWeekStart } from "@/lib/device/weekStart";
import { dateWindow, isWithin } from "@/lib/edition";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { DayCell, PAGE, PageContext, type DayMarking } from "./DayCell";
import { daysOfMonth } from "./months";

interface MonthGridProps {
  month: number;
  today: number;
  timeZone: string;
}

const THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const FLUSH = { paddingLeft: 0, paddingRight: 0 };

function Weekdays(): ReactElement {
  const { shortWeekdays } = useFormat();
  const firstDay = deviceWeekStart();
  return (
    <View aria-hidden className="flex-row pb-1">
      {range(DAYS_PER_WEEK).map((column) => (
        <Label key={column} variant="captionStrong" colour="inkSoft" className="flex-1 text-center">
          {cyclic(shortWeekdays, firstDay + column)}
        </Label>
      ))}
    </View>
  );
}

/** One month's days, and under them its solar terms. It needs a `DaySelectionContext`. */
export function MonthGrid({ month, today, timeZone }: MonthGridProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const showsLunarDays = format.readsHan;
  const { firstDay, lastDay } = daysOfMonth(month);
  const terms = termsBetween(firstDay, lastDay, timeZone);

  function markingOf(epochDay: number): DayMarking {
    const locked = !isWithin(dateWindow(today), epochDay);
    const term = terms.find(({ moment }) => moment.clock.epochDay === epochDay)?.term;
    const date = format.date(epochDay, "long");
    const lunar = showsLunarDays ? lunarDateOf(civilDateOf(epochDay)) : null;
    const spoken = [
      locked ? t("common.lockedItem", { name: date }) : `${date}, ${format.pillar(dayPillar(epochDay))}`,
      lunar && `${t("fields.date.lunar")} ${format.lunarDate(lunar)}`,
      term !== undefined && format.solarTerm(term),
      epochDay === today && t("datePlace.today"),
    ];
    const accessibilityLabel = spoken.filter(Boolean).join(", ");
    return {
      epochDay,
      locked,
      lunarDay: lunar ? format.lunarDay(lunar) : undefined,
      today: epochDay === today,
      marked: term !== undefined,
      accessibilityLabel,
    };
  }

  const pageStart = firstDay - mod(weekdayOf(firstDay) - deviceWeekStart(), DAYS_PER_WEEK);
  const days = range(lastDay - pageStart + 1).map((place) => pageStart + place);
  return (
    <View className="gap-1.5">
      {/* Into the gutter, so that seven days are each 44 wide on the narrowest phone. */}
      <View className="-mx-2">
        <PageContext value={days.map((day) => (day < firstDay ? null : markingOf(day)))}>
          <Calendar
            testID="calendar"
            current={PAGE.month}
            customHeader={Weekdays}
            dayComponent={DayCell}
            theme={THEME}
            style={FLUSH}
          />
        </PageContext>
      </View>
      <View testID="month-terms" className="flex-row flex-wrap gap-x-4">
        {terms.map(({ term, moment: { clock } }) => (
          <View key={term} className="max-w-full flex-row items-center gap-1.5">
            <View className="h-1.5 w-1.5 rounded-full bg-caution" />
            <Footnote className="shrink">
              {`${format.solarTerm(term)} · ${format.date(clock.epochDay, "dayMonth")} ${clockTimeOf(clock.msOfDay)}`}
            </Footnote>
          </View>
        ))}
        {showsLunarDays && lunarDateOf(civilDateOf(firstDay)) && (
          <Footnote colour="note">{t("datePlace.lunarDays")}</Footnote>
        )}
      </View>
    </View>
  );
}
