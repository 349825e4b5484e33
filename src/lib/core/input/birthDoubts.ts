/** What is worth a question before a sound birth is saved. */
import type { BirthData, BirthRecord } from "../../../types/birth";
import { birthMoment } from "../calendar/birthMoment";
import { isSameZone } from "../calendar/zoneData";

export type BirthDoubt = "future" | "duplicate";

type Candidate = BirthData & Pick<BirthRecord, "id" | "label">;

const isSameBirth = (one: Candidate, other: Candidate): boolean =>
  one.date === other.date &&
  one.time === other.time &&
  isSameZone(one.timeZone, other.timeZone) &&
  one.label.toLowerCase() === other.label.toLowerCase();

/** Twins differ in name, and so pass. A record whose name and time are unchanged has been asked about before. */
export function doubtAbout(
  birth: Candidate,
  records: readonly BirthRecord[],
  nowMs: number,
): BirthDoubt | null {
  const equals = records.filter((record) => isSameBirth(record, birth));
  if (equals.length > 0) return equals.some(({ id }) => id === birth.id) ? null : "duplicate";
  const isAhead = birth.time !== null && birthMoment(birth, birth.time, { mode: "clock" }).instantMs > nowMs;
  return isAhead ? "future" : null;
}
