import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AboutCards } from "@/components/settings/AboutCards";
import { ScreenFrame } from "@/components/shell/ScreenFrame";

export default function AboutRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame stacked title={t("more.about.title")}>
      <AboutCards />
    </ScreenFrame>
  );
}
