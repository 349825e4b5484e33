import { router } from "expo-router";
import type { ReactElement } from "react";
import { LockedRow } from "@/components/paywall/LockedRow";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { isLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { LongitudeNotice } from "../header/MomentNotices";
import { ReckoningProvider } from "../Reckoning";
import { DayTable } from "./DayTable";

export function DayTableScreen(): ReactElement {
  const t = useT();
  return (
    <ScreenFrame stacked title={t("daily.table.title")}>
      <ReckoningProvider>
        <LongitudeNotice />
        <DayTable onPicked={() => router.dismissTo("/")} />
      </ReckoningProvider>
      {isLocked("methods") && <LockedRow feature="methods" title={t("upgrade.features.methods.title")} />}
    </ScreenFrame>
  );
}
