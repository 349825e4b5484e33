/** The two cards that open the confluent points. */
import type { ReactElement } from "react";
import { View } from "react-native";
import { LockedRow } from "@/components/paywall/LockedRow";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { pillarHanzi } from "@/lib/core/calendar/sexagenary";
import { isLocked } from "@/lib/edition";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { CardProps } from "./cardProps";
import { SlotCard } from "./SlotCard";

const ADDENDS = ["dayStem", "dayBranch", "hourStem", "hourBranch"] as const;

export function LingGuiCard({ results: { lingGui }, clock }: CardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { day, hour, numbers, sum, polarity, divisor, palace, trigram } = lingGui.rule;
  const characters = pillarHanzi(day) + pillarHanzi(hour);
  const working = t(`daily.rules.remainder.${polarity}`, {
    addition: `${numbers.join(" + ")} = ${sum}`,
    division: `${sum} ÷ ${divisor} = ${Math.floor(sum / divisor)}`,
    remainder: sum % divisor === 0 ? t("daily.rules.noRemainder", { divisor }) : palace,
    trigram: format.trigram(trigram),
  });
  return (
    <SlotCard group="lingGui" result={lingGui} clock={clock} working={working} vessels>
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
    </SlotCard>
  );
}

export function FeiTengCard({ results: { feiTeng }, clock }: CardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { hourStem, trigram } = feiTeng.rule;
  const working = t("daily.rules.stemTrigram", {
    stem: format.stem(hourStem),
    trigram: format.trigram(trigram),
  });
  return <SlotCard group="feiTeng" result={feiTeng} clock={clock} working={working} vessels />;
}
