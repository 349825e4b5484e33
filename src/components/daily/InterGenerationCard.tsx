import type { ReactElement } from "react";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { CardProps } from "./cardProps";
import { OpeningStrip, type StripCell } from "./OpeningStrip";
import { SlotCard } from "./SlotCard";

export function InterGenerationCard({ results: { interGeneration }, clock }: CardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { id, hourStem, step } = interGeneration.rule;
  const cells = interGeneration.hour.map(({ points, window }): StripCell => ({
    points,
    when: clock.time(window.startMs),
    mark: window.startMs === interGeneration.window.startMs ? "now" : undefined,
  }));
  const working = t(`daily.rules.${id}`, { stem: format.stem(hourStem), step: step + 1 });
  return (
    <SlotCard group="interGeneration" result={interGeneration} clock={clock} working={working}>
      <OpeningStrip cells={cells} />
    </SlotCard>
  );
}
