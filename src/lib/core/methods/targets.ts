/** What can be looked for, and which methods ever open it. */
import type { ChannelId, PointCode, VesselId } from "../../../types/channel";
import type { School } from "../../../types/school";
import { range } from "../arithmetic";
import { cached } from "../cached";
import { confluenceOf, pointOf, POINTS } from "../channels/points";
import { DEFAULT_SCHOOL } from "../school";
import { offeredPoints, SLOT_METHOD_IDS, SLOT_METHODS, type SlotMethodId } from "./slotMethods";

export type Target =
  | { readonly kind: "point"; readonly id: PointCode }
  | { readonly kind: "channel"; readonly id: ChannelId }
  | { readonly kind: "vessel"; readonly id: VesselId };

/** A method's points for each slot until they repeat. Keyed by the school's JSON, so that equal schools share it. */
export const cyclesIn = cached((schoolJson: string) =>
  cached((method: SlotMethodId) => {
    const school = JSON.parse(schoolJson) as School;
    const { cycleDays, grid } = SLOT_METHODS[method];
    const slots = range(cycleDays * grid(school).perDay).map((slot) => offeredPoints(method, slot, school));
    return { slots, codes: [...new Set(slots.flat().map(({ code }) => code))] };
  }),
);

/** A vessel is opened only by the two methods that are about vessels: GB41 as a stream point is not the Dai Mai. */
export function isWanted(target: Target, method: SlotMethodId, code: PointCode): boolean {
  if (target.kind === "point") return code === target.id;
  if (target.kind === "channel") return pointOf(code).channelId === target.id;
  return (method === "lingGui" || method === "feiTeng") && confluenceOf(code).vessel === target.id;
}

/** Of all methods, those that ever open the target. */
export function methodsOpening(target: Target, school: School = DEFAULT_SCHOOL): SlotMethodId[] {
  const cycleOf = cyclesIn(JSON.stringify(school));
  return SLOT_METHOD_IDS.filter((method) =>
    cycleOf(method).codes.some((code) => isWanted(target, method, code)),
  );
}

export function everOpens(point: PointCode, school: School = DEFAULT_SCHOOL): boolean {
  const cycleOf = cyclesIn(JSON.stringify(school));
  return SLOT_METHOD_IDS.some((method) => cycleOf(method).codes.includes(point));
}

/** The points of a channel that some method opens. */
export function findablePoints(channel: ChannelId, school: School = DEFAULT_SCHOOL): PointCode[] {
  return POINTS.filter(({ channelId, code }) => channelId === channel && everOpens(code, school)).map(
    ({ code }) => code,
  );
}
