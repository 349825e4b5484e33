import type { ReactElement } from "react";
import { Segments } from "@/components/ui/Segments";
import { MAX_VISIT_MINUTES, MIN_VISIT_MINUTES } from "@/constants/limits";
import { VISIT_STEP_MINUTES } from "@/lib/core/booking/visit";
import { useT } from "@/lib/hooks/useT";
import { changeSettings } from "@/lib/stores/settings.store";
import { Stepper } from "../Stepper";

const USUAL_MINUTES = ["30", "45", "60", "90"];
const ANY = "any";

const keep = (visitMinutes: number | null): void => changeSettings({ visitMinutes });

/** The usual lengths in one tap, and others from there in steps. `optional` offers to ask for none. */
export function VisitLength({
  minutes,
  optional,
}: {
  minutes: number | null;
  optional?: boolean;
}): ReactElement {
  const t = useT();
  return (
    <>
      <Segments
        label={t("booking.lengthInMinutes")}
        options={(optional ? [ANY, ...USUAL_MINUTES] : USUAL_MINUTES).map((value) => ({
          value,
          label: value === ANY ? t("booking.anyLength") : value,
          testID: `visit-${value}`,
        }))}
        selected={String(minutes ?? ANY)}
        onSelect={(value) => keep(value === ANY ? null : Number(value))}
      />
      {minutes !== null && (
        <Stepper
          kind="number"
          label={t("booking.length")}
          text={t("booking.minutes", { minutes })}
          down={
            minutes > MIN_VISIT_MINUTES ? Math.max(minutes - VISIT_STEP_MINUTES, MIN_VISIT_MINUTES) : null
          }
          up={minutes < MAX_VISIT_MINUTES ? Math.min(minutes + VISIT_STEP_MINUTES, MAX_VISIT_MINUTES) : null}
          testID="visit-length"
          onStep={keep}
        />
      )}
    </>
  );
}
