import CalendarX from "lucide-react-native/icons/calendar-x";
import { memo, useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { BlankSlate } from "@/components/ui/BlankSlate";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { SecondPass } from "@/components/ui/SecondPass";
import { momentAtWallClock } from "@/lib/core/calendar/moment";
import { MS_PER_DAY } from "@/lib/core/calendar/units";
import { epochDayAt } from "@/lib/core/calendar/zones";
import type { Search, Target } from "@/lib/core/methods/finder";
import { SLOT_METHOD_IDS, type SlotMethodId } from "@/lib/core/methods/slotMethods";
import { isMethodLocked, lastFinderDay } from "@/lib/edition";
import { useClockText } from "@/lib/hooks/useClockText";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { useDateWindow, useMoment, useToday } from "@/lib/moment/useMoment";
import { useSetting } from "@/lib/stores/settings.store";
import { OpeningRow } from "./OpeningRow";
import { useOpenings } from "./useOpenings";

interface OpeningListProps {
  target: Target;
  method: SlotMethodId | null;
  withPaired: boolean;
}

/** The days that are painted first. */
const FIRST_DAYS = 2;

/** The target's openings from the moment that Daily shows, a card to a day. */
export const OpeningList = memo(function OpeningList({
  target,
  method,
  withPaired,
}: OpeningListProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { moment } = useMoment();
  const clock = useClockText(moment);
  const today = useToday();
  const weekdays = useSetting("clinicWeekdays");
  const hours = useSetting("clinicHours");
  const { basis, instantMs } = moment;
  const lastDay = lastFinderDay(moment.clock.epochDay, useDateWindow());
  const search = useMemo(
    (): Search => ({
      target,
      methods: method ? [method] : SLOT_METHOD_IDS.filter((id) => !isMethodLocked(id)),
      withPaired,
      clinic: { weekdays, hours },
      basis,
      period: { startMs: instantMs, endMs: momentAtWallClock((lastDay + 1) * MS_PER_DAY, basis).instantMs },
    }),
    [target, method, withPaired, weekdays, hours, basis, instantMs, lastDay],
  );
  const { openings, showMore } = useOpenings(search);
  const days = openings.map(({ window }) => epochDayAt(basis.timeZone, window.startMs));
  const period = {
    from: `${format.date(moment.clock.epochDay, "long")} ${clock.time(instantMs)}`,
    to: format.date(lastDay, "long"),
  };
  const cards = [...new Set(days)].map((day, place) => (
    <Card key={place} flush testID="opening-day">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 bg-wash px-3.5 py-2">
        <Label variant="strong" colour="brand" level={2}>
          {format.date(day, "full")}
        </Label>
        {day >= today && (
          <Footnote>
            {day - today < 2
              ? t(day === today ? "finder.today" : "finder.tomorrow")
              : t("finder.inDays", { count: day - today })}
          </Footnote>
        )}
      </View>
      {openings
        .filter((_, index) => days[index] === day)
        .map((opening, row) => (
          <OpeningRow key={row} opening={opening} basis={basis} clock={clock} />
        ))}
    </Card>
  ));
  return (
    <>
      <Footnote testID="finder-period">
        {`${t("finder.period", period)} ${t(moment.solar ? "daily.bySolarTime" : "daily.byClockTime")}`}
      </Footnote>
      {openings.length === 0 && (
        <BlankSlate icon={CalendarX} title={t("finder.none")} text={t("finder.widen")} />
      )}
      {cards.slice(0, FIRST_DAYS)}
      <SecondPass>
        {cards.slice(FIRST_DAYS)}
        {showMore && (
          <Button variant="outline" label={t("finder.more")} testID="more-openings" onPress={showMore} />
        )}
      </SecondPass>
    </>
  );
});
