import { randomUUID } from "expo-crypto";
import { recordLimit } from "@/lib/edition";
import { createPersistentStore } from "@/lib/persistence/createPersistentStore";
import { BIRTHS } from "@/lib/persistence/recordTypes";
import { isBirthRecord } from "@/lib/persistence/schemas";
import { inTurn, succeeds } from "@/lib/persistence/turns";
import { removeFromCopies } from "@/lib/persistence/unreadable";
import type { BirthData, BirthRecord } from "@/types/birth";

/** In the order in which they were added. */
export const useBirths = createPersistentStore(BIRTHS);

/** full: the edition's limit is reached. failed: storage did not take it. */
export type SaveResult =
  { readonly status: "saved"; readonly record: BirthRecord } | { readonly status: "full" | "failed" };

/**
 * Replaces the record with this id, or adds one. A form that passes the same id each time
 * saves once however often it is tapped. Rejects a birth that storage could not read back.
 */
export async function saveBirth(
  { label, date, time, longitude, timeZone, secondOccurrence, sex }: BirthData & { readonly label: string },
  id: string = randomUUID(),
): Promise<SaveResult> {
  const now = new Date().toISOString();
  const fields = { id, label, date, time, longitude, timeZone, secondOccurrence, ...(sex && { sex }) };
  const fresh = { ...fields, createdAt: now, updatedAt: now };
  if (!isBirthRecord(fresh)) throw new RangeError("Not a valid birth record");

  let result: SaveResult = { status: "full" };
  const written = await useBirths.commit((records) => {
    const old = records.find((record) => record.id === id);
    if (!old && records.length >= recordLimit()) return records;
    const record = old ? { ...fresh, createdAt: old.createdAt } : fresh;
    result = { status: "saved", record };
    return old ? records.map((other) => (other === old ? record : other)) : [...records, record];
  });
  return written ? result : { status: "failed" };
}

/** Resolves to whether the record is gone. Unreadable copies come first, so that a failure can be tried again. */
export async function deleteBirth(id: string): Promise<boolean> {
  const deleted = useBirths.getState().value.find((record) => record.id === id);
  if (deleted && !(await succeeds(inTurn(() => removeFromCopies(deleted))))) return false;
  return useBirths.commit((records) => records.filter((record) => record.id !== id));
}
