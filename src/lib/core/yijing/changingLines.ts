/** From hexagrams to points. They follow from the two figures, so no table of points is stored. */
import type { ChannelId, PointCode } from "../../../types/channel";
import type { ChangingLine, Hexagram } from "../../../types/hexagram";
import { range } from "../arithmetic";
import { channelOf, coupledChannel } from "../channels/channels";
import { findPoint } from "../channels/points";
import { LINE_COUNT } from "./hexagrams";

/** From the bottom. A yin channel's source point is its stream point, so its connecting point is fourth. */
const LINE_ROLES = {
  yin: ["well", "spring", "stream", "connecting", "river", "sea"],
  yang: ["well", "spring", "stream", "source", "river", "sea"],
} as const;

function linePoint(channel: ChannelId, index: number): PointCode {
  return findPoint(channel, LINE_ROLES[channelOf(channel).polarity][index]);
}

/** The lines that turn the channel's hexagram into the target, from the bottom, with their points. */
export function changingLines(channel: ChannelId, own: Hexagram, target: Hexagram): ChangingLine[] {
  return range(LINE_COUNT)
    .filter((index) => own.lines[index] !== target.lines[index])
    .map((index) => ({
      line: index + 1,
      point: linePoint(channel, index),
      partnerPoint: linePoint(coupledChannel(channel), index),
    }));
}
