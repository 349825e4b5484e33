import { ValidationError } from "yup";
import { recordLimit } from "@/lib/edition";
import { parseJson } from "@/lib/persistence/envelope";
import { SETTINGS } from "@/lib/persistence/recordTypes";
import type { Backup, BackupRefusal, UserData } from "@/types/backup";
import type { ChannelName } from "@/types/channel";
import type { Settings } from "@/types/settings";
import { BACKUP_VERSION, backupSchema, MAX_BACKUP_BYTES } from "./format";
import { readBirths } from "./readBirths";
import { toTimestamp } from "./timestamp";

/** A file that has passed `backupSchema`. */
interface BackupFile extends Pick<UserData, "groupOrders" | "metronome"> {
  readonly exportedAt: string;
  readonly settings: Partial<Settings> & Pick<Settings, "themeColor">;
  readonly channelNames: readonly (ChannelName & { readonly isCustom: boolean })[];
  readonly birthRecords: readonly unknown[];
}

function decode(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

function firstBadField(file: unknown): string | null {
  try {
    backupSchema.validateSync(file, { strict: true });
    return null;
  } catch (error) {
    if (ValidationError.isError(error)) return error.path ?? "";
    throw error;
  }
}

/** Fields that the app does not know are left behind. */
function preferencesOf(file: BackupFile): Omit<UserData, "birthRecords"> {
  const themeColor = file.settings.themeColor.replace(/^#(.)(.)(.)$/, "#$1$1$2$2$3$3");
  return {
    settings: SETTINGS.fromEntries(Object.entries({ ...file.settings, themeColor }).filter(SETTINGS.isEntry)),
    channelNames: file.channelNames
      .filter(({ isCustom }) => isCustom)
      .map(({ channelId, name, abbr }) => ({ channelId, name, abbr })),
    groupOrders: file.groupOrders.map(({ screen, groupIds }) => ({ screen, groupIds })),
    metronome: { presetId: file.metronome.presetId, bpm: file.metronome.bpm },
  };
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
  const field = firstBadField(json);
  if (field !== null) return { reason: "badField", field };

  const file = json as BackupFile;
  const births = readBirths(file.birthRecords, deviceZone, nowMs);
  if ("reason" in births) return births;
  return {
    exportedAt: toTimestamp(file.exportedAt) as string,
    data: { ...preferencesOf(file), birthRecords: births.records },
    assumedZone: { timeZone: deviceZone, count: births.withoutZone },
  };
}
