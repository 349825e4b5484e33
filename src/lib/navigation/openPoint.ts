import { router } from "expo-router";
import type { PointCode } from "@/types/channel";

export function openPoint(code: PointCode): void {
  router.push({ pathname: "/point/[code]", params: { code } });
}
