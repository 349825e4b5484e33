import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useT } from "@/lib/hooks/useT";

interface DeleteButtonProps {
  action: string;
  question: string;
  /** The name of what would be deleted. */
  label: string;
  onConfirm: () => void;
  testID?: string;
}

/** Asks before it deletes. */
export function DeleteButton({
  action,
  question,
  label,
  onConfirm,
  testID,
}: DeleteButtonProps): ReactElement {
  const t = useT();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="danger" testID={testID} icon={Trash} label={action} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={question}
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
