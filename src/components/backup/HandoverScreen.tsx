import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { StoreButton } from "@/components/paywall/StoreButton";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { isLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { ExportCard } from "./ExportCard";

/** The free edition's half of a move. The paid edition takes the file in on its Backup screen. */
export function HandoverScreen(): ReactElement {
  const t = useT();
  if (!isLocked("backup")) return <Redirect href="/backup" />;
  return (
    <ScreenFrame stacked title={t("backup.handover.title")}>
      <OnceLoaded>
        <ExportCard kind="handover" />
        <Card>
          <GroupHeading title={t("backup.handover.next")} />
          <Label>
            {t("backup.handover.steps", {
              more: t("common.tabs.more"),
              backup: t("upgrade.features.backup.title"),
              choose: t("backup.import.action"),
            })}
          </Label>
          <Footnote>{t("backup.handover.keep")}</Footnote>
          <StoreButton variant="outline" />
        </Card>
      </OnceLoaded>
    </ScreenFrame>
  );
}
