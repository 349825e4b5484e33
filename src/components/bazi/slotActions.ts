import { router } from "expo-router";
import type { SlotId } from "@/types/bazi";
import type { FilledSlot } from "./useFilledSlot";

export type SlotView = "record" | "date";

export function openSlotSheet(slot: SlotId, view: SlotView): void {
  router.navigate({ pathname: "/bazi-slot", params: { slot, view } });
}

/** Opens the form in which a slot's time or place is put right. */
export function editSource({ id, source }: FilledSlot): void {
  if (source.kind === "record") router.navigate({ pathname: "/records/[id]", params: { id: source.id } });
  else if (source.kind === "now")
    router.navigate({ pathname: "/date-place", params: { focus: "longitude" } });
  else openSlotSheet(id, "date");
}
