import { readText } from "./disk";
import { unwrap } from "./envelope";
import type { RecordType } from "./recordTypes";
import { keepAside } from "./unreadable";

/**
 * - damaged: the sound entries were read and the whole text was set aside.
 * - newer: a later release wrote it.
 * - unavailable: the read failed, or damaged text could not be set aside.
 */
export type ReadTrouble = "damaged" | "newer" | "unavailable";

export interface ReadResult<Value> {
  readonly value: Value;
  readonly trouble: ReadTrouble | null;
}

/** Writing is safe only when nothing under the key would be lost by it. */
export function allowsWriting(trouble: ReadTrouble | null): boolean {
  return trouble === null || trouble === "damaged";
}

/** Never rejects: what cannot be read gives way to the defaults, in memory only. */
export async function readRecords<Value>(type: RecordType<Value>): Promise<ReadResult<Value>> {
  let sound: readonly unknown[] = [];
  let trouble: ReadTrouble | null = null;
  try {
    const text = await readText(type.key);
    if (text !== null) {
      const { entries, state } = unwrap(text);
      sound = (type.mend ? entries.map(type.mend) : entries).filter(type.isEntry);
      if (state === "newer") trouble = "newer";
      else if (state === "damaged" || sound.length < entries.length) {
        await keepAside(type.key, text);
        trouble = "damaged";
      }
    }
  } catch {
    trouble = "unavailable";
  }
  return { value: type.fromEntries(sound), trouble };
}
