/** The six divisions, and the organ pairs across them (zang-fu bie tong). */
import { CHANNELS } from "../../../constants/tradition";
import type { ChannelId, Division } from "../../../types/channel";
import { channelOf } from "./channels";

export type DivisionRole = "open" | "pivot" | "close";

/** Each role belongs to one yin and one yang division. */
const ROLES: Readonly<Record<Division, DivisionRole>> = {
  taiyin: "open",
  taiyang: "open",
  shaoyin: "pivot",
  shaoyang: "pivot",
  jueyin: "close",
  yangming: "close",
};

export function divisionRole(id: ChannelId): DivisionRole {
  return ROLES[channelOf(id).division];
}

/** Of the two channels on the other limb that share a channel's role, the one of the same or the other division. */
function acrossLimbs(id: ChannelId, sameDivision: boolean): ChannelId {
  const { limb, division } = channelOf(id);
  const [partner] = CHANNELS.filter(
    (other) =>
      channelOf(other).limb !== limb &&
      divisionRole(other) === divisionRole(id) &&
      (channelOf(other).division === division) === sameDivision,
  );
  return partner;
}

/** The channel of the same division on the other limb. */
export const namesakeChannel = (id: ChannelId): ChannelId => acrossLimbs(id, true);

export const organPair = (id: ChannelId): ChannelId => acrossLimbs(id, false);
