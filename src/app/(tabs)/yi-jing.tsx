import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { YiJingView } from "@/components/yijing/YiJingView";

export default function YiJingRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t("common.tabs.yiJing")}>
      <YiJingView />
    </ScreenFrame>
  );
}
