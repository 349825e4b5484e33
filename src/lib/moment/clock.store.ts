import { createScreenStore } from "@/lib/exposure/createScreenStore";
import { MS_PER_MINUTE } from "@/lib/core/calendar/units";
import { heedDevice, ignoreDevice } from "@/lib/core/calendar/zones";
import { deviceOffsetAt, deviceTimeZone } from "@/lib/device/locale";

interface ClockState {
  /** The start of the present minute. */
  readonly nowMs: number;
  readonly deviceZone: string;
}

/** The zones that the device has had since the app started. */
const zonesSeen = new Set<string>();

function readClock(): ClockState {
  const nowMs = Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
  const deviceZone = deviceTimeZone();
  // Hermes goes on giving the first zone's offsets (facebook/hermes#1751), which would pass for a new law.
  if (zonesSeen.add(deviceZone).size > 1) ignoreDevice();
  else heedDevice(deviceZone, nowMs, deviceOffsetAt);
  return { nowMs, deviceZone };
}

export const useClock = createScreenStore<ClockState>(readClock);

export function refreshClock(): void {
  useClock.setState(readClock());
}
