/** The twelve channels, and which stem and branch each belongs to. */
import table from "../../../constants/data/channels.json";
import { CHANNELS } from "../../../constants/tradition";
import type { Channel, ChannelId } from "../../../types/channel";
import { cyclic, mod } from "../arithmetic";

const BY_ID = table as Readonly<Record<ChannelId, Channel>>;

/** Jia to Gui, after the verse in Zhenjiu Dacheng. PC and SJ have no stem of their own. */
const STEM_CHANNELS: readonly ChannelId[] = ["GB", "LR", "SI", "HT", "ST", "SP", "LI", "LU", "BL", "KI"];

/** The flow starts in the Lung at Yin. */
const LUNG_BRANCH = 2;

export function isChannelId(value: unknown): value is ChannelId {
  return CHANNELS.includes(value as ChannelId);
}

export function channelOf(id: ChannelId): Channel {
  return BY_ID[id];
}

export function channelOfStem(stem: number): ChannelId {
  return cyclic(STEM_CHANNELS, stem);
}

export function channelOfBranch(branch: number): ChannelId {
  return cyclic(CHANNELS, branch - LUNG_BRANCH);
}

/** The double hour in which a channel peaks. */
export function branchOfChannel(id: ChannelId): number {
  return mod(CHANNELS.indexOf(id) + LUNG_BRANCH, 12);
}

/** The interior–exterior partner: the channels flow in such pairs. */
export function coupledChannel(id: ChannelId): ChannelId {
  return CHANNELS[CHANNELS.indexOf(id) ^ 1];
}
