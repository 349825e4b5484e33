import { MAX_LABEL_LENGTH } from "@/constants/limits";
import { epochDayOf } from "@/lib/core/calendar/civil";
import { MS_PER_DAY } from "@/lib/core/calendar/units";
import { isName } from "@/lib/core/input/label";
import { visibleLabel } from "@/lib/persistence/invisibleNames";
import { BIRTH_CHECKS, BIRTH_FIELDS } from "@/lib/persistence/schemas";
import type { BackupRefusal } from "@/types/backup";
import type { BirthRecord } from "@/types/birth";
import { toTimestamp } from "./timestamp";

interface Births {
  readonly records: readonly BirthRecord[];
  readonly withoutZone: number;
}

/** A day's slack covers every zone, and `updatedAt` covers a device whose clock is now behind. */
function isUnborn({ date, updatedAt }: BirthRecord, nowMs: number): boolean {
  return (epochDayOf(date) - 1) * MS_PER_DAY > Math.max(nowMs, Date.parse(updatedAt));
}

/** A backup's birth records, or what is wrong with the first bad one. Those without a zone get `timeZone`. */
export function readBirths(
  entries: readonly unknown[],
  timeZone: string,
  nowMs: number,
): Births | BackupRefusal {
  const records: BirthRecord[] = [];
  const positions = new Map<string, number>();
  let withoutZone = 0;
  for (const entry of entries) {
    const given = (entry ?? {}) as Partial<BirthRecord>;
    const record = {
      id: given.id,
      label: visibleLabel(given.label),
      date: given.date,
      time: given.time,
      longitude: given.longitude,
      timeZone: given.timeZone ?? timeZone,
      secondOccurrence: given.secondOccurrence ?? false,
      createdAt: toTimestamp(given.createdAt),
      updatedAt: toTimestamp(given.updatedAt),
      sex: given.sex ?? undefined,
    } as BirthRecord;
    const position = records.length + 1;
    const field =
      BIRTH_FIELDS.find((name) => !BIRTH_CHECKS[name](record[name])) ??
      (isUnborn(record, nowMs) ? "date" : undefined);
    if (field) {
      const label = isName(given.label, 2 * MAX_LABEL_LENGTH) ? given.label : null;
      return { reason: "badRecord", position, label, field };
    }
    const firstPosition = positions.get(record.id);
    if (firstPosition) return { reason: "repeatedId", position, firstPosition };
    positions.set(record.id, position);
    records.push(record);
    if (!given.timeZone) withoutZone += 1;
  }
  return { records, withoutZone };
}
