import { BIRTH_FIELDS } from "@/lib/persistence/schemas";
import type { Backup, UserData } from "@/types/backup";
import type { BirthRecord } from "@/types/birth";

export const MERGE_OUTCOMES = ["new", "changed", "same", "kept"] as const;

/** changed: the file's edit is the later one. kept: the two differ, and the file's is not later. */
type Outcome = (typeof MERGE_OUTCOMES)[number];

export interface Merge {
  /** Only the kinds that must be written. */
  readonly data: Pick<UserData, "birthRecords"> & Partial<UserData>;
  readonly records: Readonly<Record<Outcome, number>>;
  readonly newNames: number;
}

const isLater = (record: BirthRecord, other: BirthRecord): boolean =>
  Date.parse(record.updatedAt) > Date.parse(other.updatedAt);

function outcomeOf(offered: BirthRecord, own: BirthRecord | undefined): Outcome {
  if (!own) return "new";
  const differs = (field: keyof BirthRecord): boolean =>
    field !== "createdAt" && field !== "updatedAt" && offered[field] !== own[field];
  if (!BIRTH_FIELDS.some(differs)) return "same";
  return isLater(offered, own) ? "changed" : "kept";
}

/**
 * Adds a file's records to the device's, by id; the later edit wins. A handover also brings its
 * names for the channels that have none of their own.
 */
export function merge(own: UserData, { data, kind }: Pick<Backup, "data" | "kind">): Merge {
  const byId = new Map(own.birthRecords.map((record) => [record.id, record]));
  const records = { new: 0, changed: 0, same: 0, kept: 0 };
  for (const offered of data.birthRecords ?? []) {
    const held = byId.get(offered.id);
    records[outcomeOf(offered, held)] += 1;
    if (!held || isLater(offered, held)) byId.set(offered.id, offered);
  }
  const names = (kind === "handover" ? (data.channelNames ?? []) : []).filter(({ channelId }) =>
    own.channelNames.every((name) => name.channelId !== channelId),
  );
  return {
    data: {
      birthRecords: [...byId.values()],
      ...(names.length > 0 && { channelNames: [...own.channelNames, ...names] }),
    },
    records,
    newNames: names.length,
  };
}
