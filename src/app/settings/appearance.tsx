import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppearanceChoices } from "@/components/settings/AppearanceChoices";
import { ScreenFrame } from "@/components/shell/ScreenFrame";

export default function AppearanceRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame stacked title={t("more.theme.title")}>
      <AppearanceChoices />
    </ScreenFrame>
  );
}
