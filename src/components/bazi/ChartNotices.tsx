import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import type { MonthTerm, NearBoundary, TimedChart, UntimedChart } from "@/lib/core/bazi/datedChart";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import { isLongitudeSuspect } from "@/lib/core/calendar/moment";
import { withSeconds } from "@/lib/core/calendar/solarSum";
import { offsetName } from "@/lib/core/calendar/zones";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { Format } from "@/lib/i18n/format";
import { editSource } from "./sideActions";
import type { FilledSide } from "./useFilledSide";
import { placedName, sideName } from "./wording";

function termParams(format: Format, { term, start }: MonthTerm): { term: string; time: string } {
  return { term: format.solarTerm(term), time: withSeconds(start.clock.msOfDay) };
}

function otherSide(t: TFunction, { side, beyond }: Pick<NearBoundary, "side" | "beyond">): string {
  const pillars = beyond.map(({ unit, pillar }) => `· ${placedName(t, unit, pillar)}`);
  return [t(`bazi.note.${side}`), ...pillars].join("\n");
}

function boundaryNote(t: TFunction, format: Format, boundary: NearBoundary): string {
  const { monthTerm, beyond } = boundary;
  const changesHour = beyond.some(({ unit }) => unit === "hour");
  const cause = monthTerm
    ? t("bazi.note.nearTerm", termParams(format, monthTerm))
    : t(changesHour ? "bazi.note.nearHour" : "bazi.note.nearMidnight");
  return `${cause}\n${otherSide(t, boundary)}`;
}

function termDayNotes(t: TFunction, format: Format, { pillars, monthTerm }: UntimedChart): string[] {
  if (monthTerm === null) return [];
  const undecided = (["year", "month"] as const).filter((unit) => pillars[unit].length > 1);
  const sides = (["earlier", "later"] as const).map((side, choice) =>
    otherSide(t, {
      side,
      beyond: undecided.map((unit) => ({ unit, pillar: pillars[unit][choice] })),
    }),
  );
  return [[t("bazi.note.termDay", termParams(format, monthTerm)), ...sides].join("\n")];
}

/** What the user can put right in the side's time or place. */
function inputNotes(t: TFunction, { mode, birth }: FilledSide, { moment, ambiguity }: TimedChart): string[] {
  const time = birth?.time;
  return [
    mode === "solar" && moment.solar === null && t("bazi.note.noLongitude"),
    isLongitudeSuspect(moment) && t("calendar.suspectLongitude"),
    ambiguity === "skipped" &&
      t("fields.ambiguity.skipped", { time, used: clockTimeOf(moment.clock.msOfDay) }),
    ambiguity === "repeated" && t("bazi.note.repeated", { time, offset: offsetName(moment.offsetMs) }),
  ].filter((note) => note !== false);
}

/** Every reason to read a chart with care. */
export const ChartNotices = memo(function ChartNotices({ side }: { side: FilledSide }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { id, chart } = side;
  const title = t("bazi.side.named", { side: id, text: sideName(t, side) });
  const input = chart.timed ? inputNotes(t, side, chart) : [];
  const doubts = chart.timed
    ? chart.boundaries.map((boundary) => boundaryNote(t, format, boundary))
    : termDayNotes(t, format, chart);
  return (
    <>
      {input.length > 0 && (
        <Notice colour="caution" testID={`input-note-${id}`} title={title} text={input.join("\n\n")}>
          <Button variant="outline" label={t("bazi.side.change")} onPress={() => editSource(side)} />
        </Notice>
      )}
      {doubts.length > 0 && (
        <Notice colour="caution" testID={`doubt-${id}`} title={title} text={doubts.join("\n\n")} />
      )}
    </>
  );
});
