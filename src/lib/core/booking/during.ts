/** What opens and closes during one visit. */
import type { PointCode } from "../../../types/channel";
import { DOUBLE_HOURS, windowsFrom } from "../calendar/windows";
import type { Filters, Opening } from "../methods/finder";
import { offersWithin, type SlotMethodId } from "../methods/slotMethods";
import { basisIn } from "../school";

/** A method's new points, if it has any, and the ones that it leaves. */
export interface Turn extends Opening {
  readonly closing: readonly PointCode[];
}

export interface Stage {
  readonly atMs: number;
  readonly turns: readonly Turn[];
}

/** What is open at the start, then each instant before the end at which a method's points change. */
export function stagesOf({
  period: visit,
  methods,
  withPaired,
  basis: givenBasis,
  school,
}: Required<Omit<Filters, "clinic" | "sex">>): Stage[] {
  const basis = basisIn(school, givenBasis);
  const turnsAt = new Map<number, Turn[]>([[visit.startMs, []]]);
  const held = new Map<SlotMethodId, readonly PointCode[]>();
  for (const hour of windowsFrom(visit.startMs, basis, DOUBLE_HOURS)) {
    for (const method of methods) {
      for (const { points: offered, window } of offersWithin(method, hour, basis, school)) {
        if (window.endMs <= visit.startMs || window.startMs >= visit.endMs) continue;
        const points = offered.filter(({ use }) => withPaired || use !== "paired");
        const codes = [...new Set(points.map(({ code }) => code))];
        const closing = (held.get(method) ?? []).filter((code) => !codes.includes(code));
        held.set(method, codes);
        if (points.length + closing.length === 0) continue;
        const atMs = Math.max(window.startMs, visit.startMs);
        turnsAt.set(atMs, [...(turnsAt.get(atMs) ?? []), { method, points, window, closing }]);
      }
    }
    if (hour.endMs >= visit.endMs) break;
  }
  return Array.from(turnsAt, ([atMs, turns]) => ({ atMs, turns })).sort((a, b) => a.atMs - b.atMs);
}
