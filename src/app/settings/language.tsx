import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LanguageList } from "@/components/settings/LanguageList";
import { ScreenFrame } from "@/components/shell/ScreenFrame";

export default function LanguageRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame stacked title={t("more.language.title")}>
      <LanguageList />
    </ScreenFrame>
  );
}
