import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { fitsOnDays } from "@/lib/core/booking/fits";
import { pagerOf } from "@/lib/core/firstOf";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { guardSecondTap } from "@/lib/navigation/tapGuard";
import { useToday } from "@/lib/moment/useMoment";
import { NothingFits, type SearchedDays } from "./NothingFits";
import { OpeningRow } from "./OpeningRow";
import { useFinderWords } from "./useFinderWords";

const LATER_PAGE = 24;
/** Of a later page, these rows come into view at once. The others are mounted after that frame. */
const LEADING_ROWS = 5;

/** The openings that fit, a card to a day and a page at a time. */
export function OpeningList({
  search,
  firstDay,
  lastDay,
  firstPage,
}: SearchedDays & { firstPage: number }): ReactElement {
  const t = useT();
  const format = useFormat();
  const words = useFinderWords();
  const today = useToday();
  const [asked, setAsked] = useState(firstPage);
  const count = Math.min(asked, useDeferredValue(asked) + LEADING_ROWS);

  function showMore(): void {
    setAsked(asked + LATER_PAGE);
    guardSecondTap();
  }

  // A later page then neither searches for the earlier rows again, nor redraws them.
  const first = useMemo(() => pagerOf(fitsOnDays(search, firstDay, lastDay)), [search, firstDay, lastDay]);
  // One beyond the page tells whether there is more.
  const found = first(count + 1);
  if (found.length === 0) return <NothingFits search={search} firstDay={firstDay} lastDay={lastDay} />;
  const fits = found.slice(0, count).sort((a, b) => a.room.startMs - b.room.startMs);
  return (
    <>
      {[...new Set(fits.map(({ day }) => day))].map((day, place) => (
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
          {fits
            .filter((fit) => fit.day === day)
            .map((fit, row) => (
              <OpeningRow key={row} fit={fit} search={search} words={words} />
            ))}
        </Card>
      ))}
      {found.length > count && (
        <Button variant="outline" label={t("finder.more")} testID="more-openings" onPress={showMore} />
      )}
    </>
  );
}
