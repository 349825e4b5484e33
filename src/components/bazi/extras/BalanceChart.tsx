import type { ReactElement } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { ELEMENTS } from "@/constants/tradition";
import { elementBalance } from "@/lib/core/bazi/balance";
import { settledPillars } from "@/lib/core/bazi/chart";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { DayMasterEvidence } from "./DayMasterEvidence";
import { DoubtNotes } from "./DoubtNotes";
import { PairRow, SideNames, type ExtraProps } from "./parts";

/** The five elements of A against B. Bars show shares, so that three pillars compare with four. */
export function BalanceChart({ filled }: ExtraProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const sides = filled.map(({ id, chart }) => {
    const pillars = settledPillars(chart.pillars).map(({ pillar }) => pillar);
    return { id, weights: elementBalance(pillars), total: 2 * pillars.length };
  });
  const longest = Math.max(...sides.map(({ weights, total }) => Math.max(...Object.values(weights)) / total));

  return (
    <>
      <DoubtNotes filled={filled} />
      <SideNames filled={filled} />
      {ELEMENTS.map((element) => (
        <PairRow key={element} sides={sides}>
          {({ id, weights, total }) => {
            const share = weights[element] / total;
            const name = t(`terms.element.${element}`);
            const figure = t("bazi.balance.share", {
              weight: format.decimal(weights[element], 1),
              percent: Math.round(100 * share),
            });
            return (
              <View
                accessible
                role="img"
                aria-label={t("bazi.side.named", { side: id, text: `${name} ${figure}` })}
                className="grow justify-between gap-1"
              >
                <View className="flex-row flex-wrap justify-between gap-x-1">
                  <Label variant="captionStrong" colour={element}>
                    {name}
                  </Label>
                  <Label variant="caption">{figure}</Label>
                </View>
                <View className="h-2.5 overflow-hidden rounded-full bg-divider/40">
                  <View
                    className={`h-full rounded-full bg-${element}`}
                    style={{ width: `${(100 * share) / longest}%` }}
                  />
                </View>
              </View>
            );
          }}
        </PairRow>
      ))}
      <PairRow sides={sides}>
        {({ total }) => <Label variant="captionStrong">{t("bazi.balance.total", { total })}</Label>}
      </PairRow>
      <Footnote>{t("bazi.balance.weights")}</Footnote>
      <DayMasterEvidence filled={filled} />
    </>
  );
}
