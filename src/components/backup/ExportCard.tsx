import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { offerFile } from "@/lib/device/files";
import { BACKUP_MIME_TYPE, backupText } from "@/lib/backup/format";
import { civilDateOf } from "@/lib/core/calendar/civil";
import { useT } from "@/lib/hooks/useT";
import { useToday } from "@/lib/moment/useMoment";
import { currentUserData } from "@/lib/stores/userData";
import { useBackupTask } from "./useBackupTask";

export function ExportCard(): ReactElement {
  const t = useT();
  const today = useToday();
  const { disabled, problem, run } = useBackupTask();

  async function exportAll(): Promise<null> {
    const name = `acupuncture-backup-${civilDateOf(today)}.json`;
    await offerFile(name, BACKUP_MIME_TYPE, backupText(currentUserData(), new Date()));
    return null;
  }

  return (
    <Card>
      <GroupHeading title={t("backup.export.title")} />
      <Label>{t("backup.export.text")}</Label>
      <Footnote>{t("backup.export.privacy")}</Footnote>
      {problem && <Notice colour="alarm" testID="export-problem" text={problem} />}
      <Button
        testID="export-backup"
        icon={Share}
        label={t("backup.export.action")}
        disabled={disabled}
        onPress={() => void run(exportAll, t("backup.export.failed"))}
      />
    </Card>
  );
}
