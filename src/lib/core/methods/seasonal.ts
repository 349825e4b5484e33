/** Nan Jing 74 and Ling Shu 44: each season has one rank of transporting point, on every channel. */
import { CHANNELS, SHU_RANKS } from "../../../constants/tradition";
import type { Moment } from "../../../types/calendar";
import type { ShuRank } from "../../../types/channel";
import type { MethodResult } from "../../../types/method";
import type { School } from "../../../types/school";
import { countAtMost, cyclic, mod } from "../arithmetic";
import { isSouthern, seasonTermAt } from "../calendar/seasons";
import { TERMS_PER_YEAR, termStartMs } from "../calendar/solarTerms";
import { ceilToClockMinute } from "../calendar/windows";
import { shuPoint } from "../channels/points";

const SEASONS = ["spring", "summer", "lateSummer", "autumn", "winter"] as const;

/** Terms from the start of spring at which the seasons turn. Late summer as the month Wei is our reading. */
const TURNS = [0, 6, 10, 12, 18, TERMS_PER_YEAR];

export interface SeasonalRule {
  readonly id: "nanJing74" | "lingShu44";
  readonly southern: boolean;
  readonly season: (typeof SEASONS)[number];
  readonly rank: ShuRank;
  readonly nextRank: ShuRank;
  /** The terms in the sky, whose names belong to the northern seasons. */
  readonly firstTerm: number;
  readonly endTerm: number;
}

export function seasonal(moment: Moment, school: School): MethodResult<SeasonalRule> {
  const { basis } = moment;
  const southern = isSouthern(school, basis.timeZone);
  const term = seasonTermAt(moment, school);
  const sinceSpring = mod(term, TERMS_PER_YEAR);
  const springTerm = term - sinceSpring - (southern ? TERMS_PER_YEAR / 2 : 0);
  const season = countAtMost(TURNS, sinceSpring) - 1;
  // The Nan Jing gives the well points to spring, the Ling Shu to winter.
  const byLingShu = school.seasonClassic === "lingShu";
  const rank = byLingShu ? mod(season + 1, SHU_RANKS.length) : season;
  const [firstTerm, endTerm] = [springTerm + TURNS[season], springTerm + TURNS[season + 1]];
  const [startMs, endMs] = [firstTerm, endTerm].map((turn) =>
    ceilToClockMinute(termStartMs(turn), basis.timeZone),
  );
  return {
    points: CHANNELS.map((channel) => ({ code: shuPoint(channel, rank), use: "open" })),
    rule: {
      id: byLingShu ? "lingShu44" : "nanJing74",
      southern,
      season: SEASONS[season],
      rank: SHU_RANKS[rank],
      nextRank: cyclic(SHU_RANKS, rank + 1),
      firstTerm,
      endTerm,
    },
    window: { startMs, endMs },
  };
}
