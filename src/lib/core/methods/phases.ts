/** The plain channel clock: where each channel stands between its peak and its lowest hour. No points. */
import { CHANNELS } from "../../../constants/tradition";
import type { TimeWindow } from "../../../types/calendar";
import type { ChannelId } from "../../../types/channel";
import type { Verdict } from "../../../types/method";
import { cyclic, mod, range } from "../arithmetic";
import { DOUBLE_HOURS_PER_DAY } from "../calendar/sexagenary";
import type { SlotWindow } from "../calendar/windows";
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

/** `windows` are those of the double hours, and cover the day's. */
export function phases(doubleHour: number, windows: readonly SlotWindow[]): Verdict<PhasesRule> {
  const ziHour = doubleHour - mod(doubleHour, DOUBLE_HOURS_PER_DAY);
  const byBranch = range(DOUBLE_HOURS_PER_DAY).map(
    (branch) => windows.find(({ slot }) => slot === ziHour + branch) ?? null,
  );
  const channels = CHANNELS.map((channel) => {
    const peak = branchOfChannel(channel);
    const windowOf = (landmark: number): TimeWindow | null => cyclic(byBranch, peak + landmark);
    return {
      channel,
      phase: phaseAfter(mod(doubleHour - peak, DOUBLE_HOURS_PER_DAY)),
      hours: {
        peak: windowOf(LANDMARKS.peak),
        tonify: windowOf(LANDMARKS.tonify),
        lowest: windowOf(LANDMARKS.lowest),
      },
    };
  });
  return { points: [], rule: { id: "channelClock", channels } };
}
