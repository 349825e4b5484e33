/** The plain channel clock: where each channel stands between its peak and its lowest hour. No points. */
import { CHANNELS } from "../../../constants/tradition";
import type { Moment, TimeWindow } from "../../../types/calendar";
import type { ChannelId } from "../../../types/channel";
import type { Verdict } from "../../../types/method";
import { mod } from "../arithmetic";
import { HOURS_PER_DAY } from "../calendar/sexagenary";
import { DOUBLE_HOURS, slotOf, windowsOfDay } from "../calendar/windows";
import { branchOfChannel } from "../channels/channels";

export type Phase = "peak" | "tonify" | "falling" | "lowest" | "rising";

/** Double hours after the peak. */
const LANDMARKS = { peak: 0, tonify: 1, lowest: 6 };

export interface ChannelPhase {
  readonly channel: ChannelId;
  readonly phase: Phase;
  /** On the day shown. Null if the clocks skip the whole hour. */
  readonly hours: Readonly<Record<keyof typeof LANDMARKS, TimeWindow | null>>;
}

export interface PhasesRule {
  readonly id: "channelClock";
  readonly channels: readonly ChannelPhase[];
}

function phaseAfter(hoursSincePeak: number): Phase {
  if (hoursSincePeak === LANDMARKS.peak) return "peak";
  if (hoursSincePeak === LANDMARKS.tonify) return "tonify";
  if (hoursSincePeak === LANDMARKS.lowest) return "lowest";
  return hoursSincePeak < LANDMARKS.lowest ? "falling" : "rising";
}

export function phases(moment: Moment): Verdict<PhasesRule> {
  const doubleHour = slotOf(moment, DOUBLE_HOURS);
  const windows = windowsOfDay(moment);
  const channels = CHANNELS.map((channel) => {
    const hoursAfterPeak = (hour: number): number => mod(hour - branchOfChannel(channel), HOURS_PER_DAY);
    const windowOf = (landmark: number): TimeWindow | null =>
      windows.find(({ slot }) => hoursAfterPeak(slot) === landmark) ?? null;
    return {
      channel,
      phase: phaseAfter(hoursAfterPeak(doubleHour)),
      hours: {
        peak: windowOf(LANDMARKS.peak),
        tonify: windowOf(LANDMARKS.tonify),
        lowest: windowOf(LANDMARKS.lowest),
      },
    };
  });
  return { points: [], rule: { id: "channelClock", channels } };
}
