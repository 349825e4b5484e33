import { router } from "expo-router";

/** Leaves a screen or sheet. One that a link opened has nothing behind it, and leads to Daily. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
