import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { CardProps } from "./cardProps";
import { stemName } from "./names";
import { OpeningStrip, type StripCell } from "./OpeningStrip";
import { SlotCard } from "./SlotCard";

export function InterGenerationCard({ results: { interGeneration }, clock }: CardProps): ReactElement {
  const { t } = useTranslation();
  const { id, hourStem, step } = interGeneration.rule;
  const cells = interGeneration.hour.map(({ points, window }): StripCell => ({
    points,
    when: clock.time(window.startMs),
    mark: window.startMs === interGeneration.window.startMs ? "now" : undefined,
  }));
  const working = t(`daily.rules.${id}`, { stem: stemName(hourStem), step: step + 1 });
  return (
    <SlotCard group="interGeneration" result={interGeneration} clock={clock} working={working}>
      <OpeningStrip cells={cells} />
    </SlotCard>
  );
}
