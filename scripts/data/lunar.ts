/** Writes the Chinese calendar's months from tyme4ts, which keeps that library out of the app. */
import { LunarYear } from "tyme4ts";
import { FIRST_CHART_DATE, LAST_CHART_DATE } from "../../src/constants/limits";
import { range } from "../../src/lib/core/arithmetic";
import { MS_PER_DAY } from "../../src/lib/core/calendar/units";
import { writeData } from "./writeData";

/** The first January still belongs to the lunar year before. */
const firstYear = parseInt(FIRST_CHART_DATE) - 1;

/** [New Year as days since 1970-01-01, the leap month or 0, a bit for each month of 30 days, the first lowest]. */
const years = range(parseInt(LAST_CHART_DATE) - firstYear + 1).map((index) => {
  const year = LunarYear.fromYear(firstYear + index);
  const months = year.getMonths();
  const first = months[0].getFirstJulianDay().getSolarDay();
  const longMonths = months.reduce((bits, month, place) => bits | ((month.getDayCount() - 29) << place), 0);
  return [
    Date.UTC(first.getYear(), first.getMonth() - 1, first.getDay()) / MS_PER_DAY,
    year.getLeapMonth(),
    longMonths,
  ];
});

writeData("lunar.json", { firstYear, years });
