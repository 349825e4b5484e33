import type { ReactElement } from "react";
import { View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { cyclic, mod, range } from "@/lib/core/arithmetic";
import { civilDateOf, clockTimeOf, epochDayOf } from "@/lib/core/calendar/civil";
import { termsBetween } from "@/lib/core/calendar/dayChoices";
import { lunarDateOf } from "@/lib/core/calendar/lunar";
import { dayPillar } from "@/lib/core/calendar/sexagenary";
import { DAYS_PER_WEEK } from "@/lib/core/calendar/units";
import { deviceWeekStart } from "@/lib/device/weekStart";
import { dateWindow, isWithin } from "@/lib/edition";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { DayCell, type DayMarking } from "./DayCell";
import { daysOfMonth } from "./months";

interface MonthGridProps {
  month: number;
  today: number;
  timeZone: string;
}

const THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const FLUSH = { paddingLeft: 0, paddingRight: 0 };

const DAYS_PER_400_YEARS = 146_097;
const FIRST_TWIN_DAY = epochDayOf("2100-01-01");

/**
 * The library counts a month's days in the device's zone, and so loses December 1994 in Kiritimati,
 * which skipped its last day. It is given the same month of a future 400-year cycle, which has no history.
 */
const twinDate = (epochDay: number): string =>
  civilDateOf(FIRST_TWIN_DAY + mod(epochDay - FIRST_TWIN_DAY, DAYS_PER_400_YEARS));

function Weekdays({ firstDay }: { firstDay: number }): ReactElement {
  const { shortWeekdays } = useFormat();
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

  const days = range(lastDay - firstDay + 1).map((index) => firstDay + index);
  return (
    <View className="gap-1.5">
      {/* Into the gutter, so that seven days are each 44 wide on the narrowest phone. */}
      <View className="-mx-2">
        <Calendar
          // A new calendar for each month: the library would announce a change in English.
          key={month}
          testID="calendar"
          current={twinDate(firstDay)}
          firstDay={deviceWeekStart()}
          hideExtraDays
          customHeader={Weekdays}
          dayComponent={DayCell}
          markedDates={Object.fromEntries(days.map((day) => [twinDate(day), markingOf(day)]))}
          theme={THEME}
          style={FLUSH}
        />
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
