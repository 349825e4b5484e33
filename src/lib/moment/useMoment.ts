import { momentAt } from "@/lib/core/calendar/moment";
import { epochDayAt } from "@/lib/core/calendar/zones";
import { basisIn } from "@/lib/core/school";
import { dateWindow, isWithin, type DayRange } from "@/lib/edition";
import { useClock } from "./clock.store";
import { useSelection } from "./selection.store";
import { useSetting, useSettings } from "@/lib/stores/settings.store";
import type { Moment, TimeBasis } from "@/types/calendar";

/** The chosen place's zone, or else the device's. */
export function useTimeZone(): string {
  const deviceZone = useClock((clock) => clock.deviceZone);
  return useSetting("timeZone") ?? deviceZone;
}

export function useTimeBasis(): TimeBasis {
  const timeZone = useTimeZone();
  const mode = useSetting("timeMode");
  const longitude = useSetting("longitude");
  const summerTime = useSetting("summerTime");
  return basisIn({ summerTime }, { timeZone, mode, longitude });
}

/** Today's civil date, as days since 1970-01-01. Changes only at midnight. */
export function useToday(): number {
  const timeZone = useTimeZone();
  return useClock(({ nowMs }) => epochDayAt(timeZone, nowMs));
}

export function useDateWindow(): DayRange {
  return dateWindow(useToday());
}

export interface ShownMoment {
  readonly moment: Moment;
  readonly isNow: boolean;
}

/** A selection that the window has moved past gives way to now. */
function standing(selectedMs: number | null, window: DayRange, timeZone: string): number | null {
  return selectedMs !== null && isWithin(window, epochDayAt(timeZone, selectedMs)) ? selectedMs : null;
}

/** What `useMoment` gives, for a handler whose control need not be redrawn on every change. */
export function readMoment(): Moment {
  const { nowMs, deviceZone } = useClock.getState();
  const settings = useSettings.getState().value;
  const timeZone = settings.timeZone ?? deviceZone;
  const window = dateWindow(epochDayAt(timeZone, nowMs));
  return momentAt(
    standing(useSelection.getState().selectedMs, window, timeZone) ?? nowMs,
    basisIn(settings, { timeZone, mode: settings.timeMode, longitude: settings.longitude }),
  );
}

/** The moment that every method receives. */
export function useMoment(): ShownMoment {
  const basis = useTimeBasis();
  const window = useDateWindow();
  const selectedMs = useSelection((selection) => standing(selection.selectedMs, window, basis.timeZone));
  const isNow = selectedMs === null;
  const instantMs = useClock(({ nowMs }) => (isNow ? nowMs : selectedMs));
  return { moment: momentAt(instantMs, basis), isNow };
}
