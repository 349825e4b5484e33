import { randomUUID } from "expo-crypto";
import { useEffect, useState, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { BirthFields } from "@/components/fields/BirthFields";
import { useBirthDraft } from "@/components/fields/useBirthDraft";
import { DeleteButton } from "@/components/shell/DeleteButton";
import { DiscardGuard } from "@/components/shell/DiscardGuard";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { flash } from "@/components/ui/FlashMessage";
import { Label } from "@/components/ui/Label";
import { LabelledInput } from "@/components/ui/LabelledInput";
import { MAX_LABEL_LENGTH } from "@/constants/limits";
import { doubtAbout, type BirthDoubt } from "@/lib/core/input/birthDoubts";
import { parseLabel } from "@/lib/core/input/label";
import { isLocked, recordLimit } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { useClock } from "@/lib/moment/clock.store";
import { goBack } from "@/lib/navigation/goBack";
import { openUpgrade } from "@/lib/navigation/openUpgrade";
import { deleteBirth, saveBirth, useBirths } from "@/lib/stores/births.store";
import type { BirthData, BirthRecord } from "@/types/birth";
import { LimitNotice } from "./LimitNotice";

interface BirthFormProps {
  /** The record to edit. Without one, the form adds a record. */
  record?: BirthRecord;
  prefill?: Partial<BirthData>;
  onSaved?: (recordId: string) => void;
}

type Problem = "invalid" | "full" | "failed" | "notDeleted";

export function BirthForm({ record, prefill, onSaved }: BirthFormProps): ReactElement {
  const t = useT();
  // One id for the life of the form, so that a double tap saves once.
  const [id] = useState(() => record?.id ?? randomUUID());
  const [labelText, setLabelText] = useState(record?.label ?? "");
  const draft = useBirthDraft(record ?? prefill);
  const [problem, setProblem] = useState<Problem | null>(null);
  const [done, setDone] = useState(false);
  const [doubt, setDoubt] = useState<BirthDoubt | null>(null);
  const records = useBirths(({ value }) => value);
  const nowMs = useClock((clock) => clock.nowMs);
  const label = parseLabel(labelText);
  const labelCause = draft.submitted || label.cause === "tooLong" ? label.cause : undefined;
  const isMended = problem === "invalid" && draft.birth !== null && !label.cause;

  // An effect, so that the guard is down before the screen is left.
  useEffect(() => {
    if (done) goBack();
  }, [done]);

  function finish(message: string): void {
    flash(message);
    setDone(true);
  }

  async function save(confirmed: boolean): Promise<void> {
    Keyboard.dismiss();
    const birth = draft.submit();
    if (!birth || label.cause) return setProblem("invalid");
    const labelled = { ...birth, label: label.value };
    // A record that will be refused is not worth a question.
    const hasRoom = record !== undefined || records.length < recordLimit();
    const question = hasRoom && !confirmed ? doubtAbout({ ...labelled, id }, records, nowMs) : null;
    setDoubt(question);
    if (question) return;
    const { status } = await saveBirth(labelled, id);
    if (status === "saved") {
      onSaved?.(id);
      return finish(t("records.form.saved", { label: label.value }));
    }
    setProblem(status);
    if (status === "full" && isLocked("records")) openUpgrade("records");
  }

  async function remove(deleted: BirthRecord): Promise<void> {
    if (await deleteBirth(deleted.id)) finish(t("records.delete.done", { label: deleted.label }));
    else setProblem("notDeleted");
  }

  return (
    <ScreenFrame
      stacked
      title={t(record ? "records.form.editTitle" : "records.form.newTitle")}
      footer={
        <>
          {problem && !isMended && (
            <Label variant="captionStrong" colour="alarm" role="alert" testID="record-problem">
              {t(`records.form.problem.${problem}`, { limit: recordLimit() })}
            </Label>
          )}
          <Button testID="save-record" label={t("common.save")} onPress={() => void save(false)} />
        </>
      }
    >
      {!record && <LimitNotice used={records.filter((other) => other.id !== id).length} />}
      <Card>
        <LabelledInput
          testID="record-label"
          label={t("records.form.label")}
          value={labelText}
          error={labelCause && t(`records.form.labelError.${labelCause}`, { limit: MAX_LABEL_LENGTH })}
          autoCapitalize="words"
          autoComplete="off"
          onChangeText={setLabelText}
        />
        <BirthFields draft={draft} />
      </Card>
      {record && (
        <DeleteButton
          action={t("records.delete.action")}
          question={t("records.delete.title")}
          label={record.label}
          onConfirm={() => void remove(record)}
        />
      )}
      {doubt && (
        <ConfirmDialog
          harmless
          title={t(`bazi.form.${doubt}.title`)}
          text={t(`bazi.form.${doubt}.text`)}
          confirmLabel={t("bazi.form.saveAnyway")}
          cancelLabel={t("records.discard.cancel")}
          onConfirm={() => void save(true)}
          onCancel={() => setDoubt(null)}
        />
      )}
      <DiscardGuard active={!done && (draft.edited || labelText !== (record?.label ?? ""))} />
    </ScreenFrame>
  );
}
