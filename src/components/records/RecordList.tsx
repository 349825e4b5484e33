import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { RecordPicker } from "@/components/shell/RecordPicker";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { recordLimit } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { useBirths } from "@/lib/stores/births.store";
import type { BirthRecord } from "@/types/birth";

function edit({ id }: BirthRecord): void {
  router.navigate({ pathname: "/records/[id]", params: { id } });
}

export function RecordList(): ReactElement {
  const t = useT();
  const used = useBirths(({ value }) => value.length);
  return (
    <ScreenFrame
      stacked
      scroll={false}
      title={t("records.title")}
      subtitle={used > 0 ? t("records.count", { used, limit: recordLimit() }) : undefined}
      actions={
        used > 0 && (
          <Button
            icon={Plus}
            iconOnly
            testID="add-record"
            label={t("records.add")}
            onPress={() => router.navigate("/records/new")}
          />
        )
      }
    >
      <RecordPicker onPick={edit} />
    </ScreenFrame>
  );
}
