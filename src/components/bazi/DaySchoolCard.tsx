import { memo, type ReactElement } from "react";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { DAY_SCHOOLS } from "@/constants/choices";
import { useT } from "@/lib/hooks/useT";
import { changeSettings, useSetting } from "@/lib/stores/settings.store";

export const DaySchoolCard = memo(function DaySchoolCard(): ReactElement {
  const t = useT();
  const chosen = useSetting("daySchool");
  return (
    <Card flush className="gap-1 p-3.5">
      <Label variant="strong" level={2}>
        {t("bazi.school.title")}
      </Label>
      <ChipGroup label={t("bazi.school.title")}>
        {DAY_SCHOOLS.map((daySchool) => (
          <Chip
            key={daySchool}
            testID={`school-${daySchool}`}
            label={t(`bazi.school.${daySchool}`)}
            selected={daySchool === chosen}
            onPress={() => changeSettings({ daySchool })}
          />
        ))}
      </ChipGroup>
      <Footnote>{t("bazi.school.text")}</Footnote>
    </Card>
  );
});
