/** Where Yan Mingguang (Ziwu Liuzhu Zhenjing) differs from Xu Feng. Their five steps are the same. */
import { SHU_RANKS } from "../../../constants/tradition";
import type { ChannelId, ShuRank } from "../../../types/channel";
import type { OpenPoint, Verdict } from "../../../types/method";
import { hourPillar, polarityOf } from "../calendar/sexagenary";
import { channelOfStem } from "../channels/channels";
import { findPoint } from "../channels/points";
import { chainAt, CLOSING_STEP, collectingChannel, stepPoint, STREAM_STEP, type ChainStep } from "./chain";

/** Only a yang channel adds its source point. */
function sourceAt(stem: number, step: number, channel: ChannelId): OpenPoint[] {
  const adds = step === STREAM_STEP && polarityOf(stem) === "yang";
  return adds ? [{ code: findPoint(channel, "source"), use: "source" }] : [];
}

/** A closing hour opens the San Jiao or Pericardium as a whole, shown as its five transporting points. */
export function yanStepPoints({ stem, step }: ChainStep): OpenPoint[] {
  if (step === CLOSING_STEP) {
    return SHU_RANKS.map((rank) => ({ code: findPoint(collectingChannel(stem), rank), use: "open" }));
  }
  return [{ code: stepPoint({ stem, step }), use: "open" }, ...sourceAt(stem, step, channelOfStem(stem))];
}

export interface GuiGapRule {
  readonly id: "guiGap";
  readonly channel: ChannelId;
  readonly rank: ShuRank;
}

/** While the Gui day waits for its chain, San Jiao and Pericardium take turns, rank by rank. Otherwise null. */
export function guiGap(doubleHour: number): Verdict<GuiGapRule> | null {
  if (doubleHour >= chainAt(doubleHour).firstHour) return null;
  const { stem, branch } = hourPillar(doubleHour);
  const [channel, step] = [collectingChannel(stem), branch >> 1];
  const rank = SHU_RANKS.at(step);
  // The ranks are used up before the Xu hour, which stays closed.
  if (!rank) return null;
  return {
    points: [{ code: findPoint(channel, rank), use: "open" }, ...sourceAt(stem, step, channel)],
    rule: { id: "guiGap", channel, rank },
  };
}
