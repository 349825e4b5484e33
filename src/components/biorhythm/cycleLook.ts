import type { ColourName } from "@/constants/palette";
import type { Cycle } from "@/lib/core/biorhythm/cycles";

interface CycleLook {
  readonly colour: ColourName;
  readonly dashes?: string;
  /** A path around the origin: a disc, a square or a triangle. */
  readonly marker: string;
}

/** Each cycle has its own line and marker as well as its colour. */
export const CYCLE_LOOKS: Readonly<Record<Cycle, CycleLook>> = {
  physical: { colour: "fire", marker: "M-5 0a5 5 0 1 0 10 0a5 5 0 1 0-10 0Z" },
  emotional: { colour: "water", dashes: "7 6", marker: "M-4.5-4.5h9v9h-9Z" },
  intellectual: { colour: "wood", dashes: "0.1 5", marker: "M0-6.5L6 4.5H-6Z" },
};
