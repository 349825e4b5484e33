import type { ReactElement } from "react";
import { MoreMenu } from "@/components/settings/MoreMenu";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { useT } from "@/lib/hooks/useT";

export default function MoreRoute(): ReactElement {
  const t = useT();
  return (
    <ScreenFrame title={t("common.tabs.more")}>
      <MoreMenu />
    </ScreenFrame>
  );
}
