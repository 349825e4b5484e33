import type { DayHour } from "@/lib/core/calendar/dayHours";
import { hourPillar, pillarHanzi } from "@/lib/core/calendar/sexagenary";
import { DOUBLE_HOURS } from "@/lib/core/calendar/windows";
import { epochDayAt } from "@/lib/core/calendar/zones";
import { offeredPoints, SLOT_METHODS } from "@/lib/core/methods/slotMethods";
import { isWithin } from "@/lib/edition";
import { useShownMethods } from "@/lib/hooks/useShownMethods";
import { withPurpose } from "@/lib/i18n/purpose";
import { useDateWindow } from "@/lib/moment/useMoment";
import type { OpenPoint, PointUse } from "@/types/method";
import { briefPoints } from "../cards/group";
import { useHourlyGroups } from "../cards/registry";
import { useReckoning } from "../Reckoning";

const USE_MARKS: Partial<Record<PointUse, string>> = { reduce: "↓", tonify: "↑", fill: "*" };
/** The selector keeps phones from drawing them as emoji. */
export const SEX_MARKS = { male: "♂\ufe0e", female: "♀\ufe0e" };
/** Up to this many columns leave room for a code after a Chinese or Japanese name. */
const ROOMY_COLUMNS = 3;

export interface GridRow {
  readonly hour: DayHour;
  readonly time: string;
  readonly pillar: string;
  readonly spoken: string;
  /** A point to a line. Null if the hour lies outside the edition's dates. */
  readonly cells: readonly { readonly text: string; readonly isOpen: boolean }[] | null;
}

/** The day table's texts: a column for each shown method that has one, in the user's order. */
export function useGrid(hours: readonly DayHour[]): { headings: string[]; rows: GridRow[] } {
  const { t, labels, clock, moment, school } = useReckoning();
  const { timeZone } = moment.basis;
  const days = useDateWindow();
  const shown = useShownMethods();
  const columns = useHourlyGroups().flatMap((group) =>
    group.column && shown.includes(group.method)
      ? [{ ...group, heading: t(`daily.table.columns.${group.column}`) }]
      : [],
  );

  function written({ code, use, sex }: OpenPoint): string {
    const { lead, both, nameLeads } = labels.words(code);
    const name = nameLeads && columns.length <= ROOMY_COLUMNS ? both : lead;
    return name + (USE_MARKS[use] ?? "") + (sex ? SEX_MARKS[sex] : "");
  }

  const rows = hours.map((hour): GridRow => {
    const span = clock.span(hour);
    const pillar = pillarHanzi(hourPillar(DOUBLE_HOURS.slotAt(hour.dial)));
    const head = { hour, pillar, time: clock.time(hour.startMs) };
    if (![hour.startMs, hour.endMs - 1].some((edge) => isWithin(days, epochDayAt(timeZone, edge)))) {
      return { ...head, spoken: t("common.lockedItem", { name: span }), cells: null };
    }
    const cells = columns.map((group) => {
      const slot = SLOT_METHODS[group.method].grid(school).slotAt(hour.dial);
      const points = briefPoints(group, offeredPoints(group.method, slot, school));
      const said = points.map((point) => withPurpose(t, labels.point(point.code), point)).join(", ");
      return {
        text: points.map(written).join("\n") || "–",
        isOpen: points.some(({ use }) => use !== "fill"),
        spoken: `${t(`daily.methods.${group.method}`)}: ${said || t("daily.closed")}`,
      };
    });
    return { ...head, cells, spoken: [span, ...cells.map(({ spoken }) => spoken)].join(". ") };
  });
  return { rows, headings: columns.map(({ heading }) => heading.replaceAll(" ", "\n")) };
}
