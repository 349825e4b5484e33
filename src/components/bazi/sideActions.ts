import { router } from "expo-router";
import type { SideId } from "@/types/bazi";
import type { FilledSide } from "./useFilledSide";

export type SideView = "record" | "date";

export function openSideSheet(side: SideId, view: SideView): void {
  router.navigate({ pathname: "/bazi-slot", params: { slot: side, view } });
}

/** Opens the form in which a side's time or place is put right. */
export function editSource({ id, source }: FilledSide): void {
  if (source.kind === "record") router.navigate({ pathname: "/records/[id]", params: { id: source.id } });
  else if (source.kind === "now")
    router.navigate({ pathname: "/date-place", params: { focus: "longitude" } });
  else openSideSheet(id, "date");
}
