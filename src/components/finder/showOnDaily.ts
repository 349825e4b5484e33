import { router } from "expo-router";
import type { Fit } from "@/lib/core/booking/fits";
import { overlapOf } from "@/lib/core/calendar/spans";
import { showWindow } from "@/lib/moment/showWindow";
import type { TimeBasis, TimeWindow } from "@/types/calendar";

/** Goes to Daily at a time in `during` when the fit's points are open, and has them marked there. */
export function showOnDaily({ openings, window }: Fit, during: TimeWindow, basis: TimeBasis): void {
  const booked = openings.flatMap(({ method, points }) => points.map(({ code }) => ({ method, code })));
  if (showWindow(overlapOf(window, during) ?? window, basis, booked)) router.dismissTo("/");
}
