import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MoreMenu } from "@/components/settings/MoreMenu";
import { ScreenFrame } from "@/components/shell/ScreenFrame";

export default function MoreRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t("common.tabs.more")}>
      <MoreMenu />
    </ScreenFrame>
  );
}
