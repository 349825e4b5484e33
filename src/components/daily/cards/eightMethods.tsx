/** The two groups that open the confluent points. */
import type { ReactElement } from "react";
import { View } from "react-native";
import { LockedRow } from "@/components/paywall/LockedRow";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { range } from "@/lib/core/arithmetic";
import { hourPillar, pillarHanzi } from "@/lib/core/calendar/sexagenary";
import { feiTeng, lingGui, lingGuiGrid, type LingGuiRule } from "@/lib/core/methods/eightMethods";
import { isLocked, unlockedPoints } from "@/lib/edition";
import { withPurpose } from "@/lib/i18n/purpose";
import type { Verdict } from "@/types/method";
import type { Reckoning } from "../Reckoning";
import type { Wording } from "../wording";
import { hourly, type HourlyGroup, type LookUp } from "./group";
import { stemRows, together } from "./lookUps";
import { PointRows } from "./PointRows";

const ADDENDS = ["dayStem", "dayBranch", "hourStem", "hourBranch"] as const;
/** In so many days, every stem, branch and remainder occurs. */
const SAMPLE_DAYS = 12;

function LingGuiBody({ t, results: { lingGui } }: Reckoning): ReactElement {
  const { day, hour, numbers } = lingGui.rule;
  const characters = pillarHanzi(day) + pillarHanzi(hour);
  return (
    <>
      <PointRows method="lingGui" points={lingGui.points} vessels />
      {isLocked("methods") && (
        <LockedRow feature="methods" title={t("daily.pairedPoint")} testID="locked-paired" />
      )}
      <View className="flex-row flex-wrap justify-around gap-x-1.5">
        {ADDENDS.map((addend, index) => (
          <View key={addend} accessible className="items-center">
            <Label variant="title">
              <Label variant="title" hanzi>
                {characters[index]}
              </Label>
              {` ${numbers[index]}`}
            </Label>
            <Footnote className="text-center">{t(`daily.addends.${addend}`)}</Footnote>
          </View>
        ))}
      </View>
    </>
  );
}

/** Each number with the stems or branches that have it, as the verses group them. */
function numberTables({ t, format }: Wording, verdicts: readonly Verdict<LingGuiRule>[]): LookUp[] {
  return ADDENDS.map((addend, place) => {
    const bySign: number[] = [];
    for (const {
      rule: { day, hour, numbers },
    } of verdicts) {
      bySign[[day.stem, day.branch, hour.stem, hour.branch][place]] = numbers[place];
    }
    const name = addend.endsWith("Stem") ? format.stem : format.branch;
    const signsOf = (number: number): string[] =>
      bySign.flatMap((own, sign) => (own === number ? [name(sign)] : []));
    return {
      title: t(`daily.lookUps.numbers.${addend}`),
      rows: [...new Set(bySign)]
        .sort((first, second) => second - first)
        .map((number) => [String(number), signsOf(number).join(" · ")]),
    };
  });
}

function trigramOf({ t, format }: Wording, { trigram, bySex }: LingGuiRule): string {
  const name = format.trigram(trigram);
  return bySex ? t("daily.rules.bySex", { men: name, women: format.trigram("gen") }) : name;
}

function remainderTable(wording: Wording, verdicts: readonly Verdict<LingGuiRule>[]): LookUp {
  const { t, labels } = wording;
  const byRemainder = Object.fromEntries(verdicts.map((verdict) => [verdict.rule.palace, verdict]));
  return {
    title: t("daily.lookUps.remainders"),
    rows: Object.entries(byRemainder).map(([remainder, { points, rule }]) => {
      const names = unlockedPoints(points).map((point) => withPurpose(t, labels.point(point.code), point));
      return [remainder, [trigramOf(wording, rule), ...names].join(" · ")];
    }),
  };
}

export const LING_GUI: HourlyGroup = {
  ...hourly("lingGui"),
  column: "lingGui",
  Body: LingGuiBody,
  height: 280,
  choices: ["lingGuiFive", "daySchool", "summerTime"],
  sources: ["daquan", "dacheng"],
  working(reckoning) {
    const { t, results } = reckoning;
    const { numbers, sum, polarity, divisor, palace } = results.lingGui.rule;
    return t(`daily.rules.remainder.${polarity}`, {
      addition: `${numbers.join(" + ")} = ${sum}`,
      division: `${sum} ÷ ${divisor} = ${Math.floor(sum / divisor)}`,
      remainder: sum % divisor === 0 ? t("daily.rules.noRemainder", { divisor }) : palace,
      trigram: trigramOf(reckoning, results.lingGui.rule),
    });
  },
  lookUps(wording, school) {
    const verdicts = range(SAMPLE_DAYS * lingGuiGrid(school).perDay).map((slot) => lingGui(slot, school));
    return [...numberTables(wording, verdicts), remainderTable(wording, verdicts)];
  },
};

export const FEI_TENG: HourlyGroup = {
  ...hourly("feiTeng"),
  column: "feiTeng",
  Body: ({ results }) => <PointRows method="feiTeng" points={results.feiTeng.points} vessels />,
  height: 220,
  choices: ["summerTime"],
  sources: ["daquan", "juying"],
  working({ t, format, results }) {
    const { hourStem, trigram } = results.feiTeng.rule;
    return t("daily.rules.stemTrigram", { stem: format.stem(hourStem), trigram: format.trigram(trigram) });
  },
  lookUps: (wording) => [
    {
      title: wording.t("daily.lookUps.stemTrigrams"),
      rows: stemRows(wording, (stem) => {
        const { points, rule } = feiTeng(stem - hourPillar(0).stem);
        return `${wording.format.trigram(rule.trigram)} · ${together(wording, points)}`;
      }),
    },
  ],
};
