import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { Tag } from "@/components/ui/Tag";
import type { DatedChart } from "@/lib/core/bazi/datedChart";
import { settledPillars } from "@/lib/core/bazi/chart";
import { QI_ELEMENTS, seasonalQi, type SeasonalQi } from "@/lib/core/bazi/seasonalQi";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import { momentAt } from "@/lib/core/calendar/moment";
import { useT } from "@/lib/hooks/useT";
import type { PlacedPillar } from "@/types/bazi";
import type { Division, Element } from "@/types/channel";
import { SignTile } from "../SignTile";
import { pillarName, placedName, signOf } from "../wording";
import { LeftOutNote, PairRow, SideNames, type ExtraProps } from "./parts";
import { StepTable } from "./StepTable";

/** A date without a time is read at its end, so a step that began during it has to be named. */
function notesOn(t: TFunction, chart: DatedChart, { qi, movements, aheadOfBazi }: SeasonalQi): string[] {
  const notes = aheadOfBazi ? [t("bazi.qi.ahead")] : [];
  const startMs = Math.max(qi.steps[qi.current].startMs, movements.steps[movements.current].startMs);
  if (chart.timed || startMs <= chart.first.instantMs) return notes;
  const time = clockTimeOf(momentAt(startMs, chart.first.basis).clock.msOfDay);
  return [t(qi.current === 0 ? "bazi.qi.yearDay" : "bazi.qi.stepDay", { time }), ...notes];
}

function PillarStrip({ pillars }: { pillars: readonly PlacedPillar[] }): ReactElement {
  const t = useT();
  const spoken = pillars.map(({ unit, pillar }) => placedName(t, unit, pillar));
  return (
    <View accessible role="img" aria-label={spoken.join(", ")} className="flex-row flex-wrap gap-0.5">
      {pillars.map(({ unit, pillar }) => (
        <View key={unit} className="items-center gap-0.5">
          <Footnote>{t(`bazi.relations.initial.${unit}`)}</Footnote>
          {[signOf("stem", pillar.stem), signOf("branch", pillar.branch)].map(({ hanzi, element }) => (
            <SignTile key={hanzi} hanzi={hanzi} colour={element} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** The four pillars with the five movements and six qi of each date's year. */
export function SeasonalQiChart({ filled }: ExtraProps): ReactElement {
  const t = useT();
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
        {({ id, chart }) => <PillarStrip pillars={settledPillars(id, chart.pillars)} />}
      </PairRow>
      <LeftOutNote filled={filled} />
      <PairRow title={t("bazi.qi.year")} sides={sides}>
        {({ year, special }) => (
          <View className="items-start gap-1">
            <Label variant="strong">{pillarName(year)}</Label>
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
