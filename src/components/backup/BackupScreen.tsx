import Archive from "lucide-react-native/icons/archive";
import { useState, type ReactElement } from "react";
import { LockedRow } from "@/components/paywall/LockedRow";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { isLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { guardSecondTap } from "@/lib/navigation/tapGuard";
import type { Backup } from "@/types/backup";
import { ExportCard } from "./ExportCard";
import { ImportCard } from "./ImportCard";
import { ImportChoices } from "./ImportChoices";

export function BackupScreen(): ReactElement {
  const t = useT();
  const [offered, setOffered] = useState<Backup | null>(null);
  const title = t("upgrade.features.backup.title");
  if (offered) {
    // A frame of its own, so that the choices start at their top.
    return (
      <ScreenFrame key="choices" stacked title={t("backup.import.title")}>
        <ImportChoices
          backup={offered}
          onClose={() => {
            guardSecondTap();
            setOffered(null);
          }}
        />
      </ScreenFrame>
    );
  }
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
        <OnceLoaded>
          <ExportCard kind="backup" />
          <ImportCard onRead={setOffered} />
        </OnceLoaded>
      )}
    </ScreenFrame>
  );
}
