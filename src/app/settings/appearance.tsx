import type { ReactElement } from "react";
import { AppearanceChoices } from "@/components/settings/AppearanceChoices";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { useT } from "@/lib/hooks/useT";

export default function AppearanceRoute(): ReactElement {
  const t = useT();
  return (
    <ScreenFrame stacked title={t("more.theme.title")}>
      <AppearanceChoices />
    </ScreenFrame>
  );
}
