import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { BelowFold } from "@/components/shell/BelowFold";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { Segments } from "@/components/ui/Segments";
import { SCHOOL_CHOICES } from "@/constants/choices";
import { DEFAULT_SCHOOL, SCHOOL_CHOICE_IDS } from "@/lib/core/school";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import { changeSettings, useSetting, useSettings } from "@/lib/stores/settings.store";
import type { School, SchoolChoice, SchoolOption } from "@/types/school";

/** The least room that the lines above the cards take, and each card. */
const LEAST = { above: 120, card: 135 };

function ChoiceCard({ choice }: { choice: SchoolChoice }): ReactElement {
  const t = useT();
  const { point } = useChannelLabel();
  const title = t(`school.${choice}.title`);
  const values: readonly School[SchoolChoice][] = SCHOOL_CHOICES[choice];
  return (
    <Card flush className="gap-1.5 p-3.5">
      <Label variant="title" level={2}>
        {title}
      </Label>
      <Segments
        label={title}
        options={values.map((value) => ({
          value,
          label: t(`school.${choice}.${value}` as `school.${SchoolOption}`),
          testID: `school-${choice}-${value}`,
        }))}
        selected={useSetting(choice)}
        onSelect={(value) => changeSettings({ [choice]: value })}
      />
      <Footnote>{t(`school.${choice}.changes`, { men: point("KI6"), women: point("PC6") })}</Footnote>
    </Card>
  );
}

function Reset(): ReactElement {
  const t = useT();
  const isDefault = useSettings(({ value }) =>
    SCHOOL_CHOICE_IDS.every((choice) => value[choice] === DEFAULT_SCHOOL[choice]),
  );
  return (
    <Button
      variant="outline"
      icon={RotateCcw}
      label={t("school.reset")}
      testID="reset-school"
      disabled={isDefault}
      onPress={() => changeSettings(DEFAULT_SCHOOL)}
    />
  );
}

export function SchoolChoices(): ReactElement {
  const t = useT();
  return (
    <>
      <Label colour="inkSoft">{t("school.intro")}</Label>
      {SCHOOL_CHOICE_IDS.map((choice, index) => (
        <BelowFold key={choice} top={LEAST.above + index * LEAST.card}>
          <ChoiceCard choice={choice} />
        </BelowFold>
      ))}
      <Reset />
    </>
  );
}
