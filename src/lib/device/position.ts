import { openSettings } from "expo-linking";
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import type { Coordinates } from "@/types/place";

export type PositionFailure = "denied" | "unavailable";

/** expo-location has no timeout of its own. The time spent in the permission prompt does not count. */
const TIMEOUT_MS = 15_000;

/** Where the device is, to about a kilometre, which is a few seconds of solar time. */
export async function devicePosition(): Promise<Coordinates | PositionFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return "denied";
    const { coords } = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.Low }),
      new Promise<never>((_, reject) => (timer = setTimeout(reject, TIMEOUT_MS))),
    ]);
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return "unavailable";
  } finally {
    clearTimeout(timer);
  }
}

/** Rejects in a browser, which has no such page. */
export async function openSystemSettings(): Promise<void> {
  await openSettings();
}
