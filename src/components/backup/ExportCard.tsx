import type { ReactElement } from "react";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { BACKUP_MIME_TYPE, backupText, PARTS_OF } from "@/lib/backup/format";
import { civilDateOf } from "@/lib/core/calendar/civil";
import { useKindNames } from "@/lib/hooks/useKindNames";
import { useKindsWhere } from "@/lib/hooks/useKindsWhere";
import { useT } from "@/lib/hooks/useT";
import { useToday } from "@/lib/moment/useMoment";
import { readableUserData, STORED_STORES } from "@/lib/stores/userData";
import type { FileKind } from "@/types/backup";
import { SaveFile } from "./SaveFile";

/** Writes what can be read into a file, and names what cannot. Mount it inside `OnceLoaded`. */
export function ExportCard({ kind }: { kind: FileKind }): ReactElement {
  const t = useT();
  const namesOf = useKindNames();
  const today = useToday();
  const parts = PARTS_OF[kind];
  const leftOut = useKindsWhere((part) => parts.includes(part) && !readableUserData()[part]);
  const troubled = useKindsWhere(
    (part) => parts.includes(part) && STORED_STORES[part].getState().trouble !== null,
  );
  const partial = troubled.filter((part) => !leftOut.includes(part));
  return (
    <Card>
      <GroupHeading title={t(`backup.export.${kind}.title`)} />
      <Label>{t(`backup.export.${kind}.text`)}</Label>
      <Footnote>{t("backup.export.privacy")}</Footnote>
      {leftOut.length > 0 && (
        <Notice
          colour="caution"
          testID="export-left-out"
          title={namesOf(leftOut)}
          text={t("backup.export.leftOut")}
        />
      )}
      {partial.length > 0 && (
        <Notice
          colour="caution"
          testID="export-partial"
          title={namesOf(partial)}
          text={t("backup.export.partial")}
        />
      )}
      {leftOut.length < parts.length && (
        <SaveFile
          testID={`export-${kind}`}
          label={t(`backup.export.${kind}.action`)}
          name={`acupuncture-${kind}-${civilDateOf(today)}.json`}
          mimeType={BACKUP_MIME_TYPE}
          text={() => backupText(readableUserData(), new Date(), kind)}
        />
      )}
    </Card>
  );
}
