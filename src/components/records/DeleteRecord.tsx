import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useT } from "@/lib/hooks/useT";

interface DeleteRecordProps {
  label: string;
  onConfirm: () => void;
}

export function DeleteRecord({ label, onConfirm }: DeleteRecordProps): ReactElement {
  const t = useT();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label={t("records.delete.action")}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t("records.delete.title")}
          text={t("records.delete.text", { label })}
          confirmLabel={t("records.delete.confirm")}
          cancelLabel={t("common.cancel")}
          onConfirm={() => {
            setAsking(false);
            onConfirm();
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
