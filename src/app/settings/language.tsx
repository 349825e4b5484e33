import type { ReactElement } from "react";
import { LanguageList } from "@/components/settings/LanguageList";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { useT } from "@/lib/hooks/useT";

export default function LanguageRoute(): ReactElement {
  const t = useT();
  return (
    <ScreenFrame stacked title={t("more.language.title")}>
      <LanguageList />
    </ScreenFrame>
  );
}
