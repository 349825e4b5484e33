import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import type { MonthTerm, NearBoundary, TimedCasting, UntimedCasting } from "@/lib/core/bazi/casting";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import { isLongitudeSuspect } from "@/lib/core/calendar/moment";
import { withSeconds } from "@/lib/core/calendar/solarSum";
import { offsetName } from "@/lib/core/calendar/zones";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { Format } from "@/lib/i18n/format";
import { editSource } from "./slotActions";
import type { FilledSlot } from "./useFilledSlot";
import { placedName, slotName } from "./wording";

function termParams(format: Format, { term, start }: MonthTerm): { term: string; time: string } {
  return { term: format.solarTerm(term), time: withSeconds(start.clock.msOfDay) };
}

function otherSide(t: TFunction, { side, beyond }: Pick<NearBoundary, "side" | "beyond">): string {
  const pillars = beyond.map(({ position, pillar }) => `· ${placedName(t, position, pillar)}`);
  return [t(`bazi.note.${side}`), ...pillars].join("\n");
}

function boundaryNote(t: TFunction, format: Format, boundary: NearBoundary): string {
  const { monthTerm, beyond } = boundary;
  const changesHour = beyond.some(({ position }) => position === "hour");
  const cause = monthTerm
    ? t("bazi.note.nearTerm", termParams(format, monthTerm))
    : t(changesHour ? "bazi.note.nearHour" : "bazi.note.nearMidnight");
  return `${cause}\n${otherSide(t, boundary)}`;
}

function termDayNotes(t: TFunction, format: Format, { chart, monthTerm }: UntimedCasting): string[] {
  if (monthTerm === null) return [];
  const undecided = (["year", "month"] as const).filter((position) => chart[position].length > 1);
  const sides = (["earlier", "later"] as const).map((side, choice) =>
    otherSide(t, {
      side,
      beyond: undecided.map((position) => ({ position, pillar: chart[position][choice] })),
    }),
  );
  return [[t("bazi.note.termDay", termParams(format, monthTerm)), ...sides].join("\n")];
}

/** What the user can put right in the slot's time or place. */
function inputNotes(
  t: TFunction,
  { mode, birth }: FilledSlot,
  { moment, ambiguity }: TimedCasting,
): string[] {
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
export const ChartNotices = memo(function ChartNotices({ slot }: { slot: FilledSlot }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { id, casting } = slot;
  const title = t("bazi.slot.named", { slot: id, text: slotName(t, slot) });
  const input = casting.timed ? inputNotes(t, slot, casting) : [];
  const doubts = casting.timed
    ? casting.boundaries.map((boundary) => boundaryNote(t, format, boundary))
    : termDayNotes(t, format, casting);
  return (
    <>
      {input.length > 0 && (
        <Notice colour="caution" testID={`input-note-${id}`} title={title} text={input.join("\n\n")}>
          <Button variant="outline" label={t("bazi.slot.change")} onPress={() => editSource(slot)} />
        </Notice>
      )}
      {doubts.length > 0 && (
        <Notice colour="caution" testID={`doubt-${id}`} title={title} text={doubts.join("\n\n")} />
      )}
    </>
  );
});
