import { create } from "zustand";
import { MS_PER_MINUTE } from "@/lib/core/calendar/units";
import { deviceTimeZone } from "@/lib/device/locale";

interface ClockState {
  /** The start of the present minute. */
  readonly nowMs: number;
  readonly deviceZone: string;
}

function readClock(): ClockState {
  return { nowMs: Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE, deviceZone: deviceTimeZone() };
}

export const useClock = create<ClockState>(readClock);

export function refreshClock(): void {
  useClock.setState(readClock());
}
