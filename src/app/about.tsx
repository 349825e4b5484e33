import type { ReactElement } from "react";
import { AboutCards } from "@/components/settings/AboutCards";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { useT } from "@/lib/hooks/useT";

export default function AboutRoute(): ReactElement {
  const t = useT();
  return (
    <ScreenFrame stacked title={t("more.about.title")}>
      <AboutCards />
    </ScreenFrame>
  );
}
