import type { ReactElement } from "react";
import { View } from "react-native";
import { PointCell } from "@/components/points/PointCell";
import { naZi } from "@/lib/core/methods/naZi";
import type { PointUse } from "@/types/method";
import type { Reckoning } from "../Reckoning";
import { hourly, type HourlyGroup } from "./group";
import { hourRows } from "./lookUps";
import { PointRows } from "./PointRows";

const LESSER: readonly PointUse[] = ["horary", "source"];

function NaZiBody({ t, results }: Reckoning): ReactElement {
  const { points } = results.naZi;
  return (
    <>
      <PointRows method="naZi" points={points.filter(({ use }) => !LESSER.includes(use))} />
      <View className="flex-row">
        {points
          .filter(({ use }) => LESSER.includes(use))
          .map(({ code, use }) => (
            <PointCell key={use} code={code} caption={t(`daily.use.${use}`)} />
          ))}
      </View>
    </>
  );
}

export const NA_ZI: HourlyGroup = {
  ...hourly("naZi"),
  column: "naZi",
  cardOnly: LESSER,
  Body: NaZiBody,
  height: 286,
  choices: ["naZiTonify", "summerTime"],
  sources: ["dacheng", "juying"],
  working({ t, format, labels, results }) {
    const { id, branch, channel, previousChannel } = results.naZi.rule;
    return t(`daily.rules.${id}`, {
      branch: format.branch(branch),
      channel: labels.name(channel),
      previous: labels.name(previousChannel),
    });
  },
  lookUps(wording, school) {
    const { t, labels } = wording;
    const title = naZi(0, school)
      .points.map(({ use }) => t(`daily.use.${use}`))
      .join(" · ");
    const rows = hourRows(wording, (branch) => {
      const { points, rule } = naZi(branch, school);
      return `${labels.name(rule.channel)}\n${points.map(({ code }) => labels.point(code)).join(" · ")}`;
    });
    return [{ title, rows }];
  },
};
