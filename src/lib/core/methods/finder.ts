/** When a point, a channel or an extraordinary vessel is open. */
import type { TimeBasis, TimeWindow } from "../../../types/calendar";
import type { ChannelId, PointCode, VesselId } from "../../../types/channel";
import type { OpenPoint } from "../../../types/method";
import type { School } from "../../../types/school";
import { cyclic, range } from "../arithmetic";
import { cached } from "../cached";
import { DOUBLE_HOURS, windowsFrom, windowsWithin } from "../calendar/windows";
import { confluenceOf, pointOf, POINTS } from "../channels/points";
import { basisIn, DEFAULT_SCHOOL } from "../school";
import { withinClinicHours, type ClinicWeek } from "./clinicHours";
import { offeredPoints, SLOT_METHOD_IDS, SLOT_METHODS, type SlotMethodId } from "./slotMethods";

export type Target =
  | { readonly kind: "point"; readonly id: PointCode }
  | { readonly kind: "channel"; readonly id: ChannelId }
  | { readonly kind: "vessel"; readonly id: VesselId };

export interface Search {
  readonly target: Target;
  readonly methods: readonly SlotMethodId[];
  /** Whether a confluent point counts as open when it is the paired point. */
  readonly withPaired: boolean;
  readonly clinic: ClinicWeek;
  readonly basis: TimeBasis;
  readonly period: TimeWindow;
  readonly school?: School;
}

export interface Opening {
  readonly method: SlotMethodId;
  /** Those of the method's points that the target asks for. */
  readonly points: readonly OpenPoint[];
  /** Cut to the clinic's hours and the period searched. */
  readonly window: TimeWindow;
}

/** In a school, a method's points for each slot, until they repeat. */
const cyclesIn = cached((school: School) =>
  cached((method: SlotMethodId) => {
    const { cycleDays, grid } = SLOT_METHODS[method];
    return range(cycleDays * grid(school).perDay).map((slot) => offeredPoints(method, slot, school));
  }),
);

/** A vessel is opened only by the two methods that are about vessels: GB41 as a stream point is not the Dai Mai. */
function isWanted(target: Target, method: SlotMethodId, code: PointCode): boolean {
  if (target.kind === "point") return code === target.id;
  if (target.kind === "channel") return pointOf(code).channelId === target.id;
  return (method === "lingGui" || method === "feiTeng") && confluenceOf(code).vessel === target.id;
}

/** Of all methods, those that ever open the target. */
export function methodsOpening(target: Target, school: School = DEFAULT_SCHOOL): SlotMethodId[] {
  return SLOT_METHOD_IDS.filter((method) =>
    cyclesIn(school)(method).some((points) => points.some(({ code }) => isWanted(target, method, code))),
  );
}

/** The points of a channel that some method opens. */
export function findablePoints(channel: ChannelId, school: School = DEFAULT_SCHOOL): PointCode[] {
  return POINTS.filter(
    ({ channelId, code }) =>
      channelId === channel && methodsOpening({ kind: "point", id: code }, school).length > 0,
  ).map(({ code }) => code);
}

/** Openings in the order of their start. They are found as they are asked for. */
export function* findOpenings({
  target,
  methods,
  withPaired,
  clinic,
  basis: givenBasis,
  period,
  school = DEFAULT_SCHOOL,
}: Search): Generator<Opening, void> {
  const basis = basisIn(school, givenBasis);
  const searches = methods
    .map((method) => ({
      method,
      grid: SLOT_METHODS[method].grid(school),
      hits: cyclesIn(school)(method).map((points) =>
        points.filter(({ code, use }) => (withPaired || use !== "paired") && isWanted(target, method, code)),
      ),
    }))
    .filter(({ hits }) => hits.some((points) => points.length > 0));
  if (searches.length === 0) return;

  const usableParts = ({ startMs, endMs }: TimeWindow): TimeWindow[] =>
    withinClinicHours(
      { startMs: Math.max(startMs, period.startMs), endMs: Math.min(endMs, period.endMs) },
      clinic,
      basis.timeZone,
    );

  for (const hour of windowsFrom(period.startMs, basis, DOUBLE_HOURS)) {
    if (hour.startMs >= period.endMs) return;
    if (usableParts(hour).length === 0) continue;
    const openings = searches.flatMap(({ method, grid, hits }) => {
      const first = grid.slotAt(DOUBLE_HOURS.startOf(hour.slot));
      const count = grid.slotAt(DOUBLE_HOURS.startOf(hour.slot + 1)) - first;
      if (range(count).every((step) => cyclic(hits, first + step).length === 0)) return [];
      return windowsWithin(hour, basis, grid).flatMap((slotWindow) => {
        const points = cyclic(hits, slotWindow.slot);
        return points.length === 0
          ? []
          : usableParts(slotWindow).map((window) => ({ method, points, window }));
      });
    });
    yield* openings.sort((a, b) => a.window.startMs - b.window.startMs);
  }
}
