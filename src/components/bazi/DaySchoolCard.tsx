import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Label } from "@/components/ui/Label";
import { DAY_SCHOOLS } from "@/constants/choices";
import { changeSettings, useSetting } from "@/lib/stores/settings.store";

export const DaySchoolCard = memo(function DaySchoolCard(): ReactElement {
  const { t } = useTranslation();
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
      <Label variant="caption" tone="inkSoft">
        {t("bazi.school.text")}
      </Label>
    </Card>
  );
});
