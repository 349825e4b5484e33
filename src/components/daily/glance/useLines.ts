import { holds } from "@/lib/core/calendar/spans";
import type { MethodPoints } from "@/lib/core/methods/glance";
import { useShownMethods } from "@/lib/hooks/useShownMethods";
import { useSelection } from "@/lib/moment/selection.store";
import type { PointCode } from "@/types/channel";
import { briefPoints } from "../cards/group";
import { useHourlyGroups, type DailyGroupId } from "../cards/registry";
import { useReckoning } from "../Reckoning";

export interface Line extends MethodPoints {
  readonly id: DailyGroupId;
  /** Those of `points` that the user came for. */
  readonly booked: readonly PointCode[];
  readonly hasCard: boolean;
}

/** The lines of "Open now", in the user's order. A hidden method has one only while it holds a booked point. */
export function useLines(): Line[] {
  const { moment, results } = useReckoning();
  const shown = useShownMethods();
  const picked = useSelection((selection) => selection.picked);
  const bookings = picked && holds(picked.window, moment.instantMs) ? picked.points : [];
  return useHourlyGroups().flatMap((group) => {
    const { id, method } = group;
    const wanted = bookings.filter((booking) => booking.method === method).map(({ code }) => code);
    const points = briefPoints(group, results[method].offered, wanted);
    const booked = wanted.filter((code) => points.some((point) => point.code === code));
    const hasCard = shown.includes(method);
    return hasCard || booked.length > 0 ? [{ id, method, points, booked, hasCard }] : [];
  });
}
