import type { ComponentProps, ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useKindNames } from "@/lib/hooks/useKindNames";
import { useKindsWhere } from "@/lib/hooks/useKindsWhere";
import { useT } from "@/lib/hooks/useT";
import { isUnread } from "@/lib/stores/userData";
import type { UserData } from "@/types/backup";
import { useFileTask } from "./useFileTask";

interface ImportActionProps extends Pick<ComponentProps<typeof Button>, "label" | "variant" | "testID"> {
  /** What `write` would store. */
  data: Partial<UserData>;
  write: () => Promise<boolean>;
  onDone: () => void;
}

/** The button that carries out an import, or the reason why it would destroy something. */
export function ImportAction({ data, write, onDone, ...button }: ImportActionProps): ReactElement {
  const t = useT();
  const namesOf = useKindNames();
  const { busy, problem, run } = useFileTask();
  const unread = useKindsWhere((kind) => data[kind] !== undefined && isUnread(kind));
  const failure = t("backup.import.failed");

  async function carryOut(): Promise<string | null> {
    if (!(await write())) return failure;
    onDone();
    return null;
  }

  if (unread.length > 0) {
    return (
      <Notice
        colour="alarm"
        testID="import-problem"
        title={namesOf(unread)}
        text={t("backup.import.unread")}
      />
    );
  }
  return (
    <>
      {problem && (
        <Notice colour="alarm" testID="import-problem" title={t("backup.import.unchanged")} text={problem} />
      )}
      <Button {...button} disabled={busy} onPress={() => run(carryOut, failure)} />
    </>
  );
}
