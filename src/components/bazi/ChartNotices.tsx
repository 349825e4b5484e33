import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { skippedWording } from "@/components/fields/skippedWording";
import { ExtrapolatedNotice } from "@/components/shell/ExtrapolatedNotice";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import type { MonthTerm, NearBoundary, TimedChart, UntimedChart } from "@/lib/core/bazi/datedChart";
import { isLongitudeSuspect } from "@/lib/core/calendar/moment";
import { withSeconds } from "@/lib/core/calendar/solarSum";
import { offsetName } from "@/lib/core/calendar/zones";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { Format } from "@/lib/i18n/format";
import { editSource } from "./sideActions";
import type { FilledSide } from "./useFilledSide";
import { placedName, sideTitle } from "./wording";

function termParams(format: Format, { term, start }: MonthTerm): { term: string; time: string } {
  return { term: format.solarTerm(term), time: withSeconds(start.clock.msOfDay) };
}

function otherSide(
  t: TFunction,
  format: Format,
  { side, beyond }: Pick<NearBoundary, "side" | "beyond">,
): string {
  const pillars = beyond.map(({ unit, pillar }) => `· ${placedName(t, format, unit, pillar)}`);
  return [t(`bazi.note.${side}`), ...pillars].join("\n");
}

function boundaryNote(t: TFunction, format: Format, boundary: NearBoundary): string {
  const { monthTerm, beyond } = boundary;
  const changesHour = beyond.some(({ unit }) => unit === "hour");
  const cause = monthTerm
    ? t("bazi.note.nearTerm", termParams(format, monthTerm))
    : t(changesHour ? "bazi.note.nearHour" : "bazi.note.nearMidnight");
  return `${cause}\n${otherSide(t, format, boundary)}`;
}

function termDayNotes(t: TFunction, format: Format, { pillars, monthTerm }: UntimedChart): string[] {
  if (monthTerm === null) return [];
  const undecided = (["year", "month"] as const).filter((unit) => pillars[unit].length > 1);
  const sides = (["earlier", "later"] as const).map((side, choice) =>
    otherSide(t, format, {
      side,
      beyond: undecided.map((unit) => ({ unit, pillar: pillars[unit][choice] })),
    }),
  );
  return [[t("bazi.note.termDay", termParams(format, monthTerm)), ...sides].join("\n")];
}

/** What the user can put right in the side's time or place. */
function inputNotes(
  t: TFunction,
  format: Format,
  { mode, birth }: FilledSide,
  { moment, ambiguity }: TimedChart,
): string[] {
  const time = birth?.time;
  return [
    mode === "solar" && moment.solar === null && t("bazi.note.noLongitude"),
    isLongitudeSuspect(moment) && t("calendar.suspectLongitude"),
    ambiguity === "skipped" &&
      birth?.time &&
      skippedWording(t, format, { date: birth.date, time: birth.time }, moment.clock),
    ambiguity === "repeated" && t("bazi.note.repeated", { time, offset: offsetName(moment.offsetMs) }),
  ].filter((note) => typeof note === "string");
}

/** Why a chart's pillars could be others, if they could. */
export function DoubtNotice({ side, testID }: { side: FilledSide; testID: string }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { chart } = side;
  const doubts = chart.timed
    ? chart.boundaries.map((boundary) => boundaryNote(t, format, boundary))
    : termDayNotes(t, format, chart);
  if (doubts.length === 0) return null;
  return (
    <Notice colour="caution" testID={testID} title={sideTitle(t, format, side)} text={doubts.join("\n\n")} />
  );
}

/** Every reason to read a chart with care. */
export function ChartNotices({ side }: { side: FilledSide }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { id, chart } = side;
  const input = chart.timed ? inputNotes(t, format, side, chart) : [];
  return (
    <>
      {input.length > 0 && (
        <Notice
          colour="caution"
          testID={`input-note-${id}`}
          title={sideTitle(t, format, side)}
          text={input.join("\n\n")}
        >
          <Button variant="outline" label={t("bazi.side.change")} onPress={() => editSource(side)} />
        </Notice>
      )}
      <DoubtNotice side={side} testID={`doubt-${id}`} />
      {chart.timed && <ExtrapolatedNotice epochDay={chart.moment.clock.epochDay} />}
    </>
  );
}
