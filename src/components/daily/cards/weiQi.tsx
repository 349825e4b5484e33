import type { ReactElement } from "react";
import { View } from "react-native";
import { Label } from "@/components/ui/Label";
import { range } from "@/lib/core/arithmetic";
import { weiQi, type WeiQiRule } from "@/lib/core/methods/weiQi";
import type { Reckoning } from "../Reckoning";
import type { Wording } from "../wording";
import type { DailyGroup } from "./group";

const STATION_COUNT = 4;

const stationName = ({ t }: Wording, { station }: WeiQiRule): string =>
  t(station === "yin" ? "daily.yinDivision" : `terms.division.${station}`);

const channelNames = ({ labels }: Wording, { channels }: WeiQiRule): string =>
  channels.map((channel) => `${labels.name(channel)} (${labels.abbr(channel)})`).join(" · ");

function WeiQiBody(reckoning: Reckoning): ReactElement {
  const { rule } = reckoning.results.weiQi;
  return (
    <View>
      <Label variant="figure">{stationName(reckoning, rule)}</Label>
      <Label colour="inkSoft">{channelNames(reckoning, rule)}</Label>
    </View>
  );
}

export const WEI_QI: DailyGroup = {
  method: "weiQi",
  Body: WeiQiBody,
  height: 188,
  choices: ["summerTime"],
  sources: ["lingShu76"],
  summarise(reckoning) {
    const { t, clock, results } = reckoning;
    const { rule, window, next } = results.weiQi;
    return {
      text: stationName(reckoning, rule),
      endMs: window.endMs,
      next: t("daily.next", { what: stationName(reckoning, next.rule), time: clock.at(next.window.startMs) }),
    };
  },
  working: ({ t, results }) => t("daily.rules.waterClock", { mark: results.weiQi.rule.mark }),
  lookUps: (wording) => [
    {
      title: wording.t("daily.lookUps.marks"),
      rows: range(STATION_COUNT).map((slot) => {
        const { rule } = weiQi(slot);
        return [
          `${range(3)
            .map((round) => rule.mark + round * STATION_COUNT)
            .join(", ")} …`,
          `${stationName(wording, rule)}\n${channelNames(wording, rule)}`,
        ];
      }),
    },
  ],
};
