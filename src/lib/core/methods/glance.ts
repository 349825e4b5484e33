/** What can be said of the hourly methods side by side. */
import type { TimeWindow } from "../../../types/calendar";
import type { PointCode } from "../../../types/channel";
import type { OpenPoint } from "../../../types/method";
import { MS_PER_MINUTE } from "../calendar/units";
import type { SlotMethodId } from "./slotMethods";

const ENDING_MS = 10 * MS_PER_MINUTE;

/** The first point; where the sexes differ, the first for each. */
export function mainPoints(points: readonly OpenPoint[]): OpenPoint[] {
  return points.filter(({ sex }, index) => index === 0 || sex !== points[index - 1].sex);
}

/** True in a window's last ten minutes. */
export function isEnding({ endMs }: TimeWindow, instantMs: number): boolean {
  return endMs - instantMs <= ENDING_MS;
}

export interface MethodPoints {
  readonly method: SlotMethodId;
  readonly points: readonly OpenPoint[];
}

export interface Agreement {
  readonly code: PointCode;
  readonly votes: readonly { readonly method: SlotMethodId; readonly point: OpenPoint }[];
}

/** The points that two or more methods give. A method that names a point twice has one vote. */
export function agreements(offers: readonly MethodPoints[]): Agreement[] {
  const codes = new Set(offers.flatMap(({ points }) => points.map(({ code }) => code)));
  return [...codes]
    .map((code) => ({
      code,
      votes: offers.flatMap(({ method, points }) => {
        const point = points.find((offered) => offered.code === code);
        return point ? [{ method, point }] : [];
      }),
    }))
    .filter(({ votes }) => votes.length > 1);
}
