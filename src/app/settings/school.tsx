import type { ReactElement } from "react";
import { SchoolChoices } from "@/components/school/SchoolChoices";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { useT } from "@/lib/hooks/useT";

export default function SchoolRoute(): ReactElement {
  const t = useT();
  return (
    <ScreenFrame stacked title={t("school.title")}>
      <SchoolChoices />
    </ScreenFrame>
  );
}
