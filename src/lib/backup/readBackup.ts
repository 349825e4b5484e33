import { recordLimit } from "@/lib/edition";
import { isObject } from "@/lib/persistence/checks";
import { parseJson } from "@/lib/persistence/envelope";
import type { Backup, BackupRefusal, DataKind } from "@/types/backup";
import { BACKUP_VERSION, MAX_BACKUP_BYTES, PARTS_OF } from "./format";
import { readBirths } from "./readBirths";
import { readParts } from "./readParts";

/** Only a file with one of these is worth advice on its encoding, syntax or version. */
const OUR_FIELD = /"(birthRecords|channelNames|groupOrders|timeMode)"/;

function decode(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Reads a whole backup or handover file, or refuses it whole. Births without a zone get `deviceZone`. */
export function readBackup(bytes: Uint8Array, deviceZone: string, nowMs: number): Backup | BackupRefusal {
  if (bytes.length > MAX_BACKUP_BYTES) return { reason: "tooLarge" };
  const text = decode(bytes);
  // UTF-16 puts a zero beside each Latin letter.
  const legible = (text ?? new TextDecoder().decode(bytes)).replaceAll("\0", "");
  if (!OUR_FIELD.test(legible)) return { reason: "notBackup" };
  if (text === null) return { reason: "notUtf8" };

  const file = parseJson(text);
  if (file === undefined) return { reason: "notJson" };
  if (!isObject(file)) return { reason: "notBackup" };
  const { version, birthRecords, leftOut } = file;
  if (typeof version !== "number") return { reason: "badField", field: "version" };
  if (version !== BACKUP_VERSION) return { reason: "unknownVersion", version };
  if (Array.isArray(birthRecords) && birthRecords.length > recordLimit()) {
    return { reason: "tooManyRecords", records: birthRecords.length, limit: recordLimit() };
  }

  const kind = file.kind === "handover" ? "handover" : "backup";
  if (kind === "backup" && "kind" in file && !file.settings) return { reason: "badField", field: "kind" };
  const isDue = (part: DataKind): boolean =>
    part in file || !(Array.isArray(leftOut) && leftOut.includes(part));
  const parts = readParts(file, PARTS_OF[kind].filter(isDue));
  if ("reason" in parts) return parts;
  const { exportedAt, birthRecords: entries, ...preferences } = parts;
  const births = readBirths(entries ?? [], deviceZone, nowMs);
  if ("reason" in births) return births;
  return {
    kind,
    exportedAt,
    data: { ...preferences, birthRecords: entries && births.records },
    assumedZone: { timeZone: deviceZone, count: births.withoutZone },
  };
}
