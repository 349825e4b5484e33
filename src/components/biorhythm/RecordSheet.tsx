import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RecordPicker } from "@/components/shell/RecordPicker";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { goBack } from "@/lib/hooks/goBack";
import { chooseRecord } from "./chosenRecord";

/** Picks whose biorhythm is shown. */
export function RecordSheet(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteSheet scroll={false} title={t("biorhythm.choose")}>
      <RecordPicker
        onPick={(record) => {
          chooseRecord(record);
          goBack();
        }}
      />
    </RouteSheet>
  );
}
