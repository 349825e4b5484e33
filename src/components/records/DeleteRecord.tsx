import type { ReactElement } from "react";
import { DeleteButton } from "@/components/shell/DeleteButton";
import { useT } from "@/lib/hooks/useT";

export function DeleteRecord(props: { label: string; onConfirm: () => void }): ReactElement {
  const t = useT();
  return <DeleteButton action={t("records.delete.action")} question={t("records.delete.title")} {...props} />;
}
