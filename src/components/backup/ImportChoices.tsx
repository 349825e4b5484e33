import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { flash } from "@/components/ui/FlashMessage";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { PARTS_OF } from "@/lib/backup/format";
import { merge, MERGE_OUTCOMES } from "@/lib/backup/merge";
import { epochDayAt } from "@/lib/core/calendar/zones";
import { recordLimit } from "@/lib/edition";
import { useFormat } from "@/lib/hooks/useFormat";
import { useKindNames } from "@/lib/hooks/useKindNames";
import { useT } from "@/lib/hooks/useT";
import { textsIn } from "@/lib/i18n";
import { useTimeZone } from "@/lib/moment/useMoment";
import { addRecords, currentUserData, replaceUserData } from "@/lib/stores/userData";
import type { Backup, UserData } from "@/types/backup";
import { ImportAction } from "./ImportAction";

interface ImportChoicesProps {
  backup: Backup;
  onClose: () => void;
}

type ChoiceProps = ImportChoicesProps & { current: UserData };

function Count({ label, count, testID }: { label: string; count: number; testID: string }): ReactElement {
  return (
    <View accessible className="flex-row items-center justify-between gap-3">
      <Label className="shrink">{label}</Label>
      <Label variant="strong" testID={testID}>
        {count}
      </Label>
    </View>
  );
}

function AddCard({ backup, current, onClose }: ChoiceProps): ReactElement {
  const t = useT();
  const { data, records, newNames } = merge(current, backup);
  const [total, limit] = [data.birthRecords.length, recordLimit()];
  return (
    <Card>
      <GroupHeading title={t("backup.add.title")} />
      <View className="gap-1">
        {MERGE_OUTCOMES.filter((outcome) => outcome !== "kept" || records.kept > 0).map((outcome) => (
          <Count
            key={outcome}
            testID={`merge-${outcome}`}
            label={t(`backup.add.${outcome}`)}
            count={records[outcome]}
          />
        ))}
        {newNames > 0 && (
          <Count testID="merge-names" label={t("storage.kind.channelNames")} count={newNames} />
        )}
      </View>
      <Footnote>{t("backup.add.rule")}</Footnote>
      {total > limit ? (
        <Notice colour="alarm" testID="import-problem" text={t("backup.add.tooMany", { total, limit })} />
      ) : (
        <ImportAction
          testID="add-records"
          label={t("backup.add.action")}
          data={data}
          write={() => addRecords(backup)}
          onDone={() => {
            flash(t("backup.add.done"));
            onClose();
          }}
        />
      )}
    </Card>
  );
}

function ReplaceCard({ backup: { data }, current, onClose }: ChoiceProps): ReactElement {
  const t = useT();
  return (
    <Card>
      <GroupHeading title={t("backup.confirm.title")} />
      {(["birthRecords", "channelNames"] as const).map((kind) => {
        const there = data[kind]?.length;
        return (
          there !== undefined && (
            <Label key={kind}>{t(`backup.confirm.${kind}`, { here: current[kind].length, there })}</Label>
          )
        );
      })}
      <Label>{t("backup.confirm.rest")}</Label>
      <ImportAction
        testID="confirm"
        variant="danger"
        label={t("backup.confirm.action")}
        data={data}
        write={() => replaceUserData(data)}
        onDone={() => {
          // Not `t`, which still speaks the language that the backup has just replaced.
          flash(textsIn(currentUserData().settings.language)("backup.import.done"));
          onClose();
        }}
      />
    </Card>
  );
}

/** Says what adding or replacing would do with a file, before anything is changed. */
export function ImportChoices(props: ImportChoicesProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const namesOf = useKindNames();
  const [current] = useState(currentUserData);
  const { kind, data, exportedAt, assumedZone } = props.backup;
  const exportDay = epochDayAt(useTimeZone(), Date.parse(exportedAt));
  const leftOut = PARTS_OF[kind].filter((part) => !data[part]);
  return (
    <>
      <Label variant="strong" role="status">
        {t(`backup.from.${kind}`, { date: format.date(exportDay, "long") })}
      </Label>
      {leftOut.length > 0 && <Notice title={namesOf(leftOut)} text={t("backup.import.leftOut")} />}
      {assumedZone.count > 0 && (
        <Notice
          colour="caution"
          text={t("backup.confirm.zone", {
            records: assumedZone.count,
            zone: format.zone(assumedZone.timeZone),
          })}
        />
      )}
      {(data.birthRecords || kind === "handover") && <AddCard {...props} current={current} />}
      {kind === "backup" && <ReplaceCard {...props} current={current} />}
      <Button variant="outline" testID="cancel-import" label={t("common.cancel")} onPress={props.onClose} />
    </>
  );
}
