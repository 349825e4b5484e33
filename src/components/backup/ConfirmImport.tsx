import type { ReactElement } from "react";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { epochDayAt } from "@/lib/core/calendar/zones";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { useTimeZone } from "@/lib/moment/useMoment";
import { currentUserData } from "@/lib/stores/userData";
import type { Backup } from "@/types/backup";

interface ConfirmImportProps {
  backup: Backup;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Says what will be replaced by what. */
export function ConfirmImport({ backup, ...answers }: ConfirmImportProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const exportDay = epochDayAt(useTimeZone(), Date.parse(backup.exportedAt));
  const { count, timeZone } = backup.assumedZone;
  const current = currentUserData();
  const compare = (kind: "birthRecords" | "channelNames"): string =>
    t(`backup.confirm.${kind}`, { here: current[kind].length, there: backup.data[kind].length });
  const paragraphs = [
    t("backup.confirm.from", { date: format.date(exportDay, "long") }),
    compare("birthRecords"),
    ...(count > 0 ? [t("backup.confirm.zone", { records: count, zone: format.zone(timeZone) })] : []),
    compare("channelNames"),
    t("backup.confirm.rest"),
  ];
  return (
    <ConfirmDialog
      {...answers}
      title={t("backup.confirm.title")}
      text={paragraphs.join("\n\n")}
      confirmLabel={t("backup.confirm.action")}
      cancelLabel={t("common.cancel")}
    />
  );
}
