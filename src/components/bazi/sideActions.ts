import { router } from "expo-router";
import { stepBirth, stepMoment } from "@/lib/core/bazi/stepping";
import type { Direction } from "@/lib/core/calendar/steps";
import { selectMoment } from "@/lib/moment/selectMoment";
import { saveBirth } from "@/lib/stores/births.store";
import { amendSide } from "@/lib/stores/chartSides.store";
import type { PillarUnit, SideId, SideSource } from "@/types/bazi";
import type { Sex } from "@/types/birth";
import type { FilledSide } from "./useFilledSide";

export type SideView = "record" | "date";

export function openSideSheet(id: SideId, view: SideView): void {
  router.navigate({ pathname: "/bazi-slot", params: { slot: id, view } });
}

/** Opens the form in which a side's time or place is put right. */
export function editSource({ id, source }: FilledSide): void {
  if (source.kind === "record") router.navigate({ pathname: "/records/[id]", params: { id: source.id } });
  else if (source.kind === "entered") openSideSheet(id, "date");
  else router.navigate({ pathname: "/date-place", params: { focus: "longitude" } });
}

/** What a side holds after a step, or null past BaZi's years. Its record, and Daily, stay where they are. */
export function steppedSource(
  { birth, chart }: FilledSide,
  unit: PillarUnit,
  direction: Direction,
): SideSource | null {
  if (birth) {
    const stepped = stepBirth(birth, chart, unit, direction);
    return stepped && { kind: "entered", birth: stepped };
  }
  const moment = chart.timed ? stepMoment(chart.moment, unit, direction) : null;
  return moment && { kind: "instant", instantMs: moment.instantMs };
}

export function showOnDaily(instantMs: number): void {
  if (selectMoment(instantMs)) router.navigate("/");
}

/** Resolves to whether it was kept. */
export async function setSex({ id, source, record }: FilledSide, sex: Sex): Promise<boolean> {
  if (record) return (await saveBirth({ ...record, sex }, record.id)).status === "saved";
  if (source.kind === "entered") amendSide(id, { ...source, birth: { ...source.birth, sex } });
  return true;
}
