import { router } from "expo-router";
import { nudge } from "@/lib/device/haptics";
import { isLocked, type PaidFeature } from "@/lib/edition";

/** Opens the Upgrade sheet with the wanted feature first. */
export function openUpgrade(feature: PaidFeature): void {
  nudge("light");
  router.navigate({ pathname: "/upgrade", params: { feature } });
}

/** Runs the action, or opens the Upgrade sheet if its feature is locked. */
export function whenUnlocked(feature: PaidFeature, action: () => void): void {
  if (isLocked(feature)) openUpgrade(feature);
  else action();
}
