/** The two groups that borrow from the combining stem. */
import type { Reckoning } from "../Reckoning";
import { hourly, type HourlyGroup } from "./group";
import { chainTable, combiningTable, shuTable } from "./lookUps";
import { PointRows } from "./PointRows";

/** Both keep to Xu Feng's table, and tell a user of Yan's so. */
function byXuFeng({ t, school }: Reckoning, working: string): string {
  return school.naJia === "xuFeng" ? working : `${t("daily.rules.keepsToXuFeng")}\n${working}`;
}

export const SAME_CLAN: HourlyGroup = {
  ...hourly("sameClan"),
  column: "sameClan",
  Body: ({ results }) => <PointRows method="sameClan" points={results.sameClan.points} />,
  height: 170,
  choices: ["summerTime"],
  sources: ["daquan", "tong"],
  working(reckoning) {
    const { t, format, results } = reckoning;
    const { points, rule } = results.sameClan;
    const stems = { stem: format.stem(rule.dayStem), other: format.stem(rule.combinedStem) };
    const key = points.length > 0 ? "daily.rules.combinedDay" : "daily.rules.combinedDayClosed";
    return byXuFeng(reckoning, t(key, stems));
  },
  lookUps: (wording) => [combiningTable(wording), chainTable(wording, "xuFeng")],
};

export const HUSBAND_WIFE: HourlyGroup = {
  ...hourly("husbandWife"),
  column: "husbandWife",
  Body: ({ results }) => <PointRows method="husbandWife" points={results.husbandWife.points} />,
  height: 160,
  choices: ["summerTime"],
  sources: ["rumen"],
  working(reckoning) {
    const { t, labels, results } = reckoning;
    const { rule } = results.husbandWife;
    const working =
      rule.id === "closed"
        ? t("daily.rules.nothingToPair")
        : t(`daily.rules.${rule.id}`, { point: labels.point(rule.open) });
    return byXuFeng(reckoning, working);
  },
  lookUps: (wording) => [chainTable(wording, "xuFeng"), combiningTable(wording), shuTable(wording)],
};
