/** Richard Tan's Five Systems. The method gives a balancing channel, not a point. */
import type { ChannelId } from "../../../types/channel";
import { branchOfChannel, channelOf, channelOfBranch, coupledChannel } from "./channels";
import { namesakeChannel, organPair } from "./sixChannels";

export interface Balance {
  readonly relation: "sameDivision" | "oppositeDivision" | "coupled" | "clockOpposite" | "clockNeighbour";
  readonly partner: ChannelId;
  /** The side to needle, relative to the complaint. */
  readonly side: "opposite" | "either";
  /** False where no published source was found for the side. Every partner has one. */
  readonly sideIsSourced: boolean;
}

const hoursOn = (id: ChannelId, doubleHours: number): ChannelId =>
  channelOfBranch(branchOfChannel(id) + doubleHours);

/** The neighbour on the channel clock that has the same polarity. */
function clockNeighbour(id: ChannelId): ChannelId {
  const next = hoursOn(id, 1);
  return channelOf(next).polarity === channelOf(id).polarity ? next : hoursOn(id, -1);
}

/** Systems 1 to 5, in order. */
export function fiveSystems(id: ChannelId): readonly Balance[] {
  return [
    { relation: "sameDivision", partner: namesakeChannel(id), side: "opposite", sideIsSourced: true },
    { relation: "oppositeDivision", partner: organPair(id), side: "either", sideIsSourced: true },
    { relation: "coupled", partner: coupledChannel(id), side: "opposite", sideIsSourced: false },
    { relation: "clockOpposite", partner: hoursOn(id, 6), side: "either", sideIsSourced: false },
    { relation: "clockNeighbour", partner: clockNeighbour(id), side: "opposite", sideIsSourced: false },
  ];
}
