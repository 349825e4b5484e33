/** When a point, a channel or an extraordinary vessel is open. */
import type { Sex } from "../../../types/birth";
import type { TimeBasis, TimeWindow } from "../../../types/calendar";
import type { Offer, OpenPoint } from "../../../types/method";
import type { School } from "../../../types/school";
import { mod } from "../arithmetic";
import { cached } from "../cached";
import { dialMs } from "../calendar/civil";
import { momentAt } from "../calendar/moment";
import { overlapOf } from "../calendar/spans";
import { MS_PER_MINUTE } from "../calendar/units";
import {
  ceilToClockMinute,
  DOUBLE_HOURS,
  slotOf,
  windowAt,
  windowsWithin,
  type SlotWindow,
} from "../calendar/windows";
import { zonePeriodAt } from "../calendar/zones";
import { basisIn, DEFAULT_SCHOOL } from "../school";
import { shiftsWithin, type ClinicWeek } from "./clinicHours";
import { SLOT_METHODS, type SlotMethodId } from "./slotMethods";
import { cyclesIn, isWanted, type Target } from "./targets";

export interface Filters {
  readonly methods: readonly SlotMethodId[];
  /** Whether a confluent point counts as open when it is the paired point. */
  readonly withPaired: boolean;
  /** Leaves out the points that are only for the other sex. */
  readonly sex?: Sex;
  readonly clinic: ClinicWeek;
  readonly basis: TimeBasis;
  readonly period: TimeWindow;
  readonly school?: School;
}

export interface Search extends Filters {
  readonly target: Target;
}

export interface VisitSearch extends Filters {
  readonly targets: readonly Target[];
  /** All targets at once, rather than any of them. */
  readonly together: boolean;
  /** Null asks for no particular length. */
  readonly visitMinutes: number | null;
}

/** Those of a method's points that were asked for, and when they are open. */
export interface Opening extends Offer {
  readonly method: SlotMethodId;
}

/** The wanted double hours that touch a span. It leaps over the others, whose windows are dear in solar time. */
function* wantedHours(
  span: TimeWindow,
  basis: TimeBasis,
  wants: (hour: number) => boolean,
): Generator<SlotWindow, void> {
  for (let atMs = span.startMs; atMs < span.endMs;) {
    const moment = momentAt(ceilToClockMinute(atMs, basis.timeZone), basis);
    const hour = slotOf(moment, DOUBLE_HOURS);
    if (wants(hour)) {
      const window = windowAt(moment, DOUBLE_HOURS);
      yield window;
      atMs = window.endMs;
    } else {
      // At most a day, in which the equation of time drifts by less than the minute rounded off.
      let next = hour + 1;
      while (next < hour + DOUBLE_HOURS.perDay && !wants(next)) next++;
      const minutes = Math.floor((DOUBLE_HOURS.startOf(next) - dialMs(moment.effective)) / MS_PER_MINUTE);
      const { untilMs } = zonePeriodAt(basis.timeZone, moment.instantMs);
      atMs = Math.min(moment.instantMs + Math.max(1, minutes) * MS_PER_MINUTE, untilMs);
    }
  }
}

/** The openings of one double hour, whole, and a shift that the hour touches. */
export interface OpenHour {
  readonly openings: readonly Opening[];
  readonly shift: TimeWindow;
}

/** The double hours in which any target opens, or with `together` every one. They are found as they are asked for. */
export function* findOpenHours({
  targets,
  together,
  visitMinutes,
  methods,
  withPaired,
  sex,
  clinic,
  basis: givenBasis,
  period,
  school = DEFAULT_SCHOOL,
}: VisitSearch): Generator<OpenHour, void> {
  const basis = basisIn(school, givenBasis);
  const cycleOf = cyclesIn(JSON.stringify(school));
  const counts = (point: OpenPoint): boolean =>
    (withPaired || point.use !== "paired") && (!sex || !point.sex || point.sex === sex);
  const sources = methods.flatMap((method) => {
    const { slots, codes } = cycleOf(method);
    const wanted = codes.filter((code) => targets.some((target) => isWanted(target, method, code)));
    const grid = SLOT_METHODS[method].grid(school);
    const pointsAt = (slot: number): OpenPoint[] =>
      slots[mod(slot, slots.length)].filter((point) => wanted.includes(point.code) && counts(point));
    function opens(target: Target, hour: number): boolean {
      const end = grid.slotAt(DOUBLE_HOURS.startOf(hour + 1));
      for (let slot = grid.slotAt(DOUBLE_HOURS.startOf(hour)); slot < end; slot++)
        if (pointsAt(slot).some(({ code }) => isWanted(target, method, code))) return true;
      return false;
    }
    return wanted.length > 0 ? { method, grid, pointsAt, opens } : [];
  });
  if (sources.length === 0) return;

  // Every method's cycle divides the longest.
  const cycleHours =
    DOUBLE_HOURS.perDay * Math.max(...sources.map(({ method }) => SLOT_METHODS[method].cycleDays));
  const wants = cached((hour: number) =>
    targets[together ? "every" : "some"]((target: Target) =>
      sources.some(({ opens }) => opens(target, hour)),
    ),
  );
  for (const shift of shiftsWithin(period, clinic, basis.timeZone)) {
    if (shift.endMs - shift.startMs < (visitMinutes ?? 0) * MS_PER_MINUTE) continue;
    for (const hour of wantedHours(shift, basis, (slot) => wants(mod(slot, cycleHours)))) {
      const openings = sources
        .filter(({ opens }) => targets.some((target) => opens(target, hour.slot)))
        .flatMap(({ method, grid, pointsAt }) =>
          windowsWithin(hour, basis, grid).map((window) => ({
            method,
            points: pointsAt(window.slot),
            window,
          })),
        )
        .filter(({ points }) => points.length > 0);
      yield { openings, shift };
    }
  }
}

/** Openings in the order of their start, cut to the clinic's hours and the period. */
export function* findOpenings({ target, ...filters }: Search): Generator<Opening, void> {
  const search = { ...filters, targets: [target], together: false, visitMinutes: null };
  for (const { openings, shift } of findOpenHours(search)) {
    const usable = openings.flatMap((opening) => {
      const window = overlapOf(opening.window, shift);
      return window ? { ...opening, window } : [];
    });
    yield* usable.sort((a, b) => a.window.startMs - b.window.startMs);
  }
}
