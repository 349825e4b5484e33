import { recordLimit } from "@/lib/edition";
import { parseJson } from "@/lib/persistence/envelope";
import type { Backup, BackupRefusal, UserData } from "@/types/backup";
import { DATA_KINDS } from "@/lib/persistence/recordTypes";
import { BACKUP_VERSION, MAX_BACKUP_BYTES } from "./format";
import { readBirths } from "./readBirths";
import { readParts } from "./readParts";

function decode(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Reads a whole file or refuses it whole. Births without a zone get `deviceZone`. */
export function readBackup(bytes: Uint8Array, deviceZone: string, nowMs: number): Backup | BackupRefusal {
  if (bytes.length > MAX_BACKUP_BYTES) return { reason: "tooLarge" };
  const text = decode(bytes);
  if (text === null) return { reason: "notUtf8" };

  const json = parseJson(text);
  if (json === undefined) return { reason: "notJson" };
  const { version, birthRecords } = (json ?? {}) as { version?: unknown; birthRecords?: unknown };
  if (typeof version !== "number") {
    return birthRecords === undefined ? { reason: "notBackup" } : { reason: "badField", field: "version" };
  }
  if (version !== BACKUP_VERSION) return { reason: "unknownVersion", version };
  if (Array.isArray(birthRecords) && birthRecords.length > recordLimit()) {
    return { reason: "tooManyRecords", records: birthRecords.length, limit: recordLimit() };
  }
  const parts = readParts(json as Record<string, unknown>, DATA_KINDS);
  if ("reason" in parts) return parts;
  const { exportedAt, birthRecords: entries = [], ...preferences } = parts;
  const births = readBirths(entries, deviceZone, nowMs);
  if ("reason" in births) return births;
  return {
    exportedAt,
    data: { ...preferences, birthRecords: births.records } as UserData,
    assumedZone: { timeZone: deviceZone, count: births.withoutZone },
  };
}
