import type { OpenPoints } from "@/lib/core/methods/openPoints";
import type { ClockText } from "@/lib/i18n/clockText";

export interface CardProps {
  results: OpenPoints;
  clock: ClockText;
}
