import { createScreenStore } from "@/lib/exposure/createScreenStore";
import type { SlotMethodId } from "@/lib/core/methods/slotMethods";
import type { Reading, TimeWindow } from "@/types/calendar";
import type { PointCode } from "@/types/channel";

export interface BookedPoint {
  readonly method: SlotMethodId;
  readonly code: PointCode;
}

/** How the user came to a moment. Any other selection forgets it. */
export interface Arrival {
  /** A window picked on another screen, with the points that it was picked for. */
  readonly picked?: { readonly window: TimeWindow; readonly points: readonly BookedPoint[] };
  /** The clock time asked for, if the clocks left it out. */
  readonly skipped?: Reading | null;
}

interface SelectionState extends Arrival {
  /** Null follows the clock. Never stored: the app always opens on now. */
  readonly selectedMs: number | null;
}

/** Read it through `useMoment` and set it through `selectMoment`, which apply the edition's window. */
export const useSelection = createScreenStore<SelectionState>(() => ({ selectedMs: null }));

export function showNow(): void {
  useSelection.setState({ selectedMs: null }, true);
}
