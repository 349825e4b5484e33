import type { ReactElement } from "react";
import { RecordPicker } from "@/components/shell/RecordPicker";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { recordLimit } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { useBirths } from "@/lib/stores/births.store";

export function RecordList(): ReactElement {
  const t = useT();
  const used = useBirths(({ value }) => value.length);
  return (
    <ScreenFrame
      stacked
      scroll={false}
      title={t("records.title")}
      subtitle={used > 0 ? t("records.count", { used, limit: recordLimit() }) : undefined}
    >
      <RecordPicker />
    </ScreenFrame>
  );
}
