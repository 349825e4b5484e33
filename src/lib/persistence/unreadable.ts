/** Damaged texts, each set aside under a key of its own. Call these one at a time. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { DataKind } from "@/types/backup";
import type { BirthRecord } from "@/types/birth";
import { DATA_KINDS } from "./recordTypes";

export interface UnreadableCopy {
  readonly key: string;
  readonly kind: DataKind;
  readonly number: number;
}

/** Damage can take a line break, and leave several records on one line. A row ends with a time or a sex. */
const ROW_EDGE = /(?=\["[\w-]{1,36}",")|(?<=(?:Z|male)"\],?)(?!,)/;

const prefixOf = (kind: DataKind): string => `${kind}.unreadable.`;

/** By kind, and then oldest first. */
export async function listCopies(kinds = DATA_KINDS): Promise<UnreadableCopy[]> {
  const keys = await AsyncStorage.getAllKeys();
  return kinds.flatMap((kind) =>
    keys
      .filter((key) => key.startsWith(prefixOf(kind)))
      .map((key) => ({ key, kind, number: Number(key.slice(prefixOf(kind).length)) }))
      .sort((first, second) => first.number - second.number),
  );
}

export async function readCopy({ key }: UnreadableCopy): Promise<string> {
  return (await AsyncStorage.getItem(key)) ?? "";
}

export function removeCopy({ key }: UnreadableCopy): Promise<void> {
  return AsyncStorage.removeItem(key);
}

/** Sets a text aside once, without replacing what was set aside before. */
export async function keepAside(kind: DataKind, text: string): Promise<void> {
  const copies = await listCopies([kind]);
  for (const copy of copies) if ((await readCopy(copy)) === text) return;
  await AsyncStorage.setItem(`${prefixOf(kind)}${(copies.at(-1)?.number ?? 0) + 1}`, text);
}

/** Takes a record out of every copy. Where its id is damaged, its label and date give it away. */
export async function removeFromCopies({ id, label, date }: BirthRecord): Promise<void> {
  const marks = [`["${id}"`, `${JSON.stringify(label)},"${date}"`];
  const isOthers = (row: string): boolean => !marks.some((mark) => row.includes(mark));
  for (const copy of await listCopies(["birthRecords"])) {
    const text = await readCopy(copy);
    if (isOthers(text)) continue;
    const lines = text.split("\n").map((line) => line.split(ROW_EDGE).filter(isOthers));
    const kept = lines.filter((rows) => rows.length > 0).map((rows) => rows.join(""));
    await AsyncStorage.setItem(copy.key, kept.join("\n"));
  }
}
