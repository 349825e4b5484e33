import { createScreenStore } from "@/lib/exposure/createScreenStore";
import { MS_PER_MINUTE } from "@/lib/core/calendar/units";
import { heedDevice } from "@/lib/core/calendar/zones";
import { deviceOffsetAt, deviceTimeZone } from "@/lib/device/locale";

interface ClockState {
  /** The start of the present minute. */
  readonly nowMs: number;
  readonly deviceZone: string;
}

function readClock(): ClockState {
  const nowMs = Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
  const deviceZone = deviceTimeZone();
  heedDevice(deviceZone, nowMs, deviceOffsetAt);
  return { nowMs, deviceZone };
}

export const useClock = createScreenStore<ClockState>(readClock);

export function refreshClock(): void {
  useClock.setState(readClock());
}
