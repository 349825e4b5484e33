import { holds } from "@/lib/core/calendar/spans";
import { dayBeside, hourBeside, type Direction } from "@/lib/core/calendar/steps";
import { DOUBLE_HOURS, windowAt } from "@/lib/core/calendar/windows";
import { useClock } from "./clock.store";
import { showNow } from "./selection.store";
import { selectMoment } from "./selectMoment";
import { entryInto } from "./showWindow";
import { readMoment } from "./useMoment";

/** To the start of the neighbouring double hour. The present one follows the clock. */
export function stepHour(direction: Direction): void {
  const from = readMoment();
  selectMoment(entryInto(hourBeside(from, direction), from.basis));
}

/** To the same double hour of the neighbouring day. The present one follows the clock. */
export function stepDay(direction: Direction): void {
  const from = readMoment();
  const { moment, skipped } = dayBeside(from, direction);
  if (holds(windowAt(moment, DOUBLE_HOURS), useClock.getState().nowMs)) showNow();
  else selectMoment(moment.instantMs, from.basis.timeZone, { skipped });
}
