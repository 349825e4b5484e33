/** True solar time as a sum in whole seconds that a reader can check. */
import type { Moment, SolarParts } from "../../../types/calendar";
import { clockTimeOf, dialMs } from "./civil";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from "./units";

export interface SolarSum {
  readonly zoneMs: number;
  readonly longitudeMs: number;
  readonly equationOfTimeMs: number;
  readonly dateLineMs: number;
}

const wholeSeconds = (ms: number): number => Math.floor(ms / MS_PER_SECOND) * MS_PER_SECOND;

/** What is added to the clock. The equation of time takes up the rounding, so the parts add up exactly. */
export function solarSum({ clock, effective, offsetMs }: Moment, solar: SolarParts): SolarSum {
  const longitudeMs = Math.round(solar.longitudeMs / MS_PER_SECOND) * MS_PER_SECOND;
  const dateLineMs = solar.dateLineDays * MS_PER_DAY;
  const totalMs = wholeSeconds(dialMs(effective)) - wholeSeconds(dialMs(clock));
  const equationOfTimeMs = totalMs + offsetMs - longitudeMs - dateLineMs;
  return { zoneMs: -offsetMs, longitudeMs, equationOfTimeMs, dateLineMs };
}

/** "10:28:35". The fraction is dropped, so the reading never leaves its double hour. */
export function withSeconds(msOfDay: number): string {
  const seconds = Math.floor((msOfDay % MS_PER_MINUTE) / MS_PER_SECOND);
  return `${clockTimeOf(msOfDay)}:${String(seconds).padStart(2, "0")}`;
}

/** "−0:10:21". */
export function signedSpan(spanMs: number): string {
  const sizeMs = Math.abs(spanMs);
  const minutesAndSeconds = withSeconds(sizeMs % MS_PER_HOUR).slice(2);
  return `${spanMs < 0 ? "−" : "+"}${Math.floor(sizeMs / MS_PER_HOUR)}${minutesAndSeconds}`;
}
