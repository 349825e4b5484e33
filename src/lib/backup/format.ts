/** How a backup or a handover file is written. See docs/data.md. */
import { MAX_BACKUP_MEGABYTES } from "@/constants/limits";
import { DATA_KINDS } from "@/lib/persistence/recordTypes";
import type { DataKind, FileKind, UserData } from "@/types/backup";

export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = "application/json";
/** The limit for both kinds of file. */
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export const PARTS_OF: Readonly<Record<FileKind, readonly DataKind[]>> = {
  backup: DATA_KINDS,
  handover: ["channelNames", "birthRecords"],
};

/** Parts that `data` lacks are named in the file, which tells them from parts lost by editing. */
export function backupText(data: Partial<UserData>, exportedAt: Date, kind: FileKind = "backup"): string {
  const parts = { ...data, channelNames: data.channelNames?.map((name) => ({ ...name, isCustom: true })) };
  const leftOut = PARTS_OF[kind].filter((part) => !data[part]);
  const file = {
    version: BACKUP_VERSION,
    ...(kind !== "backup" && { kind }),
    exportedAt: exportedAt.toISOString(),
    ...(leftOut.length > 0 && { leftOut }),
    ...Object.fromEntries(PARTS_OF[kind].map((part) => [part, parts[part]])),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}
