import { createContext, useContext, type ReactElement, type ReactNode } from "react";
import { openPoints, type OpenPoints } from "@/lib/core/methods/openPoints";
import { useClockText } from "@/lib/hooks/useClockText";
import { useSchool } from "@/lib/hooks/useSchool";
import type { ClockText } from "@/lib/i18n/clockText";
import { useMoment, type ShownMoment } from "@/lib/moment/useMoment";
import type { School } from "@/types/school";
import { useWording, type Wording } from "./wording";

/** The moment shown, what every method makes of it, and the means to say so. */
export interface Reckoning extends ShownMoment, Wording {
  readonly school: School;
  readonly results: OpenPoints;
  readonly clock: ClockText;
}

const ReckoningContext = createContext<Reckoning | null>(null);

/** Time and results travel as one value, so they change in one frame. A step redraws only what reads it. */
export function ReckoningProvider({ children }: { children: ReactNode }): ReactElement {
  const { moment, isNow } = useMoment();
  const school = useSchool();
  const wording = useWording();
  const clock = useClockText(moment);
  const results = openPoints(moment, school);
  return (
    <ReckoningContext value={{ ...wording, moment, isNow, school, results, clock }}>
      {children}
    </ReckoningContext>
  );
}

export function useReckoning(): Reckoning {
  const reckoning = useContext(ReckoningContext);
  if (!reckoning) throw new Error("useReckoning needs a ReckoningProvider above it");
  return reckoning;
}
