import Archive from "lucide-react-native/icons/archive";
import type { ReactElement } from "react";
import { ExportCard } from "@/components/backup/ExportCard";
import { ImportCard } from "@/components/backup/ImportCard";
import { LockedRow } from "@/components/paywall/LockedRow";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { isLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";

export default function BackupRoute(): ReactElement {
  const t = useT();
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
