/** Na Zi Fa, after Zhenjiu Dacheng: reduce a channel in its hour, and tonify it in the next. */
import type { ChannelId } from "../../../types/channel";
import type { Verdict } from "../../../types/method";
import type { School } from "../../../types/school";
import { hourPillar } from "../calendar/sexagenary";
import { channelOfBranch } from "../channels/channels";
import { childPoint, findPoint, horaryPoint, motherPoint } from "../channels/points";

export interface NaZiRule {
  /** `ownHour` is the school that tonifies the hour's own channel. */
  readonly id: "branchHour" | "ownHour";
  readonly branch: number;
  readonly channel: ChannelId;
  readonly previousChannel: ChannelId;
}

export function naZi(doubleHour: number, { naZiTonify }: School): Verdict<NaZiRule> {
  const { branch } = hourPillar(doubleHour);
  const channel = channelOfBranch(branch);
  const previousChannel = channelOfBranch(branch - 1);
  const ownHour = naZiTonify === "ownHour";
  return {
    points: [
      { code: childPoint(channel), use: "reduce" },
      { code: motherPoint(ownHour ? channel : previousChannel), use: "tonify" },
      { code: horaryPoint(channel), use: "horary" },
      { code: findPoint(channel, "source"), use: "source" },
    ],
    rule: { id: ownHour ? "ownHour" : "branchHour", branch, channel, previousChannel },
  };
}
