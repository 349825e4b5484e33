import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChannelNameList } from "@/components/settings/ChannelNameList";
import { ScreenFrame } from "@/components/shell/ScreenFrame";

export default function ChannelNamesRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame stacked title={t("more.names.title")}>
      <ChannelNameList />
    </ScreenFrame>
  );
}
