import type { ReactElement } from "react";
import { Footnote } from "@/components/ui/Footnote";
import { Notice } from "@/components/ui/Notice";
import { isLocked, recordLimit } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";

/** Tells of the edition's limit before a new record is typed. */
export function LimitNotice({ used }: { used: number }): ReactElement | null {
  const t = useT();
  const limit = recordLimit();
  if (used >= limit)
    return <Notice colour="caution" testID="record-limit" text={t("bazi.form.full", { limit })} />;
  return isLocked("records") ? (
    <Footnote testID="record-limit">{t("bazi.form.used", { used, limit })}</Footnote>
  ) : null;
}
