import type { ReactElement } from "react";
import { View } from "react-native";
import { PointCell } from "@/components/points/PointCell";
import { Label } from "@/components/ui/Label";
import { epochDayAt } from "@/lib/core/calendar/zones";
import { pointOf } from "@/lib/core/channels/points";
import type { Reckoning } from "../Reckoning";
import type { DailyGroup } from "./group";
import { shuTable } from "./lookUps";

function SeasonalBody({ t, labels, results: { seasonal } }: Reckoning): ReactElement {
  const { season, rank } = seasonal.rule;
  return (
    <>
      <Label variant="strong">{`${t(`daily.seasons.${season}`)} · ${t(`daily.rankPoints.${rank}`)}`}</Label>
      <View className="flex-row flex-wrap">
        {seasonal.points.map(({ code }, index) => (
          <PointCell
            key={index}
            code={code}
            caption={labels.name(pointOf(code).channelId)}
            codeTestID={index === 0 ? "open-seasonal" : undefined}
          />
        ))}
      </View>
    </>
  );
}

export const SEASONAL: DailyGroup = {
  method: "seasonal",
  Body: SeasonalBody,
  height: 432,
  choices: ["seasonClassic", "hemisphere"],
  sources: ["nanJing74", "lingShu44"],
  summarise({ t, clock, results }) {
    const { rule, window } = results.seasonal;
    return {
      text: t(`daily.rankPoints.${rule.rank}`),
      endMs: window.endMs,
      next: t("daily.next", { what: t(`daily.rankPoints.${rule.nextRank}`), time: clock.at(window.endMs) }),
    };
  },
  working({ t, format, moment, school, results }) {
    const { rule, window } = results.seasonal;
    // The terms are named after the northern seasons, so the south gets their dates.
    const [from, to] = rule.southern
      ? [window.startMs, window.endMs].map((edge) =>
          format.date(epochDayAt(moment.basis.timeZone, edge), "dayMonth"),
        )
      : [rule.firstTerm, rule.endTerm].map(format.solarTerm);
    return t(`daily.rules.season.${rule.southern ? "south" : "north"}`, {
      classic: t(`school.seasonClassic.${school.seasonClassic}`),
      season: t(`daily.seasons.${rule.season}`),
      from,
      to,
    });
  },
  lookUps: (wording) => [shuTable(wording)],
};
