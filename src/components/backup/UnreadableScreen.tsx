import FileCheck from "lucide-react-native/icons/file-check";
import type { ReactElement } from "react";
import { DeleteButton } from "@/components/shell/DeleteButton";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { BlankSlate } from "@/components/ui/BlankSlate";
import { Card } from "@/components/ui/Card";
import { flash } from "@/components/ui/FlashMessage";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { useT } from "@/lib/hooks/useT";
import { useUnreadableCopies } from "@/lib/hooks/useUnreadableCopies";
import { readCopy, type UnreadableCopy } from "@/lib/persistence/unreadable";
import { deleteCopy, useCopies } from "@/lib/stores/unreadable.store";
import { SaveFile } from "./SaveFile";

function CopyCard({ copy }: { copy: UnreadableCopy }): ReactElement {
  const t = useT();
  const label = t("storage.copies.name", { kind: t(`storage.kind.${copy.kind}`), number: copy.number });

  async function remove(): Promise<void> {
    if (await deleteCopy(copy)) flash(t("records.delete.done", { label }));
    else flash(t("storage.copies.notDeleted"), "alarm");
  }

  return (
    <Card testID="unreadable-copy">
      <GroupHeading title={label} />
      {copy.kind === "birthRecords" && <Footnote>{t("backup.export.privacy")}</Footnote>}
      <SaveFile
        testID="save-copy"
        label={t("storage.copies.save")}
        name={`acupuncture-${copy.key}.txt`}
        mimeType="text/plain"
        text={() => readCopy(copy)}
      />
      <DeleteButton
        testID="delete-copy"
        action={t("records.delete.confirm")}
        question={t("storage.copies.question")}
        label={label}
        onConfirm={() => void remove()}
      />
    </Card>
  );
}

/** The damaged texts that were set aside, to save as a file or delete. */
export function UnreadableScreen(): ReactElement {
  const t = useT();
  const copies = useUnreadableCopies();
  const hasNone = useCopies((state) => state.copies?.length === 0);
  return (
    <ScreenFrame stacked title={t("storage.copies.title")}>
      {hasNone ? (
        <BlankSlate icon={FileCheck} title={t("storage.copies.none")} />
      ) : (
        <Label>{t("storage.copies.text")}</Label>
      )}
      {copies.map((copy) => (
        <CopyCard key={copy.key} copy={copy} />
      ))}
    </ScreenFrame>
  );
}
