import { router } from "expo-router";
import type { PointCode } from "@/types/channel";

/** Opens the finder on a point, or else on the last search. */
export function openFinder(point?: PointCode): void {
  router.push({ pathname: "/finder", params: point ? { point } : {} });
}
