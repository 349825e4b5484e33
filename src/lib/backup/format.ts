/** The backup file: its version and how it is written. See docs/data.md. */
import { MAX_BACKUP_MEGABYTES } from "@/constants/limits";
import type { UserData } from "@/types/backup";

export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = "application/json";
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export function backupText(data: UserData, exportedAt: Date): string {
  const file = {
    version: BACKUP_VERSION,
    exportedAt: exportedAt.toISOString(),
    ...data,
    channelNames: data.channelNames.map((name) => ({ ...name, isCustom: true })),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}
