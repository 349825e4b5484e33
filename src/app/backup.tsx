import Archive from "lucide-react-native/icons/archive";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ExportCard } from "@/components/backup/ExportCard";
import { ImportCard } from "@/components/backup/ImportCard";
import { LockedRow } from "@/components/shell/LockedRow";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { isLocked } from "@/lib/edition";

export default function BackupRoute(): ReactElement {
  const { t } = useTranslation();
  const title = t("upgrade.features.backup.title");
  return (
    <ScreenFrame stacked title={title}>
      {isLocked("backup") ? (
        <LockedRow
          feature="backup"
          testID="locked-backup"
          icon={Archive}
          title={title}
          subtitle={t("upgrade.features.backup.text")}
        />
      ) : (
        <>
          <ExportCard />
          <ImportCard />
        </>
      )}
    </ScreenFrame>
  );
}
