import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { offerFile } from "@/lib/backup/files";
import { BACKUP_MIME_TYPE, backupText } from "@/lib/backup/format";
import { civilDateOf } from "@/lib/core/calendar/civil";
import { useToday } from "@/lib/hooks/useMoment";
import { currentUserData } from "@/lib/hooks/userData";
import { useBackupTask } from "./useBackupTask";

export function ExportCard(): ReactElement {
  const { t } = useTranslation();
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
      <Label variant="caption" tone="inkSoft">
        {t("backup.export.privacy")}
      </Label>
      {problem && <Notice tone="alarm" testID="export-problem" text={problem} />}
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
