import FolderOpen from "lucide-react-native/icons/folder-open";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { flash } from "@/components/ui/FlashMessage";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { MAX_BACKUP_MEGABYTES } from "@/constants/limits";
import { pickFile } from "@/lib/device/files";
import { MAX_BACKUP_BYTES } from "@/lib/backup/format";
import { readBackup } from "@/lib/backup/readBackup";
import { useT } from "@/lib/hooks/useT";
import { replaceUserData } from "@/lib/stores/userData";
import { i18n } from "@/lib/i18n";
import { useClock } from "@/lib/moment/clock.store";
import type { Backup, BackupRefusal } from "@/types/backup";
import { ConfirmImport } from "./ConfirmImport";
import { useBackupTask } from "./useBackupTask";

/** The fields that people edit by hand, for which a refusal also gives the right form. */
const EDITED_FIELDS = ["label", "date", "time", "longitude", "timeZone"] as const;

export function ImportCard(): ReactElement {
  const t = useT();
  const { disabled, problem, run } = useBackupTask();
  const [offered, setOffered] = useState<Backup | null>(null);

  function explain(refusal: BackupRefusal): string {
    const unnamed = refusal.reason === "badRecord" && refusal.label === null;
    const reason = unnamed ? "badUnnamedRecord" : refusal.reason;
    const cause = t(`backup.refusal.${reason}`, { ...refusal, megabytes: MAX_BACKUP_MEGABYTES });
    const field = refusal.reason === "badRecord" && EDITED_FIELDS.find((known) => known === refusal.field);
    return field ? `${cause}\n${t(`backup.expected.${field}`)}` : cause;
  }

  async function choose(): Promise<string | null> {
    const picked = await pickFile(MAX_BACKUP_BYTES);
    if (picked === null) return null;
    if (picked === "tooLarge") return explain({ reason: picked });
    const read = readBackup(picked, useClock.getState().deviceZone, Date.now());
    if ("reason" in read) return explain(read);
    setOffered(read);
    return null;
  }

  async function restore({ data }: Backup): Promise<string | null> {
    if (!(await replaceUserData(data))) return t("backup.import.failed");
    // Not `t`, which still speaks the language that the backup has just replaced.
    flash(i18n.t("backup.import.done"));
    return null;
  }

  return (
    <Card>
      <GroupHeading title={t("backup.import.title")} />
      <Label>{t("backup.import.text")}</Label>
      {problem && (
        <Notice colour="alarm" testID="import-problem" title={t("backup.import.unchanged")} text={problem} />
      )}
      <Button
        testID="import-backup"
        variant="outline"
        icon={FolderOpen}
        label={t("backup.import.action")}
        disabled={disabled}
        onPress={() => void run(choose, t("backup.import.unreadable"))}
      />
      {offered && (
        <ConfirmImport
          backup={offered}
          onConfirm={() => {
            setOffered(null);
            void run(() => restore(offered), t("backup.import.failed"));
          }}
          onCancel={() => setOffered(null)}
        />
      )}
    </Card>
  );
}
