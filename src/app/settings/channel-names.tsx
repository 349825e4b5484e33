import type { ReactElement } from "react";
import { ChannelNameList } from "@/components/settings/ChannelNameList";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { useT } from "@/lib/hooks/useT";

export default function ChannelNamesRoute(): ReactElement {
  const t = useT();
  return (
    <ScreenFrame stacked title={t("more.names.title")}>
      <ChannelNameList />
    </ScreenFrame>
  );
}
