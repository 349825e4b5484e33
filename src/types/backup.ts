import type { BirthRecord } from "./birth";
import type { ChannelName } from "./channel";
import type { GroupOrder, MetronomePrefs, Settings } from "./settings";

/** Everything that the user has saved. */
export interface UserData {
  readonly settings: Settings;
  readonly channelNames: readonly ChannelName[];
  readonly birthRecords: readonly BirthRecord[];
  readonly groupOrders: readonly GroupOrder[];
  readonly metronome: MetronomePrefs;
}

/** A record type, which is also its storage key and its field in a backup. */
export type DataKind = keyof UserData;

/** A handover holds what the free edition passes on to the paid one, and is only ever added. */
export type FileKind = "backup" | "handover";

export interface Backup {
  readonly kind: FileKind;
  readonly exportedAt: string;
  /** Lacks what could not be read when the file was written. */
  readonly data: Partial<UserData>;
  /** How many births the file gave no zone, and the zone that they got. */
  readonly assumedZone: { readonly timeZone: string; readonly count: number };
}

/** Why a file was refused. Positions count from 1. */
export type BackupRefusal =
  | { readonly reason: "tooLarge" | "notUtf8" | "notJson" | "notBackup" }
  | { readonly reason: "unknownVersion"; readonly version: number }
  | { readonly reason: "tooManyRecords"; readonly records: number; readonly limit: number }
  | { readonly reason: "badField"; readonly field: string }
  | {
      readonly reason: "badRecord";
      readonly position: number;
      readonly label: string | null;
      readonly field: string;
    }
  | { readonly reason: "repeatedId"; readonly position: number; readonly firstPosition: number };
