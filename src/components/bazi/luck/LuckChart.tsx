import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { flash } from "@/components/ui/FlashMessage";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { SEXES } from "@/constants/choices";
import { cycleSeenBy } from "@/lib/core/bazi/chart";
import { isInDoubt } from "@/lib/core/bazi/datedChart";
import { luckOfChart, presenceOn } from "@/lib/core/bazi/luck";
import { polarityOf } from "@/lib/core/calendar/sexagenary";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { useToday } from "@/lib/moment/useMoment";
import { guardSecondTap } from "@/lib/navigation/tapGuard";
import type { Sex } from "@/types/birth";
import { DoubtNote } from "../extras/DoubtNotes";
import type { ExtraProps } from "../extras/parts";
import { editSource, setSex } from "../sideActions";
import type { FilledSide } from "../useFilledSide";
import { sideTitle } from "../wording";
import { decadeTitle, startingAge, startingAgeWorking } from "./luckWording";
import { PeriodRow } from "./PeriodRow";

function SexQuestion({ side }: { side: FilledSide }): ReactElement {
  const t = useT();

  async function answer(sex: Sex): Promise<void> {
    guardSecondTap();
    if (!(await setSex(side, sex))) flash(t("records.form.problem.failed"), "alarm");
  }

  return (
    <>
      <Label>{t("bazi.luck.askSex")}</Label>
      <View className="flex-row gap-2">
        {SEXES.map((sex) => (
          <Button
            key={sex}
            variant="outline"
            className="flex-1"
            testID={`luck-${side.id}-${sex}`}
            label={t(`bazi.sex.${sex}`)}
            spoken={t("bazi.side.named", { side: side.id, text: t(`bazi.sex.${sex}`) })}
            onPress={() => void answer(sex)}
          />
        ))}
      </View>
    </>
  );
}

/** A side's luck pillars with their working, or what stands in their way. */
function SideLuck({ side }: { side: FilledSide }): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const { id, birth, chart } = side;
  if (!birth) return <Footnote>{t("bazi.luck.noBirth")}</Footnote>;
  if (!chart.timed && chart.monthTerm) {
    return <Label>{t("bazi.luck.termDay", { term: format.solarTerm(chart.monthTerm.term) })}</Label>;
  }
  const luck = birth.sex && luckOfChart(chart, birth.sex);
  if (!birth.sex || !luck) return <SexQuestion side={side} />;

  const yearStem = chart.pillars.year[0].stem;
  const cycle = cycleSeenBy(chart.pillars.day[0].stem);
  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Label variant="strong">{startingAge(t, luck)}</Label>
          <Label>
            {t(luck.counts[0].forward ? "bazi.luck.forward" : "bazi.luck.backward", {
              sex: t(`bazi.sex.${birth.sex}`),
              polarity: t(`terms.polarity.${polarityOf(yearStem)}`),
              stem: format.stem(yearStem),
            })}
          </Label>
        </View>
        <Button
          variant="outline"
          iconOnly
          icon={Pencil}
          testID={`luck-${id}-change`}
          label={t("bazi.side.named", { side: id, text: t("bazi.side.change") })}
          onPress={() => editSource(side)}
        />
      </View>
      <Footnote>{`${startingAgeWorking(t, format, luck)}\n${t("bazi.luck.rule")}`}</Footnote>
      {(isInDoubt(chart, "month") || isInDoubt(chart, "day")) && <DoubtNote side={side} />}
      <View>
        {luck.decades.map((decade, index) => (
          <PeriodRow
            key={index}
            testID={`luck-${id}-${index}`}
            pillar={cycle[decade.pillar.index]}
            title={decadeTitle(t, decade)}
            presence={presenceOn(decade, today)}
            onPress={() => router.navigate({ pathname: "/bazi-luck", params: { slot: id, decade: index } })}
          />
        ))}
      </View>
    </>
  );
}

export function LuckChart({ filled }: ExtraProps): ReactElement[] {
  const t = useT();
  const format = useFormat();
  return filled.map((side) => (
    <View key={side.id} testID={`luck-${side.id}`} className="gap-2">
      <Label variant="strong" colour="brand">
        {sideTitle(t, format, side)}
      </Label>
      <SideLuck side={side} />
    </View>
  ));
}
