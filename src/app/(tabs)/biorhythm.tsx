import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LockedRow } from "@/components/shell/LockedRow";
import { ScreenFrame } from "@/components/shell/ScreenFrame";

export default function TabRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t("common.tabs.biorhythm")}>
      <LockedRow feature="methods" title={t("upgrade.features.methods.title")} />
    </ScreenFrame>
  );
}
