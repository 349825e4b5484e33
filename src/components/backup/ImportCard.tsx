import FolderOpen from "lucide-react-native/icons/folder-open";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { MAX_BACKUP_MEGABYTES } from "@/constants/limits";
import { MAX_BACKUP_BYTES } from "@/lib/backup/format";
import { readBackup } from "@/lib/backup/readBackup";
import { pickFile } from "@/lib/device/files";
import { useT } from "@/lib/hooks/useT";
import { useClock } from "@/lib/moment/clock.store";
import type { Backup, BackupRefusal } from "@/types/backup";
import { useFileTask } from "./useFileTask";

/** The fields that people edit by hand, for which a refusal also gives the right form. */
const EDITED_FIELDS = ["label", "date", "time", "longitude", "timeZone", "sex"] as const;

/** Null if the user cancels. */
async function pickBackup(): Promise<Backup | BackupRefusal | null> {
  const picked = await pickFile(MAX_BACKUP_BYTES);
  if (picked === "tooLarge") return { reason: picked };
  return picked && readBackup(picked, useClock.getState().deviceZone, Date.now());
}

export function ImportCard({ onRead }: { onRead: (backup: Backup) => void }): ReactElement {
  const t = useT();
  const { busy, problem, run } = useFileTask();

  function explain(refusal: BackupRefusal): string {
    const unnamed = refusal.reason === "badRecord" && refusal.label === null;
    const reason = unnamed ? "badUnnamedRecord" : refusal.reason;
    const cause = t(`backup.refusal.${reason}`, { ...refusal, megabytes: MAX_BACKUP_MEGABYTES });
    const field = refusal.reason === "badRecord" && EDITED_FIELDS.find((known) => known === refusal.field);
    return field ? `${cause}\n${t(`backup.expected.${field}`)}` : cause;
  }

  async function choose(): Promise<string | null> {
    const read = await pickBackup();
    if (read === null) return null;
    if ("reason" in read) return explain(read);
    onRead(read);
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
        disabled={busy}
        onPress={() => run(choose, t("backup.import.unreadable"))}
      />
    </Card>
  );
}
