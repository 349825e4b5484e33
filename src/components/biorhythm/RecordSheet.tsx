import type { ReactElement } from "react";
import { RecordPicker } from "@/components/shell/RecordPicker";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { useT } from "@/lib/hooks/useT";
import { goBack } from "@/lib/navigation/goBack";
import { chooseRecord, useChosenRecord } from "./chosenRecord";

/** Picks whose biorhythm is shown. */
export function RecordSheet(): ReactElement {
  const t = useT();
  const chosen = useChosenRecord();
  return (
    <RouteSheet scroll={false} title={t("biorhythm.choose")}>
      <RecordPicker
        currentId={chosen?.id}
        onPick={(record) => {
          chooseRecord(record);
          goBack();
        }}
      />
    </RouteSheet>
  );
}
