/** Na Zi Fa, after Zhenjiu Dacheng: reduce a channel in its hour, and tonify it in the next. */
import type { ChannelId } from "../../../types/channel";
import type { Verdict } from "../../../types/method";
import { hourPillar } from "../calendar/sexagenary";
import { channelOfBranch } from "../channels/channels";
import { childPoint, findPoint, horaryPoint, motherPoint } from "../channels/points";

export interface NaZiRule {
  readonly id: "branchHour";
  readonly branch: number;
  readonly channel: ChannelId;
  readonly previousChannel: ChannelId;
}

export function naZi(doubleHour: number): Verdict<NaZiRule> {
  const { branch } = hourPillar(doubleHour);
  const channel = channelOfBranch(branch);
  const previousChannel = channelOfBranch(branch - 1);
  return {
    points: [
      { code: childPoint(channel), use: "reduce" },
      { code: motherPoint(previousChannel), use: "tonify" },
      { code: horaryPoint(channel), use: "horary" },
      { code: findPoint(channel, "source"), use: "source" },
    ],
    rule: { id: "branchHour", branch, channel, previousChannel },
  };
}
