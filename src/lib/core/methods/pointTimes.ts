import type { Moment } from "../../../types/calendar";
import { MS_PER_DAY } from "../calendar/units";
import type { Opening } from "./finder";
import { nextOpenings, type PointSearch } from "./nextOpenings";
import { openPoints } from "./openPoints";
import { everOpens } from "./targets";

interface Question extends Omit<PointSearch, "basis" | "period" | "sex"> {
  readonly moment: Moment;
  /** Later openings start before this. */
  readonly endMs: number;
}

export interface PointTimes {
  /** The openings that hold the moment, with their whole windows. */
  readonly current: readonly Opening[];
  /** Searches for the next ones, which costs more than all the rest. */
  readonly findLater: () => Opening[];
  /** Whether any hourly method ever opens it. */
  readonly everOpens: boolean;
  readonly inSeason: boolean;
}

/** Whether a point is open at a moment, and its next openings after that. */
export function pointTimes({ moment, endMs, count, ...search }: Question): PointTimes {
  const { point, methods, withPaired, school } = search;
  const results = openPoints(moment, school);
  const current = methods.flatMap((method) => {
    const { offered, window } = results[method];
    const points = offered.filter(({ code, use }) => code === point && (withPaired || use !== "paired"));
    return points.length > 0 ? [{ method, points, window }] : [];
  });
  // A period cuts the windows at its ends, so this one runs on.
  const period = { startMs: moment.instantMs, endMs: endMs + MS_PER_DAY };
  return {
    current,
    findLater: () =>
      nextOpenings({ ...search, basis: moment.basis, period, count: current.length + count })
        .slice(current.length)
        .filter(({ window }) => window.startMs < endMs),
    everOpens: everOpens(point, school),
    inSeason: results.seasonal.points.some(({ code }) => code === point),
  };
}
