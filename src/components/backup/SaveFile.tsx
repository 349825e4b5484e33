import FolderDown from "lucide-react-native/icons/folder-down";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { flash } from "@/components/ui/FlashMessage";
import { Notice } from "@/components/ui/Notice";
import { needsFolderChoice, offerFile, saveToFolder } from "@/lib/device/files";
import { useT } from "@/lib/hooks/useT";
import { useFileTask } from "./useFileTask";

interface SaveFileProps {
  label: string;
  testID: string;
  name: string;
  mimeType: string;
  text: () => string | Promise<string>;
}

/** The ways to get a file out of the app, and what went wrong with the last try. */
export function SaveFile({ label, testID, name, mimeType, text }: SaveFileProps): ReactElement {
  const t = useT();
  const { busy, problem, run } = useFileTask();

  async function share(): Promise<null> {
    await offerFile(name, mimeType, await text());
    return null;
  }

  async function save(): Promise<null> {
    if (await saveToFolder(name, mimeType, await text())) flash(t("backup.export.saved"));
    return null;
  }

  return (
    <>
      {problem && <Notice colour="alarm" testID="export-problem" text={problem} />}
      <Button
        testID={testID}
        icon={Share}
        label={label}
        disabled={busy}
        onPress={() => run(share, t("backup.export.failed"))}
      />
      {needsFolderChoice() && (
        <Button
          testID={`${testID}-to-folder`}
          variant="outline"
          icon={FolderDown}
          label={t("backup.export.toFolder")}
          disabled={busy}
          onPress={() => run(save, t("backup.export.failed"))}
        />
      )}
    </>
  );
}
