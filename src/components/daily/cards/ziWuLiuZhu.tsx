import type { ReactElement } from "react";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { Tag } from "@/components/ui/Tag";
import { SHU_RANKS } from "@/constants/tradition";
import { range } from "@/lib/core/arithmetic";
import { DOUBLE_HOURS_PER_DAY, hourPillar, polarityOf } from "@/lib/core/calendar/sexagenary";
import { channelOfStem } from "@/lib/core/channels/channels";
import { CLOSING_STEP, collectingChannel } from "@/lib/core/methods/chain";
import { offeredBy, SLOT_METHODS } from "@/lib/core/methods/slotMethods";
import { ebbFlow } from "@/lib/core/methods/ziWuLiuZhu";
import type { School } from "@/types/school";
import type { Reckoning } from "../Reckoning";
import type { Wording } from "../wording";
import { hourly, type HourlyGroup, type LookUp } from "./group";
import { chainTable, combiningTable, together } from "./lookUps";
import { OpeningStrip, type StripCell } from "./OpeningStrip";
import { PointRows } from "./PointRows";

function ZiWuLiuZhuBody({ t, format, labels, clock, results }: Reckoning): ReactElement {
  const { rule: chain, window: hour } = results.adoptingStems;
  const cells = chain.openings.map(({ points, window }, step): StripCell => {
    const cell = { points, when: window ? clock.at(window.startMs) : "–" };
    if (step !== chain.marked) return cell;
    const holdsNow = window !== null && window.startMs <= hour.startMs;
    return holdsNow ? { ...cell, mark: "now", codeTestID: "open-adoptingStems" } : { ...cell, mark: "next" };
  });
  return (
    <>
      <GroupHeading
        minor
        title={t("daily.ebbFlow")}
        trailing={results.ebbFlow.points.length === 0 && <Tag colour="inkSoft" label={t("daily.closed")} />}
      />
      <PointRows method="ebbFlow" points={results.ebbFlow.offered} />
      <GroupHeading minor title={t("daily.adoptingStems")} />
      <Label variant="strong">
        {t(`daily.rules.${chain.id}`, {
          stem: format.stem(chain.stem),
          channel: labels.name(channelOfStem(chain.stem)),
        })}
      </Label>
      <OpeningStrip cells={cells} />
    </>
  );
}

function working({ t, format, labels, results }: Reckoning): string {
  const { rule } = results.ebbFlow;
  if (rule.id === "closed") return t(rule.fill ? "daily.rules.closedWithFill" : "daily.rules.closed");
  if (rule.id === "guiGap") {
    return t("daily.rules.guiGap", {
      channel: labels.name(rule.channel),
      rank: t(`terms.role.${rule.rank}`),
    });
  }
  const stem = format.stem(rule.stem);
  if (rule.step < CLOSING_STEP) {
    return t("daily.rules.chainStep", {
      stem,
      step: rule.step + 1,
      rank: t(`terms.role.${SHU_RANKS[rule.step]}`),
    });
  }
  const closing = rule.id === "wholeChannel" ? rule.id : polarityOf(rule.stem);
  return t(`daily.rules.closing.${closing}`, { stem, channel: labels.name(collectingChannel(rule.stem)) });
}

/** What a school offers outside the chains, by hour pillar: the modern fill, or Yan's on the Gui day. */
function gapRows(wording: Wording, school: School): LookUp["rows"] {
  const rows = range(SLOT_METHODS.ebbFlow.cycleDays * DOUBLE_HOURS_PER_DAY).flatMap((hour) => {
    const verdict = ebbFlow(hour, school);
    const points = "step" in verdict.rule ? [] : offeredBy(verdict);
    return points.length > 0
      ? [[wording.format.pillar(hourPillar(hour)), together(wording, points)] as const]
      : [];
  });
  return [...new Map(rows)];
}

export const ZI_WU_LIU_ZHU: HourlyGroup = {
  ...hourly("ebbFlow"),
  column: "ebbFlow",
  Body: ZiWuLiuZhuBody,
  height: 340,
  choices: ["naJia", "modernFill", "summerTime"],
  sources: ["daquan", "dacheng", "zhenjing", "tong"],
  working,
  lookUps(wording, school) {
    const { t } = wording;
    const chains = chainTable(wording, school.naJia);
    const rows = gapRows(wording, school);
    if (school.naJia === "yan") return [chains, { title: t("daily.lookUps.guiGap"), rows }];
    if (school.modernFill === "off") return [chains];
    return [
      chains,
      { title: t("daily.use.fill"), note: t("daily.lookUps.fillNote"), rows },
      combiningTable(wording),
    ];
  },
};
