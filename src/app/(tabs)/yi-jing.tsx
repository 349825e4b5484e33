import type { ReactElement } from "react";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { YiJingView } from "@/components/yijing/YiJingView";
import { useT } from "@/lib/hooks/useT";

export default function YiJingRoute(): ReactElement {
  const t = useT();
  return (
    <ScreenFrame title={t("common.tabs.yiJing")}>
      <YiJingView />
    </ScreenFrame>
  );
}
