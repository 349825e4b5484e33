import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { Tag } from "@/components/ui/Tag";
import type { DatedChart } from "@/lib/core/bazi/datedChart";
import { QI_ELEMENTS, seasonalQi, type SeasonalQi } from "@/lib/core/bazi/seasonalQi";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import { momentAt } from "@/lib/core/calendar/moment";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { Division, Element } from "@/types/channel";
import { PillarStrip } from "../PillarStrip";
import { namedPillars, pillarName } from "../wording";
import { DoubtNotes } from "./DoubtNotes";
import { PairRow, SideNames, type ExtraProps } from "./parts";
import { StepTable } from "./StepTable";

/** A date without a time is read at its end, so a step that began during it has to be named. */
function notesOn(t: TFunction, chart: DatedChart, { qi, movements, aheadOfBazi }: SeasonalQi): string[] {
  const notes = aheadOfBazi ? [t("bazi.qi.ahead")] : [];
  const startMs = Math.max(qi.steps[qi.current].startMs, movements.steps[movements.current].startMs);
  if (chart.timed || startMs <= chart.first.instantMs) return notes;
  const time = clockTimeOf(momentAt(startMs, chart.first.basis).clock.msOfDay);
  return [t(qi.current === 0 ? "bazi.qi.yearDay" : "bazi.qi.stepDay", { time }), ...notes];
}

/** The four pillars with the five movements and six qi of each date's year. */
export function SeasonalQiChart({ filled }: ExtraProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const sides = filled.map(({ id, chart }) => {
    const { instantMs, basis } = chart.timed ? chart.moment : chart.last;
    return { id, chart, timeZone: basis.timeZone, ...seasonalQi(instantMs) };
  });

  const describeQi = (qi: Division): ReactElement => (
    <View>
      <Label variant="captionStrong" colour={QI_ELEMENTS[qi]}>
        {t(`terms.division.${qi}`)}
      </Label>
      <Label variant="caption">{t(`bazi.qi.climate.${qi}`)}</Label>
    </View>
  );
  const describeMovement = (element: Element): ReactElement => (
    <Label variant="captionStrong" colour={element}>
      {t(`terms.element.${element}`)}
    </Label>
  );

  return (
    <>
      <SideNames filled={filled} />
      <PairRow title={t("bazi.qi.pillars")} sides={sides}>
        {({ chart }) => <PillarStrip pillars={namedPillars(t, chart.pillars)} />}
      </PairRow>
      <DoubtNotes filled={filled} />
      <PairRow title={t("bazi.qi.year")} sides={sides}>
        {({ year, special }) => (
          <View className="items-start gap-1">
            <Label variant="strong">{pillarName(format, year)}</Label>
            {special && <Tag label={t(`bazi.qi.special.${special}`)} />}
          </View>
        )}
      </PairRow>
      {sides.map((side) =>
        notesOn(t, side.chart, side).map((text) => (
          <Notice key={side.id + text} text={t("bazi.side.named", { side: side.id, text })} />
        )),
      )}
      <PairRow title={t("bazi.qi.movement")} sides={sides}>
        {({ movement, strength }) => (
          <Label variant="strong" colour={movement}>
            {t(`bazi.qi.${strength}`, { element: t(`terms.element.${movement}`) })}
          </Label>
        )}
      </PairRow>
      {(["heaven", "spring"] as const).map((half) => (
        <PairRow key={half} title={t(`bazi.qi.${half}`)} sides={sides}>
          {(side) => describeQi(side[half])}
        </PairRow>
      ))}
      <StepTable
        title={t("bazi.qi.sixQi")}
        sides={sides.map(({ id, timeZone, qi }) => ({ id, timeZone, ...qi }))}
        describe={describeQi}
      />
      <StepTable
        title={t("bazi.qi.fiveMovements")}
        sides={sides.map(({ id, timeZone, movements }) => ({ id, timeZone, ...movements }))}
        describe={describeMovement}
      />
    </>
  );
}
