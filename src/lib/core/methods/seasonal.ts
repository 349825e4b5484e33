/** Nan Jing 74: each season has one rank of transporting point, on every channel. Northern seasons. */
import { CHANNELS, SHU_RANKS } from "../../../constants/tradition";
import type { Moment } from "../../../types/calendar";
import type { ShuRank } from "../../../types/channel";
import type { MethodResult } from "../../../types/method";
import { countAtMost, cyclic, mod } from "../arithmetic";
import { termAt, TERMS_PER_YEAR, termStartMs } from "../calendar/solarTerms";
import { ceilToClockMinute } from "../calendar/windows";
import { shuPoint } from "../channels/points";

const SEASONS = ["spring", "summer", "lateSummer", "autumn", "winter"] as const;

/** Terms from the start of spring at which the seasons turn. Late summer as the month Wei is our reading. */
const TURNS = [0, 6, 10, 12, 18, TERMS_PER_YEAR];

export interface SeasonalRule {
  readonly id: "nanJing74";
  readonly season: (typeof SEASONS)[number];
  readonly rank: ShuRank;
  readonly nextRank: ShuRank;
  readonly firstTerm: number;
  readonly endTerm: number;
}

export function seasonal({ instantMs, basis }: Moment): MethodResult<SeasonalRule> {
  const term = termAt(instantMs);
  const springTerm = term - mod(term, TERMS_PER_YEAR);
  const rank = countAtMost(TURNS, term - springTerm) - 1;
  const [firstTerm, endTerm] = [springTerm + TURNS[rank], springTerm + TURNS[rank + 1]];
  const [startMs, endMs] = [firstTerm, endTerm].map((turn) =>
    ceilToClockMinute(termStartMs(turn), basis.timeZone),
  );
  return {
    points: CHANNELS.map((channel) => ({ code: shuPoint(channel, rank), use: "open" })),
    rule: {
      id: "nanJing74",
      season: SEASONS[rank],
      rank: SHU_RANKS[rank],
      nextRank: cyclic(SHU_RANKS, rank + 1),
      firstTerm,
      endTerm,
    },
    window: { startMs, endMs },
  };
}
