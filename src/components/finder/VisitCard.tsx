import type { ReactElement } from "react";
import { View } from "react-native";
import { Label } from "@/components/ui/Label";
import { Spotlight } from "@/components/ui/Spotlight";
import { steppedVisit, type Visit } from "@/lib/core/booking/visit";
import { useT } from "@/lib/hooks/useT";
import { Stepper } from "./Stepper";
import { useFinderWords } from "./useFinderWords";

/** One visit, whose start can be moved as far as its opening allows. */
export function VisitCard({ visit, onMove }: { visit: Visit; onMove: (visit: Visit) => void }): ReactElement {
  const t = useT();
  const words = useFinderWords();
  const [earlier, later] = [steppedVisit(visit, -1), steppedVisit(visit, 1)];
  return (
    <>
      <Spotlight testID="visit-card">
        <View>
          <Label variant="strong" colour="onHero">
            {words.date(visit.startMs, "full")}
          </Label>
          <Label variant="display" colour="onHero" maxFontSizeMultiplier={1.2}>
            {words.span(visit)}
          </Label>
          <Label variant="caption" colour="onHero">
            {`${words.sources(visit.fit)}\n${words.window(visit.fit)}`}
          </Label>
        </View>
      </Spotlight>
      {(earlier ?? later) && (
        <Stepper
          kind="time"
          label={t("booking.start")}
          text={words.time(visit.startMs)}
          down={earlier}
          up={later}
          testID="visit-start"
          onStep={onMove}
        />
      )}
    </>
  );
}
