import { router } from "expo-router";
import { fillSide } from "@/lib/stores/chartSides.store";

/** Shows a record as chart A, from a screen that lies over the tabs. B stays as it is. */
export function openChart(recordId: string): void {
  fillSide("A", { kind: "record", id: recordId });
  router.dismissTo("/bazi");
}
